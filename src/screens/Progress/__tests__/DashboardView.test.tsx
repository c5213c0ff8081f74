import { screen } from '@testing-library/react-native';

import { EMPTY_PROFILE } from '@/domain/records/profile';

import {
  buildCall,
  buildEvent,
  buildPayment,
  buildServiceEntry,
} from '../../../../test/builders';
import type { TestDevice } from '../../../../test/createTestServices';
import { openTab, renderApp } from '../../../../test/renderApp';

async function openDashboard(device?: TestDevice) {
  await renderApp({ entitlement: 'lifetime', ...device });
  await openTab('Progress');
}

test('all six tracks are shown without any record', async () => {
  await openDashboard();
  for (const title of [
    'Tests',
    'Check-ins',
    'Service hours',
    'Payments',
    'Court dates',
    'Treatment',
  ]) {
    expect(screen.getByText(title)).toBeVisible();
  }
});

test('a payment bar shows the fraction of the amount owed that is paid', async () => {
  await openDashboard({
    payments: [buildPayment({ amountCents: 2500 })],
    profile: { owedCents: { ...EMPTY_PROFILE.owedCents, restitution: 10_000 } },
  });
  expect(
    screen.getByRole('progressbar', { name: 'Restitution' }),
  ).toHaveAccessibilityValue({ now: 25 });
});

test('the tests track counts the calls of every month', async () => {
  await openDashboard({
    calls: [
      buildCall({ date: '2025-06-01', outcome: 'tested' }),
      buildCall({ date: '2027-01-11', outcome: 'tested' }),
    ],
  });
  expect(screen.getByText('2 Tested')).toBeVisible();
});

test('an event track shows its attendance and its next date', async () => {
  await openDashboard({
    events: [
      buildEvent({ id: '1', startsAt: '2026-11-02T09:00', status: 'attended' }),
      buildEvent({ id: '2', startsAt: '2026-12-02T09:00' }),
      buildEvent({ id: '3', startsAt: '2027-01-22T14:00' }),
    ],
  });
  expect(
    screen.getByText(
      '1 attended · 1 not answered\nNext: Fri, Jan 22 · 2:00 PM',
    ),
  ).toBeVisible();
});

test('the check-in streak excludes a future meeting', async () => {
  const meeting = { kind: 'officerMeeting', status: 'attended' } as const;
  await openDashboard({
    events: [
      buildEvent({ ...meeting, id: '1', startsAt: '2027-01-05T09:00' }),
      buildEvent({ ...meeting, id: '2', startsAt: '2027-01-19T09:00' }),
    ],
  });
  expect(screen.getByLabelText(/^Check-ins in a row: 1\./)).toBeVisible();
});

test('each chart bar has its month and exact value as its accessible name', async () => {
  await openDashboard({
    payments: [buildPayment({ amountCents: 125_050, date: '2026-12-31' })],
    serviceEntries: [buildServiceEntry({ date: '2027-01-09', hours: 2.5 })],
  });
  expect(screen.getByLabelText('December 2026: $1,250.50')).toBeVisible();
  expect(screen.getByLabelText('January 2027: 2.5 hours')).toBeVisible();
});
