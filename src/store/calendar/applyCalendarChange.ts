import type {
  CalendarChange,
  CalendarContent,
} from '@/domain/calendar/buildCalendarChanges';
import type { CalendarLink } from '@/domain/records/calendarLink';
import { MILLISECONDS_PER_DAY } from '@/domain/time/localDate';
import { MILLISECONDS_PER_MINUTE } from '@/domain/time/localDateTime';
import { toInstant } from '@/domain/time/timeZone';
import type { CalendarItem, DeviceCalendar } from '@/services/DeviceCalendar';

import { saveChanges } from '../persistence/thunks';
import { deleteCalendarLink, saveCalendarLink } from '../slices/calendarLinks';
import { saveEvents } from '../slices/events';
import type { AppThunk } from '../types';

/** An event has no end time, and a calendar item needs one. */
const ITEM_DURATION_MS = 60 * MILLISECONDS_PER_MINUTE;

/** More than the largest difference between two zones, which is 26 hours. */
const SEARCH_MARGIN_MS = 2 * MILLISECONDS_PER_DAY;

async function searchForItem(
  calendar: DeviceCalendar,
  eventId: string,
  startInstant: number,
): Promise<CalendarItem | null> {
  const items = await calendar.listItems(
    startInstant - SEARCH_MARGIN_MS,
    startInstant + SEARCH_MARGIN_MS,
  );
  return items.find((item) => item.eventId === eventId) ?? null;
}

/** A restore or an account sync can change an item's id or reassign the old one. */
async function findLinkedItem(
  calendar: DeviceCalendar,
  { calendarEventId, eventId, startInstant }: CalendarLink,
): Promise<CalendarItem | null> {
  const item = await calendar.findItem(calendarEventId);
  const isLinkedItem =
    item?.eventId === eventId ||
    // The user or the calendar's account can erase the field with the event id.
    (item?.eventId === null && item.startInstant === startInstant);
  return isLinkedItem ? item : searchForItem(calendar, eventId, startInstant);
}

/** Creates an item when `itemId` is undefined. */
function writeItem(
  content: CalendarContent,
  itemId: string | undefined,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services: { deviceCalendar } }) => {
    const { startsAt, ...sharedFields } = content;
    const startInstant = toInstant(startsAt, content.timeZone);
    const endInstant = startInstant + ITEM_DURATION_MS;
    const fields = { ...sharedFields, endInstant, startInstant };
    if (itemId !== undefined) {
      await deviceCalendar.updateItem(itemId, fields);
    }
    const calendarEventId = itemId ?? (await deviceCalendar.createItem(fields));
    await dispatch(
      saveChanges(
        saveCalendarLink({ ...content, calendarEventId, startInstant }),
      ),
    );
  };
}

/** The user removed the item, so the flag is cleared too, or the item would return. */
function unlinkEvent(eventId: string): AppThunk<Promise<boolean>> {
  return (dispatch, getState) => {
    const events = getState()
      .events.items.filter((event) => event.id === eventId)
      .map((event) => ({ ...event, addToCalendar: false }));
    return dispatch(
      saveChanges(saveEvents(events), deleteCalendarLink(eventId)),
    );
  };
}

/** Rejects, with the link unchanged, if a calendar call rejects. */
export function applyCalendarChange(
  change: CalendarChange,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services: { deviceCalendar } }) => {
    if (change.type === 'create') {
      // The item exists already if its link was lost to a crash or to quarantine.
      const { eventId, startsAt, timeZone } = change.content;
      const startInstant = toInstant(startsAt, timeZone);
      const item = await searchForItem(deviceCalendar, eventId, startInstant);
      await dispatch(writeItem(change.content, item?.id));
      return;
    }

    const { link } = change;
    const item = await findLinkedItem(deviceCalendar, link);
    if (change.type === 'remove') {
      if (item !== null) {
        await deviceCalendar.removeItem(item.id);
      }
      await dispatch(saveChanges(deleteCalendarLink(link.eventId)));
    } else if (item === null) {
      await dispatch(unlinkEvent(link.eventId));
    } else if (
      change.type === 'update' ||
      item.id !== link.calendarEventId ||
      item.startInstant !== link.startInstant
    ) {
      await dispatch(writeItem(change.content, item.id));
    }
  };
}
