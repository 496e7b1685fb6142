import dayjs from 'dayjs';
import { writeBackup } from '../../core/backup/writeBackup';
import { toIso } from '../../core/time';
import type { Sharer } from '../../services/files';
import {
  selectDevice,
  selectMeals,
  selectOverrides,
  selectSettings,
} from '../selectors';
import { noticeChanged } from '../slices/feedbackSlice';
import type { AppThunk } from '../types';

export const share =
  (send: (sharer: Sharer) => Promise<void>): AppThunk<Promise<void>> =>
  async (dispatch, _, { sharer }) => {
    try {
      await send(sharer);
    } catch {
      dispatch(
        noticeChanged({
          text: "That couldn't be shared. Try again, or choose another app.",
        }),
      );
    }
  };

export const backUp =
  (): AppThunk<Promise<void>> =>
  (dispatch, getState, { clock }) => {
    const state = getState();
    const content = writeBackup(
      {
        exportedAt: toIso(clock.now()),
        meals: selectMeals(state),
        settings: selectSettings(state),
        ruleOverrides: selectOverrides(state),
      },
      selectDevice(state).syncOn === true,
    );
    const name = `trimmings-backup-${dayjs(clock.now()).format('YYYY-MM-DD')}.json`;
    return dispatch(
      share(sharer =>
        sharer.shareFile({ name, mimeType: 'application/json', content }),
      ),
    );
  };
