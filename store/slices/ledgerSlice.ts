import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { emptyLedger, type Ledger } from '../../core/ledger/ledger';

/** Every change to the cook's data is this one action: `core/` works out the new ledger. */
export const ledgerChanged = createAction<Ledger>('ledger/changed');

const NOT_LOADED = emptyLedger('');

// Not `createSlice`, which would deep-freeze every stored plan at start-up.
export const ledgerReducer = (ledger = NOT_LOADED, action: UnknownAction) =>
  ledgerChanged.match(action) ? action.payload : ledger;
