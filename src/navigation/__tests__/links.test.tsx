import { screen } from '@testing-library/react-native';

import { buildEvent } from '../../../test/builders';
import {
  pressButton,
  renderApp,
  runAndSettle,
  typeText,
} from '../../../test/renderApp';

const EVENTS = [
  buildEvent({ id: 'first', startsAt: '2027-01-14T09:00', title: 'First' }),
  buildEvent({ id: 'second', startsAt: '2027-01-21T09:00', title: 'Second' }),
];

function openUrl(services, url) {
  return runAndSettle(() => services.linkOpener.incomingUrls.emit(url));
}

async function openFirstEvent() {
  const services = await renderApp({ events: EVENTS });
  await openUrl(services, 'daykeep://event/first');
  return services;
}

test('a second log-call link does not open a second sheet', async () => {
  const services = await renderApp();
  await openUrl(services, 'daykeep://log-call');
  await openUrl(services, 'daykeep://log-call');
  await pressButton('Close');
  expect(screen.queryByLabelText('Time of call')).toBeNull();
});

test('an event link waits until the open dialog is answered', async () => {
  const services = await openFirstEvent();
  await pressButton('Delete');
  await openUrl(services, 'daykeep://event/second');
  expect(
    screen.queryByDisplayValue('Second', { includeHiddenElements: true }),
  ).toBeNull();
  await pressButton('Cancel');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Second');
});

test('an event link replaces the open editor', async () => {
  const services = await openFirstEvent();
  await openUrl(services, 'daykeep://event/second');
  await pressButton('Back');
  expect(screen.getByRole('heading', { name: 'January 12' })).toBeVisible();
});

test('an event link asks before it discards a draft', async () => {
  const services = await openFirstEvent();
  await typeText('Notes', 'Bring ID');
  await openUrl(services, 'daykeep://event/second');
  await pressButton('Keep editing');
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Bring ID');
});

test('a link to the open event keeps its draft', async () => {
  const services = await openFirstEvent();
  await typeText('Notes', 'Bring ID');
  await openUrl(services, 'daykeep://event/first');
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Bring ID');
});
