import { screen } from '@testing-library/react-native';
import { BackHandler, Keyboard, Platform } from 'react-native';

import { buildEvent } from '../builders';
import { createTestServices } from '../createTestServices';
import {
  launchApp,
  pressButton,
  renderApp,
  runAndSettle,
  typeText,
} from '../renderApp';

const LOCKED_DEVICE = { events: [buildEvent()], settings: { appLockOn: true } };
const EVENT_URL = 'daykeep://event/event-1';

const queryLockScreen = () => screen.queryByText('Daykeep is locked');
const queryRecords = (options = {}) =>
  screen.queryAllByText(/Review hearing/, options);

/** The prompt on return is cancelled, and the next one succeeds. */
async function leaveApp(services, whileAway) {
  services.authenticator.result = 'cancelled';
  await runAndSettle(() => services.lifecycle.setState('background'));
  await runAndSettle(whileAway);
  await runAndSettle(() => services.lifecycle.setState('active'));
  services.authenticator.result = 'success';
}

async function leaveAppFor(services, seconds) {
  await leaveApp(services, () => services.clock.advance(seconds * 1000));
}

/** Returns a function that calls the handlers as Android does: latest first. */
function emulateAndroidBack() {
  const handlers = new Set<() => unknown>();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_, handler) => {
      handlers.add(handler);
      return { remove: () => handlers.delete(handler) };
    });
  return () =>
    runAndSettle(() => [...handlers].reverse().some((handler) => handler()));
}

afterEach(() => {
  jest.restoreAllMocks();
});

test('acceptance check 10: after 2 min in background no data is visible until unlocked', async () => {
  const services = createTestServices(LOCKED_DEVICE);
  await launchApp(services);

  await leaveAppFor(services, 120);
  expect(queryLockScreen()).toBeVisible();
  expect(queryRecords()).toEqual([]);
  expect(queryRecords({ includeHiddenElements: true })[0]).not.toBeVisible();

  await pressButton('Unlock');
  expect(queryLockScreen()).toBeNull();
  expect(queryRecords()[0]).toBeVisible();
});

describe('the timeout', () => {
  test.each([
    [59, false],
    [60, true],
  ])(
    'after %i s in background sets locked to %s',
    async (seconds, expected) => {
      await leaveAppFor(await renderApp(LOCKED_DEVICE), seconds);

      expect(queryLockScreen() !== null).toBe(expected);
      expect(queryRecords().length === 0).toBe(expected);
    },
  );

  test('locks when the clock is set back in background', async () => {
    const services = createTestServices(LOCKED_DEVICE);
    await launchApp(services);

    await leaveApp(services, () =>
      services.clock.setLocalTime('2027-01-12T06:00'),
    );

    expect(queryLockScreen()).toBeVisible();
  });

  test('does not apply with the lock off', async () => {
    await leaveAppFor(await renderApp({ events: [buildEvent()] }), 120);

    expect(queryRecords()[0]).toBeVisible();
  });

  test('does not run while the app is only inactive', async () => {
    const { authenticator, clock, lifecycle } = await renderApp(LOCKED_DEVICE);

    await runAndSettle(() => {
      lifecycle.setState('inactive');
      clock.advance(120_000);
      lifecycle.setState('active');
    });

    expect(authenticator.promptCount).toBe(1);
  });
});

test('hides the records and dismisses the keyboard on entering background', async () => {
  const { lifecycle } = await renderApp(LOCKED_DEVICE);
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await runAndSettle(() => lifecycle.setState('background'));

  expect(queryRecords()).toEqual([]);
  expect(dismissKeyboard).toHaveBeenCalled();
});

describe('a link', () => {
  test('that launches the app mounts no record until unlocked', async () => {
    const services = createTestServices(LOCKED_DEVICE);
    services.linkOpener.initialUrl = EVENT_URL;
    services.authenticator.result = 'cancelled';

    await launchApp(services);
    expect(queryLockScreen()).toBeVisible();
    expect(JSON.stringify(screen.toJSON())).not.toContain('Review hearing');

    services.authenticator.result = 'success';
    await pressButton('Unlock');
    expect(screen.getByDisplayValue('Review hearing')).toBeVisible();
  });

  test('opens its sheet only after the unlock', async () => {
    const services = createTestServices(LOCKED_DEVICE);
    await launchApp(services);
    await leaveAppFor(services, 120);

    await runAndSettle(() =>
      services.linkOpener.incomingUrls.emit('daykeep://log-call'),
    );
    expect(
      screen.queryByLabelText('Time of call', { includeHiddenElements: true }),
    ).toBeNull();

    await pressButton('Unlock');
    expect(screen.getByLabelText('Time of call')).toBeVisible();
  });
});

async function typeEventDraft(services) {
  await runAndSettle(() => services.linkOpener.incomingUrls.emit(EVENT_URL));
  await typeText('Notes', 'Bring receipts');
}

describe('state behind the lock', () => {
  test('keeps an editor draft', async () => {
    const services = createTestServices(LOCKED_DEVICE);
    await launchApp(services);
    await typeEventDraft(services);

    await leaveAppFor(services, 120);
    expect(screen.queryByDisplayValue('Bring receipts')).toBeNull();

    await pressButton('Unlock');
    expect(screen.getByDisplayValue('Bring receipts')).toBeVisible();
  });

  test('keeps an open dialog', async () => {
    const services = createTestServices(LOCKED_DEVICE);
    await launchApp(services);
    await typeEventDraft(services);
    await pressButton('Back');

    await leaveAppFor(services, 120);
    expect(screen.getAllByRole('button')).toHaveLength(1);

    await pressButton('Unlock');
    expect(screen.getByRole('heading', { name: /Discard/ })).toBeVisible();
  });

  test('keeps an open sheet when Android Back is pressed', async () => {
    const pressBack = emulateAndroidBack();
    const services = createTestServices(LOCKED_DEVICE);
    await launchApp(services);
    await pressButton('Log call');

    await leaveAppFor(services, 120);
    await pressBack();
    expect(queryLockScreen()).toBeVisible();
    expect(screen.queryByLabelText('Time of call')).toBeNull();

    await pressButton('Unlock');
    expect(screen.getByLabelText('Time of call')).toBeVisible();
  });
});

describe("70 s on Android's passcode screen", () => {
  test.each([
    ['success', 'before', false],
    ['success', 'after', false],
    ['cancelled', 'before', true],
    ['cancelled', 'after', true],
  ])(
    'with result %s %s the return opens no second prompt',
    async (result, order, expectedLocked) => {
      const services = createTestServices(LOCKED_DEVICE);
      const { authenticator, clock, lifecycle } = services;
      authenticator.defersNextPrompt = true;
      await launchApp(services);
      await runAndSettle(() => lifecycle.setState('background'));
      await runAndSettle(() => clock.advance(70_000));

      const steps = [
        () => authenticator.answerPrompt(result),
        () => lifecycle.setState('active'),
      ];
      for (const step of order === 'before' ? steps : steps.reverse()) {
        await runAndSettle(step);
      }

      expect(authenticator.promptCount).toBe(1);
      expect(queryLockScreen() !== null).toBe(expectedLocked);
    },
  );
});
