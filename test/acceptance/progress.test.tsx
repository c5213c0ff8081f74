import { screen } from '@testing-library/react-native';

import { buildCall } from '../builders';
import {
  chooseOption,
  openTab,
  pressButton,
  renderApp,
  typeText,
} from '../renderApp';

async function addServiceHours(hours: string) {
  await pressButton('Add');
  await pressButton(/^Service hours/);
  await typeText('Hours', hours);
  await pressButton('Save');
}

test('acceptance check 1: a two-year term is at 50 percent after one year', async () => {
  await renderApp({ isFreshInstall: true, now: '2025-01-01T09:00' });
  await pressButton('Get started');
  await typeText('Start date', '2024-01-01');
  await typeText('End date', '2026-01-01');
  await pressButton('Finish');

  await openTab('Progress');

  expect(screen.getByRole('progressbar', { name: 'Term' })).toHaveTextContent(
    '50%',
  );
  expect(screen.getByText('365 days left')).toBeVisible();
});

test('acceptance check 6: entries of 2.5 and 4 hours read 6.5 / 100', async () => {
  await renderApp({ profile: { requiredServiceHours: 100 } });
  await openTab('Timeline');
  await addServiceHours('2.5');
  await addServiceHours('4');

  await openTab('Progress');

  expect(screen.getByText('6.5 / 100')).toBeVisible();
});

test('acceptance check 9: the streak skips an excused day and a missed call resets it', async () => {
  await renderApp({
    calls: [
      buildCall({ date: '2027-01-08', outcome: 'tested' }),
      buildCall({ date: '2027-01-09', outcome: 'tested' }),
      buildCall({ date: '2027-01-10', outcome: 'excused' }),
      buildCall({ date: '2027-01-11', outcome: 'tested' }),
    ],
    entitlement: 'lifetime',
  });
  await openTab('Progress');
  expect(screen.getByLabelText(/^Tested-on-time streak: 3\./)).toBeVisible();

  await openTab('Today');
  await pressButton('Log call');
  await chooseOption('Missed');
  await pressButton('Save');

  await openTab('Progress');
  expect(screen.getByLabelText(/^Tested-on-time streak: 0\./)).toBeVisible();
});
