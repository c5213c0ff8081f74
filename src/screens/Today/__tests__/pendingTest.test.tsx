import { screen } from '@testing-library/react-native';

import { buildCall } from '../../../../test/builders';
import { readStoredRow } from '../../../../test/readStoredRow';
import {
  chooseOption,
  pressButton,
  renderApp,
  typeText,
} from '../../../../test/renderApp';
import { logCall } from '../../../../test/userFlows';

const DUE_TODAY = {
  callDate: '2027-01-12',
  createdAt: '2027-01-12T06:10',
  dueAt: '2027-01-12T17:00',
  note: null,
};
const CALLED_YESTERDAY = {
  ...DUE_TODAY,
  callDate: '2027-01-11',
  createdAt: '2027-01-11T20:00',
};

async function addPendingTest(time) {
  await pressButton('I have to test');
  await typeText('Test by', time);
  await pressButton('Save');
}

test('a pending test shows its due time and countdown', async () => {
  await renderApp();
  await addPendingTest('5pm');
  expect(
    screen.getByRole('heading', { name: 'Test by 5:00 PM' }),
  ).toBeVisible();
  expect(screen.getByText('10 hours left')).toBeVisible();
});

test('a pending test can be due tomorrow', async () => {
  const services = await renderApp();
  await pressButton('I have to test');
  await chooseOption('Tomorrow');
  await typeText('Test by', '6am');
  await pressButton('Save');
  expect(readStoredRow(services, 'calls').pendingTests).toMatchObject([
    { dueAt: '2027-01-13T06:00' },
  ]);
});

test('a due time that has passed is refused', async () => {
  await renderApp();
  await pressButton('I have to test');
  await typeText('Test by', '6am');
  expect(screen.getByRole('alert')).toHaveTextContent(
    'That time has passed. Choose a later time or day.',
  );
});

test('the last used due time is the default', async () => {
  await renderApp();
  await addPendingTest('4:30 pm');
  await pressButton('I tested');
  await pressButton('I have to test');
  expect(screen.getByLabelText('Test by')).toHaveDisplayValue('4:30');
});

test('creating a pending test clears the outcome of that date', async () => {
  const services = await renderApp({ calls: [buildCall()] });
  await addPendingTest('5pm');
  expect(readStoredRow(services, 'calls').byDate).toEqual({});
});

test('the note of a cleared outcome carries over to the final outcome', async () => {
  const services = await renderApp({
    calls: [buildCall({ note: 'Confirmation 4471' })],
  });
  await addPendingTest('5pm');
  await pressButton('I tested');
  expect(readStoredRow(services, 'calls').byDate['2027-01-12'].note).toBe(
    'Confirmation 4471',
  );
});

test('I tested logs the date of the call, not the due date', async () => {
  const services = await renderApp({ pendingTests: [CALLED_YESTERDAY] });
  await pressButton('I tested');
  expect(readStoredRow(services, 'calls')).toMatchObject({
    byDate: { '2027-01-11': { calledAt: '20:00', outcome: 'tested' } },
    pendingTests: [],
  });
});

test('any logged outcome ends the pending test', async () => {
  const services = await renderApp({ pendingTests: [DUE_TODAY] });
  await logCall('Excused');
  expect(readStoredRow(services, 'calls').pendingTests).toEqual([]);
});

test('yesterday’s pending test does not replace today’s call card', async () => {
  await renderApp({ pendingTests: [CALLED_YESTERDAY] });
  expect(
    screen.getByRole('heading', { name: 'Test by 5:00 PM' }),
  ).toBeVisible();
  expect(screen.getByRole('heading', { name: 'Not logged' })).toBeVisible();
});

test('an overdue test asks what happened and logs nothing by itself', async () => {
  const services = await renderApp({
    now: '2027-01-15T09:00',
    pendingTests: [DUE_TODAY],
  });
  expect(screen.getByRole('heading', { name: 'What happened?' })).toBeVisible();
  expect(readStoredRow(services, 'calls').byDate).toEqual({});
});

test('cancelling removes the pending test without an outcome', async () => {
  const services = await renderApp({ pendingTests: [DUE_TODAY] });
  await pressButton('Cancel test');
  await pressButton('Cancel test');
  expect(readStoredRow(services, 'calls')).toMatchObject({
    byDate: {},
    pendingTests: [],
  });
});

test('a test taken by its due date is not recorded as a backfill', async () => {
  const services = await renderApp({ pendingTests: [CALLED_YESTERDAY] });
  await pressButton('I tested');
  expect(readStoredRow(services, 'calls').byDate['2027-01-11'].createdAt).toBe(
    '2027-01-11T20:00',
  );
});
