import ChartNoAxesGantt from 'lucide-react-native/icons/chart-no-axes-gantt';
import List from 'lucide-react-native/icons/list';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState } from 'react';
import { View } from 'react-native';
import Header from '../../components/Header';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';
import CookButton from '../cooking/CookButton';
import Steps from './Steps';
import { useViewport } from './useViewport';

export default function TimelineScreen({ route }: ScreenProps<'Timeline'>) {
  const [asList, setAsList] = useState(route.params.asList ?? false);
  const viewport = useViewport();

  return (
    <Screen
      isWide={!asList}
      header={
        <Header title={asList ? 'All steps' : 'Timeline'}>
          <IconButton
            icon={asList ? ChartNoAxesGantt : List}
            label={asList ? 'Show as a chart' : 'Show as a list'}
            onPress={() => setAsList(!asList)}
          />
        </Header>
      }
      footer={
        <View className="flex-row flex-wrap items-center gap-2">
          {!asList && (
            <IconButton
              icon={ZoomOut}
              label="Zoom out"
              onPress={viewport.zoomOut}
            />
          )}
          {!asList && (
            <IconButton
              icon={ZoomIn}
              label="Zoom in"
              onPress={viewport.zoomIn}
            />
          )}
          <CookButton />
        </View>
      }
    >
      <Steps asList={asList} viewport={viewport} />
    </Screen>
  );
}
