import { useState } from 'react';
import ConfirmSheet from '../../components/ConfirmSheet';
import { count, listOf, theDish } from '../../core/format/words';
import { setDetails, type PlanDetails } from '../../core/plans/planDetails';
import { resizedJoints } from '../../core/plans/portions';
import { usePlan } from '../../hooks/usePlan';
import { usePlanEdits } from '../../hooks/usePlanEdits';
import type { ScreenProps } from '../../navigation/routes';
import DetailsForm from './DetailsForm';

export default function PlanDetailsScreen({
  navigation,
}: ScreenProps<'PlanDetails'>) {
  const { meal, plan, schedule, words } = usePlan();
  const edits = usePlanEdits();
  const [resized, setResized] = useState<ReturnType<typeof resizedJoints>>([]);

  function save(details: PlanDetails) {
    // Once cooking has begun, the joint is bought and its weight is a fact.
    const mayResize = details.guests !== plan.guests && plan.status === 'draft';
    const offer = mayResize ? resizedJoints(setDetails(meal, details)) : [];
    edits.setDetails(details);
    setResized(offer);
    if (offer.length === 0) {
      navigation.goBack();
    }
  }

  const changes = resized.map(
    ({ fromKg, joint }) =>
      `${theDish(joint)} from ${words.weight(fromKg)} to ${words.weight(joint.weightKg)}`,
  );

  return (
    <DetailsForm
      title="Plan details"
      saveLabel="Save plan"
      initial={plan}
      schedule={schedule}
      onSave={save}
    >
      {resized.length > 0 && (
        <ConfirmSheet
          title={`Resize for ${count(plan.guests, 'guest')}?`}
          message={`That changes ${listOf(changes)}. If you have bought it already, keep its real weight.`}
          confirm={{
            label: 'Resize',
            onPress: () => edits.saveDishes(resized.map(({ joint }) => joint)),
          }}
          otherwise={{ label: 'Keep the weight' }}
          onClose={() => {
            setResized([]);
            navigation.goBack();
          }}
        />
      )}
    </DetailsForm>
  );
}
