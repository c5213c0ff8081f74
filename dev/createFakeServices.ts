import type { Services } from '@/services/Services';

import { FakeBilling } from '../test/FakeBilling';
import { FakeAuthenticator } from './FakeAuthenticator';
import type { FakeClock } from './FakeClock';
import { FakeDeviceCalendar } from './FakeDeviceCalendar';
import { FakeLifecycle } from './FakeLifecycle';
import { FakeLinkOpener } from './FakeLinkOpener';
import { FakeNetworkMonitor } from './FakeNetworkMonitor';
import { FakeNotifier } from './FakeNotifier';
import { FakePdfExporter } from './FakePdfExporter';
import { FakePrivacyScreen } from './FakePrivacyScreen';
import { FakeStorage, type BackingStore } from './FakeStorage';
import { FakeWidgetStore } from './FakeWidgetStore';

export interface FakeServices extends Services {
  authenticator: FakeAuthenticator;
  billing: FakeBilling;
  clock: FakeClock;
  deviceCalendar: FakeDeviceCalendar;
  lifecycle: FakeLifecycle;
  linkOpener: FakeLinkOpener;
  networkMonitor: FakeNetworkMonitor;
  notifier: FakeNotifier;
  pdfExporter: FakePdfExporter;
  privacyScreen: FakePrivacyScreen;
  secureStorage: FakeStorage;
  storage: FakeStorage;
  widgetStore: FakeWidgetStore;
}

/** The stand-ins that the preview, the tests and the benchmarks share. */
export function createFakeServices(
  clock: FakeClock,
  backingStore?: BackingStore,
): FakeServices {
  return {
    appInfo: { getVersion: () => '1.0.0 (preview)' },
    authenticator: new FakeAuthenticator(),
    billing: new FakeBilling(),
    clock,
    deviceCalendar: new FakeDeviceCalendar(),
    lifecycle: new FakeLifecycle(),
    linkOpener: new FakeLinkOpener(),
    networkMonitor: new FakeNetworkMonitor(),
    notifier: new FakeNotifier(clock),
    pdfExporter: new FakePdfExporter(),
    privacyScreen: new FakePrivacyScreen(),
    secureStorage: new FakeStorage(),
    storage: new FakeStorage(backingStore),
    widgetStore: new FakeWidgetStore(),
  };
}
