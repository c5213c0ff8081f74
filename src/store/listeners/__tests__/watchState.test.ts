import { createTestServices } from '../../../../test/createTestServices';
import { createAppStore } from '../../createAppStore';
import { enterForeground } from '../../slices/session';
import { updateSettings } from '../../slices/settings';
import { watchState } from '../watchState';

async function startWatcher(runTask) {
  const store = createAppStore(createTestServices());
  const watcher = watchState(
    store,
    (state) => [state.settings.morningTime],
    runTask,
  );
  await watcher.waitUntilIdle();
  return { store, watcher };
}

test('changes made together cause one run', async () => {
  const runTask = jest.fn().mockResolvedValue(undefined);
  const { store, watcher } = await startWatcher(runTask);
  store.dispatch(updateSettings({ morningTime: '07:00' }));
  store.dispatch(updateSettings({ morningTime: '07:30' }));
  await watcher.waitUntilIdle();
  expect(runTask).toHaveBeenCalledTimes(2);
});

test('a change outside the inputs causes no run', async () => {
  const runTask = jest.fn().mockResolvedValue(undefined);
  const { store, watcher } = await startWatcher(runTask);
  store.dispatch(enterForeground());
  await watcher.waitUntilIdle();
  expect(runTask).toHaveBeenCalledTimes(1);
});

test('a rejected run is retried on the next foreground', async () => {
  const runTask = jest
    .fn()
    .mockRejectedValueOnce(new Error('The task failed.'));
  const { store, watcher } = await startWatcher(runTask);
  store.dispatch(enterForeground());
  await watcher.waitUntilIdle();
  expect(runTask).toHaveBeenCalledTimes(2);
});
