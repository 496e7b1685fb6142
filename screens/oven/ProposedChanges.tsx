import { View } from 'react-native';
import AppText from '../../components/AppText';
import Figures from '../../components/Figures';
import RowGroup from '../../components/RowGroup';
import { describeChanges } from '../../core/oven/describeProposal';
import { firstStepAt } from '../../core/schedule/startTimes';
import type { Schedule } from '../../core/schedule/types';
import { wordingFor } from '../../core/schedule/wording';
import { usePlan } from '../../hooks/usePlan';

interface ProposedChangesProps {
  proposed: Schedule;
}

export default function ProposedChanges({ proposed }: ProposedChangesProps) {
  const {
    schedule,
    words: { display },
  } = usePlan();
  const words = wordingFor(proposed, display);
  const changes = describeChanges(schedule, words);
  const figure = (label: string, before: number, after: number) => ({
    [before === after ? label : `${label} (was ${words.time(before)})`]:
      words.time(after),
  });

  return (
    <>
      <View className="rounded-card bg-accent-tint p-4">
        <Figures
          figures={{
            ...figure(
              'First step',
              firstStepAt(schedule),
              firstStepAt(proposed),
            ),
            ...figure('Serve', schedule.serveAt, proposed.serveAt),
          }}
        />
      </View>
      {changes.length === 0 ? (
        <AppText>Nothing needs to move: this is already the best fit.</AppText>
      ) : (
        // Focusable, so that a keyboard can scroll a list with no button in it.
        <View tabIndex={0}>
          <RowGroup>
            {changes.map(({ id, at, text }) => (
              <View key={id} className="flex-row flex-wrap gap-x-3 py-3">
                <AppText variant="time">{words.time(at)}</AppText>
                <AppText className="shrink grow basis-field">{text}</AppText>
              </View>
            ))}
          </RowGroup>
        </View>
      )}
    </>
  );
}
