import type { CookingRule, Cut } from '../core/records/cookingRule';
import { overrideRule } from '../store/actions/settingsActions';
import { selectOverrides } from '../store/selectors';
import { useAppDispatch, useAppSelector } from './useStore';

export function useRules() {
  const dispatch = useAppDispatch();
  return {
    overrides: useAppSelector(selectOverrides),
    override: (rule: CookingRule) => dispatch(overrideRule(rule, rule)),
    reset: (cut: Cut) => dispatch(overrideRule(cut, null)),
  };
}
