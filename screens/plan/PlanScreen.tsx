import ChartNoAxesGantt from 'lucide-react-native/icons/chart-no-axes-gantt';
import Share from 'lucide-react-native/icons/share';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { useState } from 'react';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import Header from '../../components/Header';
import IconButton from '../../components/IconButton';
import Page from '../../components/Page';
import Screen from '../../components/Screen';
import { usePlan } from '../../hooks/usePlan';
import type { ScreenProps } from '../../navigation/routes';
import CookButton from '../cooking/CookButton';
import OvenBanner from '../oven/OvenBanner';
import ExportSheet from '../sharing/ExportSheet';
import DishList from './DishList';
import PlanTitle from './PlanTitle';
import ProgressBanner from './ProgressBanner';
import Reminders from './Reminders';
import ThawBanners from './ThawBanners';
import TimesCard from './TimesCard';

export default function PlanScreen({
  navigation,
  route: { params },
}: ScreenProps<'Plan'>) {
  const hasDishes = usePlan().meal.dishes.length > 0;
  const [isExporting, setExporting] = useState(false);

  return (
    <Screen
      header={
        <Header>
          <IconButton
            icon={ShoppingBasket}
            label="Shopping list"
            onPress={() => navigation.navigate('Shopping', params)}
          />
          <Button
            variant="outline"
            size="compact"
            icon={Share}
            label="Export"
            className="px-4"
            onPress={() => setExporting(true)}
          />
        </Header>
      }
      footer={
        hasDishes && (
          <ButtonRow>
            <Button
              variant="outline"
              icon={ChartNoAxesGantt}
              label="Timeline"
              className="grow"
              onPress={() => navigation.navigate('Timeline', params)}
            />
            <CookButton />
          </ButtonRow>
        )
      }
    >
      <Page>
        <PlanTitle />
        <TimesCard />
        <ProgressBanner />
        <ThawBanners />
        <OvenBanner />
        <DishList />
        {hasDishes && <Reminders />}
      </Page>
      {isExporting && <ExportSheet onClose={() => setExporting(false)} />}
    </Screen>
  );
}
