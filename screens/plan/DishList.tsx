import Plus from 'lucide-react-native/icons/plus';
import Utensils from 'lucide-react-native/icons/utensils';
import { useState } from 'react';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import IconTile from '../../components/IconTile';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import Section from '../../components/Section';
import { dishTile } from '../../components/tiles';
import { count, lines } from '../../core/format/words';
import { describeDish, describeWait } from '../../core/schedule/describeDish';
import { useFirstScreenful } from '../../hooks/useFirstScreenful';
import { usePlan } from '../../hooks/usePlan';
import { useStack } from '../../navigation/routes';
import ArrangeRow from './ArrangeRow';

export default function DishList() {
  const navigation = useStack();
  const { plan, schedule, words } = usePlan();
  const [isArranging, setArranging] = useState(false);
  const shownDishes = useFirstScreenful(schedule.dishes, 6);
  const addDish = () => {
    setArranging(false);
    navigation.navigate('Library', { planId: plan.id });
  };

  if (schedule.dishes.length === 0) {
    return (
      <EmptyState
        glyph={Utensils}
        tint="accent"
        title="What's cooking?"
        message="Add the meat first, then whatever goes with it."
      >
        <Button
          icon={Plus}
          label="Add dish"
          onPress={addDish}
          className="px-8"
        />
      </EmptyState>
    );
  }
  return (
    <Section
      title={count(schedule.dishes.length, 'dish', 'dishes')}
      action={{
        label: isArranging ? 'Done' : 'Reorder',
        onPress: () => setArranging(!isArranging),
      }}
    >
      <RowGroup>
        {shownDishes.map((timed, index) =>
          isArranging ? (
            <ArrangeRow key={timed.dish.id} dish={timed.dish} index={index} />
          ) : (
            <Row
              key={timed.dish.id}
              title={words.dish(timed.dish)}
              detail={lines(
                describeDish(timed, words),
                describeWait(timed.dish),
              )}
              leading={<IconTile {...dishTile(timed.dish)} />}
              trailing={
                <AppText variant="time" className="max-w-[40%] text-right">
                  {words.time(timed.startAt)}
                </AppText>
              }
              onPress={() =>
                navigation.navigate('Dish', {
                  planId: plan.id,
                  dishId: timed.dish.id,
                })
              }
            />
          ),
        )}
        <Row
          title="Add dish"
          tone="accent"
          leading={<IconTile glyph={Plus} tint="accent" />}
          trailing={null}
          onPress={addDish}
        />
      </RowGroup>
    </Section>
  );
}
