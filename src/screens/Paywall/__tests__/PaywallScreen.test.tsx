import { screen } from '@testing-library/react-native';

import { createTestServices } from '../../../../test/createTestServices';
import {
  chooseOption,
  launchApp,
  pressButton,
  runAndSettle,
} from '../../../../test/renderApp';
import {
  getEntitlement,
  isPaywallOpen,
  openPaywall,
  UNAVAILABLE_TITLE,
} from './paywallDriver';

async function launchPaywall({ entitlement = 'none', ...billingFields } = {}) {
  const services = createTestServices({ entitlement });
  await launchApp(services);
  Object.assign(services.billing, billingFields);
  await openPaywall(services);
  return services;
}

describe('plans', () => {
  test('lists both store prices with the annual plan selected', async () => {
    await launchPaywall();

    expect(
      screen.getByRole('radio', { name: /^Annual, 7 days free, \$19\.99/ }),
    ).toBeChecked();
    expect(
      screen.getByRole('radio', { name: /^Lifetime, \$39\.99/ }),
    ).not.toBeChecked();
  });

  test('states the renewal terms of the trial', async () => {
    await launchPaywall();

    expect(
      screen.getByText(
        /^7 days free, then \$19\.99 a year\. Renews until you cancel/,
      ),
    ).toBeOnTheScreen();
  });

  test('omits the trial when the account is not eligible', async () => {
    await launchPaywall({ isTrialEligible: false });

    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
    expect(screen.queryByText(/days free|trial/)).toBeNull();
  });

  test('loads the plans on Try again after the store was unavailable', async () => {
    const { billing } = await launchPaywall({ outcome: 'unavailable' });
    expect(screen.getByText(UNAVAILABLE_TITLE)).toBeOnTheScreen();
    billing.outcome = 'success';

    await pressButton('Try again');

    expect(screen.getAllByRole('radio')).toHaveLength(2);
  });

  test('opens the terms of use', async () => {
    const { linkOpener } = await launchPaywall();

    await pressButton('Terms of use');

    expect(linkOpener.openedUrls).toEqual(['https://store.example/terms']);
  });
});

describe('purchase', () => {
  test.each([
    ['annual', /^Annual/, 'Start free trial'],
    ['lifetime', /^Lifetime/, 'Buy lifetime'],
  ])('grants %s and closes the paywall', async (expected, planName, label) => {
    const services = await launchPaywall();

    await chooseOption(planName);
    await pressButton(label);

    expect(getEntitlement(services)).toBe(expected);
    expect(isPaywallOpen()).toBe(false);
  });

  test.each([
    ['cancelled', 'Purchase cancelled'],
    ['pending', 'Purchase pending'],
    ['unavailable', UNAVAILABLE_TITLE],
  ])('grants nothing on outcome %s and shows "%s"', async (outcome, title) => {
    const services = await launchPaywall();
    services.billing.outcome = outcome;

    await pressButton('Start free trial');

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(getEntitlement(services)).toBe('none');
  });

  test('does not call the store while offline', async () => {
    const { billing, networkMonitor } = await launchPaywall();
    networkMonitor.setConnected(false);

    await pressButton('Start free trial');

    expect(screen.getByText(UNAVAILABLE_TITLE)).toBeOnTheScreen();
    expect(billing.entitlement).toBe('none');
  });

  test('shows a pending purchase when the paywall reopens', async () => {
    const services = await launchPaywall({ outcome: 'pending' });
    await pressButton('Start free trial');

    await pressButton('Close');
    await openPaywall(services);

    expect(screen.getByText('Purchase pending')).toBeOnTheScreen();
  });

  test('closes the paywall when a pending purchase is approved', async () => {
    const services = await launchPaywall({ outcome: 'pending' });
    await pressButton('Start free trial');

    await runAndSettle(() => services.billing.approvePendingPurchase());

    expect(getEntitlement(services)).toBe('annual');
    expect(isPaywallOpen()).toBe(false);
  });

  test('removes the pending notice after approval', async () => {
    const services = await launchPaywall({ outcome: 'pending' });
    await pressButton('Start free trial');
    await runAndSettle(() => services.billing.approvePendingPurchase());

    await openPaywall(services);

    expect(screen.getByText('You have the annual plan')).toBeOnTheScreen();
    expect(screen.queryByText('Purchase pending')).toBeNull();
  });
});

describe('restore', () => {
  test('grants the plan that the account owns and closes the paywall', async () => {
    const services = await launchPaywall();
    services.billing.entitlement = 'lifetime';

    await pressButton('Restore purchase');

    expect(getEntitlement(services)).toBe('lifetime');
    expect(isPaywallOpen()).toBe(false);
  });

  test.each([
    ['none', 'Nothing to restore'],
    ['lifetime', 'Your plan is up to date'],
  ])(
    'with an unchanged entitlement %s shows "%s"',
    async (entitlement, title) => {
      await launchPaywall({ entitlement });

      await pressButton('Restore purchase');

      expect(screen.getByText(title)).toBeOnTheScreen();
    },
  );

  test('keeps the entitlement when the store rejects', async () => {
    const services = await launchPaywall({
      entitlement: 'annual',
      outcome: 'unavailable',
    });

    await pressButton('Restore purchase');

    expect(
      screen.getByText(/^To restore, be online and sign in/),
    ).toBeOnTheScreen();
    expect(screen.getAllByText(UNAVAILABLE_TITLE)).toHaveLength(1);
    expect(getEntitlement(services)).toBe('annual');
  });
});

describe('with a plan', () => {
  test('opens the management page for a subscriber', async () => {
    const { linkOpener } = await launchPaywall({ entitlement: 'annual' });

    await pressButton('Manage subscription');

    expect(linkOpener.openedUrls).toEqual([
      'https://store.example/subscriptions',
    ]);
  });

  test('offers a subscriber only lifetime, with a renewal warning', async () => {
    await launchPaywall({ entitlement: 'annual' });

    expect(screen.getByRole('radio')).toHaveAccessibleName(/^Lifetime/);
    expect(
      screen.getByText('Lifetime does not end your annual plan'),
    ).toBeOnTheScreen();
  });

  test('links to the management page after a subscriber buys lifetime', async () => {
    const { linkOpener } = await launchPaywall({ entitlement: 'annual' });

    await pressButton('Buy lifetime');
    await pressButton('Manage subscription');

    expect(isPaywallOpen()).toBe(false);
    expect(linkOpener.openedUrls).toEqual([
      'https://store.example/subscriptions',
    ]);
  });

  test('offers no plan to a lifetime owner', async () => {
    await launchPaywall({ entitlement: 'lifetime' });

    expect(screen.getByText('You have the lifetime plan')).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).toBeNull();
  });

  test('offers both plans once the annual plan expires', async () => {
    const { billing } = await launchPaywall({ entitlement: 'annual' });

    await runAndSettle(() => billing.reportEntitlement('none'));

    expect(screen.getAllByRole('radio')).toHaveLength(2);
  });
});
