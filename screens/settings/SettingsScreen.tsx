import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Header from '../../components/Header';
import Page from '../../components/Page';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import { version } from '../../package.json';
import DataSettings from './DataSettings';
import KitchenSettings from './KitchenSettings';
import UnitSettings from './UnitSettings';
import VoiceSettings from './VoiceSettings';

export default function SettingsScreen() {
  return (
    <Screen header={<Header title="Settings" />}>
      <Page>
        <KitchenSettings />
        <UnitSettings />
        <VoiceSettings />
        <DataSettings />
        <Section title="About">
          <Card className="gap-1 p-4">
            <AppText variant="heading">Trimmings</AppText>
            <AppText variant="strong">Version {version}</AppText>
            <AppText variant="small" tone="muted">
              No account, adverts or tracking. Your plans stay on this phone,
              and in your own cloud account if you turn sync on. Times are a
              guide: a thermometer has the last word.
            </AppText>
          </Card>
        </Section>
      </Page>
    </Screen>
  );
}
