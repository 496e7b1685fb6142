import { resetOven } from '../core/oven/sortOven';
import type { Meal } from '../core/records/meal';
import { useEdit } from './useEdit';
import { usePlan } from './usePlan';
import { useUndo } from './useUndo';

const SORTING = 'Apply';

export function useOvenEdits() {
  const edit = useEdit();
  const undo = useUndo(usePlan().plan.id);
  return {
    apply: (sorted: Meal) => edit(() => sorted, { undoLabel: SORTING }),
    undoApply: undo?.what === SORTING ? undo.onPress : null,
    reset: () =>
      edit(resetOven, {
        say: 'Every dish is back at its own temperature.',
        undoLabel: 'Reset',
      }),
  };
}
