/** `noCalendar` means that permission is granted and no calendar is writable. */
export type CalendarAccess = 'denied' | 'granted' | 'noCalendar' | 'notAsked';

/** Instants are in epoch milliseconds. */
export interface CalendarItemFields {
  endInstant: number;
  /** Stored in the item, so that it can be recognized without its id. */
  eventId: string;
  location: string | null;
  startInstant: number;
  timeZone: string;
  title: string;
}

export interface CalendarItem {
  /** Null for an item that this app did not write. */
  eventId: string | null;
  id: string;
  startInstant: number;
}

/** The item methods reject unless access is granted. */
export interface DeviceCalendar {
  /** Resolves to the new item's id. */
  createItem: (fields: CalendarItemFields) => Promise<string>;
  /** After a restore, a stored `id` can name an unrelated item. */
  findItem: (id: string) => Promise<CalendarItem | null>;
  getAccess: () => Promise<CalendarAccess>;
  listItems: (
    fromInstant: number,
    toInstant: number,
  ) => Promise<CalendarItem[]>;
  removeItem: (id: string) => Promise<void>;
  requestAccess: () => Promise<CalendarAccess>;
  /** On Android this resolves even if no item has `id`. */
  updateItem: (id: string, fields: CalendarItemFields) => Promise<void>;
}
