import { isMeat } from '../records/dish';
import { dueOutAt } from '../schedule/dishSteps';
import type { Schedule } from '../schedule/types';
import { HOUR } from '../time';

/** The meats that would stand for over two hours before serving, which isn't safe. */
export const meatsOutTooLong = ({ dishes, serveAt }: Schedule) =>
  dishes
    .filter(timed => isMeat(timed.dish) && serveAt - dueOutAt(timed) > 2 * HOUR)
    .map(timed => timed.dish);
