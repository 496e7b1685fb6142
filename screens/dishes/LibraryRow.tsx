import { memo } from 'react';
import IconTile from '../../components/IconTile';
import Row from '../../components/Row';
import { dishTile } from '../../components/tiles';
import { DISH_LIBRARY, type LibraryKey } from '../../core/data/dishLibrary';
import { formatMinutes } from '../../core/format/clock';
import { usePlan } from '../../hooks/usePlan';
import { useStack } from '../../navigation/routes';

interface LibraryRowProps {
  libraryKey: LibraryKey;
}

export default memo(function LibraryRow({ libraryKey }: LibraryRowProps) {
  const navigation = useStack();
  const { plan, words } = usePlan();
  const { dish } = DISH_LIBRARY[libraryKey];
  const where = dish.convTempC
    ? `at ${words.temp(dish.convTempC)}`
    : 'on the hob';
  return (
    <Row
      title={dish.name}
      detail={
        dish.manualCookMin
          ? `${formatMinutes(dish.manualCookMin)} ${where}`
          : 'Timed by its weight'
      }
      leading={<IconTile {...dishTile(dish)} />}
      trailing={null}
      onPress={() =>
        navigation.navigate('Dish', { planId: plan.id, libraryKey })
      }
    />
  );
});
