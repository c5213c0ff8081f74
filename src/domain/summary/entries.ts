import type { CallsByDate, ColorCall, PendingTest } from '../records/call';
import type { Condition } from '../records/condition';
import type { EventRecord } from '../records/event';
import type { Payment } from '../records/payment';
import type { Profile } from '../records/profile';
import type { ServiceEntry } from '../records/serviceEntry';
import type { Clock } from '../time/clock';
import type { LocalDate } from '../time/localDate';
import { getDate } from '../time/localDateTime';
import { isInRange, type DateRange } from './dateRange';

/** Every stored record. The lists are in date order, as stored. */
export interface SummaryRecords {
  callsByDate: CallsByDate;
  conditions: readonly Condition[];
  events: readonly EventRecord[];
  payments: readonly Payment[];
  pendingTests: readonly PendingTest[];
  profile: Profile;
  serviceEntries: readonly ServiceEntry[];
}

export interface SummaryOptions {
  includesNotes: boolean;
  range: DateRange;
}

export interface SummaryInput extends SummaryOptions {
  clock: Clock;
  records: SummaryRecords;
}

/** The records that one summary includes. Only `calls` is unordered. */
export interface SummaryEntries {
  calls: ColorCall[];
  checkIns: EventRecord[];
  /** Those in the range, and those from today on. */
  courtDates: EventRecord[];
  /** Treatment, classes and reports. */
  otherEvents: EventRecord[];
  payments: Payment[];
  serviceEntries: ServiceEntry[];
}

export function getSummaryEntries(
  records: SummaryRecords,
  range: DateRange,
  today: LocalDate,
): SummaryEntries {
  const isDatedInRange = ({ date }: { date: LocalDate }): boolean =>
    isInRange(date, range);
  const events = records.events.filter(({ kind, startsAt }) => {
    const date = getDate(startsAt);
    return isInRange(date, range) || (kind === 'courtDate' && date >= today);
  });
  return {
    calls: Object.values(records.callsByDate).filter(isDatedInRange),
    checkIns: events.filter(({ kind }) => kind === 'officerMeeting'),
    courtDates: events.filter(({ kind }) => kind === 'courtDate'),
    otherEvents: events.filter(
      ({ kind }) => kind !== 'officerMeeting' && kind !== 'courtDate',
    ),
    payments: records.payments.filter(isDatedInRange),
    serviceEntries: records.serviceEntries.filter(isDatedInRange),
  };
}

/** Null when there are no records. */
export function findFirstRecordDate(records: SummaryRecords): LocalDate | null {
  const dates = [
    ...Object.keys(records.callsByDate),
    ...records.pendingTests.map(({ callDate }) => callDate),
    ...records.events.slice(0, 1).map(({ startsAt }) => getDate(startsAt)),
    ...records.payments.slice(0, 1).map(({ date }) => date),
    ...records.serviceEntries.slice(0, 1).map(({ date }) => date),
  ];
  return dates.length === 0
    ? null
    : dates.reduce((first, date) => (date < first ? date : first));
}
