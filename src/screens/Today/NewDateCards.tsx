import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/atoms/Button';
import { useAppSelector } from '@/hooks/store';
import { selectEventsAwaitingDate } from '@/store/eventSelectors';

import { EventQuestionCard } from './EventQuestionCard';

/** Keeps asking about each rescheduled event until it has its new date. */
export function NewDateCards(): ReactNode {
  const navigation = useNavigation();
  return useAppSelector(selectEventsAwaitingDate).map((event) => (
    <EventQuestionCard
      borderColor="warning"
      event={event}
      key={event.id}
      question="What is the new date?"
    >
      <Button
        compact
        label="Add new date"
        onPress={() =>
          navigation.navigate('EventEditor', {
            eventId: event.id,
            status: 'rescheduled',
          })
        }
      />
    </EventQuestionCard>
  ));
}
