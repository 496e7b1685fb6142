import Play from 'lucide-react-native/icons/play';
import Button from '../../components/Button';
import { useIsCooking, usePlan } from '../../hooks/usePlan';
import { useStartCooking } from './useStartCooking';

export default function CookButton() {
  const { status } = usePlan().plan;
  const isCooking = useIsCooking();
  const { start, question } = useStartCooking();
  const whenNotCooking = status === 'draft' ? 'Start cooking' : 'Resume';
  return (
    status !== 'finished' && (
      <>
        <Button
          icon={isCooking ? undefined : Play}
          label={isCooking ? 'Back to cooking' : whenNotCooking}
          onPress={start}
          className="grow-[3]"
        />
        {question}
      </>
    )
  );
}
