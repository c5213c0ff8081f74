import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState, type ReactNode } from 'react';

import { OverlayHost } from '@/components/organisms/OverlayHost';
import { useTheme } from '@/context/ThemeContext';
import { useAppSelector } from '@/hooks/store';
import { AmountsOwedScreen } from '@/screens/AmountsOwed/AmountsOwedScreen';
import { CallHistoryScreen } from '@/screens/CallHistory/CallHistoryScreen';
import { ConditionsScreen } from '@/screens/Conditions/ConditionsScreen';
import { DailyReminderScreen } from '@/screens/DailyReminder/DailyReminderScreen';
import { DataNoticeScreen } from '@/screens/DataNotice/DataNoticeScreen';
import { DeadlineRemindersScreen } from '@/screens/DeadlineReminders/DeadlineRemindersScreen';
import { DeleteAllDataScreen } from '@/screens/DeleteAllData/DeleteAllDataScreen';
import { EventEditorScreen } from '@/screens/EventEditor/EventEditorScreen';
import { ExportScreen } from '@/screens/Export/ExportScreen';
import { PaymentEditorScreen } from '@/screens/PaymentEditor/PaymentEditorScreen';
import { PaywallScreen } from '@/screens/Paywall/PaywallScreen';
import { ProfileEditorScreen } from '@/screens/Profile/ProfileEditorScreen';
import { SetupScreen } from '@/screens/Profile/SetupScreen';
import { ServiceEntryEditorScreen } from '@/screens/ServiceEntryEditor/ServiceEntryEditorScreen';
import { SupportScreen } from '@/screens/Support/SupportScreen';
import { UpcomingRemindersScreen } from '@/screens/UpcomingReminders/UpcomingRemindersScreen';
import { WelcomeScreen } from '@/screens/Welcome/WelcomeScreen';
import { WidgetsScreen } from '@/screens/Widgets/WidgetsScreen';
import { selectIsFirstRun } from '@/store/selectors';

import { LinkNavigator } from './LinkNavigator';
import type { RootParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootParamList>();

// No screen uses a modal presentation: iOS would draw it above the lock screen.
function RootStack(): ReactNode {
  const isFirstRun = useAppSelector(selectIsFirstRun);
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {isFirstRun ? (
        <>
          <Stack.Screen component={WelcomeScreen} name="Welcome" />
          <Stack.Screen component={SetupScreen} name="Setup" />
        </>
      ) : (
        <>
          <Stack.Screen component={TabNavigator} name="Tabs" />
          <Stack.Screen component={AmountsOwedScreen} name="AmountsOwed" />
          <Stack.Screen component={CallHistoryScreen} name="CallHistory" />
          <Stack.Screen component={ConditionsScreen} name="Conditions" />
          <Stack.Screen component={DailyReminderScreen} name="DailyReminder" />
          <Stack.Screen component={DataNoticeScreen} name="DataNotice" />
          <Stack.Screen
            component={DeadlineRemindersScreen}
            name="DeadlineReminders"
          />
          <Stack.Screen component={DeleteAllDataScreen} name="DeleteAllData" />
          <Stack.Screen
            component={EventEditorScreen}

            name="EventEditor"
          />
          <Stack.Screen component={ExportScreen} name="Export" />
          <Stack.Screen component={PaymentEditorScreen} name="PaymentEditor" />
          <Stack.Screen
            component={PaywallScreen}
            name="Paywall"
            options={{ animation: 'slide_from_bottom' }}
          />
          <Stack.Screen component={ProfileEditorScreen} name="ProfileEditor" />
          <Stack.Screen
            component={ServiceEntryEditorScreen}
            name="ServiceEntryEditor"
          />
          <Stack.Screen component={SupportScreen} name="Support" />
          <Stack.Screen
            component={UpcomingRemindersScreen}
            name="UpcomingReminders"
          />
          <Stack.Screen component={WidgetsScreen} name="Widgets" />
        </>
      )}
    </Stack.Navigator>
  );
}

export function RootNavigator(): ReactNode {
  const { colors, isDark } = useTheme();
  const navigation = useNavigationContainerRef<RootParamList>();
  const [isReady, setIsReady] = useState(false);
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      colors: { ...DefaultTheme.colors, background: colors.background },
      dark: isDark,
    }),
    [colors, isDark],
  );
  return (
    <NavigationContainer
      onReady={() => setIsReady(true)}
      ref={navigation}
      theme={navigationTheme}
    >
      <OverlayHost>
        <RootStack />
        {isReady && <LinkNavigator navigation={navigation} />}
      </OverlayHost>
    </NavigationContainer>
  );
}
