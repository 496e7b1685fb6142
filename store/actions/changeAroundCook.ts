import type { Schedule } from '../../core/schedule/types';
import { selectCookingSchedule } from '../selectors';
import type { AppThunk } from '../types';
import { changeLedger } from './changeLedger';
import { changeMeal } from './changeMeal';

const timesOf = ({ steps }: Schedule) => steps.map(step => step.at).join();

/** For a change that isn't aimed at the cook under way but can move its times, which `say` then explains. */
export const changeAroundCook =
  (change: Parameters<typeof changeLedger>[0], say: string): AppThunk =>
  (dispatch, getState) => {
    const before = selectCookingSchedule(getState());
    dispatch(changeLedger(change));
    const after = selectCookingSchedule(getState());
    if (before && after && timesOf(before) !== timesOf(after)) {
      dispatch(changeMeal(after.meal.plan.id, meal => meal, { say, before }));
    }
  };
