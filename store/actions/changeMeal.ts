import {
  describeShortfall,
  keepNeverShort,
} from '../../core/cooking/neverShort';
import { sentences } from '../../core/format/words';
import { withDevice } from '../../core/ledger/ledger';
import { writeMeal } from '../../core/ledger/write';
import type { Kitchen } from '../../core/plans/kitchen';
import type { Device } from '../../core/records/device';
import type { Meal } from '../../core/records/meal';
import type { Schedule } from '../../core/schedule/types';
import {
  selectDevice,
  selectSchedule,
  selectUndo,
  selectWording,
} from '../selectors';
import { noticeChanged, undoOffered } from '../slices/feedbackSlice';
import type { AppThunk } from '../types';
import { changeLedger } from './changeLedger';

export type MealEdit = (meal: Meal, kitchen: Kitchen) => Meal;

export interface EditOptions {
  /** Shown to the cook once the change is made. */
  say?: string;
  /** Names the change, and lets the cook take it back. */
  undoLabel?: string;
  /** Saved in the same write as the plan. */
  device?: Partial<Device>;
  /** What no pending start may be pulled earlier than. By default, the schedule as it stands. */
  before?: Schedule | null;
}

/** The one way that a plan changes on this device. */
export const changeMeal =
  (
    planId: string,
    edit: MealEdit,
    { say, undoLabel, device, before }: EditOptions = {},
  ): AppThunk<boolean> =>
  (dispatch, getState) => {
    const schedule = selectSchedule(getState(), planId);
    const cookBefore = selectDevice(getState()).cook;
    if (!schedule) {
      return false;
    }

    let shortfall: Schedule['shortfall'] = null;
    const wasMade = dispatch(
      changeLedger((ledger, kitchen) => {
        const safe = keepNeverShort(
          edit(schedule.meal, kitchen),
          before === undefined ? schedule : before,
          kitchen,
        );
        shortfall = safe.shortfall;
        return writeMeal(
          device ? withDevice(ledger, device) : ledger,
          safe.meal,
          kitchen.now,
        );
      }),
    );
    const words = selectWording(getState(), planId);
    if (!wasMade || !words) {
      return false;
    }

    if (undoLabel) {
      dispatch(
        undoOffered({
          label: undoLabel,
          before: schedule.meal,
          cookBefore,
          after: words.schedule.meal,
        }),
      );
    }
    const text = sentences(
      say,
      shortfall && describeShortfall(shortfall, words),
    );
    dispatch(
      noticeChanged(text ? { text, offersUndo: Boolean(undoLabel) } : null),
    );
    return true;
  };

export const undoLastChange = (): AppThunk => (dispatch, getState) => {
  const undo = selectUndo(getState());
  if (undo) {
    // Taking back Done on Serve takes up the cook that it ended.
    const endedCook =
      undo.after.plan.status === 'finished' ? undo.cookBefore : null;
    const cook = selectDevice(getState()).cook ?? endedCook;
    dispatch(
      changeMeal(undo.before.plan.id, () => undo.before, {
        device: { cook },
        before: null,
      }),
    );
  }
};
