import type { ColorCall } from '@/domain/records/call';
import type { Profile } from '@/domain/records/profile';
import type {
  SummaryInput,
  SummaryOptions,
  SummaryRecords,
} from '@/domain/summary/entries';

import { buildProfile } from './builders';

export interface SummaryFields
  extends
    Partial<SummaryOptions>,
    Partial<Omit<SummaryRecords, 'callsByDate' | 'profile'>> {
  calls?: ColorCall[];
  profile?: Partial<Profile>;
}

/** Today is 2027-01-12. The default range is January 1 to today. */
export function buildSummaryInput({
  calls = [],
  includesNotes = false,
  profile,
  range = { from: '2027-01-01', to: '2027-01-12' },
  ...lists
}: SummaryFields = {}): SummaryInput {
  return {
    clock: {
      now: '2027-01-12T06:42',
      timeZone: 'America/Chicago',
      uses24HourClock: false,
    },
    includesNotes,
    range,
    records: {
      callsByDate: Object.fromEntries(calls.map((call) => [call.date, call])),
      conditions: [],
      events: [],
      payments: [],
      pendingTests: [],
      profile: buildProfile(profile),
      serviceEntries: [],
      ...lists,
    },
  };
}
