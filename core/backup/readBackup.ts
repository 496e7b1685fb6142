import { z } from 'zod';
import { groupBy } from '../collections';
import { LIMITS } from '../records/limits';
import type { Meal } from '../records/meal';
import { Refusal } from '../refusal';
import {
  backupFileSchema,
  SCHEMA_VERSION,
  type Backup,
  type BackupFile,
} from './backupFile';
import { checkCounts, checkReferences } from './checkReferences';
import { describeIssue } from './describeIssue';
import { outlineSchema, withInheritedFields } from './inheritedFields';
import { matchSteps } from './matchSteps';

/** Shown above the cause, which is the message of any `Refusal` thrown here. */
export const UNREADABLE_BACKUP = "This backup file can't be read";

export function checkBackupSize(sizeBytes: number) {
  if (sizeBytes > LIMITS.backupBytes) {
    throw new Refusal(
      `It is over ${LIMITS.backupBytes / 1024 ** 2} MB, which is larger than any backup.`,
    );
  }
}

function parseJson(text: string): unknown {
  // Decoding leaves these where the bytes weren't UTF-8. Names would come back garbled.
  if (text.includes('\uFFFD') || text.includes('\0')) {
    throw new Refusal(
      "It isn't UTF-8 text. If you edited it, save it again as UTF-8.",
    );
  }
  // Trimming takes off a byte order mark too.
  const json = text.trim();
  try {
    return JSON.parse(json);
  } catch (error) {
    const isCutOff =
      json === '' || (json.startsWith('{') && !json.endsWith('}'));
    throw new Refusal(
      isCutOff
        ? 'It is cut off or empty. Try another copy.'
        : `It isn't valid JSON: ${(error as Error).message}`,
    );
  }
}

function checkVersion(json: unknown) {
  const version = z.object({ schemaVersion: z.number() }).safeParse(json)
    .data?.schemaVersion;
  if (version === undefined) {
    throw new Refusal(
      "It has no schemaVersion number, so it isn't a Trimmings backup.",
    );
  }
  if (version > SCHEMA_VERSION) {
    throw new Refusal(
      `A newer Trimmings made it (schemaVersion ${version}). Update the app first.`,
    );
  }
}

function parse<Output>(schema: z.ZodType<Output>, value: unknown): Output {
  const result = schema.safeParse(value);
  if (result.success) {
    return result.data;
  }
  throw new Refusal(
    result.error.issues
      .slice(0, 1)
      .map(issue => describeIssue(issue, value))
      .join(),
  );
}

function gatherMeals(file: BackupFile): Meal[] {
  const byPlan = <Item extends { planId: string }>(records: Item[]) =>
    groupBy(records, record => record.planId);
  const dishes = byPlan(file.dishes);
  const steps = byPlan(file.steps);
  const items = byPlan(file.shoppingItems);

  return file.plans.map(({ dishIds, ...plan }) => {
    const meal = {
      plan,
      dishes: dishes.get(plan.id)?.sort((a, b) => a.order - b.order) ?? [],
      steps: steps.get(plan.id) ?? [],
      shoppingItems: items.get(plan.id) ?? [],
    };
    return { ...meal, steps: matchSteps(meal, file.ruleOverrides) };
  });
}

/** Checks the whole file before anything is changed, and throws a `Refusal` that names the first fault. */
export function readBackup(text: string): Backup {
  const json = parseJson(text);
  checkVersion(json);
  const outline = parse(outlineSchema, json);
  checkCounts(outline);
  const file = parse(z.compile(backupFileSchema), withInheritedFields(outline));
  checkReferences(file);

  const { exportedAt, settings, ruleOverrides } = file;
  return { exportedAt, meals: gatherMeals(file), settings, ruleOverrides };
}
