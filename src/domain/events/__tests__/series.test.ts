import { buildEvent } from '../../../../test/builders';
import { editSeries } from '../series';

const applySharedChanges = (occurrence, original, edited) =>
  editSeries(original, edited, [occurrence])[1];

const monday = buildEvent({
  frequency: 'weekly',
  seriesId: 'series',
  startsAt: '2027-01-18T18:00',
});
const buildOccurrence = (fields) => ({ ...monday, id: 'later', ...fields });

test('a changed time moves a scheduled occurrence on its own date', () => {
  const occurrence = buildOccurrence({ startsAt: '2027-01-25T18:00' });
  const edited = { ...monday, startsAt: '2027-01-18T19:30' };
  expect(applySharedChanges(occurrence, monday, edited).startsAt).toBe(
    '2027-01-25T19:30',
  );
});

test.each([
  ['2027-01-25T18:00', '2027-01-26T18:00'],
  ['2027-01-21T18:00', '2027-01-21T18:00'],
])('moving a weekly Monday to Tuesday takes %s to %s', (startsAt, expected) => {
  const edited = { ...monday, startsAt: '2027-01-19T18:00' };
  expect(
    applySharedChanges(buildOccurrence({ startsAt }), monday, edited).startsAt,
  ).toBe(expected);
});

test('moving a monthly event sets the day of the month, not a day offset', () => {
  const original = {
    ...monday,
    frequency: 'monthly',
    startsAt: '2027-01-31T18:00',
  };
  const occurrence = { ...original, startsAt: '2027-02-28T18:00' };
  const edited = { ...original, startsAt: '2027-01-15T18:00' };
  expect(applySharedChanges(occurrence, original, edited).startsAt).toBe(
    '2027-02-15T18:00',
  );
});

test('an occurrence with a recorded status keeps its status and start', () => {
  const occurrence = buildOccurrence({
    startsAt: '2027-01-25T18:00',
    status: 'attended',
  });
  const edited = { ...monday, startsAt: '2027-01-18T19:30', status: 'missed' };
  expect(applySharedChanges(occurrence, monday, edited)).toEqual(occurrence);
});

test('an occurrence keeps its notes and the fields that the edit left alone', () => {
  const occurrence = buildOccurrence({ location: 'Annex', notes: 'Bring ID' });
  const edited = { ...monday, notes: 'Signed in', title: 'Evening group' };
  expect(applySharedChanges(occurrence, monday, edited)).toEqual({
    ...occurrence,
    title: 'Evening group',
  });
});

test('an occurrence that was moved on its own keeps its date', () => {
  const original = {
    ...monday,
    frequency: 'monthly',
    startsAt: '2027-02-01T18:00',
  };
  const occurrence = {
    ...original,
    movedFromDate: '2027-03-01',
    startsAt: '2027-02-26T18:00',
  };
  const edited = { ...original, startsAt: '2027-02-03T18:00' };
  expect(applySharedChanges(occurrence, original, edited)).toMatchObject({
    movedFromDate: '2027-03-03',
    startsAt: '2027-02-26T18:00',
  });
});

test.each([
  ['weekly', '2027-01-25T18:00', '2027-01-27T18:00'],
  ['every2Weeks', '2027-02-01T18:00', '2027-02-03T18:00'],
])(
  'a %s series moved from an already moved occurrence lands on the new weekday',
  (frequency, startsAt, expected) => {
    const original = {
      ...monday,
      frequency,
      movedFromDate: '2027-01-18',
      startsAt: '2027-01-19T18:00',
    };
    const edited = { ...original, startsAt: '2027-01-20T18:00' };
    expect(
      applySharedChanges(
        buildOccurrence({ frequency, startsAt }),
        original,
        edited,
      ).startsAt,
    ).toBe(expected);
  },
);
