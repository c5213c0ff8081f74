import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';

import { useShowDialog } from '@/components/organisms/Dialog';
import { buildEvents } from '@/domain/events/buildEvents';
import type { EventDraft } from '@/domain/events/eventForm';
import { editSeries, hasSharedChanges } from '@/domain/events/series';
import type { EventRecord } from '@/domain/records/event';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useConfirm } from '@/hooks/useConfirm';
import type { SavableForm } from '@/hooks/useFormSave';
import { useNewId } from '@/hooks/useNewId';
import { useScreenForm } from '@/hooks/useScreenForm';
import { requestNotificationPermission } from '@/store/reminders/permission';
import { selectClock, selectEvents, selectIsPro } from '@/store/selectors';
import { deleteEvents, saveEvents } from '@/store/slices/events';

interface EventActions {
  deleteEvent: (event: EventRecord) => Promise<void>;
  saveEvent: (draft: EventDraft) => Promise<void>;
}

export function useEventActions(
  form: SavableForm,
  original: EventRecord | undefined,
  laterOccurrences: readonly EventRecord[],
): EventActions {
  const dispatch = useAppDispatch();
  const showDialog = useShowDialog();
  const { confirmDelete } = useConfirm();
  const saveForm = useScreenForm(form);
  const clock = useAppSelector(selectClock);
  const currentEvents = useAppSelector(selectEvents);
  const isPro = useAppSelector(selectIsPro);
  const idPrefix = useNewId();

  /** Resolves to `edited` and the later occurrences that change too, or null when cancelled. */
  async function askEditScope(
    edited: EventRecord,
  ): Promise<EventRecord[] | null> {
    if (
      !original ||
      laterOccurrences.length === 0 ||
      !hasSharedChanges(original, edited)
    ) {
      return [edited];
    }
    return showDialog({
      actions: [
        { label: 'This one', value: [edited] },
        {
          label: 'This and later ones',
          value: editSeries(original, edited, laterOccurrences),
          variant: 'tonal',
        },
      ],
      glyph: { color: 'accent', icon: Repeat },
      message: 'This event repeats. Notes and status change only for this one.',
      title: 'Change which events?',
    });
  }

  /** Resolves to the later occurrences that go too, or null when cancelled. */
  async function askDeleteScope(): Promise<EventRecord[] | null> {
    if (laterOccurrences.length === 0) {
      return (await confirmDelete('event')) ? [] : null;
    }
    const scheduledOccurrences = laterOccurrences.filter(
      ({ status }) => status === 'scheduled',
    );
    return showDialog({
      actions: [
        { label: 'This one', value: [], variant: 'danger' },
        {
          label: 'This and later ones',
          value: scheduledOccurrences,
          variant: 'danger',
        },
      ],
      glyph: { color: 'error', icon: Trash },
      message:
        'This event repeats. Later ones that you gave a status will stay. You cannot undo this.',
      title: 'Delete which events?',
    });
  }

  return {
    deleteEvent: async (event) => {
      const occurrences = await askDeleteScope();
      if (occurrences !== null) {
        await saveForm(
          [deleteEvents([event, ...occurrences].map(({ id }) => id))],
          'Deleted',
        );
      }
    },
    saveEvent: async (draft) => {
      const [edited, ...addedEvents] = buildEvents(draft, {
        clock,
        idPrefix,
        isPro,
        original,
      });
      const editedEvents = await askEditScope(edited);
      if (editedEvents === null) {
        return;
      }
      const events = [...editedEvents, ...addedEvents];
      // An attempt whose write failed has left its events in the store.
      const earlierAttemptIds = currentEvents
        .map(({ id }) => id)
        .filter((id) => id.startsWith(idPrefix));
      await saveForm([deleteEvents(earlierAttemptIds), saveEvents(events)]);
      const expectsReminder = events.some(
        (event) =>
          event.remind &&
          event.status === 'scheduled' &&
          event.startsAt > clock.now,
      );
      if (expectsReminder) {
        await dispatch(requestNotificationPermission());
      }
    },
  };
}
