import { View } from 'react-native';
import AppText from '../../components/AppText';
import Figures from '../../components/Figures';
import { formatMinutes } from '../../core/format/clock';
import type { Dish } from '../../core/records/dish';
import { useDishPreview } from '../../hooks/useDishPreview';

interface DishTimesProps {
  dish: Dish;
  /** Times for the weight that it had before would be taken for the new one's. */
  isRefused: boolean;
}

function describe({
  timed,
  words,
  preheat,
  working,
}: NonNullable<ReturnType<typeof useDishPreview>>) {
  const where =
    timed.tempC === null
      ? 'on the hob'
      : `at ${words.temp(timed.tempC, timed.dish.appliance)}`;
  return {
    headline: `${formatMinutes(timed.cookMin)} ${where}`,
    working,
    figures: {
      Preheat: preheat && words.time(preheat.at),
      Start: words.time(timed.startAt),
      Remove: words.time(timed.endAt),
      Serve: words.time(words.schedule.serveAt),
    },
  };
}

const untimed = (missing: string) => ({
  headline: 'No times yet',
  working: `They show once it has ${missing}.`,
  figures: { Start: '–', Remove: '–', Serve: '–' },
});

export default function DishTimes({ dish, isRefused }: DishTimesProps) {
  const preview = useDishPreview(dish);
  const { headline, working, figures } =
    preview && !isRefused
      ? describe(preview)
      : untimed(isRefused ? 'a weight that works' : 'a cooking time');
  return (
    <View className="gap-2 rounded-card bg-accent-tint p-4">
      <View>
        <AppText variant="title" tone="accent">
          {headline}
        </AppText>
        {working ? (
          <AppText variant="small" tone="muted">
            {working}
          </AppText>
        ) : null}
      </View>
      <Figures figures={figures} />
    </View>
  );
}
