import { useState } from 'react';
import { usualDetails } from '../../core/plans/newMeal';
import type { PlanDetails } from '../../core/plans/planDetails';
import { useKitchen } from '../../hooks/useKitchen';
import { usePlans } from '../../hooks/usePlans';
import type { ScreenProps } from '../../navigation/routes';
import DetailsForm from './DetailsForm';

export default function NewPlanScreen({ navigation }: ScreenProps<'NewPlan'>) {
  const kitchen = useKitchen();
  const { create } = usePlans();
  const [initial] = useState(() => usualDetails(kitchen()));

  function save(details: PlanDetails) {
    const planId = navigation.isFocused() && create(details);
    if (planId) {
      navigation.replace('Plan', { planId });
    }
  }

  return (
    <DetailsForm
      title="New plan"
      saveLabel="Create plan"
      initial={initial}
      schedule={null}
      onSave={save}
    />
  );
}
