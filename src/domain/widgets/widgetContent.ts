import { createAppUrl } from '../appLink';
import { isCallDay } from '../calls/callDays';
import { getPublicEventText } from '../events/publicText';
import type { Deadline } from '../events/upcoming';
import { formatShortMonth, formatShortWeekday } from '../format/dates';
import { formatDayCountdown, formatTime } from '../format/times';
import { formatHoursProgress, type HoursProgress } from '../progress/hours';
import { formatDaysLeft, type TermProgress } from '../progress/term';
import {
  CALL_OUTCOME_LABELS,
  PENDING_TEST_LABEL,
  type CallOutcome,
  type CallsByDate,
  type PendingTest,
} from '../records/call';
import type { EventRecord } from '../records/event';
import type { Profile } from '../records/profile';
import {
  countDaysBetween,
  getDateParts,
  getWeekday,
  type LocalDate,
} from '../time/localDate';
import { getDate, getTime } from '../time/localDateTime';
import type {
  CallContent,
  DeadlineContent,
  GaugeContent,
  WidgetIcon,
} from './widgetSnapshot';

export interface WidgetInput {
  callsByDate: CallsByDate;
  events: readonly EventRecord[];
  hours: HoursProgress;
  isPro: boolean;
  pendingTests: readonly PendingTest[];
  profile: Pick<
    Profile,
    'callWeekdaysChanges' | 'createdAt' | 'endDate' | 'startDate'
  >;
  showDetails: boolean;
  uses24HourClock: boolean;
}

const PROGRESS_URL = createAppUrl({ target: 'progress' });
const TODAY_URL = createAppUrl({ target: 'today' });

const OUTCOME_ICONS: Record<CallOutcome, WidgetIcon> = {
  excused: 'minus',
  missed: 'cross',
  notCalled: 'check',
  tested: 'check',
};

export function buildCallContent(
  { callsByDate, pendingTests, profile, showDetails }: WidgetInput,
  date: LocalDate,
): CallContent {
  const outcome = callsByDate[date]?.outcome;
  if (outcome !== undefined) {
    // Without details, neither the label nor the icon reveals the outcome.
    return {
      icon: showDetails ? OUTCOME_ICONS[outcome] : 'check',
      label: showDetails ? CALL_OUTCOME_LABELS[outcome] : 'Logged',
      url: TODAY_URL,
    };
  }
  if (pendingTests.some(({ callDate }) => callDate === date)) {
    const label = showDetails ? PENDING_TEST_LABEL : 'To do';
    return { icon: 'bell', label, url: TODAY_URL };
  }
  return isCallDay(profile.callWeekdaysChanges, date)
    ? {
        icon: 'phone',
        label: 'Not logged',
        url: createAppUrl({ target: 'log-call' }),
      }
    : { icon: 'calendar', label: 'No call today', url: TODAY_URL };
}

export function getDeadlineTitle(
  deadline: Deadline,
  showDetails: boolean,
): string {
  const text =
    deadline.type === 'event'
      ? deadline.event
      : { location: null, title: PENDING_TEST_LABEL };
  return getPublicEventText(text, showDetails).title;
}

/** "Thu" while the weekday is unambiguous, then "Jan 22". */
function formatDueDate(dueDate: LocalDate, today: LocalDate): string {
  return countDaysBetween(today, dueDate) < 7
    ? formatShortWeekday(getWeekday(dueDate))
    : `${formatShortMonth(dueDate)} ${getDateParts(dueDate).day}`;
}

export function buildDeadlineContent(
  { showDetails, uses24HourClock }: WidgetInput,
  deadline: Deadline | null,
  today: LocalDate,
): DeadlineContent {
  if (deadline === null) {
    return {
      countdown: 'No dates',
      time: null,
      title: 'Add your next one',
      url: createAppUrl({ target: 'timeline' }),
    };
  }
  const dueDate = getDate(deadline.dueAt);
  const dueTime = formatTime(getTime(deadline.dueAt), uses24HourClock);
  return {
    countdown: formatDayCountdown(dueDate, today),
    time: `${formatDueDate(dueDate, today)}, ${dueTime}`,
    title: getDeadlineTitle(deadline, showDetails),
    url:
      deadline.type === 'event'
        ? createAppUrl({ eventId: deadline.event.id, target: 'event' })
        : TODAY_URL,
  };
}

export function buildTermContent(term: TermProgress | null): GaugeContent {
  return {
    caption: term ? formatDaysLeft(term) : 'Add your dates',
    percent: term ? term.percent : null,
    url: PROGRESS_URL,
    value: term ? `${term.percent}%` : '–',
  };
}

export function buildHoursContent(hours: HoursProgress): GaugeContent {
  const { done, required } = hours;
  return {
    caption: 'Hours',
    // Rounded down, so the bar is full only when no hours are left.
    percent:
      required === null
        ? null
        : Math.min(Math.floor((done * 100) / required), 100),
    url: PROGRESS_URL,
    value: formatHoursProgress(hours),
  };
}
