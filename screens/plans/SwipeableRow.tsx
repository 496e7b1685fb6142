import clsx from 'clsx';
import { memo, useState } from 'react';
import { Pressable, View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import { TINTS } from '../../theme/tones';
import { PLAN_ACTIONS } from './planActions';
import PlanRow, { type PlanRowProps } from './PlanRow';

export default memo(function SwipeableRow(row: PlanRowProps) {
  const [isSwiped, setSwiped] = useState(false);

  // Drawn only once swiped, so that a screen reader doesn't find them under the card.
  const swipeActions = (
    _progress: unknown,
    _drag: unknown,
    { close }: SwipeableMethods,
  ) => (
    <View className="w-[216px] flex-row">
      {isSwiped &&
        PLAN_ACTIONS.map(({ action, label, glyph, tint }) => (
          <Pressable
            key={action}
            role="button"
            onPress={() => {
              close();
              row.onAction(row.meal, action);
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
    <Swipeable
      overshootRight={false}
      renderRightActions={swipeActions}
      onSwipeableOpenStartDrag={() => setSwiped(true)}
      onSwipeableClose={() => setSwiped(false)}
    >
      <PlanRow {...row} isSwiped={isSwiped} />
    </Swipeable>
  );
});
