import type { CallOutcome, CallsByDate } from '@/domain/records/call';
import type { Payment } from '@/domain/records/payment';
import { EMPTY_PROFILE } from '@/domain/records/profile';
import type { ServiceEntry } from '@/domain/records/serviceEntry';
import { DEFAULT_SETTINGS } from '@/domain/records/settings';
import { addDays, type LocalDate } from '@/domain/time/localDate';
import { createDateTime, createTime } from '@/domain/time/localDateTime';
import type { Rows } from '@/store/persistence/rows';

import { createRandom, type Random } from './random';
import { createSampleEvents } from './sampleEvents';

/** How many times three years of records each scenario has. */
export const SCENARIO_SCALES = { large: 10, typical: 1 };

export type ScenarioName = keyof typeof SCENARIO_SCALES;

const CONDITIONS = [
  'Call the test line every day',
  'Report to my officer as directed',
  'Finish outpatient treatment',
  'Keep a job or stay in school',
  'Ask before leaving the county',
  'Report a new address within 72 hours',
];
const ORGANIZATIONS = [
  'Food bank',
  'Park cleanup',
  'Animal shelter',
  'Library',
];

function pickOutcome(random: Random): CallOutcome {
  if (random.checkChance(0.84)) {
    return 'notCalled';
  }
  return random.checkChance(0.88)
    ? 'tested'
    : random.pickItem(['excused', 'excused', 'missed'] as const);
}

/** Ends yesterday, with an unlogged day now and then. */
function createCalls(
  count: number,
  today: LocalDate,
  random: Random,
): CallsByDate {
  const dates: LocalDate[] = [];
  for (let age = 1; dates.length < count; age += 1) {
    if (age % 97 !== 3) {
      dates.push(addDays(today, -age));
    }
  }
  const byDate: CallsByDate = {};
  for (const date of dates.reverse()) {
    const outcome = pickOutcome(random);
    const calledAt = createTime(6, random.getInteger(0, 59));
    const isBackfilled = date < addDays(today, -2) && random.checkChance(0.02);
    byDate[date] = {
      calledAt: isBackfilled ? null : calledAt,
      createdAt: createDateTime(
        isBackfilled ? addDays(date, 1) : date,
        calledAt,
      ),
      date,
      note:
        outcome === 'tested' && random.checkChance(0.5)
          ? `Confirmation ${random.getInteger(10_000, 99_999)}`
          : null,
      outcome,
    };
  }
  return byDate;
}

/** `count` dates in ascending order, `interval` days apart, ending before `today`. */
function createDates(
  count: number,
  interval: number,
  today: LocalDate,
): LocalDate[] {
  return Array.from({ length: count }, (_, index) =>
    addDays(today, -3 - (count - 1 - index) * interval),
  );
}

function createServiceEntry(date: LocalDate, random: Random): ServiceEntry {
  return {
    createdAt: createDateTime(date, '16:00'),
    date,
    hours: random.getInteger(4, 16) / 4,
    id: `sample-hours-${date}`,
    notes: random.checkChance(0.2) ? 'Supervisor signed the sheet.' : null,
    organization: random.pickItem(ORGANIZATIONS),
  };
}

function createPayment(
  date: LocalDate,
  index: number,
  random: Random,
): Payment {
  const isRestitution = index % 2 === 1;
  return {
    amountCents: isRestitution ? 12_000 : 4500,
    category: isRestitution ? 'restitution' : 'supervisionFee',
    createdAt: createDateTime(date, '13:00'),
    date,
    id: `sample-payment-${date}`,
    notes: null,
    reference: `Receipt ${random.getInteger(10_000, 99_999)}`,
  };
}

export function createScenarioRows(
  name: ScenarioName,
  today: LocalDate,
  timeZone: string,
  seed = 2027,
): Omit<Rows, 'calendarLinks' | 'scheduledNotifications'> {
  const scale = SCENARIO_SCALES[name];
  const random = createRandom(seed);
  const startDate = addDays(today, -1108 * scale);
  return {
    calls: {
      byDate: createCalls(1095 * scale, today, random),
      lastDueTime: '17:00',
      pendingTests: [],
    },
    conditions: {
      items: CONDITIONS.map((text, index) => ({
        id: `sample-condition-${index}`,
        text,
        tracked: index < 4,
      })),
    },
    events: { items: createSampleEvents(300 * scale, today, timeZone, random) },
    payments: {
      items: createDates(72 * scale, 15, today).map((date, index) =>
        createPayment(date, index, random),
      ),
    },
    profile: {
      ...EMPTY_PROFILE,
      colorAssigned: 'Blue',
      createdAt: createDateTime(startDate, '09:00'),
      endDate: addDays(today, 353),
      owedCents: {
        ...EMPTY_PROFILE.owedCents,
        restitution: 600_000 * scale,
        supervisionFee: 216_000 * scale,
      },
      requiredServiceHours: 480 * scale,
      startDate,
      testLineNote: 'Call between 6 and 9 AM.',
      testLinePhone: '555-010-0199',
      type: 'probation',
    },
    serviceEntries: {
      items: createDates(150 * scale, 7, today).map((date) =>
        createServiceEntry(date, random),
      ),
    },
    settings: { ...DEFAULT_SETTINGS, dailyReminderOn: true },
  };
}
