import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Settings } from '../../core/records/settings';
import type { AlertPermission } from '../../services/notifier';

/** How things stand with the phone's services. None of it is stored. */
export interface Status {
  load: 'loading' | 'ready' | 'failed';
  unreadableCount: number;
  saveFailed: boolean;
  sync: 'idle' | 'syncing' | 'offline' | 'paused';
  alertPermission: AlertPermission;
  exactAlarms: boolean;
  alertsFailed: boolean;
  uses24Hour: boolean;
  phoneUnits: Pick<Settings, 'tempUnit' | 'weightUnit'>;
}

const initialState: Status = {
  load: 'loading',
  unreadableCount: 0,
  saveFailed: false,
  sync: 'idle',
  alertPermission: 'unasked',
  exactAlarms: true,
  alertsFailed: false,
  uses24Hour: true,
  phoneUnits: { tempUnit: 'C', weightUnit: 'kg' },
};

export const statusSlice = createSlice({
  name: 'status',
  initialState,
  reducers: {
    statusChanged(status, action: PayloadAction<Partial<Status>>) {
      Object.assign(status, action.payload);
    },
  },
});

export const { statusChanged } = statusSlice.actions;
