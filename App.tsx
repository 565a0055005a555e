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
import { useAppearance } from './src/hooks/useAppearance';
import { useStoreLoader } from './src/hooks/useStoreLoader';
import RootNavigator from './src/navigation/RootNavigator';
import { RecoveryScreen } from './src/screens';
import { deleteOutputFiles } from './src/services/files/output-file-service';
import type { DeviceAdapters } from './src/types/adapters';
import { logError } from './src/utils/log-utils';

interface AppProps {
  adapters: DeviceAdapters;
}

export default function App({ adapters }: AppProps): JSX.Element {
  const { loadState, loadStore } = useStoreLoader(adapters.storage);
  const isLoading = loadState.status === 'loading';
  const store = loadState.status === 'loaded' ? loadState.store : null;
  const appearance = useAppearance(store);

  useEffect(() => {
    if (!isLoading) {
      adapters.splashScreen.hideSplash();
    }
  }, [adapters, isLoading]);

  useEffect(() => {
    deleteOutputFiles(adapters.fileSystem).catch(logError);
  }, [adapters]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <AdaptersContext value={adapters}>
          {!isLoading && (
            <ThemeProvider appearance={appearance}>
              <RenderErrorBoundary>
                {store ? (
                  <Provider store={store}>
                    <RootNavigator />
                  </Provider>
                ) : (
                  <RecoveryScreen onReload={loadStore} />
                )}
              </RenderErrorBoundary>
              <ToastHost />
            </ThemeProvider>
          )}
        </AdaptersContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
