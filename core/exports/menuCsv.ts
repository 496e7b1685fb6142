import dayjs from 'dayjs';
import Papa from 'papaparse';
import { formatTemp } from '../format/temperature';
import { isJoint } from '../records/dish';
import type { TempUnit } from '../records/settings';
import type { Schedule } from '../schedule/types';

const COLUMNS = [
  'dish',
  'category',
  'appliance',
  'temp',
  'weight_kg',
  'start',
  'end',
];

// The library's own pattern misses a formula that has a line break in it.
const FORMULA = /^[=+\-@\t\r]/;

const localTime = (at: number) => dayjs(at).format('YYYY-MM-DD HH:mm');

export function menuCsv({ dishes }: Schedule, tempUnit: TempUnit) {
  const rows = dishes.map(({ dish, tempC, startAt, endAt }) => [
    dish.name,
    dish.category,
    dish.appliance,
    tempC === null ? '' : formatTemp(tempC, { tempUnit, showGasMark: false }),
    isJoint(dish) ? dish.weightKg : '',
    localTime(startAt),
    localTime(endAt),
  ]);
  const csv = Papa.unparse([COLUMNS, ...rows], { escapeFormulae: FORMULA });
  // Without the byte order mark, Excel garbles "Crème brûlée" and "°C".
  return `${Papa.BYTE_ORDER_MARK}${csv}\r\n`;
}
