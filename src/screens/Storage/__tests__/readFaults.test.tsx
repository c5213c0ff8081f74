import { screen } from '@testing-library/react-native';

import { buildCall, buildEvent } from '../../../../test/builders';
import { createTestServices } from '../../../../test/createTestServices';
import {
  launchApp,
  pressButton,
  restartApp,
  runAndSettle,
} from '../../../../test/renderApp';

const EVENTS_KEY = 'daykeep/rows/events';

function createServicesWithRecords() {
  return createTestServices({
    calls: [buildCall({ outcome: 'tested' })],
    events: [buildEvent()],
  });
}

async function quarantineFromRecoveryScreen() {
  await pressButton('Try again');
  await pressButton('Open my other records');
  await pressButton('Set aside and open');
}

async function launchWithSlowRead() {
  const services = createServicesWithRecords();
  services.storage.readDelay = new Promise((resolve) =>
    setTimeout(resolve, 6000),
  );
  await launchApp(services);
}

describe('a read that takes 6 seconds', () => {
  test('shows the loading screen meanwhile', async () => {
    await launchWithSlowRead();
    await runAndSettle(() => jest.advanceTimersByTime(5999));
    expect(screen.getByText('Opening Daykeep')).toBeVisible();
  });

  test('then opens the records', async () => {
    await launchWithSlowRead();
    await runAndSettle(() => jest.advanceTimersByTime(6000));
    expect(screen.getByText('Review hearing')).toBeVisible();
  });
});

describe.each([
  ['every read rejects', (storage) => (storage.failsReads = true)],
  ['one read rejects', (storage) => storage.unreadableKeys.add(EVENTS_KEY)],
  ['a row is empty', (storage) => storage.items.set(EVENTS_KEY, '')],
  [
    'a row is truncated',
    (storage) => storage.items.set(EVENTS_KEY, '{"data":{"items":[{"id"'),
  ],
  [
    'a row has no migration path',
    (storage) => storage.items.set(EVENTS_KEY, '{"data":{},"version":0}'),
  ],
])('when %s', (_fault, applyFault) => {
  async function launchWithFault() {
    const services = createServicesWithRecords();
    applyFault(services.storage);
    await launchApp(services);
    return services;
  }

  test('the recovery screen opens', async () => {
    await launchWithFault();
    expect(
      screen.getByRole('heading', { name: 'Your records did not open' }),
    ).toBeVisible();
  });

  test('nothing is written, even after Try again', async () => {
    const services = await launchWithFault();
    await pressButton('Try again');
    expect(services.storage.writeCount).toBe(0);
  });
});

test('Try again opens the records once reads succeed', async () => {
  const services = createServicesWithRecords();
  services.storage.failsReads = true;
  await launchApp(services);
  services.storage.failsReads = false;
  await pressButton('Try again');
  expect(screen.getByText('Review hearing')).toBeVisible();
});

test('quarantine is not offered when every read rejects', async () => {
  const services = createServicesWithRecords();
  services.storage.failsReads = true;
  await launchApp(services);
  await pressButton('Try again');
  expect(
    screen.queryByRole('button', { name: 'Open my other records' }),
  ).toBeNull();
});

describe('a row that stays corrupt', () => {
  async function launchWithCorruptRow(key = EVENTS_KEY) {
    const services = createServicesWithRecords();
    services.storage.items.set(key, '{"data":{"ite');
    await launchApp(services);
    return services;
  }

  test('the confirmation names the records and reminders affected', async () => {
    await launchWithCorruptRow();
    await pressButton('Try again');
    await pressButton('Open my other records');
    expect(
      screen.getByText(
        /your events will no longer show\. Reminders for those events will stop/,
      ),
    ).toBeVisible();
  });

  test('its bytes move to a quarantine key', async () => {
    const { storage } = await launchWithCorruptRow();
    await quarantineFromRecoveryScreen();
    const key = [...storage.items.keys()].find((name) =>
      name.startsWith('daykeep/quarantine/events/'),
    );
    expect(storage.items.get(key)).toBe('{"data":{"ite');
  });

  test.each([EVENTS_KEY, 'daykeep/rows/profile'])(
    'the other records open without %s',
    async (key) => {
      await launchWithCorruptRow(key);
      await quarantineFromRecoveryScreen();
      expect(screen.getByRole('heading', { name: 'Tested' })).toBeVisible();
    },
  );

  test('its bytes stay in place when the quarantine write fails', async () => {
    const { storage } = await launchWithCorruptRow();
    storage.failsWrites = true;
    await quarantineFromRecoveryScreen();
    expect(storage.items.get(EVENTS_KEY)).toBe('{"data":{"ite');
  });
});

async function quarantineUnreadableRow() {
  const services = createServicesWithRecords();
  services.storage.unreadableKeys.add(EVENTS_KEY);
  await launchApp(services);
  await quarantineFromRecoveryScreen();
  return services;
}

describe('a row whose read keeps rejecting', () => {
  test('keeps its bytes', async () => {
    const { storage } = await quarantineUnreadableRow();
    expect(storage.items.get(EVENTS_KEY)).toContain('Review hearing');
  });

  test('no longer blocks later launches', async () => {
    await restartApp(await quarantineUnreadableRow());
    expect(screen.getByRole('heading', { name: 'Tested' })).toBeVisible();
  });
});

test('a newer stored version asks for an update and writes nothing', async () => {
  const services = createServicesWithRecords();
  services.storage.items.set(EVENTS_KEY, '{"data":{},"version":999}');
  await launchApp(services);
  expect(screen.getByRole('heading', { name: 'Update the app' })).toBeVisible();
  expect(services.storage.writeCount).toBe(0);
});
