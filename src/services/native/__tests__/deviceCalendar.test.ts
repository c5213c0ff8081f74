import { Platform } from 'react-native';
import CalendarEvents from 'react-native-calendar-events';

import { createNativeDeviceCalendar } from '../deviceCalendar';

jest.mock('react-native-calendar-events', () => ({
  checkPermissions: jest.fn(),
  fetchAllEvents: jest.fn(),
  findCalendars: jest.fn(),
  findEventById: jest.fn(),
  removeEvent: jest.fn(),
  saveEvent: jest.fn(),
}));

const library = jest.mocked(CalendarEvents);
const calendar = createNativeDeviceCalendar();
const START_DATE = '2027-01-22T20:00:00.000Z';
const END_DATE = '2027-01-22T21:00:00.000Z';
const FIELDS = {
  endInstant: Date.parse(END_DATE),
  eventId: 'event-1',
  location: null,
  startInstant: Date.parse(START_DATE),
  timeZone: 'America/Chicago',
  title: 'Appointment',
};
const HOLIDAYS = { allowsModifications: false, id: '1', isPrimary: true };
const SHARED = { allowsModifications: true, id: '2', isPrimary: false };
const PERSONAL = { allowsModifications: true, id: '3', isPrimary: true };

afterEach(() => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
});

test.each([
  ['authorized', [PERSONAL], 'granted'],
  ['authorized', [HOLIDAYS], 'noCalendar'],
  ['denied', [], 'denied'],
  ['restricted', [], 'denied'],
  ['undetermined', [], 'notAsked'],
])('maps status %s with calendars %j to %s', async (status, list, expected) => {
  library.checkPermissions.mockResolvedValue(status);
  library.findCalendars.mockResolvedValue(list);

  expect(await calendar.getAccess()).toBe(expected);
});

test.each([
  ['ios', { url: 'daykeep://event/event-1' }],
  ['android', { description: 'daykeep://event/event-1' }],
])('creates an %s item in the writable primary calendar', async (os, link) => {
  jest.replaceProperty(Platform, 'OS', os);
  library.findCalendars.mockResolvedValue([HOLIDAYS, SHARED, PERSONAL]);
  library.saveEvent.mockResolvedValue('41');

  expect(await calendar.createItem(FIELDS)).toBe('41');
  expect(library.saveEvent).toHaveBeenCalledWith('Appointment', {
    ...link,
    allDay: false,
    calendarId: '3',
    endDate: END_DATE,
    location: '',
    startDate: START_DATE,
    timeZone: 'America/Chicago',
  });
});

test('rejects a new item when no calendar is writable', async () => {
  library.findCalendars.mockResolvedValue([HOLIDAYS]);

  await expect(calendar.createItem(FIELDS)).rejects.toThrow('No writable');
});

test('clears the previous location in an update', async () => {
  await calendar.updateItem('41', FIELDS);

  expect(library.saveEvent).toHaveBeenCalledWith(
    'Appointment',
    expect.objectContaining({ id: '41', location: '' }),
  );
});

test.each(['8A1F-77C2', '99999999999'])(
  'does not pass the id %s to Android',
  async (id) => {
    jest.replaceProperty(Platform, 'OS', 'android');

    expect(await calendar.findItem(id)).toBeNull();
    expect(library.findEventById).not.toHaveBeenCalled();
  },
);

test.each([
  ['Bring ID\ndaykeep://event/event-1', 'event-1'],
  ['Dentist', null],
  [null, null],
])('reads the description %j as event id %s', async (description, eventId) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  library.fetchAllEvents.mockResolvedValue([
    { description, id: '41', startDate: START_DATE },
  ]);

  expect(await calendar.listItems(0, FIELDS.endInstant)).toEqual([
    { eventId, id: '41', startInstant: FIELDS.startInstant },
  ]);
});

test('rejects when the library removes nothing', async () => {
  library.removeEvent.mockResolvedValue(false);

  await expect(calendar.removeItem('41')).rejects.toThrow('id 41');
});
