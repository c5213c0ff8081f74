import { z } from 'zod/v3';

import { dateTimeSchema, idSchema } from './fields';

/**
 * What was last written to the device calendar for one event. It is stored
 * apart from the event, so that it outlives the event's deletion.
 */
export const calendarLinkSchema = z.object({
  calendarEventId: z.string(),
  eventId: idSchema,
  location: z.string().nullable(),
  /** `startsAt` in `timeZone`, in epoch milliseconds. */
  startInstant: z.number(),
  startsAt: dateTimeSchema,
  timeZone: z.string(),
  title: z.string(),
});

export type CalendarLink = z.infer<typeof calendarLinkSchema>;
