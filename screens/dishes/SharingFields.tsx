import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import FieldRow from '../../components/FieldRow';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import StepperField from '../../components/StepperField';
import TempField from '../../components/TempField';
import { formatShelves } from '../../core/format/labels';
import { ovenNeeds } from '../../core/oven/needs';
import { isMeat, isOven } from '../../core/records/dish';
import { LIMITS } from '../../core/records/limits';
import { ownTempC } from '../../core/schedule/cookTime';
import type { DishFormProps } from '../../hooks/useDishForm';
import { useRules } from '../../hooks/useRules';
import MinutesField from './MinutesField';

/** What sorting the oven reads and sets. It is folded away, as most meals never need it. */
export default function SharingFields({ form }: DishFormProps) {
  const [wasOpened, setOpened] = useState(false);
  const { dish, errors } = form;
  const tempC = ownTempC(dish, useRules().overrides);
  const needs = ovenNeeds(dish, tempC);
  const isInOven = isOven(dish.appliance);
  const isOpen = wasOpened || Boolean(errors.waitMin ?? errors.maxWaitMin);

  return (
    <>
      <RowGroup>
        <Row
          title={isInOven ? 'Sharing the oven' : 'Cooking it ahead'}
          detail={
            isInOven
              ? 'Room, range and how long it keeps'
              : 'Finish early and keep it warm'
          }
          aria-expanded={isOpen}
          trailing={
            <Icon glyph={isOpen ? ChevronUp : ChevronDown} tone="muted" />
          }
          onPress={() => setOpened(!isOpen)}
        />
      </RowGroup>
      {isOpen && (
        <FieldRow>
          {isInOven && (
            <StepperField
              label="Room it takes"
              value={needs.space}
              range={LIMITS.space}
              format={formatShelves}
              onChange={space => form.set({ space })}
            />
          )}
          {isInOven && !isMeat(dish) && (
            <>
              <TempField
                label="Coolest it can cook at"
                appliance={dish.appliance}
                value={needs.minTempC}
                max={tempC}
                onChange={value => form.chooseTemp('minTempC', value)}
              />
              <TempField
                label="Hottest it can cook at"
                appliance={dish.appliance}
                value={needs.maxTempC}
                min={tempC}
                onChange={value => form.chooseTemp('maxTempC', value)}
              />
            </>
          )}
          <MinutesField
            form={form}
            name="maxWaitMin"
            label="Keeps warm for"
            placeholder={String(needs.maxWaitMin)}
          />
          <MinutesField
            form={form}
            name="waitMin"
            label="Finish early by"
            placeholder="0"
          />
        </FieldRow>
      )}
    </>
  );
}
