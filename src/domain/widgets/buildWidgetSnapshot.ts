import { createAppUrl } from '../appLink';
import { findNextDeadline, getUpcomingEvents } from '../events/upcoming';
import { getTermProgress } from '../progress/term';
import { findPartitionIndex } from '../sortedList';
import { addDays, type LocalDate } from '../time/localDate';
import {
  createDateTime,
  getDate,
  type LocalDateTime,
} from '../time/localDateTime';
import {
  buildCallContent,
  buildDeadlineContent,
  buildHoursContent,
  buildTermContent,
  getDeadlineTitle,
  type WidgetInput,
} from './widgetContent';
import type {
  WidgetEntry,
  WidgetNotice,
  WidgetSnapshot,
} from './widgetSnapshot';

/** Today and the next 30 days. */
const COVERED_DAY_COUNT = 31;

/** A notice without records applies at any clock setting. */
const EARLIEST_START = '1970-01-01T00:00';

const LOCKED_NOTICE: WidgetNotice = {
  icon: 'lock',
  message: 'Widgets come with Daykeep Pro.',
  title: 'Get Pro',
  url: createAppUrl({ target: 'paywall' }),
};

const OPEN_APP_NOTICE: WidgetNotice = {
  icon: 'calendar',
  message: 'Tap to update this widget.',
  title: 'Open Daykeep',
  url: createAppUrl({ target: 'today' }),
};

function getMidnight(date: LocalDate, dayOffset: number): LocalDateTime {
  return createDateTime(addDays(date, dayOffset), '00:00');
}

/**
 * One entry for each midnight and each deadline, then the open-app notice.
 * Deadlines earlier today are included, since a move to a zone further west
 * puts them in the future again.
 */
function buildEntries(input: WidgetInput, today: LocalDate): WidgetEntry[] {
  const firstStart = getMidnight(today, 0);
  const expiresAt = getMidnight(today, COVERED_DAY_COUNT);
  const upcomingEvents = getUpcomingEvents(input.events, firstStart);
  const firstUncoveredIndex = findPartitionIndex(
    upcomingEvents,
    (event) => event.startsAt >= expiresAt,
  );
  // The last entries count down to the first event after `expiresAt`.
  const events = upcomingEvents.slice(0, firstUncoveredIndex + 1);

  const startTimes = new Set([
    ...Array.from({ length: COVERED_DAY_COUNT }, (_, dayOffset) =>
      getMidnight(today, dayOffset),
    ),
    ...events.map((event) => event.startsAt),
    ...input.pendingTests.map((pendingTest) => pendingTest.dueAt),
  ]);
  const hours = buildHoursContent(input.hours);
  const entries = [...startTimes]
    .filter((startsAt) => startsAt >= firstStart && startsAt < expiresAt)
    .sort()
    .map((startsAt): WidgetEntry => {
      const date = getDate(startsAt);
      const deadline = findNextDeadline(events, input.pendingTests, startsAt);
      const content = {
        call: buildCallContent(input, date),
        deadline: buildDeadlineContent(input, deadline, date),
        hours,
        term: buildTermContent(getTermProgress(input.profile, date)),
      };
      return { content, notice: null, startsAt };
    });
  return [
    ...entries,
    { content: null, notice: OPEN_APP_NOTICE, startsAt: expiresAt },
  ];
}

function buildNoticeSnapshot(
  notice: WidgetNotice,
  now: LocalDateTime,
): WidgetSnapshot {
  return {
    entries: [{ content: null, notice, startsAt: EARLIEST_START }],
    hoursDone: null,
    hoursRequired: null,
    nextDeadlineAt: null,
    nextDeadlineTitle: null,
    termPercent: null,
    todayOutcome: null,
    updatedAt: now,
  };
}

/** `entries` depends only on the date of `now`, and on no time zone. */
export function buildWidgetSnapshot(
  input: WidgetInput,
  now: LocalDateTime,
): WidgetSnapshot {
  if (!input.isPro) {
    return buildNoticeSnapshot(LOCKED_NOTICE, now);
  }
  if (input.profile.createdAt === null) {
    return buildNoticeSnapshot(OPEN_APP_NOTICE, now);
  }
  const today = getDate(now);
  const deadline = findNextDeadline(input.events, input.pendingTests, now);
  return {
    entries: buildEntries(input, today),
    hoursDone: input.hours.done,
    hoursRequired: input.hours.required,
    nextDeadlineAt: deadline?.dueAt ?? null,
    nextDeadlineTitle:
      deadline && getDeadlineTitle(deadline, input.showDetails),
    termPercent: getTermProgress(input.profile, today)?.percent ?? null,
    todayOutcome: input.callsByDate[today]?.outcome ?? null,
    updatedAt: now,
  };
}

/** The entry that a widget draws at `now`, as the native code selects it. */
export function findCurrentEntry(
  { entries }: WidgetSnapshot,
  now: LocalDateTime,
): WidgetEntry | undefined {
  const nextIndex = findPartitionIndex(
    entries,
    (entry) => entry.startsAt > now,
  );
  return entries[nextIndex - 1];
}
