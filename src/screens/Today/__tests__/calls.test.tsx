import { screen } from '@testing-library/react-native';

import { buildCall, buildEvent } from '../../../../test/builders';
import { readStoredRow } from '../../../../test/readStoredRow';
import {
  chooseOption,
  pressButton,
  renderApp,
  runAndSettle,
  typeText,
} from '../../../../test/renderApp';
import { logCall } from '../../../../test/userFlows';

const readCalls = (services) => readStoredRow(services, 'calls').byDate;

test('Not called logs today in one tap', async () => {
  const services = await renderApp();
  await pressButton('Not called');
  expect(readCalls(services)['2027-01-12']).toMatchObject({
    calledAt: '06:42',
    outcome: 'notCalled',
  });
});

test('Undo removes the one-tap entry', async () => {
  const services = await renderApp();
  await pressButton('Not called');
  await pressButton('Undo');
  expect(readCalls(services)).toEqual({});
});

test('a call at 21:30 in Los Angeles is stored on its local date', async () => {
  const services = await renderApp({
    now: '2027-01-12T21:30',
    timeZone: 'America/Los_Angeles',
  });
  await logCall('Tested');
  expect(Object.keys(readCalls(services))).toEqual(['2027-01-12']);
});

async function saveAcrossMidnight() {
  const services = await renderApp({ now: '2027-01-12T23:59' });
  await pressButton('Log call');
  await chooseOption('Tested');
  await runAndSettle(() => services.clock.advance(120_000));
  await pressButton('Save');
  return services;
}

describe('a sheet opened at 23:59 and saved at 00:01', () => {
  test('writes the date on which it opened', async () => {
    expect(Object.keys(readCalls(await saveAcrossMidnight()))).toEqual([
      '2027-01-12',
    ]);
  });

  test('leaves the new day not logged', async () => {
    await saveAcrossMidnight();
    expect(screen.getByRole('heading', { name: 'January 13' })).toBeVisible();
    expect(screen.getByRole('heading', { name: 'Not logged' })).toBeVisible();
  });
});

test('a backfill from the strip has no time of call and records when it was entered', async () => {
  const services = await renderApp();
  await pressButton('Saturday, January 9, Not logged');
  await chooseOption('Excused');
  await pressButton('Save');
  expect(readCalls(services)['2027-01-09']).toMatchObject({
    calledAt: null,
    createdAt: '2027-01-12T06:42',
  });
});

test('a correction keeps createdAt', async () => {
  const services = await renderApp({
    calls: [buildCall({ date: '2027-01-11' })],
  });
  await pressButton('Monday, January 11, Not called');
  await chooseOption('Tested');
  await pressButton('Save');
  expect(readCalls(services)['2027-01-11']).toEqual(
    buildCall({ date: '2027-01-11', outcome: 'tested' }),
  );
});

test('a recent call is deleted after confirmation', async () => {
  const services = await renderApp({
    calls: [buildCall({ date: '2027-01-11' })],
  });
  await pressButton('Monday, January 11, Not called');
  await pressButton('Delete');
  await pressButton('Delete');
  expect(readCalls(services)).toEqual({});
});

test('closing the sheet with a typed note asks first and keeps the note', async () => {
  await renderApp();
  await pressButton('Log call');
  await typeText('Note', 'Confirmation 4471');
  await pressButton('Close');
  await pressButton('Keep editing');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Confirmation 4471');
});

test('Call line dials the stored number', async () => {
  const services = await renderApp({
    profile: { testLinePhone: '(555) 010-0199' },
  });
  await pressButton('Call line');
  expect(services.linkOpener.openedUrls).toEqual(['tel:5550100199']);
});

test('the test line note shows on the call card', async () => {
  await renderApp({ profile: { testLineNote: 'PIN 4471' } });
  expect(screen.getByText('PIN 4471')).toBeVisible();
});

test('a day outside the call days is not reported as not logged', async () => {
  await renderApp({
    profile: {
      callWeekdaysChanges: [{ effectiveDate: '2027-01-01', weekdays: [1] }],
    },
  });
  expect(screen.getByRole('heading', { name: 'No call today' })).toBeVisible();
});

test('without a test line Today has the next deadline and no call card', async () => {
  await renderApp({
    events: [buildEvent()],
    profile: {
      callWeekdaysChanges: [{ effectiveDate: '2027-01-01', weekdays: [] }],
    },
  });
  expect(screen.getByText('In 10 days')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Log call' })).toBeNull();
});

test('a log-call link opens the sheet', async () => {
  const services = await renderApp();
  await runAndSettle(() =>
    services.linkOpener.incomingUrls.emit('daykeep://log-call'),
  );
  expect(screen.getByRole('heading', { name: 'Log call' })).toBeVisible();
});
