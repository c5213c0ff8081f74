import type { EventDetail, Notification } from '@notifee/react-native';
import type * as ReactNative from 'react-native';

import type * as NotifierModule from '../notifier';

type HeadlessTask = (event: unknown) => Promise<void>;

/** Stands for notifee's native module. Its JavaScript and validators are real. */
function createNativeModule(platform: 'android' | 'ios') {
  const device = {
    alarm: 1,
    authorizationStatus: 1,
    displayed: [] as { notification: Notification }[],
    initialNotification: null as EventDetail | null,
    isChannelBlocked: false,
    isChannelCreated: false,
    triggers: new Map<
      string | undefined,
      { notification: Notification; trigger: object }
    >(),
  };
  const getSettings = () =>
    Promise.resolve({
      android: { alarm: device.alarm },
      authorizationStatus: device.authorizationStatus,
    });
  const nativeModule = {
    addListener: jest.fn(),
    ANDROID_API_LEVEL: platform === 'android' ? 34 : undefined,
    createChannel: () => {
      device.isChannelCreated = true;
      return Promise.resolve();
    },
    createTriggerNotification: (
      notification: Notification,
      trigger: object,
    ) => {
      device.triggers.set(notification.id, { notification, trigger });
      return Promise.resolve();
    },
    displayNotification: (notification: Notification) => {
      device.displayed.push({ notification });
      return Promise.resolve();
    },
    getDisplayedNotifications: () => Promise.resolve(device.displayed),
    getInitialNotification: () => Promise.resolve(device.initialNotification),
    getNotificationSettings: getSettings,
    getTriggerNotificationIds: () =>
      Promise.resolve([...device.triggers.keys()]),
    getTriggerNotifications: () =>
      Promise.resolve([...device.triggers.values()]),
    isChannelBlocked: () => Promise.resolve(device.isChannelBlocked),
    isChannelCreated: () => Promise.resolve(device.isChannelCreated),
    removeListeners: jest.fn(),
    requestPermission: getSettings,
    setNotificationCategories: jest.fn(() => Promise.resolve()),
  };
  return { device, nativeModule };
}

/** notifee reads the platform when it loads, so each call loads it again. */
export function loadNotifier(platform: 'android' | 'ios') {
  jest.resetModules();
  const { AppRegistry, DeviceEventEmitter, NativeModules, Platform } =
    jest.requireActual<typeof ReactNative>('react-native');
  const { device, nativeModule } = createNativeModule(platform);
  const headlessTasks = new Map<string, () => HeadlessTask>();
  Object.assign(Platform, { OS: platform });
  Object.assign(NativeModules, { NotifeeApiModule: nativeModule });
  jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation((name, getTask) => {
      headlessTasks.set(name, getTask);
    });
  const { createNativeNotifier } =
    jest.requireActual<typeof NotifierModule>('../notifier');
  return {
    device,
    emitForegroundEvent: (event: unknown) =>
      DeviceEventEmitter.emit('app.notifee.notification-event', event),
    nativeModule,
    notifier: createNativeNotifier(),
    runHeadlessTask: (event: unknown) =>
      headlessTasks.get('app.notifee.notification-event')?.()(event),
  };
}
