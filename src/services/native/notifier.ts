import notifee, {
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  type Event,
  type EventDetail,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import type { Reminder } from '@/domain/reminders/reminder';

import type {
  NotificationEvent,
  NotificationEventHandler,
  NotificationPermission,
  NotificationRequest,
  Notifier,
  PendingNotification,
} from '../Notifier';
import {
  ALL_CLEAR_ACTION_ID,
  ANDROID_CHANNEL,
  createNotification,
  createTrigger,
  IOS_CALL_CATEGORY,
  readReminder,
} from './notifierPayload';

const IS_ANDROID = Platform.OS === 'android';

/** notifee documents these limits and enforces neither. */
const MAX_PENDING_COUNT = IS_ANDROID ? 50 : 64;

/** Each call is idempotent, and does nothing on the other platform. */
async function registerChannelAndCategory(): Promise<void> {
  await notifee.createChannel(ANDROID_CHANNEL);
  await notifee.setNotificationCategories([IOS_CALL_CATEGORY]);
}

async function getPermission(): Promise<NotificationPermission> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  switch (authorizationStatus) {
    case AuthorizationStatus.AUTHORIZED:
    case AuthorizationStatus.PROVISIONAL:
      return (await notifee.isChannelBlocked(ANDROID_CHANNEL.id))
        ? 'denied'
        : 'granted';
    case AuthorizationStatus.DENIED:
      // Android also reports DENIED before the prompt. The channel is created
      // after the prompt, so it records that this installation has asked.
      return (await notifee.isChannelCreated(ANDROID_CHANNEL.id))
        ? 'denied'
        : 'undetermined';
    case AuthorizationStatus.NOT_DETERMINED:
      return 'undetermined';
  }
}

async function requestPermission(): Promise<NotificationPermission> {
  await notifee.requestPermission();
  await registerChannelAndCategory();
  return getPermission();
}

async function canScheduleExactly(): Promise<boolean> {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

async function schedule({
  instant,
  ...reminder
}: NotificationRequest): Promise<string> {
  const [permission, isExact, pendingIds] = await Promise.all([
    getPermission(),
    canScheduleExactly(),
    notifee.getTriggerNotificationIds(),
  ]);
  if (permission !== 'granted') {
    throw new Error(
      `Cannot schedule ${reminder.id}: permission is ${permission}.`,
    );
  }
  if (
    pendingIds.length >= MAX_PENDING_COUNT &&
    !pendingIds.includes(reminder.id)
  ) {
    throw new Error(
      `Cannot schedule ${reminder.id}: ${pendingIds.length} notifications are pending.`,
    );
  }
  await registerChannelAndCategory();
  return notifee.createTriggerNotification(
    createNotification(reminder),
    createTrigger({ instant, repeat: reminder.repeat }, isExact),
  );
}

function getOccurrenceKey({ fireAt, id }: Reminder): string {
  return `${id}@${fireAt}`;
}

/** A repeating trigger keeps its first `fireAt` in the list after it has fired. */
async function listPending(
  deliveredKeys: ReadonlySet<string>,
): Promise<PendingNotification[]> {
  const triggers = await notifee.getTriggerNotifications();
  const displayed = await notifee.getDisplayedNotifications();
  const displayedKeys = displayed
    .flatMap(({ notification }) => readReminder(notification) ?? [])
    .map(getOccurrenceKey);
  const shownKeys = new Set([...deliveredKeys, ...displayedKeys]);
  return triggers
    .flatMap(({ notification }) => readReminder(notification) ?? [])
    .map((reminder) => ({
      // iOS does not report a delivery in the background.
      isUndelivered:
        (IS_ANDROID || reminder.repeat === null) &&
        !shownKeys.has(getOccurrenceKey(reminder)),
      reminder,
    }));
}

function getEventType({
  detail,
  type,
}: Event): NotificationEvent['type'] | null {
  if (type === EventType.ACTION_PRESS) {
    return detail.pressAction?.id === ALL_CLEAR_ACTION_ID
      ? 'allClearPressed'
      : null;
  }
  if (type === EventType.PRESS) {
    return 'pressed';
  }
  return type === EventType.DELIVERED ? 'delivered' : null;
}

/**
 * notifee also reports an action press that started the headless task as the
 * initial notification. That press must not open a screen at the next launch.
 */
async function getLaunchPress(): Promise<Event> {
  const detail: EventDetail = (await notifee.getInitialNotification()) ?? {};
  const isActionPress = detail.pressAction?.id === ALL_CLEAR_ACTION_ID;
  return { detail: isActionPress ? {} : detail, type: EventType.PRESS };
}

export function createNativeNotifier(): Notifier {
  const deliveredKeys = new Set<string>();
  let unsubscribeFromForeground: (() => void) | undefined;

  function setEventHandler(handler: NotificationEventHandler): void {
    async function forwardEvent(event: Event): Promise<void> {
      const type = getEventType(event);
      const reminder = type && readReminder(event.detail.notification);
      if (type && reminder) {
        deliveredKeys.add(getOccurrenceKey(reminder));
        await handler({ reminder, type });
      }
    }
    unsubscribeFromForeground?.();
    unsubscribeFromForeground = notifee.onForegroundEvent(
      (event) => void forwardEvent(event),
    );
    notifee.onBackgroundEvent(forwardEvent);
    // iOS queues the press that launched the app as an event; Android does not.
    if (IS_ANDROID) {
      void getLaunchPress().then(forwardEvent);
    }
  }

  return {
    cancel: (id) => notifee.cancelTriggerNotification(id),
    cancelAll: () => notifee.cancelAllNotifications(),
    canScheduleExactly,
    dismiss: (id) => notifee.cancelDisplayedNotification(id),
    display: async (reminder) => {
      await registerChannelAndCategory();
      await notifee.displayNotification(createNotification(reminder));
    },
    getPermission,
    listPending: () => listPending(deliveredKeys),
    maxPendingCount: MAX_PENDING_COUNT,
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    pendingCount: async () =>
      (await notifee.getTriggerNotificationIds()).length,
    requestPermission,
    schedule,
    setEventHandler,
  };
}
