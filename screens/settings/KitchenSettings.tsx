import { View } from 'react-native';
import ChoiceField from '../../components/ChoiceField';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import Section from '../../components/Section';
import { APPLIANCE_LABELS } from '../../core/format/labels';
import { DEFAULT_APPLIANCES } from '../../core/records/settings';
import { useSettings } from '../../hooks/useSettings';
import { useStack } from '../../navigation/routes';
import OvenFields from '../oven/OvenFields';

export default function KitchenSettings() {
  const navigation = useStack();
  const { settings, change } = useSettings();
  return (
    <Section title="Your kitchen">
      <RowGroup>
        <View className="gap-3 pb-4 pt-3">
          <ChoiceField
            label="Default appliance"
            options={DEFAULT_APPLIANCES}
            labelOf={appliance => APPLIANCE_LABELS[appliance]}
            value={settings.defaultAppliance}
            onChange={defaultAppliance => change({ defaultAppliance })}
          />
          <OvenFields
            ovens={settings.ovens}
            onChange={ovens => change({ ovens })}
          />
        </View>
        <Row
          title="Cooking rules"
          detail="Times and temperatures for each meat"
          onPress={() => navigation.navigate('Rules')}
        />
      </RowGroup>
    </Section>
  );
}
