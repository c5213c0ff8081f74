import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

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
/** The next question takes the same position, and a double tap must not answer it. */
const ANSWER_PAUSE_MS = 600;

/** Asks about one past event at a time, the most recent first. */
export function AttendanceCard(): ReactNode {
  const navigation = useNavigation();
  const save = useSave();
  const events = useAppSelector(selectUnansweredEvents);
  const [event] = events;
  const [isPaused, setIsPaused] = useState(false);
  if (event === undefined) {
    return null;
  }

  function recordStatus(answeredEvent: EventRecord, status: EventStatus): void {
    if (status === 'rescheduled') {
      navigation.navigate('EventEditor', { eventId: answeredEvent.id, status });
      return;
    }
    setIsPaused(true);
    setTimeout(() => setIsPaused(false), ANSWER_PAUSE_MS);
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
            disabled={isPaused}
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
