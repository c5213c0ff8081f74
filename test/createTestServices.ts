import type { ColorCall, PendingTest } from '@/domain/records/call';
import type { Condition } from '@/domain/records/condition';
import type { EventRecord } from '@/domain/records/event';
import type { Payment } from '@/domain/records/payment';
import type { Profile } from '@/domain/records/profile';
import type { ServiceEntry } from '@/domain/records/serviceEntry';
import type { Entitlement, Settings } from '@/domain/records/settings';
import { getRuntime } from '@/store/runtime';

import {
  createFakeServices,
  type FakeServices,
} from '../dev/createFakeServices';
import { FakeClock } from '../dev/FakeClock';
import { seedEntitlement, seedRows } from '../dev/seedServices';
import { buildProfile, buildSettings } from './builders';

/** Lists are given in date order, as they are stored. */
export interface TestDevice {
  calls?: ColorCall[];
  conditions?: Condition[];
  entitlement?: Entitlement;
  events?: EventRecord[];
  /** Stores nothing. Otherwise setup is already finished. */
  isFreshInstall?: boolean;
  now?: string;
  payments?: Payment[];
  pendingTests?: PendingTest[];
  profile?: Partial<Profile>;
  serviceEntries?: ServiceEntry[];
  settings?: Partial<Settings>;
  timeZone?: string;
}

const createdServices: FakeServices[] = [];

afterEach(() => {
  for (const services of createdServices.splice(0)) {
    getRuntime(services).stop();
  }
});

/** A stopped clock, by default on Tuesday 2027-01-12 at 06:42 in Chicago. */
export function createTestServices(device: TestDevice = {}): FakeServices {
  const clock = new FakeClock(device.timeZone ?? 'America/Chicago');
  clock.setLocalTime(device.now ?? '2027-01-12T06:42');
  const services = createFakeServices(clock);
  createdServices.push(services);
  if (!device.isFreshInstall) {
    seedRows(services, {
      calls: {
        byDate: Object.fromEntries(
          (device.calls ?? []).map((call) => [call.date, call]),
        ),
        lastDueTime: null,
        pendingTests: device.pendingTests ?? [],
      },
      conditions: { items: device.conditions ?? [] },
      events: { items: device.events ?? [] },
      payments: { items: device.payments ?? [] },
      profile: buildProfile(device.profile),
      serviceEntries: { items: device.serviceEntries ?? [] },
      settings: buildSettings(device.settings),
    });
  }
  if (device.entitlement) {
    seedEntitlement(services, device.entitlement);
  }
  return services;
}
