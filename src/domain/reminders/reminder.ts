import { z } from 'zod/v3';

import { dateTimeSchema, idSchema } from '../records/fields';
import { scheduledNotificationSchema } from '../records/scheduledNotification';
import type { ReminderOffset } from '../records/settings';

export const reminderSchema = scheduledNotificationSchema
  .pick({ eventId: true, kind: true })
  .extend({
    body: z.string(),
    /** Wall-clock time. For a repeating reminder, its first occurrence. */
    fireAt: dateTimeSchema,
    hasAllClearAction: z.boolean(),
    /** Stable between schedules, so that scheduling again replaces. */
    id: idSchema,
    repeat: z.enum(['daily', 'weekly']).nullable(),
    title: z.string(),
    /** The app link that a tap opens. */
    url: z.string(),
  });

export type Reminder = z.infer<typeof reminderSchema>;

export const ALL_CLEAR_LABEL = 'Called, all clear';

export function compareFireTimes(
  left: Pick<Reminder, 'fireAt'>,
  right: Pick<Reminder, 'fireAt'>,
): number {
  if (left.fireAt === right.fireAt) {
    return 0;
  }
  return left.fireAt < right.fireAt ? -1 : 1;
}

export function getEventReminderId(
  eventId: string,
  offset: ReminderOffset,
): string {
  return `event-${eventId}-${offset}`;
}
