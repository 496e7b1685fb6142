import { DIAL_FAHRENHEIT, GAS_MARKS } from '../data/dials';
import type { Appliance } from '../records/dish';
import { roundUpTo } from '../time';
import type { Display } from './display';

function dialFahrenheit(tempC: number) {
  const past = tempC % 10;
  const below = DIAL_FAHRENHEIT[tempC - past];
  const above = DIAL_FAHRENHEIT[roundUpTo(tempC, 10)];
  const offTheDial = below === undefined || above === undefined;
  return roundUpTo(
    offTheDial ? tempC * 1.8 + 32 : below + ((above - below) * past) / 10,
    5,
  );
}

function gasMark(tempC: number) {
  const marks = Object.entries(GAS_MARKS);
  const below = marks.filter(([markC]) => Number(markC) <= tempC).at(-1)?.[1];
  const above = marks.find(([markC]) => Number(markC) >= tempC)?.[1];
  if (!below || !above) {
    return null;
  }
  return below === above ? below : `${below.at(0)}–${above.at(-1)}`;
}

/** Give the appliance to get its gas mark too, for a cook who wants them. */
export function formatTemp(
  dialC: number,
  display: Pick<Display, 'tempUnit' | 'showGasMark'>,
  appliance?: Appliance,
) {
  const degrees =
    display.tempUnit === 'F' ? `${dialFahrenheit(dialC)}°F` : `${dialC}°C`;
  const mark =
    display.showGasMark && appliance === 'conventional' && gasMark(dialC);
  return mark ? `${degrees} (gas ${mark})` : degrees;
}
