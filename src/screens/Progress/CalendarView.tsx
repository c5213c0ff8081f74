import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { SPACING } from '@/assets/theme/layout';
import { Button } from '@/components/atoms/Button';
import { Card } from '@/components/atoms/Card';
import { MonthGrid } from '@/components/organisms/MonthGrid';
import { formatMonth } from '@/domain/format/dates';
import { countOutcomes, getMonthCalls } from '@/domain/progress/callCounts';
import {
  getMonth,
  type LocalDate,
  type LocalMonth,
} from '@/domain/time/localDate';
import { useAppSelector } from '@/hooks/store';
import {
  selectCallsByDate,
  selectPendingTests,
  selectToday,
} from '@/store/selectors';

import { CalendarDay } from './CalendarDay';
import { OutcomeTotals } from './OutcomeTotals';
import { SummaryCard } from './SummaryCard';

function renderDay(date: LocalDate): ReactNode {
  return <CalendarDay date={date} />;
}

export function CalendarView(): ReactNode {
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const callsByDate = useAppSelector(selectCallsByDate);
  const pendingTests = useAppSelector(selectPendingTests);
  const currentMonth = getMonth(today);
  // Null follows the current month, also when a new one begins.
  const [chosenMonth, setChosenMonth] = useState<LocalMonth | null>(null);
  const month = chosenMonth ?? currentMonth;
  const isCurrentMonth = month === currentMonth;
  return (
    <>
      <Card style={{ gap: SPACING.xs, padding: SPACING.sm }}>
        <MonthGrid
          maxMonth={currentMonth}
          month={month}
          onMonthChange={setChosenMonth}
          renderDay={renderDay}
        />
        {!isCurrentMonth && (
          <Button
            label="Back to this month"
            onPress={() => setChosenMonth(null)}
            variant="text"
          />
        )}
      </Card>
      <SummaryCard
        link={{
          label: 'Full call history',
          onPress: () => navigation.navigate('CallHistory'),
        }}
        title={isCurrentMonth ? 'This month' : `In ${formatMonth(month)}`}
      >
        <OutcomeTotals
          counts={countOutcomes(getMonthCalls(callsByDate, month))}
          pendingCount={
            pendingTests.filter(({ callDate }) => getMonth(callDate) === month)
              .length
          }
        />
      </SummaryCard>
    </>
  );
}
