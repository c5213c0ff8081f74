import BadgeCheck from 'lucide-react-native/icons/badge-check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SCREEN_GUTTER, SPACING } from '@/assets/theme/layout';
import { AppText } from '@/components/atoms/AppText';
import { Button } from '@/components/atoms/Button';
import { IconButton } from '@/components/atoms/IconButton';
import { Logo } from '@/components/atoms/Logo';
import { Row, Stack } from '@/components/atoms/Stack';
import { useShowDialog } from '@/components/organisms/Dialog';
import { showToast } from '@/components/organisms/Toast';
import { ScreenFrame } from '@/components/templates/ScreenFrame';
import { useServices } from '@/context/ServicesContext';
import { useAppSelector } from '@/hooks/store';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import type { RootScreenProps } from '@/navigation/routes';
import { selectEntitlement } from '@/store/billing/entitlement';

import { CheckoutNotice } from './CheckoutNotice';
import { CurrentPlanCard } from './CurrentPlanCard';
import { FeatureList } from './FeatureList';
import { Offers } from './Offers';
import { useCheckout } from './useCheckout';
import { useOnUpgrade } from './useOnUpgrade';

const CANCEL_ANNUAL_DIALOG = {
  actions: [{ label: 'Manage subscription', value: true }],
  cancelLabel: 'Later',
  glyph: { color: 'success', icon: BadgeCheck } as const,
  message: 'Your annual plan keeps renewing until you cancel it in the store.',
  title: 'You have the lifetime plan',
};

export function PaywallScreen({
  navigation,
}: RootScreenProps<'Paywall'>): ReactNode {
  const { billing } = useServices();
  const openUrl = useOpenUrl();
  const entitlement = useAppSelector(selectEntitlement);
  const checkout = useCheckout();
  const showDialog = useShowDialog();

  function openManagementPage(): Promise<void> {
    return openUrl(billing.getManagementUrl(), 'Could not open the store');
  }

  useOnUpgrade(entitlement, async (previousEntitlement) => {
    navigation.goBack();
    if (previousEntitlement === 'none') {
      showToast('Daykeep Pro is on');
    } else if (await showDialog(CANCEL_ANNUAL_DIALOG)) {
      await openManagementPage();
    }
  });

  return (
    <ScreenFrame
      header={
        <Row spread style={styles.header}>
          <Logo size={44} />
          <IconButton
            icon={X}
            label="Close"
            onPress={() => navigation.goBack()}
          />
        </Row>
      }
    >
      <Stack>
        <AppText role="heading" variant="headline">
          Daykeep Pro
        </AppText>
        <AppText color="onSurfaceVariant">
          Logging and reminders are always free.
        </AppText>
      </Stack>
      {entitlement !== 'none' && (
        <CurrentPlanCard
          onManage={openManagementPage}
          productId={entitlement}
        />
      )}
      <FeatureList />
      {entitlement === 'lifetime' ? (
        <CheckoutNotice status={checkout.status} />
      ) : (
        <Offers checkout={checkout} isSubscriber={entitlement === 'annual'} />
      )}
      <Stack style={styles.links}>
        <Button
          busy={checkout.status === 'restoring'}
          disabled={checkout.isBusy}
          label="Restore purchase"
          onPress={checkout.restore}
          variant="text"
        />
        <Row gap="xs" style={styles.legalLinks} wrap>
          <Button
            label="Terms of use"
            onPress={() =>
              openUrl(billing.getTermsUrl(), 'Could not open the terms of use')
            }
            variant="text"
          />
          <Button
            label="Privacy notice"
            onPress={() => navigation.navigate('DataNotice')}
            variant="text"
          />
        </Row>
      </Stack>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingLeft: SCREEN_GUTTER,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  legalLinks: { justifyContent: 'space-evenly' },
  links: { marginTop: 'auto' },
});
