import { View } from 'react-native';
import AppText from '../../components/AppText';
import RowGroup from '../../components/RowGroup';
import Section from '../../components/Section';
import { clamp, groupBy } from '../../core/collections';
import { formatMinutes } from '../../core/format/clock';
import type { Appliance } from '../../core/records/dish';
import { MINUTE, minutesBetween } from '../../core/time';
import { useNow } from '../../hooks/useNow';
import { usePlan } from '../../hooks/usePlan';

const PLACES: Record<Appliance, string> = {
  conventional: 'In the oven',
  fan: 'In the oven',
  air_fryer: 'In the air fryer',
  hob: 'On the hob',
};

function describeTimeLeft(leftMin: number) {
  if (leftMin === 0) {
    return 'Ready';
  }
  return leftMin > 0
    ? `${formatMinutes(leftMin)} left`
    : `${formatMinutes(-leftMin)} over`;
}

export default function CookingNow() {
  const { schedule } = usePlan();
  const now = useNow(MINUTE);
  const places = groupBy(
    schedule.dishes.filter(timed => timed.stage === 'in'),
    timed => PLACES[timed.dish.appliance],
  );

  return [...places].map(([place, dishes]) => (
    <Section key={place} title={place}>
      <RowGroup>
        {dishes.map(({ dish, startAt, readyAt }) => (
          <View key={dish.id} className="gap-2 py-3">
            <View className="flex-row flex-wrap items-center justify-between gap-x-3">
              <AppText variant="strong" className="max-w-full">
                {dish.name}
              </AppText>
              <AppText
                variant="small"
                tone={now > readyAt ? 'danger' : 'muted'}
              >
                {describeTimeLeft(Math.ceil(minutesBetween(now, readyAt)))}
              </AppText>
            </View>
            <View className="h-2 rounded-full bg-well">
              <View
                style={{
                  width: `${clamp((100 * (now - startAt)) / (readyAt - startAt), { min: 3, max: 100 })}%`,
                }}
                className="h-2 rounded-full bg-accent"
              />
            </View>
          </View>
        ))}
      </RowGroup>
    </Section>
  ));
}
