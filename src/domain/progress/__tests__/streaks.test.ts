import fc from 'fast-check';

import { buildCall, buildEvent } from '../../../../test/builders';
import { isCallDay } from '../../calls/callDays';
import type { CallOutcome, CallsByDate, PendingTest } from '../../records/call';
import type { EventStatus } from '../../records/event';
import type { CallWeekdaysChange } from '../../records/profile';
import { addDays, ALL_WEEKDAYS } from '../../time/localDate';
import { countCheckInStreak, countTestedStreak } from '../streaks';

const TUESDAY = '2027-01-12';
const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];

const OUTCOMES: Record<string, CallOutcome> = {
  E: 'excused',
  M: 'missed',
  N: 'notCalled',
  T: 'tested',
};

/** One character a day, ending on `today`: an outcome, P for a pending test, or "." for no entry. */
function countPatternStreak(
  pattern: string,
  today = TUESDAY,
  changes: CallWeekdaysChange[] = [],
) {
  const callsByDate: CallsByDate = {};
  const pendingTests: PendingTest[] = [];
  for (const [index, symbol] of pattern.split('').entries()) {
    const date = addDays(today, index + 1 - pattern.length);
    const outcome = OUTCOMES[symbol];
    if (outcome) {
      callsByDate[date] = buildCall({ date, outcome });
    } else if (symbol === 'P') {
      const createdAt = `${date}T06:10`;
      pendingTests.push({ callDate: date, createdAt, dueAt: `${date}T17:00` });
    }
  }
  return countTestedStreak(callsByDate, pendingTests, changes, today);
}

/** The reference model: it applies each day to the streak, oldest first. */
function countModelStreak(
  pattern: string,
  today: string,
  changes: CallWeekdaysChange[],
) {
  let streak = 0;
  let gapLength = 0;
  for (const [index, symbol] of pattern.split('').entries()) {
    const date = addDays(today, index + 1 - pattern.length);
    if (symbol !== '.') {
      gapLength = 0;
    } else if (date !== today && isCallDay(changes, date)) {
      gapLength += 1;
    }
    if (symbol === 'M' || gapLength > 3) {
      streak = 0;
    } else if (symbol === 'T' || symbol === 'N') {
      streak += 1;
    }
  }
  return streak;
}

function buildMeetings(...statuses: EventStatus[]) {
  return statuses.map((status) =>
    buildEvent({ kind: 'officerMeeting', status }),
  );
}

describe('countTestedStreak', () => {
  test.each([
    ['TTET', 3],
    ['TTETM', 0],
    ['TT...T', 3],
    ['TT....T', 1],
    ['TT....', 2],
    ['TT.....', 0],
    ['TT..E..T', 3],
    ['EEETEEE', 1],
    ['NTN', 3],
    ['TTMT', 1],
    ['', 0],
  ])('the pattern "%s" has a streak of %i', (pattern, expected) => {
    expect(countPatternStreak(pattern)).toBe(expected);
  });

  test.each([
    ['the start of DST', '2027-03-15'],
    ['the end of DST', '2027-11-08'],
    ['a leap day', '2028-03-01'],
    ['a year boundary', '2027-01-01'],
  ])('three calls across %s have a streak of 3', (_boundary, today) => {
    expect(countPatternStreak('TTT', today)).toBe(3);
  });

  test('a day with a pending test is not part of a gap', () => {
    expect(countPatternStreak('TT..P..T')).toBe(3);
  });

  test('a pending test today does not change the streak', () => {
    expect(countPatternStreak('TTP')).toBe(2);
  });

  test('days outside the call weekdays are not part of a gap', () => {
    const changes = [
      { effectiveDate: '2026-01-01', weekdays: MONDAY_TO_FRIDAY },
    ];
    expect(countPatternStreak('T.....T', TUESDAY, changes)).toBe(2);
  });

  test('a gap continues across days outside the call weekdays', () => {
    const changes = [
      { effectiveDate: '2026-01-01', weekdays: MONDAY_TO_FRIDAY },
    ];
    expect(countPatternStreak('T......T', TUESDAY, changes)).toBe(1);
  });

  test('a weekday change does not remove an earlier gap', () => {
    const changes = [{ effectiveDate: TUESDAY, weekdays: [2] }];
    expect(countPatternStreak('T....T', TUESDAY, changes)).toBe(1);
  });

  test('a profile without call weekdays or calls has a streak of 0', () => {
    const changes = [{ effectiveDate: '2020-01-01', weekdays: [] }];
    expect(countPatternStreak('', TUESDAY, changes)).toBe(0);
  });

  test('a call dated after today is ignored', () => {
    const callsByDate = {
      '2027-01-12': buildCall({ date: '2027-01-12' }),
      '2027-01-13': buildCall({ date: '2027-01-13', outcome: 'missed' }),
    };
    expect(countTestedStreak(callsByDate, [], [], TUESDAY)).toBe(1);
  });

  test('the result equals the day-by-day model for any calls and weekday changes', () => {
    const patternArbitrary = fc
      .array(
        fc.oneof(
          { arbitrary: fc.constantFrom('T', 'NN', 'TNNNN'), weight: 12 },
          { arbitrary: fc.constantFrom('.', '..', '...', '......'), weight: 8 },
          { arbitrary: fc.constantFrom('E', 'P'), weight: 3 },
          { arbitrary: fc.constant('M'), weight: 1 },
        ),
        { maxLength: 40, size: 'max' },
      )
      .map((runs) => runs.join(''));
    const changesArbitrary = fc.uniqueArray(
      fc.record({ age: fc.nat(90), weekdays: fc.subarray([...ALL_WEEKDAYS]) }),
      { maxLength: 4, selector: ({ age }) => age },
    );
    fc.assert(
      fc.property(
        patternArbitrary,
        fc.nat(1461).map((dayCount) => addDays('2027-01-01', dayCount)),
        changesArbitrary,
        (pattern, today, agedChanges) => {
          const changes = agedChanges
            .sort((left, right) => right.age - left.age)
            .map(({ age, weekdays }) => ({
              effectiveDate: addDays(today, -age),
              weekdays,
            }));
          expect(countPatternStreak(pattern, today, changes)).toBe(
            countModelStreak(pattern, today, changes),
          );
        },
      ),
      { numRuns: 500, seed: 2027 },
    );
  });
});

describe('countCheckInStreak', () => {
  test('a missed meeting restarts the streak', () => {
    const meetings = buildMeetings(
      'attended',
      'attended',
      'missed',
      'attended',
    );
    expect(countCheckInStreak(meetings)).toBe(1);
  });

  test.each(['cancelled', 'rescheduled', 'scheduled'] as const)(
    'a past meeting with status %s is skipped',
    (status) => {
      const meetings = buildMeetings('attended', status, 'attended');
      expect(countCheckInStreak(meetings)).toBe(2);
    },
  );

  test.each(['attended', 'missed'] as const)(
    'an event of another kind with status %s is ignored',
    (status) => {
      const events = [
        ...buildMeetings('attended'),
        buildEvent({ kind: 'treatment', status }),
      ];
      expect(countCheckInStreak(events)).toBe(1);
    },
  );
});
