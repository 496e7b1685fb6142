import { writePreferences } from '../../core/ledger/write';
import {
  ruleKey,
  type CookingRule,
  type Cut,
} from '../../core/records/cookingRule';
import { UNSTAMPED } from '../../core/records/meal';
import type { Settings } from '../../core/records/settings';
import { selectPreferences } from '../selectors';
import type { AppThunk } from '../types';
import { changeAroundCook } from './changeAroundCook';
import { changeLedger } from './changeLedger';

export const changeSettings =
  (change: Partial<Settings>): AppThunk =>
  (dispatch, getState) => {
    const { ruleOverrides } = selectPreferences(getState());
    dispatch(
      changeLedger((ledger, { settings, now }) =>
        writePreferences(
          ledger,
          { settings: { ...settings, ...change }, ruleOverrides },
          now,
        ),
      ),
    );
  };

/** Null puts the built-in rule back. */
export const overrideRule =
  (cut: Cut, rule: CookingRule | null): AppThunk =>
  (dispatch, getState) => {
    const { settings, ruleOverrides } = selectPreferences(getState());
    const others = ruleOverrides.filter(
      other => ruleKey(other) !== ruleKey(cut),
    );
    const own = rule ? [{ ...rule, updatedAt: UNSTAMPED }] : [];
    dispatch(
      changeAroundCook(
        (ledger, { now }) =>
          writePreferences(
            ledger,
            { settings, ruleOverrides: [...others, ...own] },
            now,
          ),
        'That rule changes the dinner that you are cooking.',
      ),
    );
  };
