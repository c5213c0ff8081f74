import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/atoms/Button';
import { Pill } from '@/components/atoms/Pill';
import { Row } from '@/components/atoms/Stack';
import { EVENT_STATUS_GLYPHS } from '@/components/glyphs';
import {
  getStatusLabel,
  type EventRecord,
  type EventStatus,
} from '@/domain/records/event';
import { useAppSelector } from '@/hooks/store';
import { useSave } from '@/hooks/useSave';
import { selectUnansweredEvents } from '@/store/eventSelectors';
import { saveEvents } from '@/store/slices/events';

import { EventQuestionCard } from './EventQuestionCard';

const ANSWERS = ['attended', 'missed', 'rescheduled', 'cancelled'] as const;

/** Asks about one past event at a time, the most recent first. */
export function AttendanceCard(): ReactNode {
  const navigation = useNavigation();
  const save = useSave();
  const events = useAppSelector(selectUnansweredEvents);
  const [event] = events;
  if (event === undefined) {
    return null;
  }

  function recordStatus(answeredEvent: EventRecord, status: EventStatus): void {
    if (status === 'rescheduled') {
      navigation.navigate('EventEditor', { eventId: answeredEvent.id, status });
      return;
    }
    void save([saveEvents([{ ...answeredEvent, status }])], {
      message: 'Saved',
      undoActions: [saveEvents([answeredEvent])],
    });
  }

  return (
    <EventQuestionCard
      accessory={
        events.length > 1 && <Pill label={`${events.length - 1} more`} />
      }
      event={event}
      question={
        event.kind === 'reportDeadline' ? 'Did you turn it in?' : 'Did you go?'
      }
    >
      <Row gap="sm" wrap>
        {ANSWERS.map((status) => (
          <Button
            compact
            grow
            icon={EVENT_STATUS_GLYPHS[status].icon}
            iconColor={EVENT_STATUS_GLYPHS[status].color}
            key={status}
            label={getStatusLabel(status, event.kind)}
            onPress={() => recordStatus(event, status)}
            variant="secondary"
          />
        ))}
      </Row>
    </EventQuestionCard>
  );
}
