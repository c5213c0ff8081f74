import {
  createSlice,
  original,
  type CaseReducer,
  type Draft,
  type PayloadAction,
  type Slice,
} from '@reduxjs/toolkit';

import { upsertSorted } from '@/domain/sortedList';

import { resetAllData } from '../actions';

interface SortedList<Item> {
  items: Item[];
}

type SortedListSlice<Item> = Slice<
  SortedList<Item>,
  {
    deleteItems: CaseReducer<SortedList<Item>, PayloadAction<string[]>>;
    saveItems: CaseReducer<SortedList<Item>, PayloadAction<Item[]>>;
  }
>;

/** Reading through the draft would create one proxy for each record. */
function getItems<Item>(state: Draft<SortedList<Item>>): Item[] {
  return (original<unknown>(state) as SortedList<Item>).items;
}

/** Records in ascending sort key order, which the domain's searches rely on. */
export function createSortedListSlice<Item extends { id: string }>(
  name: string,
  getSortKey: (item: Item) => string,
): SortedListSlice<Item> {
  const initialState: SortedList<Item> = { items: [] };
  return createSlice({
    extraReducers: (builder) =>
      builder.addCase(resetAllData, () => initialState),
    initialState,
    name,
    reducers: {
      deleteItems(state, { payload }: PayloadAction<string[]>) {
        const ids = new Set(payload);
        return {
          items: getItems<Item>(state).filter(({ id }) => !ids.has(id)),
        };
      },
      saveItems(state, { payload }: PayloadAction<Item[]>) {
        return {
          items: upsertSorted(getItems<Item>(state), payload, getSortKey),
        };
      },
    },
  });
}
