import { formatDateWithYear } from '../format/dates';
import { getDate } from '../time/localDateTime';
import { buildCallCalendar } from './content/callCalendar';
import {
  buildCallSection,
  buildEventSection,
  buildPaymentSection,
  buildServiceSection,
} from './content/itemizedSections';
import {
  buildCallOverview,
  buildCheckInOverview,
  buildConditionSection,
  buildPaymentOverview,
  buildProfileSection,
  buildServiceOverview,
} from './content/overviewSections';
import { formatRange } from './dateRange';
import type { SummaryDocument } from './document';
import { getSummaryEntries, type SummaryInput } from './entries';

export function buildSummaryDocument(input: SummaryInput): SummaryDocument {
  const { clock, range, records } = input;
  const { caseNumber, fullName } = records.profile;
  const today = getDate(clock.now);
  const entries = getSummaryEntries(records, range, today);
  const calendar = buildCallCalendar(input);
  return {
    generatedText: `Generated ${formatDateWithYear(today)}`,
    sections: [
      buildProfileSection(input),
      buildCallOverview(calendar),
      buildCheckInOverview(entries.checkIns, input),
      buildServiceOverview(entries.serviceEntries, input),
      buildPaymentOverview(entries.payments, input),
      buildConditionSection(input),
      calendar.section,
      buildCallSection(calendar.calls, input),
      buildEventSection('Check-ins', entries.checkIns, input),
      buildEventSection('Court dates', entries.courtDates, input),
      buildEventSection(
        'Treatment, classes and reports',
        entries.otherEvents,
        input,
      ),
      buildServiceSection(entries.serviceEntries, input),
      buildPaymentSection(entries.payments, input),
    ],
    subject: [formatRange(range), caseNumber, fullName]
      .filter(Boolean)
      .join(' · ')
      .replace(/\s+/g, ' '),
  };
}
