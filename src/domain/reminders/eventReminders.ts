import { createAppUrl } from '../appLink';
import { getUpcomingEvents } from '../events/upcoming';
import type { EventRecord } from '../records/event';
import type { ReminderOffset } from '../records/settings';
import { createDateTime, getDate } from '../time/localDateTime';
import { getEventTriggers, type EventTrigger } from './eventTriggers';
import { shiftByDays } from './occurrences';
import {
  compareFireTimes,
  getEventReminderId,
  type Reminder,
} from './reminder';
import { createEventTextGetter, type EventTextGetter } from './reminderText';
import type { ScheduleInput } from './scheduleInput';

const NEAR_DAY_COUNT = 10;
const PRIORITY_COURT_DATE_COUNT = 2;
const TOP_UP_LEAD_DAYS = [3, 1];

/** An event that gets only one reminder gets the first of these that it has. */
const PRIMARY_OFFSETS: readonly ReminderOffset[] = [
  '1d',
  'morning',
  '3d',
  '7d',
  'atTime',
];

/** A lower value is scheduled first. */
const PRIORITY = {
  courtDate: 2,
  laterPrimary: 3,
  near: 1,
  nearPrimary: 0,
  other: 4,
};

interface Candidate extends EventTrigger {
  event: EventRecord;
  priority: number;
}

function findPrimaryOffset(
  triggers: readonly EventTrigger[],
): ReminderOffset | undefined {
  return PRIMARY_OFFSETS.find((offset) =>
    triggers.some((trigger) => trigger.offset === offset),
  );
}

function getPriority(
  offset: ReminderOffset,
  event: {
    isNear: boolean;
    isPriorityCourtDate: boolean;
    primaryOffset: ReminderOffset;
  },
): number {
  const isPrimary = offset === event.primaryOffset;
  if (event.isNear) {
    return isPrimary ? PRIORITY.nearPrimary : PRIORITY.near;
  }
  if (event.isPriorityCourtDate && (isPrimary || offset === 'morning')) {
    return PRIORITY.courtDate;
  }
  return isPrimary ? PRIORITY.laterPrimary : PRIORITY.other;
}

/**
 * In event order. Only the nearest `slotCount` events and the priority court
 * dates can get a slot. One more event shows whether any is left uncovered.
 */
function getCandidates(
  { events, now, settings }: ScheduleInput,
  slotCount: number,
): Candidate[] {
  const lastNearDate = getDate(shiftByDays(now, NEAR_DAY_COUNT));
  const candidates: Candidate[] = [];
  let eventCount = 0;
  let courtDateCount = 0;
  for (const event of getUpcomingEvents(events, now)) {
    const isPriorityCourtDate =
      event.kind === 'courtDate' && courtDateCount < PRIORITY_COURT_DATE_COUNT;
    if (!event.remind || (eventCount > slotCount && !isPriorityCourtDate)) {
      continue;
    }
    const triggers = getEventTriggers(event, settings, now);
    const primaryOffset = findPrimaryOffset(triggers);
    if (primaryOffset === undefined) {
      continue;
    }
    eventCount += 1;
    courtDateCount += isPriorityCourtDate ? 1 : 0;
    const isNear = getDate(event.startsAt) <= lastNearDate;
    const ranking = { isNear, isPriorityCourtDate, primaryOffset };
    for (const { fireAt, offset } of triggers) {
      const priority = getPriority(offset, ranking);
      candidates.push({ event, fireAt, offset, priority });
    }
  }
  return candidates;
}

/** Primary reminders keep event order; the others are ordered by time. */
function rankCandidates(candidates: readonly Candidate[]): Candidate[] {
  const filterByPriority = (priority: number): Candidate[] =>
    candidates.filter((candidate) => candidate.priority === priority);
  return [
    ...filterByPriority(PRIORITY.nearPrimary),
    ...filterByPriority(PRIORITY.near).sort(compareFireTimes),
    ...filterByPriority(PRIORITY.courtDate),
    ...filterByPriority(PRIORITY.laterPrimary),
    ...filterByPriority(PRIORITY.other).sort(compareFireTimes),
  ];
}

/** The first candidate of the nearest event that has none in `selected`. */
function findUncovered(
  candidates: readonly Candidate[],
  selected: readonly Candidate[],
): Candidate | undefined {
  const coveredEvents = new Set(selected.map(({ event }) => event));
  return candidates.find(({ event }) => !coveredEvents.has(event));
}

function buildSelectedReminders(
  selected: readonly Candidate[],
  input: ScheduleInput,
): Reminder[] {
  const textGetters = new Map<EventRecord, EventTextGetter>();
  return selected.map(({ event, fireAt, offset }) => {
    const getText =
      textGetters.get(event) ?? createEventTextGetter(event, input);
    textGetters.set(event, getText);
    const { body, title } = getText(offset);
    return {
      body,
      eventId: event.id,
      fireAt,
      hasAllClearAction: false,
      id: getEventReminderId(event.id, offset),
      kind: 'deadline',
      repeat: null,
      title,
      url: createAppUrl({ eventId: event.id, target: 'event' }),
    };
  });
}

function buildTopUpReminder(
  uncovered: Candidate,
  { now, settings }: ScheduleInput,
): Reminder {
  const eventMorning = createDateTime(
    getDate(uncovered.event.startsAt),
    settings.morningTime,
  );
  const morningBefore = TOP_UP_LEAD_DAYS.map((dayCount) =>
    shiftByDays(eventMorning, -dayCount),
  ).find((fireAt) => fireAt > now);
  const fireAt = morningBefore ?? uncovered.fireAt;
  return {
    body: 'More dates are coming up. Open the app so it can remind you.',
    eventId: null,
    fireAt,
    hasAllClearAction: false,
    id: `top-up-${fireAt}`,
    kind: 'deadline',
    repeat: null,
    title: 'Open Daykeep to keep your reminders',
    url: createAppUrl({ target: 'today' }),
  };
}

/** At most `slotCount` reminders, including the top-up request if there is one. */
export function buildEventReminders(
  input: ScheduleInput,
  slotCount: number,
): Reminder[] {
  if (slotCount <= 0) {
    return [];
  }
  const candidates = getCandidates(input, slotCount);
  const selected = rankCandidates(candidates).slice(0, slotCount);
  if (findUncovered(candidates, selected)) {
    // The top-up request takes the last slot, which can uncover a nearer event.
    selected.pop();
  }
  const uncovered = findUncovered(candidates, selected);
  const reminders = buildSelectedReminders(selected, input);
  return uncovered
    ? [...reminders, buildTopUpReminder(uncovered, input)]
    : reminders;
}
