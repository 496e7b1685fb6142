import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import { useCallback, useState } from 'react';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import Header from '../../components/Header';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import type { Meal } from '../../core/records/meal';
import { useMeals, usePlans } from '../../hooks/usePlans';
import PlanScope from '../../navigation/PlanScope';
import type { ScreenProps } from '../../navigation/routes';
import type { PlanAction } from './planActions';
import PlanActionSheet from './PlanActionSheet';
import PlanList from './PlanList';

export default function PlansScreen({ navigation }: ScreenProps<'Plans'>) {
  const meals = useMeals();
  const { clone } = usePlans();
  const [asked, setAsked] = useState<{
    planId: string;
    action: PlanAction;
  } | null>(null);
  const askedMeal = meals.find(meal => meal.plan.id === asked?.planId);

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
      <PlanList meals={meals} onAction={act} />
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
