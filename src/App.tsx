import type { ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { ToastHost } from '@/components/organisms/Toast';
import { ServicesContext } from '@/context/ServicesContext';
import { ThemeProvider, useTheme } from '@/context/ThemeContext';
import { RootNavigator } from '@/navigation/RootNavigator';
import { LockGate } from '@/screens/Lock/LockGate';
import { StorageGate } from '@/screens/Storage/StorageGate';
import type { Services } from '@/services/Services';
import { getRuntime } from '@/store/runtime';

function AppContent(): ReactNode {
  const { colors, isDark } = useTheme();
  return (
    <GestureHandlerRootView
      style={{ backgroundColor: colors.background, flex: 1 }}
    >
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <SafeAreaProvider>
        <StorageGate>
          <LockGate>
            <RootNavigator />
            <ToastHost />
          </LockGate>
        </StorageGate>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

export function App({ services }: { services: Services }): ReactNode {
  return (
    <ServicesContext value={services}>
      <StoreProvider store={getRuntime(services).store}>
        <ThemeProvider>
          <AppContent />
        </ThemeProvider>
      </StoreProvider>
    </ServicesContext>
  );
}
