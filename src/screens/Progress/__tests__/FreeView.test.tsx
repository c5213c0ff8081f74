import { screen } from '@testing-library/react-native';

import { buildPayment, buildServiceEntry } from '../../../../test/builders';
import type { TestDevice } from '../../../../test/createTestServices';
import {
  openTab,
  pressButton,
  renderApp,
  runAndSettle,
} from '../../../../test/renderApp';

const OWED_CENTS = {
  courtCost: null,
  fine: null,
  restitution: 10_000,
  supervisionFee: null,
};

async function openProgress(device?: TestDevice) {
  const { billing } = await renderApp(device);
  await openTab('Progress');
  return { billing };
}

test('a profile without dates shows a prompt instead of the term ring', async () => {
  await openProgress();
  expect(screen.getByRole('button', { name: 'Add your dates' })).toBeVisible();
  expect(screen.queryByRole('progressbar', { name: 'Term' })).toBeNull();
});

test('a past end date is shown as a date with 0 days left', async () => {
  await openProgress({
    profile: { endDate: '2027-01-01', startDate: '2026-01-01' },
  });
  expect(screen.getByText('0 days left')).toBeVisible();
  expect(screen.getByText('End date: Jan 1, 2027')).toBeVisible();
});

test('hours above the requirement cap the bar and show the excess', async () => {
  await openProgress({
    profile: { requiredServiceHours: 10 },
    serviceEntries: [buildServiceEntry({ hours: 12.5 })],
  });
  expect(
    screen.getByRole('progressbar', { name: 'Service hours' }),
  ).toHaveAccessibilityValue({ now: 100 });
  expect(screen.getByText('2.5 hours more than required')).toBeVisible();
});

test('a category with an amount owed shows paid, owed and left', async () => {
  await openProgress({
    payments: [buildPayment({ amountCents: 2550 })],
    profile: { owedCents: OWED_CENTS },
  });
  expect(screen.getByText('$25.50 paid of $100.00 owed')).toBeVisible();
  expect(screen.getByText('$74.50 left')).toBeVisible();
  expect(screen.getByText(/based on your entries/)).toBeVisible();
});

test('an overpayment is shown as text', async () => {
  await openProgress({
    payments: [buildPayment({ amountCents: 12_000 })],
    profile: { owedCents: OWED_CENTS },
  });
  expect(screen.getByText('$0.00 left')).toBeVisible();
  expect(screen.getByText('$20.00 more than owed')).toBeVisible();
});

test('a category without an amount owed shows only the total paid', async () => {
  await openProgress({ payments: [buildPayment({ amountCents: 4500 })] });
  expect(screen.getByText('$45.00 paid')).toBeVisible();
  expect(screen.queryByText(/^\$.* left$/)).toBeNull();
});

test('only tracked conditions are listed', async () => {
  await openProgress({
    conditions: [
      { id: 'condition-1', text: 'Keep a job', tracked: true },
      { id: 'condition-2', text: 'Stay in the county', tracked: false },
    ],
  });
  expect(screen.getByText('Keep a job')).toBeVisible();
  expect(screen.queryByText('Stay in the county')).toBeNull();
});

test('payment bars and streaks are not rendered without an entitlement', async () => {
  await openProgress({ profile: { owedCents: OWED_CENTS } });
  expect(screen.queryByRole('progressbar', { name: 'Restitution' })).toBeNull();
  expect(screen.queryByText('Tested-on-time streak')).toBeNull();
});

test.each([/^Dashboard.*Pro$/, /^Calendar.*Pro$/, 'Export'])(
  'the button %s opens the paywall',
  async (name) => {
    await openProgress();
    await pressButton(name);
    expect(screen.getByRole('heading', { name: 'Daykeep Pro' })).toBeVisible();
  },
);

test('a purchase that starts at Calendar returns to the month grid', async () => {
  await openProgress();
  await pressButton(/^Calendar/);
  await pressButton('Start free trial');
  expect(screen.getByRole('heading', { name: 'January 2027' })).toBeVisible();
});

test('an expired plan replaces the dashboard with the free view', async () => {
  const { billing } = await openProgress({ entitlement: 'annual' });
  await runAndSettle(() => billing.reportEntitlement('none'));
  expect(
    screen.getByRole('button', { name: /^Dashboard.*Pro$/ }),
  ).toBeVisible();
  expect(screen.queryByText('Tested-on-time streak')).toBeNull();
});
