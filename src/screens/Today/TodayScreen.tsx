import { useEffect, useEffectEvent, type ReactNode } from 'react';

import { Pill } from '@/components/atoms/Pill';
import { OfficerFootnote } from '@/components/molecules/OfficerFootnote';
import { TabScreen } from '@/components/templates/TabScreen';
import { formatMonthAndDay, formatWeekday } from '@/domain/format/dates';
import { formatDaysLeft } from '@/domain/progress/term';
import { getWeekday } from '@/domain/time/localDate';
import { useAppSelector } from '@/hooks/store';
import type { TabScreenProps } from '@/navigation/routes';
import { useOpenCallSheet } from '@/screens/CallSheet/useOpenCallSheet';
import {
  selectCallWeekdays,
  selectPendingTests,
  selectTermProgress,
  selectToday,
} from '@/store/selectors';

import { AttendanceCard } from './AttendanceCard';
import { CallCard } from './CallCard';
import { ComingUpCard } from './ComingUpCard';
import { NewDateCards } from './NewDateCards';
import { NextDeadlineCard } from './NextDeadlineCard';
import { PendingTestCard } from './PendingTestCard';
import { QuickAddCard } from './QuickAddCard';
import { ReminderNotice } from './ReminderNotice';

export function TodayScreen({
  navigation,
  route,
}: TabScreenProps<'Today'>): ReactNode {
  const today = useAppSelector(selectToday);
  const term = useAppSelector(selectTermProgress);
  const pendingTests = useAppSelector(selectPendingTests);
  const hasTestLine = useAppSelector(selectCallWeekdays).length > 0;
  const hasPendingTestToday = pendingTests.some(
    ({ callDate }) => callDate === today,
  );

  const openCallSheet = useOpenCallSheet();
  const openRequestedSheet = useEffectEvent(() => {
    navigation.setParams({ opensCallSheet: false });
    openCallSheet(today);
  });
  const opensCallSheet = route.params?.opensCallSheet;
  useEffect(() => {
    if (opensCallSheet) {
      openRequestedSheet();
    }
  }, [opensCallSheet]);

  return (
    <TabScreen
      accessory={term && <Pill label={formatDaysLeft(term)} />}
      eyebrow={formatWeekday(getWeekday(today))}
      title={formatMonthAndDay(today)}
    >
      {pendingTests.map((pendingTest) => (
        <PendingTestCard key={pendingTest.callDate} pendingTest={pendingTest} />
      ))}
      <ReminderNotice />
      {hasTestLine && !hasPendingTestToday && <CallCard />}
      <NewDateCards />
      <AttendanceCard />
      <NextDeadlineCard />
      <ComingUpCard />
      <QuickAddCard />
      <OfficerFootnote />
    </TabScreen>
  );
}
