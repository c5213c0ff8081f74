import { z } from 'zod/v3';

import { dateTimeSchema, idSchema } from './fields';

export const scheduledNotificationSchema = z.object({
  eventId: idSchema.nullable(),
  fireAt: dateTimeSchema,
  id: idSchema,
  kind: z.enum(['daily', 'deadline']),
  platformId: z.string(),
});

export type ScheduledNotification = z.infer<typeof scheduledNotificationSchema>;
