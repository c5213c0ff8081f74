import { z } from 'zod/v3';

import { idSchema } from './fields';

/** Stored apart from the event, so that it outlives the event's deletion. */
export const calendarLinkSchema = z.object({
  calendarEventId: z.string(),
  eventId: idSchema,
});

export type CalendarLink = z.infer<typeof calendarLinkSchema>;
