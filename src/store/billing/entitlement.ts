import { entitlementSchema, type Entitlement } from '@/domain/records/settings';

import { saveChanges } from '../persistence/thunks';
import { invalidateRechecks, setPendingProductId } from '../slices/billing';
import { updateSettings } from '../slices/settings';
import type { AppThunk, RootState } from '../types';

const ENTITLEMENT_RANKS: Record<Entitlement, number> = {
  annual: 1,
  lifetime: 2,
  none: 0,
};

export const selectEntitlement = (state: RootState): Entitlement =>
  state.settings.proEntitlement;

export function isUpgrade(previous: Entitlement, next: Entitlement): boolean {
  return ENTITLEMENT_RANKS[next] > ENTITLEMENT_RANKS[previous];
}

/** Writes the store's response to both caches. The next response retries a failed write. */
export function cacheEntitlement(
  entitlement: Entitlement,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { secureStorage } }) => {
    const state = getState();
    dispatch(invalidateRechecks());
    if (isUpgrade(selectEntitlement(state), entitlement)) {
      dispatch(setPendingProductId(null));
    }
    await Promise.allSettled([
      dispatch(
        saveChanges(
          updateSettings({
            entitlementCheckedAt: state.clock.now,
            proEntitlement: entitlement,
          }),
        ),
      ),
      secureStorage.setItem('proEntitlement', entitlement),
    ]);
  };
}

/**
 * The higher of the two caches applies, since only the store may lower the
 * entitlement. The keychain is higher after an iOS reinstall or a failed save.
 */
export function loadKeychainEntitlement(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { secureStorage } }) => {
    const item = await secureStorage
      .getItem('proEntitlement')
      .catch(() => null);
    const entitlement = entitlementSchema.catch('none').parse(item);
    if (isUpgrade(selectEntitlement(getState()), entitlement)) {
      await dispatch(
        saveChanges(updateSettings({ proEntitlement: entitlement })),
      );
    }
  };
}

/** Keeps the cached entitlement when the device is offline or the query rejects. */
export function recheckEntitlement(): AppThunk<Promise<void>> {
  return async (
    dispatch,
    getState,
    { services: { billing, networkMonitor } },
  ) => {
    try {
      if (!(await networkMonitor.isOnline())) {
        return;
      }
      dispatch(invalidateRechecks());
      const { revision } = getState().billing;
      const entitlement = await billing.getEntitlement();
      if (getState().billing.revision === revision) {
        await dispatch(cacheEntitlement(entitlement));
      }
    } catch {
      // The next launch, foreground or reconnect rechecks.
    }
  };
}
