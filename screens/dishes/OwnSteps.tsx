import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import Section from '../../components/Section';
import { upsert } from '../../core/collections';
import { blankOwnStep, describeTiming } from '../../core/plans/ownStepForm';
import type { OwnStep } from '../../core/records/dish';
import { LIMITS } from '../../core/records/limits';
import type { DishFormProps } from '../../hooks/useDishForm';
import { useServices } from '../../hooks/useServices';
import OwnStepSheet from './OwnStepSheet';

export default function OwnSteps({ form }: DishFormProps) {
  const { newId } = useServices();
  const [editing, setEditing] = useState<OwnStep | null>(null);
  const { ownSteps } = form.dish;

  return (
    <Section title="Its own steps">
      <RowGroup>
        {ownSteps.map(step => (
          <Row
            key={step.id}
            title={step.text}
            detail={describeTiming(step)}
            onPress={() => setEditing(step)}
          />
        ))}
        {ownSteps.length < LIMITS.ownStepsPerDish ? (
          <Row
            title="Add a step"
            tone="accent"
            leading={<Icon glyph={Plus} tone="accent" />}
            trailing={null}
            onPress={() => setEditing(blankOwnStep(newId()))}
          />
        ) : (
          <AppText variant="small" tone="muted" className="py-3">
            A dish has {LIMITS.ownStepsPerDish} steps of its own at most.
          </AppText>
        )}
      </RowGroup>
      {editing && (
        <OwnStepSheet
          step={editing}
          onSave={step => form.set({ ownSteps: upsert(ownSteps, step) })}
          onRemove={
            ownSteps.includes(editing)
              ? () =>
                  form.set({
                    ownSteps: ownSteps.filter(step => step !== editing),
                  })
              : undefined
          }
          onClose={() => setEditing(null)}
        />
      )}
    </Section>
  );
}
