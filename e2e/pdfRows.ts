import type { SummaryFields } from '../test/buildSummaryInput';

// Formats with Intl instead of the app's formatters, as an independent oracle.

const LABELS: Record<string, string> = {
  class: 'Class:',
  excused: 'Excused',
  missed: 'Missed',
  reportDeadline: 'Report deadline:',
  restitution: 'Restitution',
  supervisionFee: 'Supervision fees',
  tested: 'Tested',
  treatment: 'Treatment:',
};

const DAY = new Intl.DateTimeFormat('en-US', { dateStyle: 'medium' });
const WEEKDAY = new Intl.DateTimeFormat('en-US', { weekday: 'short' });
const TIME = new Intl.DateTimeFormat('en-US', {
  timeStyle: 'short',
  timeZone: 'UTC',
});

function formatDay(date: string) {
  return DAY.format(new Date(`${date.slice(0, 10)}T12:00`));
}

function formatDate(date: string) {
  const weekday = WEEKDAY.format(new Date(`${date.slice(0, 10)}T12:00`));
  return `${weekday}, ${formatDay(date)}`;
}

function formatTime(time: string | null) {
  return time && TIME.format(new Date(`2000-01-01T${time}Z`));
}

/** The text of each itemized row of a sample scenario, whose range ends today. */
export function listExpectedRows({
  calls,
  events,
  includesNotes,
  payments,
  range,
  serviceEntries,
}: Required<Omit<SummaryFields, 'pendingTests'>>) {
  const formatNote = (note: string | null) =>
    includesNotes && note ? `Note ${note}` : '';
  return [
    ...calls
      .filter(({ outcome }) => outcome !== 'notCalled')
      .map((call) => [
        formatDate(call.date),
        formatTime(call.calledAt),
        LABELS[call.outcome],
        call.createdAt.startsWith(call.date)
          ? ''
          : `* ${formatDay(call.createdAt)}`,
        formatNote(call.note),
      ]),
    ...events
      .filter(({ startsAt }) => startsAt >= range.from)
      .filter(
        ({ kind, startsAt }) =>
          kind === 'courtDate' || startsAt.slice(0, 10) <= range.to,
      )
      .map((event) => [
        formatDate(event.startsAt),
        formatTime(event.startsAt.slice(11)),
        LABELS[event.kind],
        event.title,
        event.location,
      ]),
    ...serviceEntries.map((entry) => [
      formatDate(entry.date),
      entry.organization,
      entry.hours.toFixed(2),
      formatNote(entry.notes),
    ]),
    ...payments.map((payment) => [
      formatDate(payment.date),
      LABELS[payment.category],
      payment.reference,
      `$${(payment.amountCents / 100).toFixed(2)}`,
    ]),
  ].map((cells) => cells.join(' '));
}
