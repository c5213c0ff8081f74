import { entitlementSchema } from '@/domain/records/settings';
import { getDate } from '@/domain/time/localDateTime';
import { toLocalDateTime } from '@/domain/time/timeZone';

import { createFakeServices, type FakeServices } from './createFakeServices';
import { FakeClock } from './FakeClock';
import type { BackingStore } from './FakeStorage';
import { openPrintWindow } from './openPrintWindow';
import {
  createScenarioRows,
  SCENARIO_SCALES,
  type ScenarioName,
} from './sampleData/scenarios';
import { seedEntitlement, seedRows } from './seedServices';

const TICK_INTERVAL_MS = 1000;

const browserStore: BackingStore = {
  delete: (key) => localStorage.removeItem(key),
  get: (key) => localStorage.getItem(key) ?? undefined,
  keys: () =>
    Object.keys(localStorage).filter((key) => key.startsWith('daykeep/')),
  set: (key, value) => localStorage.setItem(key, value),
};

function isScenarioName(name: string | null): name is ScenarioName {
  return name !== null && Object.hasOwn(SCENARIO_SCALES, name);
}

/** A scenario lives in memory. Without one, records survive a reload. */
export function createPreviewServices(
  parameters: URLSearchParams,
): FakeServices {
  const { hour12, timeZone } = new Intl.DateTimeFormat(undefined, {
    hour: 'numeric',
  }).resolvedOptions();
  const clock = new FakeClock(timeZone, () => Date.now());
  clock.set24HourClock(hour12 === false);
  setInterval(() => clock.tick(), TICK_INTERVAL_MS);

  const now = parameters.get('now');
  if (now !== null) {
    clock.setLocalTime(now);
  }

  const scenario = parameters.get('scenario');
  const hasScenario = isScenarioName(scenario);
  const services = createFakeServices(
    clock,
    hasScenario ? undefined : browserStore,
  );
  services.pdfExporter.onShare = openPrintWindow;
  if (hasScenario) {
    const today = getDate(toLocalDateTime(clock.getInstant(), timeZone));
    seedRows(services, createScenarioRows(scenario, today, timeZone));
  } else {
    services.billing.persistIn(sessionStorage);
  }

  const entitlement = entitlementSchema.safeParse(
    parameters.get('entitlement'),
  );
  if (entitlement.success) {
    seedEntitlement(services, entitlement.data);
  }
  return services;
}
