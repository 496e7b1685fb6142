import { combineReducers } from '@reduxjs/toolkit';
import { feedbackSlice } from './slices/feedbackSlice';
import { ledgerReducer } from './slices/ledgerSlice';
import { statusSlice } from './slices/statusSlice';

export const rootReducer = combineReducers({
  ledger: ledgerReducer,
  status: statusSlice.reducer,
  feedback: feedbackSlice.reducer,
});
