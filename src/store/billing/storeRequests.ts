import type { Product, ProductId, PurchaseResult } from '@/services/Billing';
import type { Services } from '@/services/Services';
import { withStoreTimeout } from '@/services/storeTimeout';

import { setPendingProductId } from '../slices/billing';
import type { AppThunk } from '../types';
import { cacheEntitlement } from './entitlement';

/** After a timeout it is called twice: with `unavailable`, then with the late result. */
type OnResult<Result> = (result: 'unavailable' | Result) => void;

async function assertOnline({ networkMonitor }: Services): Promise<void> {
  if (!(await networkMonitor.isOnline())) {
    throw new Error('The device is offline.');
  }
}

function queryStore<Result>(
  services: Services,
  runQuery: () => Promise<Result>,
  onResult: OnResult<Result>,
): void {
  const query = assertOnline(services).then(runQuery).then(onResult);
  withStoreTimeout(query).catch(() => onResult('unavailable'));
}

export function loadProducts(onResult: OnResult<Product[]>): AppThunk {
  return (_dispatch, _getState, { services }) =>
    queryStore(services, services.billing.getProducts, onResult);
}

export function restorePurchase(
  onResult: OnResult<'nothingToRestore' | 'restored'>,
): AppThunk {
  return (dispatch, _getState, { services }) =>
    queryStore(
      services,
      async () => {
        const entitlement = await services.billing.restore();
        await dispatch(cacheEntitlement(entitlement));
        return entitlement === 'none' ? 'nothingToRestore' : 'restored';
      },
      onResult,
    );
}

/** Has no timeout, since the user may stay in the purchase sheet for any duration. */
export function purchaseProduct(
  productId: ProductId,
): AppThunk<Promise<'unavailable' | PurchaseResult>> {
  return async (dispatch, _getState, { services }) => {
    const result = await assertOnline(services)
      .then(() => services.billing.purchase(productId))
      .catch(() => 'unavailable' as const);
    if (result === 'purchased') {
      await dispatch(cacheEntitlement(productId));
    } else if (result === 'pending') {
      dispatch(setPendingProductId(productId));
    }
    return result;
  };
}
