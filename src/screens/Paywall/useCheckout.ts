import { useRef, useState } from 'react';

import { useAppDispatch } from '@/hooks/store';
import type { ProductId, PurchaseResult } from '@/services/Billing';
import {
  purchaseProduct,
  restorePurchase,
} from '@/store/billing/storeRequests';

export type CheckoutStatus =
  | 'idle'
  | 'nothingToRestore'
  | 'purchasing'
  | 'restored'
  | 'restoreFailed'
  | 'restoring'
  | 'unavailable'
  | PurchaseResult;

export interface Checkout {
  isBusy: boolean;
  purchase: (productId: ProductId) => Promise<void>;
  restore: () => void;
  status: CheckoutStatus;
}

/** The status of the latest purchase or restore. The thunks update the entitlement. */
export function useCheckout(): Checkout {
  const dispatch = useAppDispatch();
  const [status, setStatus] = useState<CheckoutStatus>('idle');
  const latestRequestId = useRef(0);

  /** Returns a status setter that has no effect once a later request starts. */
  function startRequest(
    busyStatus: CheckoutStatus,
  ): (result: CheckoutStatus) => void {
    latestRequestId.current += 1;
    const requestId = latestRequestId.current;
    setStatus(busyStatus);
    return (result) => {
      if (requestId === latestRequestId.current) {
        setStatus(result);
      }
    };
  }

  return {
    isBusy: status === 'purchasing' || status === 'restoring',
    purchase: async (productId) => {
      const setResult = startRequest('purchasing');
      setResult(await dispatch(purchaseProduct(productId)));
    },
    restore: () => {
      const setResult = startRequest('restoring');
      dispatch(
        restorePurchase((result) =>
          setResult(result === 'unavailable' ? 'restoreFailed' : result),
        ),
      );
    },
    status,
  };
}
