import { statusChanged } from '../slices/statusSlice';
import type { AppThunk } from '../types';

/** Asks when alerts are first needed. The system decides whether to ask again. */
export const askForAlerts =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { notifier }) => {
    if (getState().status.alertPermission !== 'granted') {
      const alertPermission = await notifier
        .requestPermission()
        .catch(() => 'denied' as const);
      dispatch(statusChanged({ alertPermission }));
    }
  };
