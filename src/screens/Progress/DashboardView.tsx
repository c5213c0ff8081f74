import type { ReactNode } from 'react';

import { ConditionsCard } from './ConditionsCard';
import { EventTracks } from './EventTracks';
import { HoursCard } from './HoursCard';
import { MonthlyChartCard } from './MonthlyChartCard';
import { PaymentsCard } from './PaymentsCard';
import { StreakCards } from './StreakCards';
import { TermCard } from './TermCard';
import { TestsCard } from './TestsCard';

/** Each card selects its own records, so a change renders only its cards. */
export function DashboardView(): ReactNode {
  return (
    <>
      <TermCard />
      <StreakCards />
      <HoursCard />
      <PaymentsCard hasBars />
      <TestsCard />
      <EventTracks />
      <MonthlyChartCard />
      <ConditionsCard />
    </>
  );
}
