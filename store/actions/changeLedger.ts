import { withDevice, type Ledger } from '../../core/ledger/ledger';
import { endCookIfOver } from '../../core/ledger/ownCook';
import type { Kitchen } from '../../core/plans/kitchen';
import type { Device } from '../../core/records/device';
import { Refusal } from '../../core/refusal';
import { selectOverrides, selectSettings } from '../selectors';
import { noticeChanged } from '../slices/feedbackSlice';
import { ledgerChanged } from '../slices/ledgerSlice';
import type { AppThunk } from '../types';

export const readKitchen =
  (): AppThunk<Kitchen> =>
  (_, getState, { clock, newId }) => ({
    now: clock.now(),
    newId,
    settings: selectSettings(getState()),
    overrides: selectOverrides(getState()),
  });

/** Applies a change whole, or tells the cook why not. Gives whether it was made. */
export const changeLedger =
  (change: (ledger: Ledger, kitchen: Kitchen) => Ledger): AppThunk<boolean> =>
  (dispatch, getState) => {
    try {
      dispatch(
        ledgerChanged(
          endCookIfOver(change(getState().ledger, dispatch(readKitchen()))),
        ),
      );
      return true;
    } catch (error) {
      if (!(error instanceof Refusal)) {
        throw error;
      }
      dispatch(noticeChanged({ text: error.message }));
      return false;
    }
  };

export const changeDevice = (change: Partial<Device>) =>
  changeLedger(ledger => withDevice(ledger, change));
