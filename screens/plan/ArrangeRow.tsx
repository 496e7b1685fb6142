import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import type { Dish } from '../../core/records/dish';
import { usePlan } from '../../hooks/usePlan';
import { usePlanEdits } from '../../hooks/usePlanEdits';

interface ArrangeRowProps {
  dish: Dish;
  index: number;
}

export default function ArrangeRow({ dish, index }: ArrangeRowProps) {
  const isLast = index === usePlan().meal.dishes.length - 1;
  const { moveDish, removeDish } = usePlanEdits();
  return (
    <View className="min-h-16 flex-row flex-wrap items-center justify-end py-2">
      <AppText variant="strong" className="shrink grow basis-[6rem]">
        {dish.name}
      </AppText>
      <View className="flex-row">
        <IconButton
          variant="bare"
          icon={ArrowUp}
          label={`Move ${dish.name} up`}
          disabled={index === 0}
          onPress={() => moveDish(index, index - 1)}
        />
        <IconButton
          variant="bare"
          icon={ArrowDown}
          label={`Move ${dish.name} down`}
          disabled={isLast}
          onPress={() => moveDish(index, index + 1)}
        />
        <IconButton
          variant="bare"
          tone="danger"
          icon={Trash}
          label={`Delete ${dish.name}`}
          onPress={() => removeDish(dish)}
        />
      </View>
    </View>
  );
}
