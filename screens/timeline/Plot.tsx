import { memo } from 'react';
import { capitalise } from '../../core/format/words';
import { occupancy } from '../../core/oven/occupancy';
import { isJoint } from '../../core/records/dish';
import type { ScheduledStep } from '../../core/schedule/types';
import { describeLane } from '../../core/timeline/describeLane';
import { barsOf } from '../../core/timeline/segments';
import { useFirstScreenful } from '../../hooks/useFirstScreenful';
import { usePlan } from '../../hooks/usePlan';
import BarDetail from './BarDetail';
import BarShape from './BarShape';
import DishRow from './DishRow';
import Grid from './Grid';
import LaneDetail from './LaneDetail';
import LaneShape from './LaneShape';
import NowMarker from './NowMarker';
import RowName from './RowName';
import Track from './Track';
import { useRowPress } from './useRowPress';

export interface PlotProps {
  onPick: (step: ScheduledStep) => void;
}

/** Three layers that move, and over them the rows' names, which stay put. */
export default memo(function Plot({ onPick }: PlotProps) {
  const { schedule, words } = usePlan();
  const bars = useFirstScreenful(barsOf(schedule), 10);
  const pressRow = useRowPress(bars, onPick);
  const lanes = occupancy(schedule)
    .map((stretches, oven) => ({ stretches, oven }))
    .filter(lane => lane.stretches.length > 0)
    .map((lane, index) => ({ ...lane, row: bars.length + index }));

  return (
    <>
      <Track underPinch="hide">
        <Grid />
      </Track>
      <Track underPinch="stretch">
        {lanes.map(lane => <LaneShape key={lane.row} {...lane} />).reverse()}
        {bars.map((bar, row) => (
          <BarShape key={row} bar={bar} row={row} />
        ))}
      </Track>
      <Track underPinch="hide">
        {bars.map((bar, row) => (
          <BarDetail key={row} bar={bar} row={row} />
        ))}
        {lanes.map(lane => (
          <LaneDetail key={lane.row} {...lane} />
        ))}
        <NowMarker as="line" />
      </Track>
      {bars.map(({ timed: { dish, startAt, endAt } }, row) => (
        <DishRow
          key={dish.id}
          row={row}
          name={words.dish(dish)}
          detail={words.period({ from: startAt, to: endAt })}
          hint={isJoint(dish) ? 'Changes its weight' : undefined}
          onPress={pressRow}
        />
      ))}
      {lanes.map(({ stretches, oven }) => (
        <RowName
          key={oven}
          name={capitalise(words.oven(oven))}
          detail={describeLane(stretches, words)}
        />
      ))}
    </>
  );
});
