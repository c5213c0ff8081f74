import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { showToast } from '@/components/organisms/Toast';
import type { Entitlement } from '@/domain/records/settings';
import { isUpgrade } from '@/store/billing/entitlement';

/**
 * Goes back when `entitlement` rises, whether by a purchase, a restore or a late
 * approval. While another screen covers the paywall, it waits for the focus.
 */
export function useCloseOnUpgrade(entitlement: Entitlement): void {
  const navigation = useNavigation();
  const previousEntitlement = useRef(entitlement);
  useFocusEffect(
    useCallback(() => {
      const previous = previousEntitlement.current;
      previousEntitlement.current = entitlement;
      if (isUpgrade(previous, entitlement)) {
        navigation.goBack();
        showToast('Daykeep Pro is on');
      }
    }, [entitlement, navigation]),
  );
}
