import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import { registerNotificationHandler } from '@/store/reminders/notificationHandler';
import { getRuntime } from '@/store/runtime';

import type { FakeServices } from '../dev/createFakeServices';
import { createTestServices, type TestDevice } from './createTestServices';

type Name = RegExp | string;

// Animation and toast timers fire only when a test advances them.
beforeEach(() => {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
});

/** Runs `change`, then lets the promises that it started settle. */
export async function runAndSettle(change: () => unknown = () => undefined) {
  await act(async () => {
    await change();
    await new Promise((resolve) => setImmediate(resolve));
  });
}

/** Launches the real store and navigator on `services`. */
export async function launchApp(services: FakeServices) {
  registerNotificationHandler(services);
  render(<App services={services} />);
  await runAndSettle();
}

export async function renderApp(device?: TestDevice) {
  const services = createTestServices(device);
  await launchApp(services);
  return services;
}

/** Ends the process without warning and launches it again. */
export async function restartApp(services: FakeServices) {
  screen.unmount();
  getRuntime(services).stop();
  await launchApp(services);
}

export async function pressControl(role: string, name: Name) {
  const control = screen.getByRole(role, { name });
  await runAndSettle(() => {
    fireEvent.press(control);
  });
}

export async function pressButton(name: Name) {
  await pressControl('button', name);
}

export async function chooseOption(name: Name) {
  await pressControl('radio', name);
}

export async function openTab(name: string) {
  // Jest runs as iOS, where a tab is a button. The tab bar follows the screen.
  const tab = screen.getAllByRole('button', { name }).at(-1);
  await runAndSettle(() => {
    fireEvent.press(tab);
  });
}

export async function typeText(label: Name, text: string) {
  const input = screen.getByLabelText(label);
  await runAndSettle(() => {
    fireEvent.changeText(input, text);
  });
}
