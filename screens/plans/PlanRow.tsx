import clsx from 'clsx';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { memo, useState } from 'react';
import { Pressable, View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import IconTile from '../../components/IconTile';
import { OCCASION_TILES } from '../../components/tiles';
import { formatDate, formatTime } from '../../core/format/clock';
import { OCCASION_LABELS } from '../../core/format/labels';
import { count, dotted } from '../../core/format/words';
import type { Meal } from '../../core/records/meal';
import { serveTimeOf } from '../../core/schedule/buildSchedule';
import { useDisplay } from '../../hooks/useSettings';
import { useStack } from '../../navigation/routes';
import { TINTS } from '../../theme/tones';
import { PLAN_ACTIONS, type PlanAction } from './planActions';

const CLIP_TO_CARD = { borderRadius: 20 };

interface PlanRowProps {
  meal: Meal;
  now: number;
  onAction: (meal: Meal, action: PlanAction) => void;
}

export default memo(function PlanRow({ meal, now, onAction }: PlanRowProps) {
  const navigation = useStack();
  const { uses24Hour } = useDisplay();
  const [isSwiped, setSwiped] = useState(false);
  const { plan, dishes } = meal;
  const serveAt = serveTimeOf(plan);

  // Drawn only once swiped, so that a screen reader doesn't find them under the card.
  const swipeActions = (
    _progress: unknown,
    _drag: unknown,
    row: SwipeableMethods,
  ) => (
    <View className="w-[216px] flex-row">
      {isSwiped &&
        PLAN_ACTIONS.map(({ action, label, glyph, tint }) => (
          <Pressable
            key={action}
            role="button"
            onPress={() => {
              row.close();
              onAction(meal, action);
            }}
            className={clsx(
              'flex-1 items-center justify-center gap-1 active:opacity-60',
              TINTS[tint],
            )}
          >
            <Icon glyph={glyph} tone={tint} />
            <AppText variant="chart" tone={tint}>
              {label}
            </AppText>
          </Pressable>
        ))}
    </View>
  );

  return (
    <Card>
      <Swipeable
        overshootRight={false}
        containerStyle={CLIP_TO_CARD}
        renderRightActions={swipeActions}
        onSwipeableOpenStartDrag={() => setSwiped(true)}
        onSwipeableClose={() => setSwiped(false)}
      >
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
      </Swipeable>
    </Card>
  );
});
