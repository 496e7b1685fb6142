import { SETTLE_MIN } from '../heat';
import { FUSS } from './cost';
import { OFF, withOven, type Draft, type OvenDraft } from './draft';
import type { Tray } from './trays';
import { openTurnUps } from './turnUp';

/** Each temperature that one of the trays can go in at, with the quickest one's time. */
function quickestByTemperature(trays: Tray[]) {
  const quickest = new Map<number, number>();
  for (const { settings } of trays) {
    settings.forEach(({ cookMin }, tempC) =>
      quickest.set(tempC, Math.min(cookMin, quickest.get(tempC) ?? cookMin)),
    );
  }
  return quickest;
}

/** The move that sets an empty oven for the dishes that cook before those placed so far. */
export function setTemperature(
  draft: Draft,
  at: OvenDraft,
  trays: Tray[],
): Draft[] {
  const isChange = at.tempC !== OFF;
  if (!isChange && at.oven.turnsUp) {
    return openTurnUps(draft, at, trays);
  }
  const freeMin = isChange ? at.emptyMin + SETTLE_MIN : 0;
  const shelves = at.shelves.map(() => freeMin);
  const score = draft.score + (isChange ? FUSS.temperatureChange : 0);
  const choices = quickestByTemperature(trays);
  choices.delete(at.tempC);
  return Array.from(choices, ([tempC, quickestMin]) => ({
    ...draft,
    ovens: withOven(draft, {
      ...at,
      tempC,
      justSet: true,
      shelves,
      emptyMin: freeMin + quickestMin,
    }),
    score,
  }));
}
