import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ProductId } from '@/services/Billing';

interface BillingState {
  /** A purchase that awaits payment or approval in the store. */
  pendingProductId: ProductId | null;
  /** A recheck's response is stale if this changed after the recheck started. */
  revision: number;
}

const initialState: BillingState = { pendingProductId: null, revision: 0 };

export const billingSlice = createSlice({
  initialState,
  name: 'billing',
  reducers: {
    invalidateRechecks(state) {
      state.revision += 1;
    },
    setPendingProductId(state, { payload }: PayloadAction<ProductId | null>) {
      state.pendingProductId = payload;
    },
  },
});

export const { invalidateRechecks, setPendingProductId } = billingSlice.actions;
