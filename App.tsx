import { useEffect, type JSX } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import {
  RenderErrorBoundary,
  ThemeProvider,
  ToastHost,
} from './src/components';
import { AdaptersContext } from './src/hooks/useAdapters';
import { useStoreSelector } from './src/hooks/useStore';
import { useStoreLoader } from './src/hooks/useStoreLoader';
import RootNavigator from './src/navigation/RootNavigator';
import { selectSettings } from './src/redux';
import { RecoveryScreen } from './src/screens';
import { deleteOutputFiles } from './src/services/files/output-file-service';
import type { DeviceAdapters } from './src/types/adapters';

interface AppProps {
  adapters: DeviceAdapters;
}

function LoadedApp(): JSX.Element {
  const appearance = useStoreSelector(
    state => selectSettings(state).appearance,
  );
  return (
    <ThemeProvider appearance={appearance}>
      <RenderErrorBoundary>
        <RootNavigator />
      </RenderErrorBoundary>
      <ToastHost />
    </ThemeProvider>
  );
}

export default function App({ adapters }: AppProps): JSX.Element {
  const { loadState, loadStore } = useStoreLoader(adapters.storage);
  const isLoading = loadState.status === 'loading';

  useEffect(() => {
    if (!isLoading) {
      adapters.splashScreen.hideSplash();
    }
  }, [adapters, isLoading]);

  useEffect(() => {
    deleteOutputFiles(adapters.fileSystem).catch(() => {
      // The next launch retries.
    });
  }, [adapters]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <AdaptersContext value={adapters}>
          {loadState.status === 'loaded' && (
            <Provider store={loadState.store}>
              <LoadedApp />
            </Provider>
          )}
          {loadState.status === 'failed' && (
            <ThemeProvider appearance="system">
              <RecoveryScreen onReload={loadStore} />
              <ToastHost />
            </ThemeProvider>
          )}
        </AdaptersContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
