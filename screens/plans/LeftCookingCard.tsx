import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { Pressable, View } from 'react-native';
import AppText, { nameVariant } from '../../components/AppText';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import { openSteps } from '../../core/cooking/agenda';
import { describeStep } from '../../core/schedule/describeStep';
import { useIsCooking, usePlan } from '../../hooks/usePlan';
import { useStack } from '../../navigation/routes';
import { useStartCooking } from '../cooking/useStartCooking';

interface LeftCookingCardProps {
  onMenu: () => void;
}

export default function LeftCookingCard({ onMenu }: LeftCookingCardProps) {
  const navigation = useStack();
  const { plan, schedule, words } = usePlan();
  const { start, question } = useStartCooking();
  const [next] = openSteps(schedule);

  return (
    <View className="rounded-card bg-accent pb-4 pl-4">
      <View className="flex-row pr-1 pt-1">
        <Pressable
          role="button"
          onPress={() => navigation.navigate('Plan', { planId: plan.id })}
          className="flex-1 gap-1 pb-1 pt-3 active:opacity-70"
        >
          <AppText variant="label" tone="on-strong">
            {useIsCooking() ? 'Cooking now' : 'Left cooking · alerts are off'}
          </AppText>
          <AppText variant={nameVariant(plan.name)} tone="on-strong">
            {plan.name}
          </AppText>
        </Pressable>
        <IconButton
          variant="bare"
          tone="on-strong"
          icon={EllipsisVertical}
          label={`More for ${plan.name}`}
          onPress={onMenu}
        />
      </View>
      <View className="flex-row flex-wrap items-center gap-3 pr-4">
        <AppText tone="on-strong" className="shrink grow basis-field">
          {next &&
            `Next, at ${words.time(next.at)}: ${describeStep(next, words).title}`}
        </AppText>
        <Button
          variant="onAccent"
          size="compact"
          label="Resume"
          onPress={start}
          className="px-5"
        />
      </View>
      {question}
    </View>
  );
}
