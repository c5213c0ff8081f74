import { screen } from '@testing-library/react-native';

import { buildCall } from '../../../../test/builders';
import type { TestDevice } from '../../../../test/createTestServices';
import {
  chooseOption,
  openTab,
  pressButton,
  renderApp,
} from '../../../../test/renderApp';

async function openCalendar(device?: TestDevice) {
  await renderApp({ entitlement: 'lifetime', ...device });
  await openTab('Progress');
  await chooseOption('Calendar');
}

function getButton(name: string) {
  return screen.getByRole('button', { name });
}

test('the accessible name of a day states its outcome', async () => {
  await openCalendar({
    calls: [buildCall({ date: '2027-01-04', outcome: 'missed' })],
  });
  expect(getButton('Monday, January 4, Missed')).toBeVisible();
  expect(getButton('Tuesday, January 5, Not logged')).toBeVisible();
});

test('a day with a pending test is marked and counted as pending', async () => {
  await openCalendar({
    pendingTests: [
      {
        callDate: '2027-01-11',
        createdAt: '2027-01-11T06:10',
        dueAt: '2027-01-12T17:00',
      },
    ],
  });
  expect(getButton('Monday, January 11, Test due')).toBeVisible();
  expect(screen.getByText('1 Test due')).toBeVisible();
});

test('a day outside the call weekdays is not reported as unlogged', async () => {
  await openCalendar({
    profile: {
      callWeekdaysChanges: [{ effectiveDate: '2027-01-01', weekdays: [1, 3] }],
    },
  });
  expect(getButton('Tuesday, January 5, No call')).toBeVisible();
});

test('future days and the next month are disabled', async () => {
  await openCalendar();
  expect(getButton('Tuesday, January 12, Not logged')).toBeEnabled();
  expect(getButton('Wednesday, January 13')).toBeDisabled();
  expect(getButton('Next month')).toBeDisabled();
});

test('the totals count only the displayed month', async () => {
  await openCalendar({
    calls: ['2026-11-30', '2026-12-01', '2026-12-31', '2027-01-01'].map(
      (date) => buildCall({ date, outcome: 'tested' }),
    ),
  });
  await pressButton('Previous month');
  expect(screen.getByText('2 Tested')).toBeVisible();
});

test('"Back to this month" displays the current month', async () => {
  await openCalendar();
  await pressButton('Previous month');
  await pressButton('Back to this month');
  expect(getButton('Tuesday, January 12, Not logged')).toBeVisible();
});

test('a call saved from a day updates that day and the totals', async () => {
  await openCalendar();
  await pressButton('Monday, January 4, Not logged');
  await chooseOption('Excused');
  await pressButton('Save');
  expect(getButton('Monday, January 4, Excused')).toBeVisible();
  expect(screen.getByText('1 Excused')).toBeVisible();
});
