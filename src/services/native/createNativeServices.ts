import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Services } from '../Services';
import { createNativeAppInfoProvider } from './appInfoProvider';
import { createNativeAppLifecycle } from './appLifecycle';
import { createNativeAuthenticator } from './authenticator';
import { createNativeBilling } from './billing';
import { createNativeClockService } from './clockService';
import { createNativeDeviceCalendar } from './deviceCalendar';
import { createNativeLinkOpener } from './linkOpener';
import { createNativeNetworkMonitor } from './networkMonitor';
import { createNativeNotifier } from './notifier';
import { createNativePdfExporter } from './pdfExporter';
import { createNativePrivacyScreen } from './privacyScreen';
import { createNativeSecureStorage } from './secureStorage';
import { createNativeWidgetStore } from './widgetStore';

export function createNativeServices(): Services {
  return {
    appInfo: createNativeAppInfoProvider(),
    authenticator: createNativeAuthenticator(),
    billing: createNativeBilling(),
    clock: createNativeClockService(),
    deviceCalendar: createNativeDeviceCalendar(),
    lifecycle: createNativeAppLifecycle(),
    linkOpener: createNativeLinkOpener(),
    networkMonitor: createNativeNetworkMonitor(),
    notifier: createNativeNotifier(),
    pdfExporter: createNativePdfExporter(),
    privacyScreen: createNativePrivacyScreen(),
    secureStorage: createNativeSecureStorage(),
    storage: AsyncStorage,
    widgetStore: createNativeWidgetStore(),
  };
}
