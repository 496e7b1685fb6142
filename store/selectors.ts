import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { AlertSources } from '../core/alerts/wantedAlerts';
import type { Display } from '../core/format/display';
import { preferencesIn } from '../core/ledger/folder';
import { folderOf, mealOf, mealsOf } from '../core/ledger/ledger';
import { isSameMeal } from '../core/records/meal';
import { firstSettings } from '../core/records/settings';
import { buildSchedule } from '../core/schedule/buildSchedule';
import { wordingFor } from '../core/schedule/wording';
import { unsentRecords } from '../core/sync/queue';
import type { RootState } from './types';

export const selectDevice = (state: RootState) => state.ledger.device;
export const selectCookingPlanId = (state: RootState) =>
  state.ledger.device.cook?.planId ?? null;

const selectFolders = (state: RootState) => state.ledger.folders;

export const selectPreferences = createSelector(
  (state: RootState) => folderOf(state.ledger, null),
  preferencesIn,
);

export const selectOverrides = (state: RootState) =>
  selectPreferences(state).ruleOverrides;

export const selectSettings = createSelector(
  [selectPreferences, (state: RootState) => state.status.phoneUnits],
  ({ settings }, units) => settings ?? firstSettings(units),
);

export const selectDisplay = createSelector(
  [selectSettings, (state: RootState) => state.status.uses24Hour],
  ({ tempUnit, weightUnit, showGasMark }, uses24Hour): Display => ({
    tempUnit,
    weightUnit,
    showGasMark,
    uses24Hour,
  }),
);

export const selectMeals = createSelector(selectFolders, folders =>
  mealsOf({ folders }),
);

export const selectMeal = (state: RootState, planId: string) =>
  mealOf(state.ledger, planId);

export const selectSchedule = createSelector(
  [selectMeal, selectOverrides],
  (meal, overrides) => meal && buildSchedule(meal, overrides),
);

export const selectWording = createSelector(
  [selectSchedule, selectDisplay],
  (schedule, display) => schedule && wordingFor(schedule, display),
);

export function selectCookingSchedule(state: RootState) {
  const planId = selectCookingPlanId(state);
  return planId === null ? null : selectSchedule(state, planId);
}

const selectReminding = lruMemoize(
  (state: RootState) =>
    selectMeals(state)
      .filter(({ plan }) => plan.remind && plan.status !== 'finished')
      .flatMap(({ plan }) => selectSchedule(state, plan.id) ?? []),
  { resultEqualityCheck: shallowEqual },
);

export const selectAlertSources = createSelector(
  [selectCookingSchedule, selectReminding, selectDisplay],
  (cooking, reminding, display): AlertSources => ({
    cooking,
    reminding,
    display,
  }),
);

export const selectUnsentCount = createSelector(
  selectFolders,
  folders => unsentRecords({ folders }).length,
);

export function selectUndo(state: RootState) {
  const { undo } = state.feedback;
  const meal = undo && selectMeal(state, undo.after.plan.id);
  return meal && isSameMeal(meal, undo.after) ? undo : null;
}
