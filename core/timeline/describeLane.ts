import { formatShelves } from '../format/labels';
import { dotted } from '../format/words';
import { temperatureRuns, type Stretch } from '../oven/occupancy';
import { isClashing, isOverfull } from '../oven/problems';
import type { Wording } from '../schedule/wording';

/** "180°C, then 220°C · 2 shelves" */
export function describeLane(stretches: Stretch[], words: Wording) {
  const temps = temperatureRuns(stretches).flatMap(run =>
    run.tempsC.map(tempC => words.temp(tempC)),
  );
  const mostUsed = Math.max(...stretches.map(stretch => stretch.used));
  return dotted(
    stretches.some(isClashing) ? 'clash' : temps.join(', then '),
    stretches.some(isOverfull) ? 'too many trays' : formatShelves(mostUsed),
  );
}
