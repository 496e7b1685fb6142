import type {
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { Services } from '../services/services';
import type { rootReducer } from './rootReducer';

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  Services,
  UnknownAction
>;

/** What a listener is started with. */
export interface StoreContext {
  services: Services;
  dispatch: AppDispatch;
  getState: () => RootState;
  /** Calls back whenever the selected value changes. */
  watch: <Value>(
    select: (state: RootState) => Value,
    onChange: (value: Value) => unknown,
  ) => void;
}
