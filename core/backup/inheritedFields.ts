import { z } from 'zod';

type Unchecked = Record<string, unknown>;

const anyRecord = z.custom<Unchecked>(
  value => typeof value === 'object' && value !== null,
);
const records = z.array(anyRecord);

/** Only as much of the file's shape as it takes to look one record up from another. */
export const outlineSchema = z.looseObject({
  plans: records,
  dishes: records,
  steps: records,
  shoppingItems: records,
  settings: anyRecord,
  ruleOverrides: records,
});

/** Fills in the fields whose default comes from another record, which a schema can't do. */
export function withInheritedFields(file: z.infer<typeof outlineSchema>) {
  const planUpdatedAt = new Map(
    file.plans.map(plan => [plan.id, plan.updatedAt]),
  );
  const planOfDish = new Map(file.dishes.map(dish => [dish.id, dish.planId]));
  const dated = (record: Unchecked): Unchecked => ({
    updatedAt: planUpdatedAt.get(record.planId) ?? file.exportedAt,
    ...record,
  });
  const onlyPlanId = file.plans.length === 1 ? file.plans[0]?.id : undefined;
  return {
    ...file,
    dishes: file.dishes.map(dated),
    steps: file.steps.map(step =>
      dated({ planId: planOfDish.get(step.dishId) ?? onlyPlanId, ...step }),
    ),
    shoppingItems: file.shoppingItems.map(dated),
    settings: dated(file.settings),
    ruleOverrides: file.ruleOverrides.map(dated),
  };
}
