import { useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AppText } from '@/components/atoms/AppText';
import { Button } from '@/components/atoms/Button';
import { Card } from '@/components/atoms/Card';
import { Stack } from '@/components/atoms/Stack';
import { Notice } from '@/components/molecules/Notice';
import { useTheme } from '@/context/ThemeContext';
import type { ProductId } from '@/services/Billing';

import {
  CheckoutNotice,
  RESTORE_FAILED_NOTICE,
  UNAVAILABLE_NOTICE,
} from './CheckoutNotice';
import { PlanOption } from './PlanOption';
import { getPlanText } from './planText';
import type { Checkout } from './useCheckout';
import { useProducts } from './useProducts';

interface Props {
  checkout: Checkout;
  /** A subscriber is offered only the lifetime plan. */
  isSubscriber: boolean;
}

function LoadingCard(): ReactNode {
  const { colors } = useTheme();
  return (
    <Card style={styles.loading}>
      <ActivityIndicator aria-hidden color={colors.indicator} />
      <AppText color="onSurfaceVariant">Getting prices…</AppText>
    </Card>
  );
}

/** The plans on sale, the result of the last request and the purchase button. */
export function Offers({ checkout, isSubscriber }: Props): ReactNode {
  const { products, reloadProducts } = useProducts();
  const [chosenId, setChosenId] = useState<ProductId>('annual');
  const { isBusy, purchase, status } = checkout;

  if (products === 'loading') {
    return (
      <>
        <LoadingCard />
        <CheckoutNotice status={status} />
      </>
    );
  }
  if (products === 'unavailable') {
    // A failed restore has the same title, so the two share one notice.
    const isRestoreFailed = status === 'restoreFailed';
    return (
      <>
        <Notice
          {...(isRestoreFailed ? RESTORE_FAILED_NOTICE : UNAVAILABLE_NOTICE)}
          action={{ label: 'Try again', onPress: reloadProducts }}
        />
        {!isRestoreFailed && <CheckoutNotice status={status} />}
      </>
    );
  }

  const offeredProducts = products.filter(
    ({ id }) => !isSubscriber || id === 'lifetime',
  );
  const selectedProduct =
    offeredProducts.find(({ id }) => id === chosenId) ?? offeredProducts[0];
  return (
    <>
      <Stack aria-label="Plan" gap="sm" role="radiogroup">
        {offeredProducts.map((product) => (
          <PlanOption
            disabled={isBusy}
            key={product.id}
            onPress={() => setChosenId(product.id)}
            product={product}
            selected={product === selectedProduct}
          />
        ))}
      </Stack>
      {isSubscriber && (
        <Notice
          message="Cancel it in the store after you buy, or it will keep renewing."
          title="Lifetime does not end your annual plan"
        />
      )}
      <CheckoutNotice status={status} />
      {selectedProduct && (
        <Stack gap="sm">
          <Button
            busy={status === 'purchasing'}
            disabled={isBusy}
            label={getPlanText(selectedProduct).purchaseLabel}
            onPress={() => purchase(selectedProduct.id)}
          />
          <AppText align="center" color="onSurfaceVariant" variant="caption">
            {getPlanText(selectedProduct).terms}
          </AppText>
        </Stack>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The height of the two plans that replace it.
  loading: { alignItems: 'center', justifyContent: 'center', minHeight: 146 },
});
