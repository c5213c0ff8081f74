import { z } from 'zod/v3';

import { dateTimeSchema, timeSchema } from './fields';

export const REMINDER_OFFSETS = [
  '7d',
  '3d',
  '1d',
  'morning',
  'atTime',
] as const;

export type ReminderOffset = (typeof REMINDER_OFFSETS)[number];

export const entitlementSchema = z.enum(['none', 'annual', 'lifetime']);

export type Entitlement = z.infer<typeof entitlementSchema>;

export const settingsSchema = z.object({
  appLockOn: z.boolean(),
  /** The notice that a phone's calendar may sync to an account was accepted. */
  calendarNoticeAccepted: z.boolean(),
  dailyReminderOn: z.boolean(),
  dailyReminderTime: timeSchema,
  entitlementCheckedAt: dateTimeSchema.nullable(),
  morningTime: timeSchema,
  offsets: z.array(z.enum(REMINDER_OFFSETS)),
  proEntitlement: entitlementSchema,
  secondReminderOn: z.boolean(),
  secondReminderTime: timeSchema,
  /** Reminders, widgets and calendar items may show titles and locations. */
  showDetails: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  appLockOn: false,
  calendarNoticeAccepted: false,
  dailyReminderOn: false,
  dailyReminderTime: '06:30',
  entitlementCheckedAt: null,
  morningTime: '08:00',
  offsets: [...REMINDER_OFFSETS],
  proEntitlement: 'none',
  secondReminderOn: false,
  secondReminderTime: '12:00',
  showDetails: false,
};
