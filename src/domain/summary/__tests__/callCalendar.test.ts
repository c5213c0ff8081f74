import { buildCall } from '../../../../test/builders';
import {
  buildSummaryInput,
  type SummaryFields,
} from '../../../../test/buildSummaryInput';
import { buildCallCalendar } from '../content/callCalendar';

const calls = [buildCall({ date: '2027-01-05' })];

function buildCalendar(fields: SummaryFields) {
  return buildCallCalendar(buildSummaryInput(fields));
}

/** January 1 to 14, with "." for a blank day. */
function getLetters(fields: SummaryFields) {
  return buildCalendar(fields)
    .section.months[0]?.days.slice(0, 14)
    .map(({ letter }) => letter || '.')
    .join('');
}

test('each outcome has its own letter', () => {
  expect(
    getLetters({
      calls: [
        buildCall({ date: '2027-01-01', outcome: 'notCalled' }),
        buildCall({ date: '2027-01-02', outcome: 'tested' }),
        buildCall({ date: '2027-01-03', outcome: 'excused' }),
        buildCall({ date: '2027-01-04', outcome: 'missed' }),
      ],
      range: { from: '2027-01-01', to: '2027-01-04' },
    }),
  ).toBe('NTEM..........');
});

test('today and future days are not days with no entry', () => {
  expect(
    getLetters({ calls, range: { from: '2027-01-01', to: '2027-01-31' } }),
  ).toBe('––––N––––––...');
});

test('days outside the term are not days with no entry', () => {
  const profile = { endDate: '2027-01-08', startDate: '2027-01-03' };
  expect(getLetters({ calls, profile })).toBe('..––N–––......');
});

test('a change of call weekdays applies from its effective date', () => {
  const callWeekdaysChanges = [
    { effectiveDate: '2027-01-04', weekdays: [1, 2, 3, 4, 5] },
  ];
  expect(getLetters({ calls, profile: { callWeekdaysChanges } })).toBe(
    '––––N–––..–...',
  );
});

test('a pending test is counted as neither an outcome nor a day with no entry', () => {
  const pendingTests = [
    {
      callDate: '2027-01-11',
      createdAt: '2027-01-11T06:10',
      dueAt: '2027-01-11T17:00',
    },
  ];
  expect(buildCalendar({ calls, pendingTests }).dayCounts).toEqual({
    excused: 0,
    missed: 0,
    noEntry: 9,
    notCalled: 1,
    pendingTest: 1,
    tested: 0,
  });
});

test('a call outside the range is blank in a month that the range overlaps', () => {
  expect(
    getLetters({
      calls: [...calls, buildCall({ date: '2027-01-06' })],
      range: { from: '2027-01-06', to: '2027-01-07' },
    }),
  ).toBe('.....N–.......');
});

test.each([
  ['2027-01-01T23:59', false],
  ['2027-01-02T00:00', true],
])(
  'a January 1 call created at %s has isBackfilled %s',
  (createdAt, expected) => {
    const { section } = buildCalendar({
      calls: [buildCall({ createdAt, date: '2027-01-01' })],
    });
    expect(section.months[0]?.days[0]?.isBackfilled).toBe(expected);
  },
);

test('a month with no letters has no grid', () => {
  const { section } = buildCalendar({
    calls,
    profile: { startDate: '2026-12-31' },
    range: { from: '2026-10-01', to: '2027-01-12' },
  });
  expect(section.months.map(({ month }) => month)).toEqual([
    '2026-12',
    '2027-01',
  ]);
});
