import {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidStyle,
  RepeatFrequency,
  TriggerType,
  type AndroidChannel,
  type IOSNotificationCategory,
  type Notification,
  type TimestampTrigger,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import {
  ALL_CLEAR_LABEL,
  reminderSchema,
  type Reminder,
} from '@/domain/reminders/reminder';

import type { NotificationRequest } from '../Notifier';

export const ALL_CLEAR_ACTION_ID = 'all-clear';

export const ANDROID_CHANNEL: AndroidChannel = {
  id: 'reminders',
  importance: AndroidImportance.HIGH,
  name: 'Reminders',
  sound: 'default',
};

export const IOS_CALL_CATEGORY: IOSNotificationCategory = {
  actions: [{ id: ALL_CLEAR_ACTION_ID, title: ALL_CLEAR_LABEL }],
  id: 'call',
};

const REPEAT_FREQUENCIES = {
  daily: RepeatFrequency.DAILY,
  weekly: RepeatFrequency.WEEKLY,
};

/** On Android, notifee parses the title and the body as HTML. */
function encodeText(text: string): string {
  return Platform.OS === 'android'
    ? text
        .replaceAll('&', '&amp;')
        .replaceAll('<', '&lt;')
        .replaceAll('>', '&gt;')
    : text;
}

export function createNotification(reminder: Reminder): Notification {
  const body = encodeText(reminder.body);
  const allClearAction = {
    pressAction: { id: ALL_CLEAR_ACTION_ID },
    title: ALL_CLEAR_LABEL,
  };
  return {
    android: {
      actions: reminder.hasAllClearAction ? [allClearAction] : [],
      category: AndroidCategory.REMINDER,
      channelId: ANDROID_CHANNEL.id,
      // Android 7 has no channels, and reads the importance and sound from here.
      importance: AndroidImportance.HIGH,
      pressAction: { id: 'default' },
      showTimestamp: true,
      smallIcon: 'ic_notification',
      sound: 'default',
      style: { text: body, type: AndroidStyle.BIGTEXT },
    },
    body,
    data: { reminder: JSON.stringify(reminder) },
    id: reminder.id,
    ios: {
      ...(reminder.hasAllClearAction && { categoryId: IOS_CALL_CATEGORY.id }),
      sound: 'default',
    },
    title: encodeText(reminder.title),
  };
}

/** Null when `notification` was not made by `createNotification`. */
export function readReminder(
  notification: Notification | undefined,
): Reminder | null {
  const text = notification?.data?.reminder;
  return typeof text === 'string'
    ? (reminderSchema.safeParse(JSON.parse(text)).data ?? null)
    : null;
}

/** Android drops an exact alarm without its permission, yet lists it as pending. */
export function createTrigger(
  { instant, repeat }: Pick<NotificationRequest, 'instant' | 'repeat'>,
  isExact: boolean,
): TimestampTrigger {
  return {
    alarmManager: {
      type: isExact
        ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
        : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
    },
    repeatFrequency: repeat === null ? undefined : REPEAT_FREQUENCIES[repeat],
    timestamp: instant,
    type: TriggerType.TIMESTAMP,
  };
}
