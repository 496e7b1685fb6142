import { memo, useState } from 'react';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import Section from '../../components/Section';
import { useStack, type PlanParams } from '../../navigation/routes';
import ExportSheet from '../sharing/ExportSheet';

export default memo(function CookingLinks({ planId }: PlanParams) {
  const navigation = useStack();
  const [isExporting, setExporting] = useState(false);
  const links = {
    'All steps': () =>
      navigation.navigate('Timeline', { planId, asList: true }),
    Plan: () => navigation.navigate('Plan', { planId }),
    Export: () => setExporting(true),
    Settings: () => navigation.navigate('Settings'),
  };
  return (
    <Section title="More">
      <ButtonRow>
        {Object.entries(links).map(([label, onPress]) => (
          <Button
            key={label}
            variant="outline"
            size="compact"
            label={label}
            onPress={onPress}
            className="grow"
          />
        ))}
      </ButtonRow>
      {isExporting && <ExportSheet onClose={() => setExporting(false)} />}
    </Section>
  );
});
