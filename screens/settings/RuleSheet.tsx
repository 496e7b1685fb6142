import { useState } from 'react';
import FieldRow from '../../components/FieldRow';
import FormSheet from '../../components/FormSheet';
import type { Closable } from '../../components/Sheet';
import TempField from '../../components/TempField';
import TextField from '../../components/TextField';
import { cutName } from '../../core/format/labels';
import { readMinutes } from '../../core/input/numbers';
import {
  cookingRuleSchema,
  type CookingRule,
} from '../../core/records/cookingRule';
import { fieldErrors } from '../../core/records/fields';
import { RULE_WEIGHT } from '../../core/schedule/describeDish';
import { useDisplay } from '../../hooks/useDisplay';
import { useRules } from '../../hooks/useRules';

const MINUTE_FIELDS = ['minPer500g', 'extraMin', 'restMin'] as const;

interface RuleSheetProps extends Closable {
  rule: CookingRule;
  isOwn: boolean;
}

export default function RuleSheet({ rule, isOwn, onClose }: RuleSheetProps) {
  const { override, reset } = useRules();
  const { weightUnit } = useDisplay();
  const [changed, setChanged] = useState(rule);
  const labels = {
    minPer500g: `For each ${RULE_WEIGHT[weightUnit]}`,
    extraMin: 'Plus',
    restMin: 'Rest',
  };

  return (
    <FormSheet
      title={cutName(rule)}
      errors={fieldErrors(cookingRuleSchema, changed)}
      save={{
        label: 'Save rule',
        onPress: () => changed !== rule && override(changed),
      }}
      other={isOwn && { label: 'Reset', onPress: () => reset(rule) }}
      onClose={onClose}
    >
      {errors => (
        <FieldRow>
          {MINUTE_FIELDS.map(field => (
            <TextField
              key={field}
              half
              label={labels[field]}
              unit="min"
              inputMode="numeric"
              defaultValue={String(rule[field])}
              error={errors[field]}
              onChangeText={typed =>
                setChanged({ ...changed, [field]: readMinutes(typed) })
              }
            />
          ))}
          <TempField
            label="Temperature"
            appliance="conventional"
            value={changed.convTempC}
            onChange={convTempC => setChanged({ ...changed, convTempC })}
          />
        </FieldRow>
      )}
    </FormSheet>
  );
}
