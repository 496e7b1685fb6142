import AppText from '../../components/AppText';
import { formatCountdown } from '../../core/format/clock';
import { SECOND } from '../../core/time';
import { useNow } from '../../hooks/useNow';

interface CountdownProps {
  to: number;
}

export default function Countdown({ to }: CountdownProps) {
  const left = to - useNow(SECOND);
  return (
    <AppText
      role="timer"
      variant="countdown"
      tone="accent"
      className="-mx-4 -mb-1 -mt-5 text-center"
    >
      {left > 0 ? formatCountdown(left) : 'Now'}
    </AppText>
  );
}
