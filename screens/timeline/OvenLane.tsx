import clsx from 'clsx';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import { formatShelves } from '../../core/format/labels';
import { capitalise, dotted } from '../../core/format/words';
import { temperatureRuns, type Stretch } from '../../core/oven/occupancy';
import { isClashing, isOverfull } from '../../core/oven/problems';
import { usePlan } from '../../hooks/usePlan';
import { useChartScale } from './chartScale';
import { firstThatFits } from './firstThatFits';
import RowLabel from './RowLabel';
import Track from './Track';

interface OvenLaneProps {
  stretches: Stretch[];
}

/** One oven's temperature, and how full it is, along the same time as the dishes. */
export default function OvenLane({ stretches }: OvenLaneProps) {
  const { words } = usePlan();
  const { box, pixels } = useChartScale();
  if (!stretches[0]) {
    return null;
  }
  const { oven, room } = stretches[0];
  const runs = temperatureRuns(stretches);
  const temps = runs
    .filter(run => !isClashing(run))
    .flatMap(run => run.tempsC.map(tempC => words.temp(tempC)));
  const detail = dotted(
    stretches.some(isClashing) ? 'clash' : temps.join(', then '),
    stretches.some(isOverfull) ? 'too many trays' : formatShelves(room),
  );

  return (
    <View className="mt-2 border-t border-divider pt-3">
      <RowLabel name={capitalise(words.oven(oven))} detail={detail} />
      <Track part="row">
        <View aria-hidden className="h-12">
          {runs.map(run => {
            const label = run.tempsC
              .map(tempC => words.temp(tempC))
              .join(' / ');
            return (
              <View
                key={run.from}
                style={box(run)}
                className="absolute inset-y-0"
              >
                <View className="h-7 bg-well" />
                <AppText
                  variant="chart"
                  tone={isClashing(run) ? 'warning' : 'muted'}
                  className="h-5 border-l border-edge pl-1 pt-0.5"
                >
                  {firstThatFits(
                    [
                      label,
                      isClashing(run) ? 'Clash' : label.replace(/°./, '°'),
                    ],
                    pixels(run),
                  )}
                </AppText>
              </View>
            );
          })}
          {stretches.map(stretch => (
            <View
              key={stretch.from}
              style={box(stretch)}
              className="absolute top-0 h-7 justify-end"
            >
              <View
                style={{ height: `${100 * Math.min(1, stretch.used / room)}%` }}
                className={clsx(
                  'opacity-60',
                  isClashing(stretch) || isOverfull(stretch)
                    ? 'bg-warning'
                    : 'bg-accent',
                )}
              />
            </View>
          ))}
        </View>
      </Track>
    </View>
  );
}
