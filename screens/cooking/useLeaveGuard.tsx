import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import ConfirmSheet from '../../components/ConfirmSheet';
import { useCooking } from '../../hooks/useCooking';
import { useIsCooking, usePlan } from '../../hooks/usePlan';
import { useStack } from '../../navigation/routes';

/** Keeps the screen for exactly as long as the cook lasts. Render the question that it gives. */
export function useLeaveGuard() {
  const navigation = useStack();
  const { plan } = usePlan();
  const { leave } = useCooking();
  const isCooking = useIsCooking();
  const [isAsking, setAsking] = useState(false);

  usePreventRemove(isCooking, () => setAsking(true));
  const hasLeft = useIsFocused() && !isCooking && plan.status !== 'finished';
  useEffect(() => {
    if (hasLeft) {
      navigation.popTo('Plan', { planId: plan.id });
    }
  }, [hasLeft, navigation, plan.id]);

  return (
    isAsking && (
      <ConfirmSheet
        isDestructive
        title="Leave cooking mode?"
        message="Alerts will stop. Your progress is kept, so you can resume. To keep the alerts, just lock the phone."
        confirm={{ label: 'Leave', onPress: leave }}
        otherwise={{ label: 'Keep cooking' }}
        onClose={() => setAsking(false)}
      />
    )
  );
}
