import { z } from 'zod/v3';

import { calendarLinkSchema } from '@/domain/records/calendarLink';
import { colorCallSchema, pendingTestSchema } from '@/domain/records/call';
import { conditionSchema } from '@/domain/records/condition';
import { eventSchema } from '@/domain/records/event';
import { dateSchema, timeSchema } from '@/domain/records/fields';
import { paymentSchema } from '@/domain/records/payment';
import { profileSchema } from '@/domain/records/profile';
import { scheduledNotificationSchema } from '@/domain/records/scheduledNotification';
import { serviceEntrySchema } from '@/domain/records/serviceEntry';
import { settingsSchema } from '@/domain/records/settings';

import type { RowName, Rows } from './rows';

export const ROW_SCHEMAS: { [Name in RowName]: z.ZodType<Rows[Name]> } = {
  calendarLinks: z.object({ items: z.array(calendarLinkSchema) }),
  calls: z.object({
    byDate: z.record(dateSchema, colorCallSchema),
    lastDueTime: timeSchema.nullable(),
    pendingTests: z.array(pendingTestSchema),
  }),
  conditions: z.object({ items: z.array(conditionSchema) }),
  events: z.object({ items: z.array(eventSchema) }),
  payments: z.object({ items: z.array(paymentSchema) }),
  profile: profileSchema,
  scheduledNotifications: z.object({
    items: z.array(scheduledNotificationSchema),
  }),
  serviceEntries: z.object({ items: z.array(serviceEntrySchema) }),
  settings: settingsSchema,
};
