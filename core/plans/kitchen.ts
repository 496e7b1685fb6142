import type { CookingRule } from '../records/cookingRule';
import type { NewId } from '../records/meal';
import type { Settings } from '../records/settings';

/** Everything from outside a meal that an edit to it may need. */
export interface Kitchen {
  now: number;
  newId: NewId;
  settings: Settings;
  overrides: CookingRule[];
}
