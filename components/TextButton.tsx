import { Pressable } from 'react-native';
import type { Tone } from '../theme/tones';
import AppText from './AppText';

export interface Action {
  label: string;
  onPress: () => void;
}

interface TextButtonProps extends Action {
  tone?: Tone;
}

export default function TextButton({
  label,
  onPress,
  tone = 'accent',
}: TextButtonProps) {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="min-h-12 min-w-12 max-w-full justify-center active:opacity-60"
    >
      <AppText
        variant="strong"
        tone={tone}
        className={tone === 'accent' ? 'text-center' : 'underline'}
      >
        {label}
      </AppText>
    </Pressable>
  );
}
