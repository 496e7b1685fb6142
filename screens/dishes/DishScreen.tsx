import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import FieldRow from '../../components/FieldRow';
import Header from '../../components/Header';
import IconButton from '../../components/IconButton';
import Page from '../../components/Page';
import Screen from '../../components/Screen';
import SelectField from '../../components/SelectField';
import TextField from '../../components/TextField';
import { CATEGORY_LABELS } from '../../core/format/labels';
import { blankDish, libraryDish } from '../../core/plans/newDish';
import { CATEGORIES, isMeat } from '../../core/records/dish';
import { useDishForm } from '../../hooks/useDishForm';
import { useHasOpened } from '../../hooks/useHasOpened';
import { useKitchen } from '../../hooks/useKitchen';
import { usePlan } from '../../hooks/usePlan';
import { usePlanEdits } from '../../hooks/usePlanEdits';
import type { ScreenProps } from '../../navigation/routes';
import { useDiscardGuard } from '../../navigation/useDiscardGuard';
import CookingFields from './CookingFields';
import DishTimes from './DishTimes';
import MeatFields from './MeatFields';
import OwnSteps from './OwnSteps';
import SharingFields from './SharingFields';

export default function DishScreen({ navigation, route }: ScreenProps<'Dish'>) {
  const { planId, dishId, libraryKey, name = '' } = route.params;
  const { meal } = usePlan();
  const { removeDish } = usePlanEdits();
  const kitchen = useKitchen();
  const [original] = useState(
    () =>
      meal.dishes.find(dish => dish.id === dishId) ??
      (libraryKey
        ? libraryDish(libraryKey, meal, kitchen())
        : { ...blankDish(meal, kitchen()), name }),
  );
  const form = useDishForm(original);
  const hasOpened = useHasOpened();
  const guard = useDiscardGuard(form.isChanged);

  function backToPlan() {
    guard.release();
    navigation.popTo('Plan', { planId });
  }

  return (
    <Screen
      header={
        <Header title={dishId ? 'Edit dish' : 'New dish'}>
          {dishId && (
            <IconButton
              icon={Trash}
              label="Delete dish"
              onPress={() => removeDish(original) && backToPlan()}
            />
          )}
        </Header>
      }
      footer={
        <>
          {form.wasRefused && (
            <AppText variant="label" tone="danger" className="text-center">
              Not saved yet. See the message in red above.
            </AppText>
          )}
          <Button
            label="Save dish"
            onPress={() => form.save() && backToPlan()}
          />
        </>
      }
    >
      <Page>
        <DishTimes dish={form.dish} isRefused={Boolean(form.errors.weightKg)} />
        <FieldRow>
          <TextField
            half
            label="Name"
            value={form.name}
            error={form.errors.name}
            onChangeText={typed => form.set({ name: typed })}
          />
          <SelectField
            half
            label="Category"
            options={CATEGORIES}
            labelOf={category => CATEGORY_LABELS[category]}
            value={form.dish.category}
            onChange={form.chooseCategory}
          />
        </FieldRow>
        {isMeat(form.dish) && <MeatFields form={form} />}
        <CookingFields form={form} />
        {hasOpened && <SharingFields form={form} />}
        {hasOpened && <OwnSteps form={form} />}
      </Page>
      {guard.question}
    </Screen>
  );
}
