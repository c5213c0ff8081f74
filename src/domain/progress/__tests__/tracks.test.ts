import { buildEvent } from '../../../../test/builders';
import { EVENT_STATUSES } from '../../records/event';
import { buildEventTracks } from '../tracks';

test('check-ins, court dates and treatment have tracks without any event', () => {
  expect(buildEventTracks([], []).map(({ kind }) => kind)).toEqual([
    'officerMeeting',
    'courtDate',
    'treatment',
  ]);
});

test('another kind has a track once it has an event', () => {
  const tracks = buildEventTracks([], [buildEvent({ kind: 'class' })]);
  expect(tracks.map(({ kind }) => kind)).toContain('class');
});

test('a track counts attended, missed and unanswered events of its kind only', () => {
  const pastEvents = [
    ...EVENT_STATUSES.map((status) =>
      buildEvent({ kind: 'officerMeeting', status }),
    ),
    buildEvent({ kind: 'courtDate', status: 'attended' }),
  ];
  expect(buildEventTracks(pastEvents, [])[0]).toMatchObject({
    attendedCount: 1,
    missedCount: 1,
    unansweredCount: 1,
  });
});

test('the next event of a track is the nearest one with status scheduled', () => {
  const kind = 'officerMeeting';
  const futureEvents = [
    buildEvent({ kind, startsAt: '2027-01-14T09:00', status: 'cancelled' }),
    buildEvent({ kind, startsAt: '2027-01-21T09:00' }),
    buildEvent({ kind, startsAt: '2027-01-28T09:00' }),
  ];
  expect(buildEventTracks([], futureEvents)[0]?.nextStartsAt).toBe(
    '2027-01-21T09:00',
  );
});

test('an event marked attended before its start is counted', () => {
  const futureEvents = [
    buildEvent({ kind: 'reportDeadline', status: 'attended' }),
  ];
  expect(buildEventTracks([], futureEvents).at(-1)).toMatchObject({
    attendedCount: 1,
    kind: 'reportDeadline',
  });
});
