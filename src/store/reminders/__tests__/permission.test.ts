import { requestNotificationPermission } from '../permission';
import { startDevice } from './startDevice';

test.each([
  ['undetermined', 1],
  ['denied', 0],
  ['granted', 0],
] as const)('permission %s causes %i prompts', async (permission, count) => {
  const { notifier, store } = await startDevice({});
  notifier.permission = permission;
  const requestPermission = jest.spyOn(notifier, 'requestPermission');
  await store.dispatch(requestNotificationPermission());
  expect(requestPermission).toHaveBeenCalledTimes(count);
});

test('the thunk resolves when the notifier rejects', async () => {
  const { notifier, store } = await startDevice({});
  jest
    .spyOn(notifier, 'getPermission')
    .mockRejectedValue(new Error('No activity.'));
  await expect(
    store.dispatch(requestNotificationPermission()),
  ).resolves.toBeUndefined();
});
