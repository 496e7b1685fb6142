import ConciergeBell from 'lucide-react-native/icons/concierge-bell';
import { memo } from 'react';
import { SectionList, View } from 'react-native';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import Section from '../../components/Section';
import { planGroups } from '../../core/plans/planGroups';
import type { Meal } from '../../core/records/meal';
import { MINUTE, STEP_MIN } from '../../core/time';
import { useHasOpened } from '../../hooks/useHasOpened';
import { useNow } from '../../hooks/useNow';
import PlanScope from '../../navigation/PlanScope';
import LeftCookingCard from './LeftCookingCard';
import PlanRow, { type PlanRowProps } from './PlanRow';
import SwipeableRow from './SwipeableRow';
import UnreadableBanner from './UnreadableBanner';

const LIST = { flexGrow: 1, paddingHorizontal: 20 };

interface PlanListProps extends Pick<PlanRowProps, 'onAction'> {
  meals: Meal[];
}

export default memo(function PlanList({ meals, onAction }: PlanListProps) {
  const now = useNow(STEP_MIN * MINUTE);
  // Setting up a screenful of swipes takes longer than drawing the rows.
  const Row = useHasOpened() ? SwipeableRow : PlanRow;
  const { cooking, comingUp, cooked, past } = planGroups(meals, now);
  const sections = Object.entries({
    'Under way': cooking,
    'Coming up': comingUp,
    Cooked: cooked,
    Past: past,
  })
    .map(([key, data]) => ({ key, data }))
    .filter(section => section.data.length > 0);

  return (
    <SectionList
      sections={sections}
      keyExtractor={meal => meal.plan.id}
      contentContainerStyle={LIST}
      stickySectionHeadersEnabled={false}
      initialNumToRender={8}
      windowSize={3}
      ListHeaderComponent={UnreadableBanner}
      ListEmptyComponent={
        <EmptyState
          glyph={ConciergeBell}
          tint="accent"
          title="No plans yet"
          message="Say what's for dinner and when. Trimmings works out what goes in when, and calls you to every step."
        />
      }
      renderSectionHeader={({ section }) => (
        <View className="pb-2">
          <Section title={section.key} />
        </View>
      )}
      renderItem={({ item: meal }) => (
        <View className="pb-3">
          {meal.plan.status === 'cooking' ? (
            <PlanScope planId={meal.plan.id}>
              <LeftCookingCard onMenu={() => onAction(meal, 'menu')} />
            </PlanScope>
          ) : (
            <Card className="overflow-hidden">
              <Row meal={meal} now={now} onAction={onAction} />
            </Card>
          )}
        </View>
      )}
    />
  );
});
