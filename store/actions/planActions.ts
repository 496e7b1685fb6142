import { mealsOf } from '../../core/ledger/ledger';
import { commit, deletionOf, writeMeal } from '../../core/ledger/write';
import type { Kitchen } from '../../core/plans/kitchen';
import { LIMITS } from '../../core/records/limits';
import type { Meal } from '../../core/records/meal';
import { Refusal } from '../../core/refusal';
import type { AppThunk } from '../types';
import { changeLedger, readKitchen } from './changeLedger';

/** Gives the new plan's id, or null if there is no room for it. */
export const addPlan =
  (make: (kitchen: Kitchen) => Meal): AppThunk<string | null> =>
  dispatch => {
    const meal = make(dispatch(readKitchen()));
    const wasAdded = dispatch(
      changeLedger((ledger, { now }) => {
        if (mealsOf(ledger).length >= LIMITS.plans) {
          throw new Refusal(
            `Trimmings holds ${LIMITS.plans} plans at most. Delete one to add another.`,
          );
        }
        return writeMeal(ledger, meal, now);
      }),
    );
    return wasAdded ? meal.plan.id : null;
  };

export const deletePlan = (planId: string) =>
  changeLedger((ledger, { now }) => commit(ledger, [deletionOf(planId)], now));
