import ChoiceField from '../../components/ChoiceField';
import FieldRow from '../../components/FieldRow';
import RowGroup from '../../components/RowGroup';
import SwitchRow from '../../components/SwitchRow';
import TempField from '../../components/TempField';
import { APPLIANCE_LABELS, ovenName } from '../../core/format/labels';
import { capitalise } from '../../core/format/words';
import { describeSwitch } from '../../core/plans/editDishes';
import { APPLIANCES, isJoint, isMeat, isOven } from '../../core/records/dish';
import { ownTempC } from '../../core/schedule/cookTime';
import type { DishFormProps } from '../../hooks/useDishForm';
import { usePlan } from '../../hooks/usePlan';
import { useRules } from '../../hooks/useRules';
import MinutesField from './MinutesField';

export default function CookingFields({ form }: DishFormProps) {
  const { meal, plan } = usePlan();
  const { overrides } = useRules();
  const { dish } = form;
  const isOnHob = dish.appliance === 'hob';

  return (
    <>
      <ChoiceField
        label="Appliance"
        options={APPLIANCES}
        labelOf={appliance => APPLIANCE_LABELS[appliance]}
        value={form.appliance}
        error={form.errors.appliance}
        hint={describeSwitch(meal, dish)}
        onChange={form.chooseAppliance}
      />
      {isOven(dish.appliance) && plan.ovens.length > 1 && (
        <ChoiceField
          label="Which oven"
          options={[0, 1]}
          labelOf={oven => capitalise(ovenName(oven, 2))}
          value={dish.oven}
          onChange={form.chooseOven}
        />
      )}
      {!isJoint(dish) && (
        <FieldRow>
          <MinutesField form={form} name="manualCookMin" label="Cooking time" />
        </FieldRow>
      )}
      {!isOnHob && (
        <TempField
          label="Temperature"
          appliance={dish.appliance}
          value={ownTempC(dish, overrides)}
          onChange={tempC => form.chooseTemp('convTempC', tempC)}
        />
      )}
      <FieldRow>
        {(!isOnHob || isMeat(dish)) && (
          <>
            <MinutesField
              form={form}
              name="basteEveryMin"
              label="Baste every"
              placeholder="Never"
            />
            <MinutesField
              form={form}
              name="foilOffBeforeEndMin"
              label="Foil off"
              placeholder="No foil"
              hint="Before the end"
            />
          </>
        )}
        {isMeat(dish) && (
          <MinutesField
            form={form}
            name="restMin"
            label="Rest"
            placeholder="0"
          />
        )}
        <MinutesField
          form={form}
          name="extraMin"
          label="Extra time"
          placeholder="0"
          hint={isMeat(dish) ? 'If it is stuffed, say' : undefined}
        />
      </FieldRow>
      {isJoint(dish) && (
        <RowGroup>
          <SwitchRow
            title="Frozen"
            detail="The plan says when to start thawing it"
            value={dish.frozen}
            onChange={frozen => form.set({ frozen })}
          />
        </RowGroup>
      )}
    </>
  );
}
