import { z } from 'zod/v3';

import {
  createTextSchema,
  dateSchema,
  dateTimeSchema,
  idSchema,
  notesSchema,
  shortTextSchema,
} from './fields';

export const EVENT_KINDS = [
  'officerMeeting',
  'courtDate',
  'treatment',
  'class',
  'reportDeadline',
] as const;

export const EVENT_STATUSES = [
  'scheduled',
  'attended',
  'missed',
  'rescheduled',
  'cancelled',
] as const;

export const FREQUENCIES = [
  'weekly',
  'every2Weeks',
  'every3Weeks',
  'every4Weeks',
  'monthly',
] as const;

export type EventKind = (typeof EVENT_KINDS)[number];
export type EventStatus = (typeof EVENT_STATUSES)[number];
export type Frequency = (typeof FREQUENCIES)[number];

export const EVENT_KIND_LABELS: Record<EventKind, string> = {
  class: 'Class',
  courtDate: 'Court date',
  officerMeeting: 'Officer meeting',
  reportDeadline: 'Report deadline',
  treatment: 'Treatment',
};

export const FREQUENCY_LABELS: Record<Frequency, string> = {
  every2Weeks: 'Every 2 weeks',
  every3Weeks: 'Every 3 weeks',
  every4Weeks: 'Every 4 weeks',
  monthly: 'Monthly',
  weekly: 'Weekly',
};

const EVENT_STATUS_LABELS: Record<EventStatus, string> = {
  attended: 'Attended',
  cancelled: 'Cancelled',
  missed: 'Missed',
  rescheduled: 'Rescheduled',
  scheduled: 'Scheduled',
};

export function getStatusLabel(status: EventStatus, kind: EventKind): string {
  return status === 'attended' && kind === 'reportDeadline'
    ? 'Submitted'
    : EVENT_STATUS_LABELS[status];
}

export const eventTitleSchema = createTextSchema(80);

export const eventSchema = z.object({
  addToCalendar: z.boolean(),
  /** The status is rescheduled and the new date is not known yet. */
  awaitsNewDate: z.boolean(),
  createdAt: dateTimeSchema,
  /** Null exactly when `seriesId` is null. */
  frequency: z.enum(FREQUENCIES).nullable(),
  id: idSchema,
  kind: z.enum(EVENT_KINDS),
  location: shortTextSchema.nullable(),
  /** The date that the series gave this occurrence, if it alone was moved off it. */
  movedFromDate: dateSchema.nullable(),
  notes: notesSchema.nullable(),
  remind: z.boolean(),
  seriesId: idSchema.nullable(),
  /** Wall-clock time. It does not move when the device changes zone. */
  startsAt: dateTimeSchema,
  status: z.enum(EVENT_STATUSES),
  /** The zone in which `startsAt` was entered. */
  timeZone: z.string(),
  title: eventTitleSchema,
});

export type EventRecord = z.infer<typeof eventSchema>;
