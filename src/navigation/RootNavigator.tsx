import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useBlockTaps, useTheme } from '../design-system';
import { useBillingToast } from '../features/Billing/useBillingToast';
import { AutoFillScreen } from '../screens/AutoFill';
import { AutoFillTeamsScreen } from '../screens/AutoFillTeams';
import { AutoFillPreviewScreen } from '../screens/AutoFillPreview';
import { BadgeEditorScreen } from '../screens/BadgeEditor';
import { CompareSquadsScreen } from '../screens/CompareSquads';
import { EditCustomPlayerScreen } from '../screens/EditCustomPlayer';
import { ForeignPlayersScreen } from '../screens/ForeignPlayers';
import { ImageComposerScreen } from '../screens/ImageComposer';
import { LegalScreen } from '../screens/Legal';
import { LicensesScreen } from '../screens/Licenses';
import { NewCustomPlayerScreen } from '../screens/NewCustomPlayer';
import { PasteScreen } from '../screens/Paste';
import { PasteReviewScreen } from '../screens/PasteReview';
import { PaywallScreen } from '../screens/Paywall';
import { PlayerPickerScreen } from '../screens/PlayerPicker';
import { ReceivedSquadScreen } from '../screens/ReceivedSquad';
import { SettingsScreen } from '../screens/Settings';
import { SquadEditorScreen } from '../screens/SquadEditor';
import { SquadsScreen } from '../screens/Squads';
import { TransfersScreen } from '../screens/Transfers';
import { WholeSquadScreen } from '../screens/WholeSquad';
import { useServices } from '../store/StoreProvider';
import type { RootStackParamList } from '../types/navigation';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** From iOS 26 the back swipe may start anywhere, which would intercept a player or slider drag. */
const EDGE_SWIPE_OPTIONS = { fullScreenGestureEnabled: false };

export interface RootNavigatorProps {
  /** Wraps the content of each screen. */
  screenLayout?: (props: { children: ReactElement }) => ReactElement;
}

export function RootNavigator({ screenLayout }: RootNavigatorProps): ReactElement {
  const { InterstitialHost } = useServices().adSlot;
  const { colors, colorScheme, direction } = useTheme();
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const blockTaps = useBlockTaps();
  const isMotionReduced = useReducedMotion();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, colorScheme],
  );

  useBillingToast(navigationRef);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      direction={direction}
      onStateChange={blockTaps}
    >
      <Stack.Navigator
        screenLayout={screenLayout}
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
      >
        <Stack.Screen name="Squads" component={SquadsScreen} />
        <Stack.Screen
          name="SquadEditor"
          component={SquadEditorScreen}
          options={EDGE_SWIPE_OPTIONS}
        />
        <Stack.Screen name="WholeSquad" component={WholeSquadScreen} />
        <Stack.Screen name="AutoFill" component={AutoFillScreen} />
        <Stack.Screen name="AutoFillTeams" component={AutoFillTeamsScreen} />
        <Stack.Screen name="AutoFillPreview" component={AutoFillPreviewScreen} />
        <Stack.Screen name="PasteReview" component={PasteReviewScreen} />
        <Stack.Screen name="ReceivedSquad" component={ReceivedSquadScreen} />
        <Stack.Screen name="ForeignPlayers" component={ForeignPlayersScreen} />
        <Stack.Screen name="Transfers" component={TransfersScreen} />
        <Stack.Screen
          name="ImageComposer"
          component={ImageComposerScreen}
          options={EDGE_SWIPE_OPTIONS}
        />
        <Stack.Screen name="CompareSquads" component={CompareSquadsScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
        <Stack.Screen name="Legal" component={LegalScreen} />
        {/* These are pushed, not presented: an iOS modal would cover toasts and block sheets. */}
        <Stack.Group screenOptions={{ animation: isMotionReduced ? 'fade' : 'slide_from_bottom' }}>
          <Stack.Screen name="PlayerPicker" component={PlayerPickerScreen} />
          <Stack.Screen name="Paste" component={PasteScreen} />
          <Stack.Screen name="NewCustomPlayer" component={NewCustomPlayerScreen} />
          <Stack.Screen name="EditCustomPlayer" component={EditCustomPlayerScreen} />
          <Stack.Screen
            name="BadgeEditor"
            component={BadgeEditorScreen}
            options={EDGE_SWIPE_OPTIONS}
          />
          <Stack.Screen name="Paywall" component={PaywallScreen} />
        </Stack.Group>
      </Stack.Navigator>
      <InterstitialHost
        onUpgradePress={() => navigationRef.navigate('Paywall', { reason: 'upgrade' })}
      />
    </NavigationContainer>
  );
}
