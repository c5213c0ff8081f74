import { getCallWeekdays } from '../../calls/callDays';
import { listMonthDates, shiftMonth } from '../../progress/months';
import type { CallOutcome, ColorCall } from '../../records/call';
import {
  getMonth,
  getWeekday,
  type LocalDate,
  type Weekday,
} from '../../time/localDate';
import { getDate } from '../../time/localDateTime';
import { isInRange } from '../dateRange';
import type { CalendarSection, DayCell, MonthGrid } from '../document';
import type { SummaryInput } from '../entries';
import { isBackfilled } from './backfill';

type DayStatus = 'noEntry' | 'pendingTest' | CallOutcome;

const LETTERS: Record<DayStatus, string> = {
  excused: 'E',
  missed: 'M',
  noEntry: '–',
  notCalled: 'N',
  pendingTest: 'P',
  tested: 'T',
};

const BLANK_CELL: DayCell = { isBackfilled: false, letter: '' };

const LEGEND = [
  'N = not called (no test that day). T = tested. E = excused. M = missed. P = test pending, no outcome entered.',
  '– = call day with no entry. * = entered on a later day. Other days are blank.',
].join('\n');

export interface CallCalendar {
  /** The calls in the range, in date order. */
  calls: ColorCall[];
  dayCounts: Record<DayStatus, number>;
  section: CalendarSection;
}

/** Today is excluded, because its call can still be made. */
function isEntryExpected(
  { clock, records: { profile } }: SummaryInput,
  date: LocalDate,
  weekday: Weekday,
): boolean {
  return (
    date < getDate(clock.now) &&
    date >= (profile.startDate ?? date) &&
    date <= (profile.endDate ?? date) &&
    getCallWeekdays(profile.callWeekdaysChanges, date).includes(weekday)
  );
}

/** One pass gives the grids and the counts, so they cannot disagree. */
export function buildCallCalendar(input: SummaryInput): CallCalendar {
  const { range, records } = input;
  const pendingDates = new Set(
    records.pendingTests.map(({ callDate }) => callDate),
  );
  const calls: ColorCall[] = [];
  const months: MonthGrid[] = [];
  const dayCounts: CallCalendar['dayCounts'] = {
    excused: 0,
    missed: 0,
    noEntry: 0,
    notCalled: 0,
    pendingTest: 0,
    tested: 0,
  };

  function getStatusWithoutCall(
    date: LocalDate,
    weekday: Weekday,
  ): DayStatus | null {
    if (pendingDates.has(date)) {
      return 'pendingTest';
    }
    return isEntryExpected(input, date, weekday) ? 'noEntry' : null;
  }

  function buildDayCell(date: LocalDate, weekday: Weekday): DayCell {
    if (!isInRange(date, range)) {
      return BLANK_CELL;
    }
    const call = records.callsByDate[date];
    const status = call?.outcome ?? getStatusWithoutCall(date, weekday);
    if (status === null) {
      return BLANK_CELL;
    }
    if (call) {
      calls.push(call);
    }
    dayCounts[status] += 1;
    return {
      isBackfilled: call !== undefined && isBackfilled(date, call.createdAt),
      letter: LETTERS[status],
    };
  }

  let month = getMonth(range.from);
  while (month <= getMonth(range.to)) {
    const firstWeekday = getWeekday(`${month}-01`);
    const days = listMonthDates(month).map((date, index) =>
      buildDayCell(date, (firstWeekday + index) % 7),
    );
    if (days.some(({ letter }) => letter !== '')) {
      months.push({ days, month });
    }
    month = shiftMonth(month, 1);
  }

  const hasEntries = calls.length + dayCounts.pendingTest > 0;
  return {
    calls,
    dayCounts,
    section: {
      description: hasEntries ? LEGEND : undefined,
      months: hasEntries ? months : [],
      startsPage: true,
      title: 'Test line calls by month',
    },
  };
}
