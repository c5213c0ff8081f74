import type { AppInfoProvider } from './AppInfoProvider';
import type { AppLifecycle } from './AppLifecycle';
import type { Authenticator } from './Authenticator';
import type { Billing } from './Billing';
import type { ClockService } from './ClockService';
import type { DeviceCalendar } from './DeviceCalendar';
import type { KeyValueStorage } from './KeyValueStorage';
import type { LinkOpener } from './LinkOpener';
import type { NetworkMonitor } from './NetworkMonitor';
import type { Notifier } from './Notifier';
import type { PdfExporter } from './PdfExporter';
import type { PrivacyScreen } from './PrivacyScreen';
import type { SecureStorage } from './SecureStorage';
import type { WidgetStore } from './WidgetStore';

/** Every device capability that the app uses. An entry point supplies them. */
export interface Services {
  appInfo: AppInfoProvider;
  authenticator: Authenticator;
  billing: Billing;
  clock: ClockService;
  deviceCalendar: DeviceCalendar;
  lifecycle: AppLifecycle;
  linkOpener: LinkOpener;
  networkMonitor: NetworkMonitor;
  notifier: Notifier;
  pdfExporter: PdfExporter;
  privacyScreen: PrivacyScreen;
  secureStorage: SecureStorage;
  storage: KeyValueStorage;
  widgetStore: WidgetStore;
}
