import ChoiceField from '../../components/ChoiceField';
import FieldRow from '../../components/FieldRow';
import SelectField from '../../components/SelectField';
import { DONENESS_LABELS } from '../../core/format/labels';
import { capitalise } from '../../core/format/words';
import { hasDoneness } from '../../core/records/cookingRule';
import { DONENESSES, MEAT_TYPES } from '../../core/records/dish';
import type { DishFormProps } from '../../hooks/useDishForm';
import TurkeyAdvice from './TurkeyAdvice';
import WeightField from './WeightField';

export default function MeatFields({ form }: DishFormProps) {
  const { dish } = form;
  return (
    <>
      <FieldRow>
        <SelectField
          half
          label="Meat"
          options={[...MEAT_TYPES, 'other'] as const}
          labelOf={capitalise}
          value={dish.meatType ?? 'other'}
          onChange={meat => form.chooseMeat(meat === 'other' ? null : meat)}
        />
        <WeightField form={form} />
      </FieldRow>
      <TurkeyAdvice form={form} />
      {hasDoneness(dish.meatType) && (
        <ChoiceField
          label="Doneness"
          options={DONENESSES}
          labelOf={doneness => DONENESS_LABELS[doneness]}
          value={dish.doneness ?? 'medium'}
          onChange={doneness => form.set({ doneness })}
        />
      )}
    </>
  );
}
