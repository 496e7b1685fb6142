import { temperatureRuns } from '../../core/oven/occupancy';
import { isClashing } from '../../core/oven/problems';
import { usePlan } from '../../hooks/usePlan';
import { barTop } from './chartScale';
import FittedLabel from './FittedLabel';
import { LANE_HEIGHT, type LaneProps } from './LaneShape';
import { withoutUnit } from './segmentLooks';

/** An oven's temperatures, under its lane. */
export default function LaneDetail({ stretches, row }: LaneProps) {
  const { words } = usePlan();
  return temperatureRuns(stretches).map((run, index) => {
    const temps = run.tempsC.map(tempC => words.temp(tempC)).join(' / ');
    return (
      <FittedLabel
        key={index}
        labels={[temps, isClashing(run) ? 'Clash' : withoutUnit(temps)]}
        period={run}
        top={barTop(row) + LANE_HEIGHT + 2}
        tone={isClashing(run) ? 'warning' : 'muted'}
      />
    );
  });
}
