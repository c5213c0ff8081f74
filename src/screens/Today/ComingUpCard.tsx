import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';

import { SPACING } from '@/assets/theme/layout';
import { AppText } from '@/components/atoms/AppText';
import { Button } from '@/components/atoms/Button';
import { Card } from '@/components/atoms/Card';
import { Row } from '@/components/atoms/Stack';
import { RowContent } from '@/components/molecules/RowContent';
import { EventRow } from '@/components/organisms/EventRow';
import { useAppSelector } from '@/hooks/store';
import { selectLastOccurrenceIds } from '@/store/eventSelectors';
import {
  selectToday,
  selectUpcomingEvents,
  selectUses24HourClock,
} from '@/store/selectors';

const SHOWN_EVENT_COUNT = 3;

export function ComingUpCard(): ReactNode {
  const navigation = useNavigation();
  const events = useAppSelector(selectUpcomingEvents);
  const lastOccurrenceIds = useAppSelector(selectLastOccurrenceIds);
  const today = useAppSelector(selectToday);
  const uses24HourClock = useAppSelector(selectUses24HourClock);

  if (events.length === 0) {
    return (
      <Card style={{ gap: SPACING.xs, paddingTop: SPACING.xs }}>
        <RowContent
          caption="Add your next check-in or court date and Daykeep will remind you."
          glyph={{ color: 'accent', icon: CalendarPlus }}
          title="Nothing coming up"
        />
        <Button
          compact
          label="Add an event"
          onPress={() => navigation.navigate('EventEditor')}
          variant="tonal"
        />
      </Card>
    );
  }
  return (
    <Card style={{ gap: 0, paddingVertical: SPACING.xs }}>
      <Row gap="xs" spread wrap>
        <AppText
          role="heading"
          style={{ paddingVertical: SPACING.sm }}
          variant="subtitle"
        >
          Coming up
        </AppText>
        <Button
          label="See all"
          onPress={() => navigation.navigate('Tabs', { screen: 'Timeline' })}
          variant="text"
        />
      </Row>
      {events.slice(0, SHOWN_EVENT_COUNT).map((event) => (
        <EventRow
          event={event}
          isLastOccurrence={lastOccurrenceIds.has(event.id)}
          key={event.id}
          onPress={() =>
            navigation.navigate('EventEditor', { eventId: event.id })
          }
          today={today}
          uses24HourClock={uses24HourClock}
        />
      ))}
    </Card>
  );
}
