import type { PropsWithChildren, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { OverlayProvider, TapBlocker, ToastHost } from './src/design-system';
import { RootNavigator } from './src/navigation/RootNavigator';
import { ErrorBoundary } from './src/app/ErrorBoundary';
import { LaunchGate } from './src/app/LaunchGate';
import { PreferencesProvider } from './src/app/PreferencesProvider';
import { AppFrame } from './src/app/AppFrame';
import type { AppServices } from './src/services/appServices';
import { StoreProvider } from './src/store/StoreProvider';

/** children are mounted beside the screens and can read the stores. */
export function App({
  services,
  children,
}: PropsWithChildren<{ services: AppServices }>): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <StoreProvider services={services}>
            <PreferencesProvider>
              <OverlayProvider>
                <TapBlocker>
                  <LaunchGate>
                    <AppFrame>
                      <ErrorBoundary logger={services.logger}>
                        <RootNavigator />
                      </ErrorBoundary>
                      <ToastHost />
                    </AppFrame>
                  </LaunchGate>
                </TapBlocker>
              </OverlayProvider>
            </PreferencesProvider>
            {children}
          </StoreProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
