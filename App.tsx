import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import Announcer from './components/Announcer';
import ErrorBoundary from './components/ErrorBoundary';
import { ServicesContext } from './hooks/useServices';
import RootNavigator from './navigation/RootNavigator';
import WhenLoaded from './navigation/WhenLoaded';
import type { Services } from './services/services';
import type { AppStore } from './store/createStore';

interface AppProps {
  store: AppStore;
  services: Services;
}

export default function App({ store, services }: AppProps) {
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <StatusBar
                barStyle={
                  useColorScheme() === 'dark' ? 'light-content' : 'dark-content'
                }
              />
              <WhenLoaded>
                <ErrorBoundary>
                  <RootNavigator />
                </ErrorBoundary>
              </WhenLoaded>
              <Announcer />
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </Provider>
    </ServicesContext>
  );
}
