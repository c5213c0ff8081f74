import { DEFAULT_SETTINGS, type Entitlement } from '@/domain/records/settings';
import { encodeRow } from '@/store/persistence/rowFormat';
import { getBaseRowKey } from '@/store/persistence/rowKeys';
import type { RowName, Rows } from '@/store/persistence/rows';

import type { FakeServices } from './createFakeServices';

/** Stores `rows` as an earlier launch would have left them. */
export function seedRows({ storage }: FakeServices, rows: Partial<Rows>): void {
  for (const [name, data] of Object.entries(rows)) {
    storage.items.set(getBaseRowKey(name as RowName), encodeRow(data));
  }
}

/** Gives the store account `entitlement`, and caches it in the settings row. */
export function seedEntitlement(
  services: FakeServices,
  entitlement: Entitlement,
): void {
  const storedText = services.storage.items.get(getBaseRowKey('settings'));
  const settings = storedText
    ? (JSON.parse(storedText) as { data: Rows['settings'] }).data
    : DEFAULT_SETTINGS;
  services.billing.entitlement = entitlement;
  seedRows(services, {
    settings: { ...settings, proEntitlement: entitlement },
  });
}
