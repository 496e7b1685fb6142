import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import { View } from 'react-native';
import IconButton from '../../components/IconButton';
import IconTile from '../../components/IconTile';
import Row from '../../components/Row';
import { dishTile } from '../../components/tiles';
import { DISH_LIBRARY, type LibraryKey } from '../../core/data/dishLibrary';
import { formatMinutes } from '../../core/format/clock';
import { dotted } from '../../core/format/words';
import { isMeat } from '../../core/records/dish';
import { usePlan } from '../../hooks/usePlan';
import { usePlanEdits } from '../../hooks/usePlanEdits';
import { useStack } from '../../navigation/routes';

interface LibraryRowProps {
  libraryKey: LibraryKey;
}

export default memo(function LibraryRow({ libraryKey }: LibraryRowProps) {
  const navigation = useStack();
  const { meal, plan, words } = usePlan();
  const { addFromLibrary } = usePlanEdits();
  const { dish } = DISH_LIBRARY[libraryKey];
  const where = dish.convTempC
    ? `at ${words.temp(dish.convTempC)}`
    : 'on the hob';
  const isInPlan = meal.dishes.some(other => other.name === dish.name);
  const open = () =>
    navigation.navigate('Dish', { planId: plan.id, libraryKey });

  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <Row
          title={dish.name}
          detail={dotted(
            dish.manualCookMin
              ? `${formatMinutes(dish.manualCookMin)} ${where}`
              : 'Timed by its weight',
            isInPlan && 'in this plan',
          )}
          leading={
            <IconTile
              {...(isInPlan ? { glyph: Check, tint: 'good' } : dishTile(dish))}
            />
          }
          trailing={null}
          onPress={open}
        />
      </View>
      {/* A joint needs its weight first. Anything else can go straight in. */}
      <IconButton
        icon={Plus}
        label={`Add ${dish.name}`}
        onPress={isMeat(dish) ? open : () => addFromLibrary(libraryKey)}
      />
    </View>
  );
});
