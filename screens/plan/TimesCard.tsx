import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import { formatDay } from '../../core/format/clock';
import { firstStepAt } from '../../core/schedule/startTimes';
import { usePlan } from '../../hooks/usePlan';
import { usePlanEdits } from '../../hooks/usePlanEdits';
import ServingTimeSheet from './ServingTimeSheet';

export default function TimesCard() {
  const { schedule, words } = usePlan();
  const { setServingTime } = usePlanEdits();
  const [isPicking, setPicking] = useState(false);

  const serving = {
    label: `Serve · ${formatDay(schedule.serveAt)}`,
    at: schedule.serveAt,
    tone: 'accent',
  } as const;
  const first = {
    label: 'First step',
    at: firstStepAt(schedule),
    tone: 'ink',
  } as const;

  return (
    <Card>
      <Pressable
        role="button"
        accessibilityHint="Changes the serving time"
        onPress={() => setPicking(true)}
        className="flex-row items-center gap-1 p-4 active:opacity-60"
      >
        <View className="flex-1 flex-row flex-wrap gap-x-1.5 gap-y-2">
          {(schedule.dishes.length > 0 ? [first, serving] : [serving]).map(
            ({ label, at, tone }) => (
              <View key={tone} className="max-w-full grow">
                <AppText variant="label" tone="muted">
                  {label}
                </AppText>
                <AppText variant="bigTime" tone={tone}>
                  {words.time(at)}
                </AppText>
              </View>
            ),
          )}
        </View>
        <View className="hidden min-[360px]:flex">
          <IconTile glyph={Clock} tint="accent" />
        </View>
      </Pressable>
      {isPicking && (
        <ServingTimeSheet
          value={schedule.serveAt}
          schedule={schedule}
          onPick={setServingTime}
          onClose={() => setPicking(false)}
        />
      )}
    </Card>
  );
}
