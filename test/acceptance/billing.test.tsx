import { screen } from '@testing-library/react-native';

import { createTestServices } from '../createTestServices';
import {
  launchApp,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  runAndSettle,
  typeText,
} from '../renderApp';

const DASHBOARD_TEXT = 'Tested-on-time streak';

test('acceptance check 11: offline, the dashboard works and Restore reports an unavailable store', async () => {
  const services = createTestServices({ entitlement: 'annual' });
  services.networkMonitor.setConnected(false);
  await launchApp(services);

  await openTab('Progress');
  expect(screen.getByText(DASHBOARD_TEXT)).toBeOnTheScreen();

  await openTab('Settings');
  await pressButton('Daykeep Pro, Annual plan');
  await pressButton('Restore purchase');
  expect(screen.getByText('Store unavailable, try later')).toBeOnTheScreen();
  expect(screen.getByText(/^To restore, be online/)).toBeOnTheScreen();
  expect(screen.getByText('You have the annual plan')).toBeOnTheScreen();
});

test('returns to the event editor with its draft after a purchase', async () => {
  await renderApp();
  await openTab('Timeline');
  await pressButton('Add');
  await pressButton(/^Event/);
  await typeText('Title', 'Review hearing');

  await pressControl('switch', /^Add to Calendar/);
  await pressButton('Start free trial');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Review hearing');
});

test('keeps a purchase across an offline restart', async () => {
  const services = createTestServices();
  await launchApp(services);
  await openTab('Settings');
  await pressButton(/^Daykeep Pro/);
  await pressButton('Start free trial');

  services.networkMonitor.setConnected(false);
  await restartApp(services);
  await openTab('Progress');

  expect(screen.getByText(DASHBOARD_TEXT)).toBeOnTheScreen();
});

test('defers closing the paywall while the privacy notice covers it', async () => {
  const { billing } = await renderApp();
  await openTab('Settings');
  await pressButton(/^Daykeep Pro/);
  await pressButton('Privacy notice');

  await runAndSettle(() => billing.reportEntitlement('lifetime'));
  await pressButton('Back');

  expect(
    screen.getByRole('button', { name: 'Daykeep Pro, Lifetime plan' }),
  ).toBeOnTheScreen();
});
