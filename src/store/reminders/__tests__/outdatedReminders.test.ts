import { buildEvent } from '../../../../test/builders';
import { deleteEvents, saveEvents } from '../../slices/events';
import { startDevice } from './startDevice';

const hearing = buildEvent({ startsAt: '2027-01-13T14:00' });

test.each([
  ['a new time', saveEvents([{ ...hearing, startsAt: '2027-01-13T09:00' }]), 0],
  ['a cancellation', saveEvents([{ ...hearing, status: 'cancelled' }]), 0],
  ['a deletion', deleteEvents([hearing.id]), 0],
  ['a new note', saveEvents([{ ...hearing, notes: 'Bring ID' }]), 1],
])(
  'the count of displayed reminders after %s',
  async (_change, action, expectedCount) => {
    const { notifier, store, synchronize } = await startDevice({
      events: [hearing],
    });
    await notifier.deliver('event-event-1-1d');
    store.dispatch(action);
    await synchronize();
    expect(notifier.displayed.size).toBe(expectedCount);
  },
);
