import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import type { Entitlement } from '@/domain/records/settings';
import { isUpgrade } from '@/store/billing/entitlement';

/**
 * Calls `onUpgrade` when `entitlement` rises, whether by a purchase, a restore or
 * a late approval. While another screen covers this one, the call is deferred.
 */
export function useOnUpgrade(
  entitlement: Entitlement,
  onUpgrade: (previousEntitlement: Entitlement) => unknown,
): void {
  const isFocused = useIsFocused();
  const previousEntitlementRef = useRef(entitlement);
  useEffect(() => {
    if (isFocused) {
      const previousEntitlement = previousEntitlementRef.current;
      previousEntitlementRef.current = entitlement;
      if (isUpgrade(previousEntitlement, entitlement)) {
        onUpgrade(previousEntitlement);
      }
    }
  }, [entitlement, isFocused, onUpgrade]);
}
