import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { getRuntime } from '@/store/runtime';
import { updateSettings } from '@/store/slices/settings';

import { buildEvent, buildServiceEntry } from '../../../../test/builders';
import {
  createTestServices,
  type TestDevice,
} from '../../../../test/createTestServices';
import {
  launchApp,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  runAndSettle,
} from '../../../../test/renderApp';

async function openWidgets(device: TestDevice = {}) {
  const services = createTestServices({ entitlement: 'lifetime', ...device });
  await launchApp(services);
  await openTab('Settings');
  await pressButton(/^Widgets/);
  return services;
}

afterEach(() => jest.restoreAllMocks());

test('previews the widgets with the current records', async () => {
  await openWidgets({
    events: [buildEvent({ startsAt: '2027-01-14T09:00' })],
    profile: {
      endDate: '2027-01-21',
      requiredServiceHours: 100,
      startDate: '2027-01-01',
    },
    serviceEntries: [buildServiceEntry({ hours: 6.5 })],
  });

  expect(screen.getByText('Not logged')).toBeOnTheScreen();
  expect(screen.getAllByText('Thu, 9:00 AM')).toHaveLength(3);
  expect(screen.getAllByText('9 days left')).toHaveLength(2);
  expect(screen.getAllByText('6.5 / 100')).toHaveLength(2);
});

test('previews the empty states without records', async () => {
  await openWidgets();

  expect(screen.getAllByText('No dates')).toHaveLength(3);
  expect(screen.getAllByText('Add your dates')).toHaveLength(2);
  expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen();
});

test('shows and publishes the title when Show details is turned on', async () => {
  const { widgetStore } = await openWidgets({ events: [buildEvent()] });

  await pressControl('switch', 'Show details');

  expect(screen.getAllByText('Review hearing')).toHaveLength(3);
  expect(widgetStore.snapshot?.nextDeadlineTitle).toBe('Review hearing');
});

test.each([
  ['ios', /then Add Widget/],
  ['android', /Tap Widgets and find Daykeep/],
] as const)('gives the steps for %s', async (platform, expected) => {
  await renderApp({ entitlement: 'lifetime' });
  await openTab('Settings');
  jest.replaceProperty(Platform, 'OS', platform);

  await pressButton(/^Widgets/);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('shows the locked state when Pro expires on the page', async () => {
  const { store } = getRuntime(await openWidgets());

  await runAndSettle(() =>
    store.dispatch(updateSettings({ proEntitlement: 'none' })),
  );

  expect(screen.getByRole('button', { name: 'Go Pro' })).toBeEnabled();
  expect(screen.queryByText('Not logged')).not.toBeOnTheScreen();
});
