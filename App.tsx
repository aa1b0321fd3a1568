import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { OverlayProvider, ToastHost } from './src/design-system';
import { RootNavigator } from './src/navigation/RootNavigator';
import { ErrorBoundary } from './src/screens/AppShell/ErrorBoundary';
import { LaunchGate } from './src/screens/AppShell/LaunchGate';
import { PreferencesProvider } from './src/screens/AppShell/PreferencesProvider';
import { SaveFailureFrame } from './src/screens/AppShell/SaveFailureFrame';
import type { AppServices } from './src/services/appServices';
import { StoreProvider } from './src/store/StoreProvider';

export function App({ services }: { services: AppServices }): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StoreProvider services={services}>
          <PreferencesProvider>
            <OverlayProvider>
              <LaunchGate>
                <SaveFailureFrame>
                  <ErrorBoundary>
                    <RootNavigator />
                  </ErrorBoundary>
                  <ToastHost />
                </SaveFailureFrame>
              </LaunchGate>
            </OverlayProvider>
          </PreferencesProvider>
        </StoreProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
