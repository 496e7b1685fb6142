import Volume2 from 'lucide-react-native/icons/volume-2';
import { View } from 'react-native';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import Section from '../../components/Section';
import StepperField from '../../components/StepperField';
import SwitchRow from '../../components/SwitchRow';
import { LIMITS } from '../../core/records/limits';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';

export default function VoiceSettings() {
  const { settings, change } = useSettings();
  const { speaker } = useServices();
  return (
    <Section title="Voice">
      <RowGroup>
        <SwitchRow
          title="Read steps aloud"
          detail="While you cook with Trimmings open"
          value={settings.voiceOn}
          onChange={voiceOn => change({ voiceOn })}
        />
        <View className="pb-4 pt-3">
          <StepperField
            label="Voice rate"
            value={settings.voiceRate}
            range={LIMITS.voiceRate}
            step={0.25}
            format={rate => `${rate}×`}
            onChange={voiceRate => change({ voiceRate })}
          />
        </View>
        <Row
          title="Hear a sample"
          trailing={<Icon glyph={Volume2} tone="muted" />}
          onPress={() =>
            speaker.speak('Potatoes in, for 50 minutes.', settings.voiceRate)
          }
        />
      </RowGroup>
    </Section>
  );
}
