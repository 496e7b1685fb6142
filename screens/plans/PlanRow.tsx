import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { Pressable, View } from 'react-native';
import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import IconTile from '../../components/IconTile';
import { OCCASION_TILES } from '../../components/tiles';
import { formatDate, formatTime } from '../../core/format/clock';
import { OCCASION_LABELS } from '../../core/format/labels';
import { count, dotted } from '../../core/format/words';
import type { Meal } from '../../core/records/meal';
import { serveTimeOf } from '../../core/schedule/buildSchedule';
import { useDisplay } from '../../hooks/useDisplay';
import { useStack } from '../../navigation/routes';
import type { PlanAction } from './planActions';

export interface PlanRowProps {
  meal: Meal;
  now: number;
  /** A tap then only closes the swipe. */
  isSwiped?: boolean;
  onAction: (meal: Meal, action: PlanAction) => void;
}

export default function PlanRow({
  meal,
  now,
  isSwiped,
  onAction,
}: PlanRowProps) {
  const navigation = useStack();
  const { uses24Hour } = useDisplay();
  const { plan, dishes } = meal;
  const serveAt = serveTimeOf(plan);

  return (
    <View className="flex-row items-center bg-card pr-1">
      <Pressable
        role="button"
        onPress={() =>
          !isSwiped && navigation.navigate('Plan', { planId: plan.id })
        }
        className="flex-1 flex-row items-center gap-3 py-4 pl-4 active:opacity-60"
      >
        <IconTile {...OCCASION_TILES[plan.occasion]} />
        <View className="flex-1">
          <AppText variant="heading">{plan.name}</AppText>
          <AppText variant="small" tone="muted">
            {dotted(
              OCCASION_LABELS[plan.occasion],
              count(dishes.length, 'dish', 'dishes'),
            )}
          </AppText>
          <AppText variant="strong">
            {formatDate(serveAt, now)}, {formatTime(serveAt, uses24Hour)}
          </AppText>
        </View>
      </Pressable>
      <IconButton
        variant="bare"
        tone="muted"
        icon={EllipsisVertical}
        label={`More for ${plan.name}`}
        onPress={() => !isSwiped && onAction(meal, 'menu')}
      />
    </View>
  );
}
