import { Platform } from 'react-native';
import CalendarEvents, {
  type AuthorizationStatus,
  type CalendarEventReadable,
  type CalendarEventWritable,
} from 'react-native-calendar-events';

import { createAppUrl, parseAppUrl } from '@/domain/appLink';

import type {
  CalendarAccess,
  CalendarItem,
  CalendarItemFields,
  DeviceCalendar,
} from '../DeviceCalendar';

/** Android parses an id as a Java int on a bare thread, and crashes on any other text. */
const ANDROID_ID_FORMAT = /^\d{1,9}$/;

/** The field that holds the event's app link. Android's items have no URL. */
function getLinkField(): 'description' | 'url' {
  return Platform.OS === 'android' ? 'description' : 'url';
}

function toIsoString(instant: number): string {
  return new Date(instant).toISOString();
}

function toDetails(fields: CalendarItemFields): CalendarEventWritable {
  const { eventId } = fields;
  return {
    allDay: false,
    endDate: toIsoString(fields.endInstant),
    [getLinkField()]: createAppUrl({ eventId, target: 'event' }),
    // An omitted location would keep its previous value.
    location: fields.location ?? '',
    startDate: toIsoString(fields.startInstant),
    timeZone: fields.timeZone,
  };
}

function toCalendarItem(item: CalendarEventReadable): CalendarItem {
  // The user can add text around the link.
  const link = (item[getLinkField()] ?? '')
    .split(/\s+/)
    .map(parseAppUrl)
    .find((appLink) => appLink?.target === 'event');
  return {
    eventId: link?.eventId ?? null,
    id: item.id,
    startInstant: Date.parse(item.startDate),
  };
}

/** Without a calendar id, Android writes to calendar 1, which may be read-only. */
async function findWritableCalendarId(): Promise<string | undefined> {
  const calendars = await CalendarEvents.findCalendars();
  const writable = calendars.filter((calendar) => calendar.allowsModifications);
  return (writable.find((calendar) => calendar.isPrimary) ?? writable[0])?.id;
}

async function toAccess(status: AuthorizationStatus): Promise<CalendarAccess> {
  switch (status) {
    case 'authorized':
      return (await findWritableCalendarId()) ? 'granted' : 'noCalendar';
    case 'denied':
    case 'restricted':
      return 'denied';
    case 'undetermined':
      return 'notAsked';
  }
}

export function createNativeDeviceCalendar(): DeviceCalendar {
  return {
    createItem: async (fields) => {
      const calendarId = await findWritableCalendarId();
      if (calendarId === undefined) {
        throw new Error(`No writable calendar for eventId ${fields.eventId}.`);
      }
      return CalendarEvents.saveEvent(fields.title, {
        ...toDetails(fields),
        calendarId,
      });
    },
    findItem: async (id) => {
      if (Platform.OS === 'android' && !ANDROID_ID_FORMAT.test(id)) {
        return null;
      }
      const item = await CalendarEvents.findEventById(id);
      return item ? toCalendarItem(item) : null;
    },
    getAccess: async () => toAccess(await CalendarEvents.checkPermissions()),
    listItems: async (fromInstant, toInstant) => {
      const items = await CalendarEvents.fetchAllEvents(
        toIsoString(fromInstant),
        toIsoString(toInstant),
      );
      return items.map(toCalendarItem);
    },
    removeItem: async (id) => {
      if (!(await CalendarEvents.removeEvent(id))) {
        throw new Error(`The calendar did not remove the item with id ${id}.`);
      }
    },
    requestAccess: async () =>
      toAccess(await CalendarEvents.requestPermissions()),
    updateItem: async (id, fields) => {
      await CalendarEvents.saveEvent(fields.title, {
        ...toDetails(fields),
        id,
      });
    },
  };
}
