import { useEffect, useState } from 'react';
import {
  findRemedy,
  moveToAirFryer,
  waitingTooLong,
  type Remedy,
} from '../core/oven/remedy';
import { sortOven, type SortedMeal } from '../core/oven/sortOven';
import type { Dish } from '../core/records/dish';
import { buildSchedule } from '../core/schedule/buildSchedule';
import type { Schedule } from '../core/schedule/types';
import { letScreenDraw } from './letScreenDraw';
import { usePlan } from './usePlan';
import { useRules } from './useRules';
import { useServices } from './useServices';

export interface Proposal {
  /** The schedule that it was worked out from. */
  basis: Schedule;
  /** Null if the oven can't be sorted. */
  sorted: SortedMeal | null;
  remedy: Remedy | null | 'looking';
}

/** Null while the planner is at work. `airFried` is a dish to try in the air fryer instead. */
export function useOvenProposal(airFried: Dish | null): Proposal | null {
  const { schedule: basis } = usePlan();
  const { overrides } = useRules();
  const { clock } = useServices();
  const [proposal, setProposal] = useState<Proposal | null>(null);

  useEffect(() => {
    let isWanted = true;
    const cookingAt = basis.meal.plan.status === 'cooking' ? clock.now() : null;
    const meal = airFried
      ? moveToAirFryer(basis.meal, airFried.id)
      : basis.meal;

    function* propose() {
      setProposal(null);
      yield;
      const sorted = sortOven(meal, overrides, cookingAt);
      if (
        sorted &&
        (sorted.verdict !== 'works' ||
          waitingTooLong(sorted.schedule).length > 0)
      ) {
        setProposal({ basis, sorted, remedy: 'looking' });
        setProposal({
          basis,
          sorted,
          remedy: yield* findRemedy(
            buildSchedule(meal, overrides),
            overrides,
            cookingAt,
          ),
        });
      } else {
        setProposal({ basis, sorted, remedy: null });
      }
    }

    async function runInSlices(work: Generator) {
      while (isWanted && !work.next().done) {
        await letScreenDraw();
      }
    }
    runInSlices(propose());
    return () => {
      isWanted = false;
    };
  }, [basis, airFried, overrides, clock]);

  return proposal?.basis === basis ? proposal : null;
}
