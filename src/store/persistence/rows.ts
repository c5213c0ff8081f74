import { calendarLinksSlice } from '../slices/calendarLinks';
import { callsSlice } from '../slices/calls';
import { conditionsSlice } from '../slices/conditions';
import { eventsSlice } from '../slices/events';
import { paymentsSlice } from '../slices/payments';
import { profileSlice } from '../slices/profile';
import { scheduledNotificationsSlice } from '../slices/scheduledNotifications';
import { serviceEntriesSlice } from '../slices/serviceEntries';
import { settingsSlice } from '../slices/settings';

/** The stored slices. Each is one row: one key in the storage. */
export const ROW_SLICES = {
  calendarLinks: calendarLinksSlice,
  calls: callsSlice,
  conditions: conditionsSlice,
  events: eventsSlice,
  payments: paymentsSlice,
  profile: profileSlice,
  scheduledNotifications: scheduledNotificationsSlice,
  serviceEntries: serviceEntriesSlice,
  settings: settingsSlice,
};

export type RowName = keyof typeof ROW_SLICES;

export type Rows = {
  [Name in RowName]: ReturnType<(typeof ROW_SLICES)[Name]['getInitialState']>;
};

export const ROW_NAMES = Object.keys(ROW_SLICES) as RowName[];
