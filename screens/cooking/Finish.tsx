import PartyPopper from 'lucide-react-native/icons/party-popper';
import Button from '../../components/Button';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import Figures from '../../components/Figures';
import Header from '../../components/Header';
import Page from '../../components/Page';
import Screen from '../../components/Screen';
import TextButton from '../../components/TextButton';
import { servedAt } from '../../core/cooking/status';
import { formatMinutes } from '../../core/format/clock';
import { firstStepAt } from '../../core/schedule/startTimes';
import { minutesBetween } from '../../core/time';
import { usePlan } from '../../hooks/usePlan';
import { useUndo } from '../../hooks/useUndo';
import { useStack } from '../../navigation/routes';

export default function Finish() {
  const navigation = useStack();
  const { meal, plan, schedule, words } = usePlan();
  const undo = useUndo(plan.id);
  const at = servedAt(schedule);
  const wasOnTime = at <= Date.parse(plan.servingAt);
  const tookMin = Math.round(minutesBetween(firstStepAt(schedule), at));

  return (
    <Screen
      header={<Header>{undo && <TextButton {...undo} />}</Header>}
      footer={
        <Button label="Back to your plans" onPress={navigation.popToTop} />
      }
    >
      <Page>
        <EmptyState
          glyph={PartyPopper}
          tint="good"
          title="Dinner is served"
          message={`${wasOnTime ? 'Right on time.' : 'Worth the wait.'} Turn everything off, sit down, and let someone else wash up.`}
        >
          <Card className="mt-3 w-full p-4">
            <Figures
              figures={{
                Served: words.time(at),
                Dishes: String(meal.dishes.length),

                Took: tookMin > 0 ? formatMinutes(tookMin) : undefined,
              }}
            />
          </Card>
        </EmptyState>
      </Page>
    </Screen>
  );
}
