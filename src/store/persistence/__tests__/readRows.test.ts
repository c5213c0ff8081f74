import { FakeStorage } from '../../../../dev/FakeStorage';
import { readRows } from '../readRows';

test('a corrupt reminder list does not block the records', async () => {
  const storage = new FakeStorage(
    new Map([['daykeep/rows/scheduledNotifications', '{"data":{"ite']]),
  );
  expect(await readRows(storage)).toMatchObject({ status: 'loaded' });
});
