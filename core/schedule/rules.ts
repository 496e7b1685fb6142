import { DEFAULT_RULES } from '../data/cookingRules';
import { ruleKey, type CookingRule, type Cut } from '../records/cookingRule';

/** The cook's own rule for a cut, or else the built-in one. */
export function ruleFor(cut: Cut, overrides: CookingRule[]): CookingRule {
  const key = ruleKey(cut);
  const matches = (rule: CookingRule) => ruleKey(rule) === key;
  const rule = overrides.find(matches) ?? DEFAULT_RULES.find(matches);
  if (!rule) {
    throw new Error(`There is no cooking rule for ${key}.`);
  }
  return rule;
}
