import type {
  CalendarAccess,
  CalendarItem,
  CalendarItemFields,
  DeviceCalendar,
} from '@/services/DeviceCalendar';

type StoredFields = Omit<CalendarItemFields, 'eventId'> & {
  eventId: string | null;
};

/** Behaves as Android does: ids are integers, and an update of a stale id resolves. */
export class FakeDeviceCalendar implements DeviceCalendar {
  access: CalendarAccess = 'notAsked';
  /** What the permission dialog leads to while `access` is `notAsked`. */
  accessAfterRequest: CalendarAccess = 'granted';
  failsCalls = false;
  readonly items = new Map<string, StoredFields>();
  private nextId = 1;

  getAccess = (): Promise<CalendarAccess> => Promise.resolve(this.access);

  requestAccess = (): Promise<CalendarAccess> => {
    if (this.access === 'notAsked') {
      this.access = this.accessAfterRequest;
    }
    return this.getAccess();
  };

  createItem = async (fields: CalendarItemFields): Promise<string> => {
    await this.checkAvailability();
    const id = String(this.nextId);
    this.nextId += 1;
    this.items.set(id, fields);
    return id;
  };

  findItem = async (id: string): Promise<CalendarItem | null> => {
    const items = await this.listItems(-Infinity, Infinity);
    return items.find((item) => item.id === id) ?? null;
  };

  listItems = async (
    fromInstant: number,
    toInstant: number,
  ): Promise<CalendarItem[]> => {
    await this.checkAvailability();
    return [...this.items]
      .filter(
        ([, item]) =>
          item.startInstant < toInstant && item.endInstant >= fromInstant,
      )
      .map(([id, { eventId, startInstant }]) => ({
        eventId,
        id,
        startInstant,
      }));
  };

  removeItem = async (id: string): Promise<void> => {
    await this.checkAvailability();
    this.items.delete(id);
  };

  updateItem = async (
    id: string,
    fields: CalendarItemFields,
  ): Promise<void> => {
    await this.checkAvailability();
    if (this.items.has(id)) {
      this.items.set(id, fields);
    }
  };

  private checkAvailability(): Promise<void> {
    return this.access === 'granted' && !this.failsCalls
      ? Promise.resolve()
      : Promise.reject(
          new Error(`The calendar call failed with access ${this.access}.`),
        );
  }
}
