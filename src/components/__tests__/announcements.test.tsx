import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  chooseOption,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../../../test/renderApp';
import { openNewEditor, openSettingsRow } from '../../../test/userFlows';

const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');

beforeEach(() => {
  announce.mockClear();
});

function listAnnouncements() {
  return announce.mock.calls.map(([message]) => message);
}

test('an invalid field announces its error', async () => {
  await renderApp();
  await openNewEditor('Payment');
  await typeText('Amount', '0');
  expect(announce).toHaveBeenLastCalledWith('Enter an amount above $0.');
});

test('an empty required field announces no error', async () => {
  await renderApp();
  await openNewEditor('Payment');
  expect(screen.getByText('Enter an amount.')).toBeOnTheScreen();
  expect(listAnnouncements()).not.toContain('Enter an amount.');
});

test('a confirmation toast is announced', async () => {
  await renderApp();
  await pressButton('Not called');
  expect(listAnnouncements()).toEqual(['Saved']);
});

test('an error toast is announced', async () => {
  const { linkOpener } = await renderApp();
  linkOpener.canOpenUrls = false;
  await openSettingsRow('Support resources');
  await pressButton('Call 988');
  expect(announce).toHaveBeenLastCalledWith(
    'This device cannot make calls. Dial 988 on a phone.',
  );
});

test('a write error is announced once, although two mounted tabs show it', async () => {
  const { storage } = await renderApp();
  await openTab('Settings');
  await openTab('Today');
  storage.failsWrites = true;
  await pressButton('Not called');
  expect(listAnnouncements()).toEqual([
    'Not saved yet. Your phone may be full. Free up space and try again before you close Daykeep.',
  ]);
});

test('the alert of an error notice leaves its button as a separate element', async () => {
  const { storage } = await renderApp();
  storage.failsWrites = true;
  await pressButton('Not called');
  expect(screen.getByRole('alert')).toHaveTextContent(
    /^Not saved yet.*close Daykeep\.$/,
  );
});

test('a warning that a switch causes is announced', async () => {
  const { notifier } = await renderApp();
  notifier.permission = 'denied';
  await openTab('Settings');
  await pressControl('switch', 'Daily call reminder');
  expect(announce).toHaveBeenLastCalledWith(
    'Notifications off. You will not get reminders until you allow notifications for Daykeep.',
  );
});

test('a sheet and a dialog announce their titles', async () => {
  await renderApp();
  await pressButton('Log call');
  await chooseOption('Tested');
  await pressButton('Close');
  expect(listAnnouncements()).toEqual(['Log call', 'Discard changes?']);
});
