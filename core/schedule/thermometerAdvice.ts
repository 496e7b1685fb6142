import { COOKED_THROUGH, CORE_TEMP_BY_DONENESS, MEATS } from '../data/meats';
import { formatMinutes } from '../format/clock';
import { minutesBetween } from '../time';
import type { TimedDish } from './types';
import type { Wording } from './wording';

/** The USDA's lowest figure is safe only with this much rest. */
const USDA_LOWEST = { degrees: 145, restMin: 3 };

export function thermometerAdvice(
  { dish }: TimedDish,
  outAt: number,
  { schedule, display: { tempUnit } }: Wording,
) {
  const byMeat = dish.meatType ? MEATS[dish.meatType].coreTemp : COOKED_THROUGH;
  const degrees = (byMeat ?? CORE_TEMP_BY_DONENESS[dish.doneness ?? 'medium'])[
    tempUnit
  ];
  const isLowest = degrees === USDA_LOWEST.degrees;
  const restMin = Math.max(
    Math.round(minutesBetween(outAt, schedule.serveAt)),
    isLowest ? USDA_LOWEST.restMin : 0,
  );
  const rest =
    restMin > 0 ? `, then cover and rest for ${formatMinutes(restMin)}` : '';
  return `Check for ${isLowest ? 'at least ' : ''}${degrees}°${tempUnit} in the middle${rest}.`;
}
