import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { startOver } from '../cooking/status';
import { LIMITS } from '../records/limits';
import type { Meal } from '../records/meal';
import { dishLineKey, lineItemId } from '../shopping/lineKeys';
import { toIso } from '../time';
import type { Kitchen } from './kitchen';
import { nextOccasion } from './occasions';

const SUFFIX = ' (copy)';

function copyName(name: string) {
  let kept = '';
  for (const character of splitGraphemes(name)) {
    if ((kept + character + SUFFIX).length > LIMITS.nameLength) {
      break;
    }
    kept += character;
  }
  return kept.trimEnd() + SUFFIX;
}

/** A fresh draft of the same meal: no lateness, progress or ticks. */
export function cloneMeal(meal: Meal, { now, newId }: Kitchen): Meal {
  const { plan, dishes, steps, shoppingItems } = startOver(meal);
  const planId = newId();
  const servedAt = Date.parse(plan.servingAt);
  const newLineKeys = new Map<string, string>();

  return {
    plan: {
      ...plan,
      id: planId,
      name: copyName(plan.name),
      servingAt:
        servedAt > now
          ? plan.servingAt
          : toIso(nextOccasion(plan.occasion, servedAt, now)),

      createdAt: toIso(now),
    },
    dishes: dishes.map(dish => {
      const copy = { ...dish, id: newId(), planId };
      newLineKeys.set(dishLineKey(dish), dishLineKey(copy));
      return copy;
    }),
    steps,
    shoppingItems: shoppingItems.map(item => {
      const ingredient =
        item.ingredient &&
        (newLineKeys.get(item.ingredient) ?? item.ingredient);
      return {
        ...item,
        id: ingredient ? lineItemId(planId, ingredient) : newId(),
        planId,
        ingredient,
        checked: false,
      };
    }),
  };
}
