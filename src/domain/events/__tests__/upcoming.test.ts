import { buildEvent } from '../../../../test/builders';
import { findNextDeadline } from '../upcoming';

const NOW = '2027-01-12T06:42';
const hearing = buildEvent({ startsAt: '2027-01-14T09:00' });

test('the next deadline skips past and cancelled events', () => {
  const events = [
    buildEvent({ id: 'past', startsAt: '2027-01-11T09:00' }),
    buildEvent({
      id: 'cancelled',
      startsAt: '2027-01-13T09:00',
      status: 'cancelled',
    }),
    hearing,
  ];
  expect(findNextDeadline(events, [], NOW)).toMatchObject({ event: hearing });
});

test.each([
  ['2027-01-12T17:00', 'pendingTest'],
  ['2027-01-11T17:00', 'event'],
])(
  'with a pending test due %s the next deadline has type %s',
  (dueAt, type) => {
    const pendingTest = {
      callDate: '2027-01-11',
      createdAt: '2027-01-11T06:10',
      dueAt,
      note: null,
    };
    expect(findNextDeadline([hearing], [pendingTest], NOW)).toMatchObject({
      type,
    });
  },
);
