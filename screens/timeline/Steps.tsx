import { useState } from 'react';
import { isJoint } from '../../core/records/dish';
import type { ScheduledStep } from '../../core/schedule/types';
import StepSheet from '../cooking/StepSheet';
import Chart from './Chart';
import StepList from './StepList';
import type { Viewport } from './useViewport';
import WeightSheet from './WeightSheet';

interface StepsProps {
  asList: boolean;
  viewport: Viewport;
}

/** The chart or the list, and the sheet for whichever step was tapped. */
export default function Steps({ asList, viewport }: StepsProps) {
  const [picked, setPicked] = useState<ScheduledStep | null>(null);
  const dish = picked?.timed?.dish;
  const joint = !asList && dish && isJoint(dish) ? dish : null;
  const close = () => setPicked(null);
  return (
    <>
      {asList ? (
        <StepList onPick={setPicked} />
      ) : (
        <Chart viewport={viewport} onPick={setPicked} />
      )}
      {picked && joint && (
        <WeightSheet joint={joint} step={picked} onClose={close} />
      )}
      {picked && !joint && <StepSheet step={picked} onClose={close} />}
    </>
  );
}
