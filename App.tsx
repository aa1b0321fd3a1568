import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { OverlayProvider, TapBlocker, ToastHost } from './src/design-system';
import { RootNavigator, type RootNavigatorProps } from './src/navigation/RootNavigator';
import { ErrorBoundary } from './src/app/ErrorBoundary';
import { LaunchGate } from './src/app/LaunchGate';
import { PreferencesProvider } from './src/app/PreferencesProvider';
import { AppFrame } from './src/app/AppFrame';
import type { AppServices } from './src/services/appServices';
import { StoreProvider } from './src/store/StoreProvider';

interface AppProps extends RootNavigatorProps {
  services: AppServices;
  /** Mounted beside the screens, with access to the stores. */
  children?: ReactNode;
}

export function App({ services, screenLayout, children }: AppProps): ReactElement {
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
                        <RootNavigator screenLayout={screenLayout} />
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
