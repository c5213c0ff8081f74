import { screen } from '@testing-library/react-native';

import { createTestServices } from '../../../../test/createTestServices';
import {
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

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['setImmediate'] });
});

afterEach(() => {
  jest.useRealTimers();
});

async function advanceTime(milliseconds) {
  await runAndSettle(() => jest.advanceTimersByTimeAsync(milliseconds));
}

async function launchPaywallWithSlowProducts(responseDelayMs) {
  const services = createTestServices();
  await launchApp(services);
  services.billing.responseDelayMs = responseDelayMs;
  await openPaywall(services);
}

async function launchPaywallWithSlowCheckout(responseDelayMs) {
  const services = createTestServices();
  await launchApp(services);
  await openPaywall(services);
  services.billing.responseDelayMs = responseDelayMs;
  return services;
}

describe('the product query', () => {
  test('times out after 15 s', async () => {
    await launchPaywallWithSlowProducts(20_000);

    await advanceTime(14_999);
    expect(screen.getByText('Getting prices…')).toBeOnTheScreen();
    await advanceTime(1);
    expect(screen.getByText(UNAVAILABLE_TITLE)).toBeOnTheScreen();
  });

  test('shows products that arrive after the timeout', async () => {
    await launchPaywallWithSlowProducts(20_000);
    await advanceTime(15_000);

    await advanceTime(5000);

    expect(screen.getAllByRole('radio')).toHaveLength(2);
    expect(screen.queryByText(UNAVAILABLE_TITLE)).toBeNull();
  });
});

describe('purchase', () => {
  test('does not time out while the purchase sheet is open', async () => {
    await launchPaywallWithSlowCheckout(300_000);

    await pressButton('Start free trial');
    await advanceTime(299_000);

    expect(screen.getByRole('button', { name: 'Start free trial' })).toBeBusy();
  });

  test('starts once when the button is pressed twice', async () => {
    const { billing } = await launchPaywallWithSlowCheckout(1000);
    const purchase = jest.spyOn(billing, 'purchase');

    await pressButton('Start free trial');
    await pressButton('Start free trial');

    expect(purchase).toHaveBeenCalledTimes(1);
  });

  test('grants a purchase that completes after the paywall closed', async () => {
    const services = await launchPaywallWithSlowCheckout(300_000);
    await pressButton('Start free trial');
    await pressButton('Close');

    await advanceTime(300_000);

    expect(getEntitlement(services)).toBe('annual');
  });
});

describe('restore', () => {
  test('times out after 15 s', async () => {
    await launchPaywallWithSlowCheckout(60_000);
    await pressButton('Restore purchase');

    await advanceTime(14_999);
    expect(screen.getByRole('button', { name: 'Restore purchase' })).toBeBusy();
    await advanceTime(1);
    expect(screen.getByText(UNAVAILABLE_TITLE)).toBeOnTheScreen();
  });

  test('grants a plan that is restored after the timeout', async () => {
    const services = await launchPaywallWithSlowCheckout(60_000);
    services.billing.entitlement = 'lifetime';
    await pressButton('Restore purchase');

    await advanceTime(60_000);

    expect(getEntitlement(services)).toBe('lifetime');
    expect(isPaywallOpen()).toBe(false);
  });

  test('does not overwrite the status of a later purchase', async () => {
    await launchPaywallWithSlowCheckout(60_000);
    await pressButton('Restore purchase');
    await advanceTime(15_000);
    await pressButton('Start free trial');

    await advanceTime(45_000);

    expect(screen.getByRole('button', { name: 'Start free trial' })).toBeBusy();
  });
});
