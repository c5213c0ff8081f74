import type { FakeServices } from '../../../../dev/createFakeServices';
import {
  createTestServices,
  type TestDevice,
} from '../../../../test/createTestServices';
import { getRuntime } from '../../runtime';
import { registerNotificationHandler } from '../notificationHandler';

/** Starts the process without screens, and waits for the first reconciliation. */
export async function startProcess(services: FakeServices) {
  registerNotificationHandler(services);
  const { store, synchronize } = getRuntime(services);
  await synchronize();
  return { ...services, services, store, synchronize };
}

export function startDevice(device: TestDevice) {
  return startProcess(createTestServices(device));
}

export function restartProcess(services: FakeServices) {
  getRuntime(services).stop();
  return startProcess(services);
}

/** The next instant of each pending notification, in UTC. */
export function getPendingInstants({ notifier }: FakeServices) {
  return notifier
    .getPending()
    .map(({ instant }) => new Date(instant).toISOString().slice(0, 16));
}
