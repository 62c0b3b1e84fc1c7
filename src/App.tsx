import {
  useEffect,
  useState,
  type ComponentType,
  type ReactElement,
  type ReactNode,
} from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ErrorBoundary } from './components/ErrorBoundary';
import { ToastHost } from './components/ToastHost';
import { RootNavigator } from './navigation/RootNavigator';
import { LaunchGate } from './screens/launch/LaunchGate';
import { ServicesContext, type Services } from './services/Services';
import { createAppStore } from './store/store';
import { stopAllAudio } from './store/thunks/stopAllAudio';

interface Props {
  services: Services;
  /** Supplies the safe-area insets. */
  InsetsProvider?: ComponentType<{ children: ReactNode }>;
}

export function App({
  services,
  InsetsProvider = SafeAreaProvider,
}: Props): ReactElement {
  const [store] = useState(() => createAppStore(services));
  // Android can destroy the activity while the JavaScript runtime keeps running.
  useEffect(() => () => store.dispatch(stopAllAudio()), [store]);

  return (
    <GestureHandlerRootView>
      <InsetsProvider>
        <ServicesContext value={services}>
          <Provider store={store}>
            <ErrorBoundary onError={() => store.dispatch(stopAllAudio())}>
              <LaunchGate>
                <RootNavigator />
              </LaunchGate>
            </ErrorBoundary>
          </Provider>
        </ServicesContext>
        <services.audioPlayer.Host />
        <ToastHost />
      </InsetsProvider>
    </GestureHandlerRootView>
  );
}
