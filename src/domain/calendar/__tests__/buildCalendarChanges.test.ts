import { buildEvent } from '../../../../test/builders';
import { buildCalendarChanges } from '../buildCalendarChanges';

const CONTENT = {
  eventId: 'event-1',
  location: null,
  startsAt: '2027-01-22T14:00',
  timeZone: 'America/Chicago',
  title: 'Appointment',
};
const LINK = { ...CONTENT, calendarEventId: '7', startInstant: 0 };

function buildChanges(eventFields, inputs = {}) {
  return buildCalendarChanges({
    events: [buildEvent({ addToCalendar: true, ...eventFields })],
    links: [LINK],
    now: '2027-01-12T06:42',
    showDetails: false,
    timeZone: 'America/Chicago',
    ...inputs,
  });
}

test('creates an item without the title, location or notes by default', () => {
  const event = { location: 'Courtroom 4', notes: 'Bring receipts' };

  expect(buildChanges(event, { links: [] })).toEqual([
    { content: CONTENT, type: 'create' },
  ]);
});

test('adds the title and location, and no notes, with showDetails', () => {
  const event = { location: 'Courtroom 4', notes: 'Bring receipts' };

  expect(buildChanges(event, { showDetails: true })).toEqual([
    {
      content: { ...CONTENT, location: 'Courtroom 4', title: 'Review hearing' },
      link: LINK,
      type: 'update',
    },
  ]);
});

test.each([
  [{}, {}, ['verify']],
  [{ status: 'attended' }, {}, ['verify']],
  [{ title: 'A hidden title' }, {}, ['verify']],
  [{ startsAt: '2027-01-23T14:00' }, {}, ['update']],
  [{ startsAt: '2027-01-02T14:00' }, {}, ['update']],
  [{}, { timeZone: 'America/New_York' }, ['update']],
  [{}, { now: '2027-01-23T00:00', timeZone: 'America/New_York' }, []],
  [{ status: 'cancelled' }, {}, ['remove']],
  [{ status: 'rescheduled' }, {}, ['remove']],
  [{ addToCalendar: false }, {}, ['remove']],
  [{ id: 'event-2' }, {}, ['remove', 'create']],
])('maps event %j with inputs %j to %j', (event, inputs, expected) => {
  expect(buildChanges(event, inputs).map(({ type }) => type)).toEqual(expected);
});
