import { View } from 'react-native';
import ChoiceField from '../../components/ChoiceField';
import FieldRow from '../../components/FieldRow';
import RowGroup from '../../components/RowGroup';
import Section from '../../components/Section';
import SwitchRow from '../../components/SwitchRow';
import { settingsSchema } from '../../core/records/settings';
import { useSettings } from '../../hooks/useSettings';

export default function UnitSettings() {
  const { settings, change } = useSettings();
  return (
    <Section title="Units">
      <RowGroup>
        <View className="pb-4 pt-3">
          <FieldRow>
            <ChoiceField
              half
              label="Temperature"
              options={settingsSchema.shape.tempUnit.options}
              labelOf={unit => `°${unit}`}
              value={settings.tempUnit}
              onChange={tempUnit => change({ tempUnit })}
            />
            <ChoiceField
              half
              label="Weight"
              options={settingsSchema.shape.weightUnit.options}
              labelOf={String}
              value={settings.weightUnit}
              onChange={weightUnit => change({ weightUnit })}
            />
          </FieldRow>
        </View>
        <SwitchRow
          title="Gas marks"
          detail="Beside conventional oven temperatures"
          value={settings.showGasMark}
          onChange={showGasMark => change({ showGasMark })}
        />
      </RowGroup>
    </Section>
  );
}
