import ChoiceField from '../../components/ChoiceField';
import StepperField from '../../components/StepperField';
import { formatShelves, ovenName } from '../../core/format/labels';
import { LIMITS } from '../../core/records/limits';

/** A top oven usually has the one shelf. */
const SECOND_OVEN_ROOM = 2;

interface OvenFieldsProps {
  ovens: number[];
  onChange: (ovens: number[]) => void;
}

export default function OvenFields({ ovens, onChange }: OvenFieldsProps) {
  return (
    <>
      <ChoiceField
        label="Ovens"
        options={[1, 2]}
        labelOf={ovenCount => (ovenCount === 1 ? 'One oven' : 'Two ovens')}
        value={ovens.length}
        onChange={ovenCount =>
          onChange([...ovens, SECOND_OVEN_ROOM].slice(0, ovenCount))
        }
      />
      {ovens.map((room, oven) => (
        <StepperField
          key={oven}
          label={`Room in the ${ovenName(oven, ovens.length)}`}
          value={room}
          range={LIMITS.ovenRoom}
          format={formatShelves}
          onChange={newRoom =>
            onChange(
              ovens.map((other, index) => (index === oven ? newRoom : other)),
            )
          }
        />
      ))}
    </>
  );
}
