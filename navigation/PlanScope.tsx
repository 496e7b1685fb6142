import type { PropsWithChildren } from 'react';
import DeadEnd from '../components/DeadEnd';
import { PlanContext, usePlanById } from '../hooks/usePlan';
import { useStack, type PlanParams } from './routes';

/** Looks a plan up once for everything inside, which reads it with `usePlan`. */
export default function PlanScope({
  planId,
  children,
}: PropsWithChildren<PlanParams>) {
  const words = usePlanById(planId);
  const navigation = useStack();
  return words ? (
    <PlanContext value={words}>{children}</PlanContext>
  ) : (
    <DeadEnd
      title="This plan has gone"
      message="It was deleted on another device, or replaced by a backup."
      wayOn={{ label: 'Back to your plans', onPress: navigation.popToTop }}
    />
  );
}
