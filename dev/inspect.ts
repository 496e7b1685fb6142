import { readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import {
  checkBackupSize,
  readBackup,
  UNREADABLE_BACKUP,
} from '../core/backup/readBackup';
import { menuCsv } from '../core/exports/menuCsv';
import { findClashes } from '../core/oven/clashes';
import { sortOven } from '../core/oven/sortOven';
import { Refusal } from '../core/refusal';
import { buildSchedule } from '../core/schedule/buildSchedule';
import type { Schedule } from '../core/schedule/types';
import { toIso } from '../core/time';

const USAGE =
  'Usage: npm run -s inspect -- <backup.json> [--sort-oven] [--csv]';

function report(schedule: Schedule) {
  const { meal, dishes, steps, turnUp } = schedule;
  return {
    name: meal.plan.name,
    dishes: dishes.map(({ dish, cookMin, tempC, startAt, endAt, oven }) => ({
      name: dish.name,
      cookMin,
      tempC,
      start: toIso(startAt),
      end: toIso(endAt),
      oven,
      waitMin: dish.waitMin,
    })),
    steps: steps.map(({ kind, timed, at, tempC }) => ({
      kind,
      dish: timed?.dish.name ?? null,
      at: toIso(at),
      tempC,
    })),
    clashes: findClashes(schedule).map(clash => ({
      ...clash,
      dishes: clash.dishes.map(timed => timed.dish.name),
    })),
    turnUp: turnUp && {
      oven: turnUp.oven,
      tempC: turnUp.tempC,
      at: toIso(turnUp.at),
    },
  };
}

function inspect() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { 'sort-oven': { type: 'boolean' }, csv: { type: 'boolean' } },
  });
  if (!positionals[0]) {
    throw new Error(USAGE);
  }
  const path = resolve(process.env.INIT_CWD ?? '', positionals[0]);
  checkBackupSize(statSync(path).size);
  const { meals, settings, ruleOverrides } = readBackup(
    readFileSync(path, 'utf8'),
  );

  const schedules = meals
    .map(
      meal =>
        (values['sort-oven'] && sortOven(meal, ruleOverrides, null)?.meal) ||
        meal,
    )
    .map(meal => buildSchedule(meal, ruleOverrides));
  if (!values.csv) {
    return `${JSON.stringify(schedules.map(report), null, 2)}\n`;
  }
  if (!schedules[0]) {
    throw new Error('This backup holds no plan to export.');
  }
  return menuCsv(schedules[0], settings.tempUnit);
}

try {
  process.stdout.write(inspect());
} catch (error) {
  const { message } = error as Error;
  console.error(
    error instanceof Refusal ? `${UNREADABLE_BACKUP}\n${message}` : message,
  );
  process.exitCode = 1;
}
