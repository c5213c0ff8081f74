import { decodeRow } from '@/store/persistence/rowFormat';
import { findRowKey } from '@/store/persistence/rowKeys';
import { ROW_SLICES, type RowName, type Rows } from '@/store/persistence/rows';

import type { FakeServices } from '../dev/createFakeServices';

/** What the next launch would read for the row `name`. */
export function readStoredRow<Name extends RowName>(
  { storage }: FakeServices,
  name: Name,
): Rows[Name] {
  const text = storage.items.get(findRowKey([...storage.items.keys()], name));
  const data =
    text === undefined
      ? ROW_SLICES[name].getInitialState()
      : decodeRow(name, text);
  return data as Rows[Name];
}
