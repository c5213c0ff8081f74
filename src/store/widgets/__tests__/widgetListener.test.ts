import { findCurrentEntry } from '@/domain/widgets/buildWidgetSnapshot';

import { buildCall, buildEvent } from '../../../../test/builders';
import { createTestServices } from '../../../../test/createTestServices';
import { deleteAllData, saveChanges } from '../../persistence/thunks';
import { getRuntime } from '../../runtime';
import { saveCall } from '../../slices/calls';
import { updateSettings } from '../../slices/settings';

const MINUTE = 60_000;

async function startProRuntime() {
  const services = createTestServices({
    entitlement: 'lifetime',
    events: [buildEvent()],
    settings: { showDetails: true },
  });
  const runtime = getRuntime(services);
  await runtime.synchronize();
  return { ...services, ...runtime };
}

test('publishes the stored records on launch', async () => {
  const { widgetStore } = await startProRuntime();

  expect(widgetStore.snapshot?.nextDeadlineTitle).toBe('Review hearing');
});

test('publishes a logged call', async () => {
  const { store, synchronize, widgetStore } = await startProRuntime();

  await store.dispatch(saveChanges(saveCall(buildCall())));
  await synchronize();

  expect(widgetStore.snapshot?.todayOutcome).toBe('notCalled');
});

test.each([
  [60, '2027-01-12T06:42'],
  [1440, '2027-01-13T06:42'],
])('after %s minutes was last published at %s', async (minutes, updatedAt) => {
  const { clock, synchronize, widgetStore } = await startProRuntime();

  clock.advance(minutes * MINUTE);
  await synchronize();

  expect(widgetStore.snapshot?.updatedAt).toBe(updatedAt);
});

test('has an entry for the previous date after a westward zone change', async () => {
  const { clock, synchronize, widgetStore } = await startProRuntime();
  clock.setLocalTime('2027-01-13T00:30');
  await synchronize();

  clock.setTimeZone('America/Los_Angeles');
  await synchronize();

  const { snapshot } = widgetStore;
  expect(
    snapshot && findCurrentEntry(snapshot, '2027-01-12T22:30'),
  ).toMatchObject({
    content: { deadline: { countdown: 'In 10 days' } },
  });
});

test('retries a rejected publish on the next clock tick', async () => {
  const { clock, store, synchronize, widgetStore } = await startProRuntime();
  jest.spyOn(widgetStore, 'publish').mockRejectedValueOnce(new Error('ENOSPC'));
  await store.dispatch(saveChanges(saveCall(buildCall())));
  await synchronize();

  clock.advance(MINUTE);
  await synchronize();

  expect(widgetStore.snapshot).toMatchObject({
    todayOutcome: 'notCalled',
    updatedAt: '2027-01-12T06:43',
  });
});

test('replaces the records with the locked notice when Pro expires', async () => {
  const { store, synchronize, widgetStore } = await startProRuntime();

  await store.dispatch(saveChanges(updateSettings({ proEntitlement: 'none' })));
  await synchronize();

  expect(widgetStore.snapshot).toMatchObject({
    entries: [{ content: null, notice: { url: 'daykeep://paywall' } }],
    nextDeadlineTitle: null,
  });
});

test('clears the records on Delete all data', async () => {
  const { store, synchronize, widgetStore } = await startProRuntime();

  await store.dispatch(deleteAllData({ removeCalendarItems: false }));
  await synchronize();

  expect(widgetStore.snapshot).toMatchObject({
    entries: [{ content: null, notice: { title: 'Open Daykeep' } }],
    hoursDone: null,
    nextDeadlineAt: null,
    nextDeadlineTitle: null,
  });
});

test('publishes nothing when the records cannot be read', async () => {
  const services = createTestServices({ entitlement: 'lifetime' });
  jest.spyOn(services.storage, 'getItem').mockRejectedValue(new Error('EIO'));

  await getRuntime(services).synchronize();

  expect(services.widgetStore.snapshot).toBeNull();
});
