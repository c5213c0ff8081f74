import { screen } from '@testing-library/react-native';

import { buildEvent } from '../builders';
import { createTestServices } from '../createTestServices';
import { readStoredRow } from '../readStoredRow';
import {
  launchApp,
  openTab,
  pressButton,
  pressControl,
  restartApp,
  runAndSettle,
  typeText,
} from '../renderApp';

const LOCKED_DEVICE = { events: [buildEvent()], settings: { appLockOn: true } };
const ON = { keychain: true, privacyScreen: true, records: true };
const OFF = { keychain: false, privacyScreen: false, records: false };

const queryLockScreen = () => screen.queryByText('Daykeep is locked');
const getSwitch = () => screen.getByRole('switch', { name: 'App lock' });

function readLockSetting(services) {
  return {
    keychain: services.secureStorage.items.get('appLockOn') === 'true',
    privacyScreen: services.privacyScreen.isEnabled,
    records: readStoredRow(services, 'settings').appLockOn,
  };
}

async function launchWithResult(services, result) {
  services.authenticator.result = result;
  await launchApp(services);
}

describe('the switch', () => {
  test.each([
    [false, 'success', ON],
    [false, 'cancelled', OFF],
    [true, 'success', OFF],
    [true, 'failed', ON],
  ])(
    'from %s with result %s stores %j',
    async (appLockOn, result, expected) => {
      const services = createTestServices({ settings: { appLockOn } });
      await launchApp(services);
      await openTab('Settings');
      services.authenticator.result = result;

      await pressControl('switch', 'App lock');

      expect(readLockSetting(services)).toEqual(expected);
    },
  );

  test('is disabled with a message until a passcode is set', async () => {
    const services = createTestServices();
    await launchApp(services);
    services.authenticator.isPasscodeSet = false;
    await openTab('Settings');
    expect(getSwitch()).toBeDisabled();
    expect(screen.getByText('This phone has no passcode')).toBeVisible();

    services.authenticator.isPasscodeSet = true;
    await runAndSettle(() => services.lifecycle.setState('active'));
    expect(getSwitch()).toBeEnabled();
  });
});

test.each([
  ['cancelled', /Still locked/],
  ['failed', 'That did not work'],
  ['lockedOut', 'Too many tries'],
])('explains a %s prompt and offers a retry', async (result, message) => {
  const services = createTestServices(LOCKED_DEVICE);
  await launchWithResult(services, result);
  expect(screen.getByText(message)).toBeVisible();

  services.authenticator.result = 'success';
  await pressButton('Unlock');
  expect(queryLockScreen()).toBeNull();
});

test('opens with the passcode after re-enrollment invalidated the keychain', async () => {
  const services = createTestServices(LOCKED_DEVICE);
  services.secureStorage.failsReads = true;
  services.secureStorage.failsWrites = true;

  await launchWithResult(services, 'success');

  expect(screen.getAllByText(/Review hearing/)[0]).toBeVisible();
});

async function launchWithoutPasscode() {
  const services = createTestServices(LOCKED_DEVICE);
  services.authenticator.isPasscodeSet = false;
  await launchWithResult(services, 'failed');
  return services;
}

describe('with the device passcode removed', () => {
  test('opens with a notice', async () => {
    await launchWithoutPasscode();

    expect(screen.getByText('App lock is paused')).toBeVisible();
    expect(screen.getAllByText(/Review hearing/)[0]).toBeVisible();
  });

  test('locks again once a passcode is set', async () => {
    const services = await launchWithoutPasscode();

    services.authenticator.isPasscodeSet = true;
    await restartApp(services);

    expect(queryLockScreen()).toBeVisible();
  });

  test('lets the lock be turned off', async () => {
    const services = await launchWithoutPasscode();
    await openTab('Settings');

    await pressControl('switch', 'App lock');

    expect(readLockSetting(services)).toEqual(OFF);
  });
});

test('stays locked when the passcode check rejects', async () => {
  const services = createTestServices(LOCKED_DEVICE);
  services.authenticator.hasPasscode = () => Promise.reject(new Error('Busy.'));

  await launchWithResult(services, 'cancelled');

  expect(queryLockScreen()).toBeVisible();
});

describe('the two copies of the setting', () => {
  test('lock when the keychain is unreadable', async () => {
    const services = createTestServices(LOCKED_DEVICE);
    services.secureStorage.failsReads = true;

    await launchWithResult(services, 'cancelled');

    expect(queryLockScreen()).toBeVisible();
  });

  test('lock, and are made equal, when only the keychain says locked', async () => {
    const services = createTestServices();
    services.secureStorage.items.set('appLockOn', 'true');

    await launchWithResult(services, 'cancelled');

    expect(queryLockScreen()).toBeVisible();
    expect(readLockSetting(services)).toEqual(ON);
  });

  test('open first-run setup when the keychain item outlived an uninstall', async () => {
    const services = createTestServices({ isFreshInstall: true });
    services.secureStorage.items.set('appLockOn', 'true');

    await launchWithResult(services, 'cancelled');

    expect(screen.getByRole('button', { name: 'Get started' })).toBeVisible();
    expect(readLockSetting(services)).toEqual(OFF);
  });

  test('are cleared by Delete all data', async () => {
    const services = createTestServices(LOCKED_DEVICE);
    await launchApp(services);
    await openTab('Settings');
    await pressButton(/^Delete all data/);
    await typeText('Type DELETE to confirm', 'DELETE');

    await pressButton('Delete all data');

    expect(readLockSetting(services)).toEqual(OFF);
  });
});
