import { View, type TextInputProps } from 'react-native';
import Field from '../../components/Field';
import TextBox from '../../components/TextBox';
import { showWeight } from '../../core/input/typedWeight';
import { feeds } from '../../core/plans/portions';
import { isJoint } from '../../core/records/dish';
import type { DishFormProps } from '../../hooks/useDishForm';
import { useDisplay } from '../../hooks/useDisplay';

type WeightFieldProps = DishFormProps &
  Pick<TextInputProps, 'autoFocus' | 'onSubmitEditing'>;

export default function WeightField({
  form,
  autoFocus,
  onSubmitEditing,
}: WeightFieldProps) {
  const { weightUnit } = useDisplay();
  const { dish, errors } = form;
  if (!isJoint(dish)) {
    return null;
  }
  const typed = form.typedWeight ?? showWeight(dish.weightKg, weightUnit);
  const box = {
    inputMode: 'decimal',
    isWrong: Boolean(errors.weightKg),
    onSubmitEditing,
  } as const;

  return (
    <Field
      half={typed.unit === 'kg'}
      label="Weight"
      error={errors.weightKg}
      hint={`Feeds about ${feeds(dish)}`}
    >
      {typed.unit === 'kg' ? (
        <TextBox
          {...box}
          autoFocus={autoFocus}
          aria-label="Weight"
          unit="kg"
          value={typed.kg}
          onChangeText={kg => form.typeWeight({ ...typed, kg })}
        />
      ) : (
        <View className="flex-row gap-3">
          <TextBox
            {...box}
            autoFocus={autoFocus}
            aria-label="Pounds"
            unit="lb"
            className="flex-1"
            value={typed.lb}
            onChangeText={lb => form.typeWeight({ ...typed, lb })}
          />
          <TextBox
            {...box}
            aria-label="Ounces"
            unit="oz"
            className="flex-1"
            value={typed.oz}
            onChangeText={oz => form.typeWeight({ ...typed, oz })}
          />
        </View>
      )}
    </Field>
  );
}
