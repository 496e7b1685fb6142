import ConciergeBell from 'lucide-react-native/icons/concierge-bell';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import { useCallback, useMemo, useState } from 'react';
import { SectionList, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import EmptyState from '../../components/EmptyState';
import Header from '../../components/Header';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import { planGroups } from '../../core/plans/planGroups';
import type { Meal } from '../../core/records/meal';
import { MINUTE, STEP_MIN } from '../../core/time';
import { useNow } from '../../hooks/useNow';
import { useMeals, usePlans } from '../../hooks/usePlans';
import PlanScope from '../../navigation/PlanScope';
import type { ScreenProps } from '../../navigation/routes';
import LeftCookingCard from './LeftCookingCard';
import type { PlanAction } from './planActions';
import PlanActionSheet from './PlanActionSheet';
import PlanRow from './PlanRow';
import UnreadableBanner from './UnreadableBanner';

const LIST = { flexGrow: 1, paddingHorizontal: 20, paddingTop: 4 };

export default function PlansScreen({ navigation }: ScreenProps<'Plans'>) {
  const meals = useMeals();
  const { clone } = usePlans();
  const now = useNow(STEP_MIN * MINUTE);
  const [asked, setAsked] = useState<{
    planId: string;
    action: PlanAction;
  } | null>(null);
  const askedMeal = meals.find(meal => meal.plan.id === asked?.planId);

  const sections = useMemo(() => {
    const { cooking, comingUp, cooked, past } = planGroups(meals, now);
    return Object.entries({
      'Under way': cooking,
      'Coming up': comingUp,
      Cooked: cooked,
      Past: past,
    })
      .map(([key, data]) => ({ key, data }))
      .filter(section => section.data.length > 0);
  }, [meals, now]);

  const act = useCallback(
    (meal: Meal, action: PlanAction) => {
      setAsked(action === 'clone' ? null : { planId: meal.plan.id, action });
      if (action === 'clone') {
        clone(meal);
      }
    },
    [clone],
  );

  return (
    <Screen
      header={
        <Header
          leading={
            <AppText role="heading" variant="title" className="flex-1">
              Your plans
            </AppText>
          }
        >
          <IconButton
            icon={Settings}
            label="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        </Header>
      }
      footer={
        <ButtonRow>
          <Button
            variant="outline"
            icon={Plus}
            label="New plan"
            className="grow"
            onPress={() => navigation.navigate('NewPlan')}
          />
          <Button
            label="Start from template"
            className="grow"
            onPress={() => navigation.navigate('Templates')}
          />
        </ButtonRow>
      }
    >
      <SectionList
        sections={sections}
        keyExtractor={meal => meal.plan.id}
        contentContainerStyle={LIST}
        stickySectionHeadersEnabled={false}
        initialNumToRender={12}
        windowSize={5}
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
                <LeftCookingCard onMenu={() => act(meal, 'menu')} />
              </PlanScope>
            ) : (
              <PlanRow meal={meal} now={now} onAction={act} />
            )}
          </View>
        )}
      />
      {asked && askedMeal && (
        <PlanScope planId={asked.planId}>
          <PlanActionSheet
            action={asked.action}
            onAction={action => act(askedMeal, action)}
            onClose={() => setAsked(null)}
          />
        </PlanScope>
      )}
    </Screen>
  );
}
