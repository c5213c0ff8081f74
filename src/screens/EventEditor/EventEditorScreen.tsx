import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useState, type ReactNode } from 'react';

import { EmptyState } from '@/components/molecules/EmptyState';
import { StackScreen } from '@/components/templates/StackScreen';
import { useAppSelector } from '@/hooks/store';
import type { RootScreenProps } from '@/navigation/routes';
import { selectEvents } from '@/store/selectors';

import { EventEditor } from './EventEditor';

export function EventEditorScreen({
  navigation,
  route: { params },
}: RootScreenProps<'EventEditor'>): ReactNode {
  // An edit is relative to the events as they were when the editor opened, so
  // that saving again after a failed write does not move a series twice.
  const [events] = useState(useAppSelector(selectEvents));
  const original = params && events.find(({ id }) => id === params.eventId);
  const goBack = (): void => navigation.goBack();

  // A delivered reminder can outlive its event.
  if (params && !original) {
    return (
      <StackScreen onBack={goBack} title="Event">
        <EmptyState
          action={{ label: 'Go back', onPress: goBack }}
          icon={CalendarX}
          message="It is no longer in your timeline."
          title="This event was deleted"
        />
      </StackScreen>
    );
  }
  return (
    <EventEditor
      events={events}
      initialStatus={params?.status}
      onBack={goBack}
      original={original}
    />
  );
}
