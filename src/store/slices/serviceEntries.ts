import type { ServiceEntry } from '@/domain/records/serviceEntry';

import { createSortedListSlice } from './createSortedListSlice';

export const serviceEntriesSlice = createSortedListSlice<ServiceEntry>(
  'serviceEntries',
  (entry) => entry.date,
);

export const {
  deleteItems: deleteServiceEntries,
  saveItems: saveServiceEntries,
} = serviceEntriesSlice.actions;
