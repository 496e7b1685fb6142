import { formatDayAndTime } from '../format/clock';
import { toGrams } from '../format/weight';
import { theDish } from '../format/words';
import { isJoint } from '../records/dish';
import type { Schedule } from '../schedule/types';
import { HOUR } from '../time';

/** Covers both the Food Standards Agency's advice and the USDA's. */
const HOURS_PER_KG = 14;

/** When each frozen joint has to move to the fridge, to be thawed as it goes in. */
export const thawTimes = (schedule: Schedule) =>
  schedule.dishes.flatMap(({ dish, stage, startAt }) => {
    if (!isJoint(dish) || !dish.frozen || stage !== 'to_cook') {
      return [];
    }
    const hours = Math.ceil((toGrams(dish.weightKg) * HOURS_PER_KG) / 1000);
    return { dish, hours, at: startAt - hours * HOUR };
  });

export type Thaw = ReturnType<typeof thawTimes>[number];

export const describeThaw = ({ dish, at, hours }: Thaw, uses24Hour: boolean) =>
  `Move ${theDish(dish)} to the fridge by ${formatDayAndTime(at, uses24Hour)}. It needs ${hours} hours to thaw.`;

export const describeMissedThaw = ({ dish, at }: Thaw, uses24Hour: boolean) =>
  `Unless ${theDish(dish)} was in the fridge by ${formatDayAndTime(at, uses24Hour)}, it won't thaw there in time. These cooking times are safe only once it is fully thawed.`;
