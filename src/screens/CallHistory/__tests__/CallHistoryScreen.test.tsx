import { screen } from '@testing-library/react-native';

import { buildCall } from '../../../../test/builders';
import type { TestDevice } from '../../../../test/createTestServices';
import {
  chooseOption,
  openTab,
  pressButton,
  renderApp,
  runAndSettle,
} from '../../../../test/renderApp';

const CALLS = [
  buildCall({ date: '2027-01-04', outcome: 'missed' }),
  buildCall({ calledAt: '06:15', date: '2026-12-31', outcome: 'tested' }),
];

async function openHistory(device: TestDevice = { calls: CALLS }) {
  const { billing } = await renderApp({ entitlement: 'annual', ...device });
  await openTab('Progress');
  await pressButton('Full call history');
  return { billing };
}

function getRowNames() {
  return screen
    .queryAllByRole('button', { name: /^\w{3}, / })
    .map((row) => row.props.accessibilityLabel);
}

test('calls and pending tests are listed latest first', async () => {
  await openHistory({
    calls: CALLS,
    pendingTests: [
      {
        callDate: '2027-01-02',
        createdAt: '2027-01-02T06:10',
        dueAt: '2027-01-02T17:00',
      },
    ],
  });
  expect(getRowNames()).toEqual([
    'Mon, Jan 4, Missed',
    'Sat, Jan 2, Test due',
    'Thu, Dec 31, 2026, Tested · 6:15 AM',
  ]);
});

test('a filter keeps only the matching calls and their month headers', async () => {
  await openHistory();
  await chooseOption('Missed');
  expect(getRowNames()).toEqual(['Mon, Jan 4, Missed']);
  expect(screen.getByText('January 2027')).toBeVisible();
  expect(screen.queryByText('December 2026')).toBeNull();
});

test('"Show all" clears a filter that has no match', async () => {
  await openHistory();
  await chooseOption('Excused');
  await pressButton('Show all');
  expect(getRowNames()).toHaveLength(2);
});

test('a note is truncated to 80 characters on one line', async () => {
  await openHistory({ calls: [buildCall({ note: `a\n${'🙂'.repeat(90)}` })] });
  expect(getRowNames()).toEqual([
    `Tue, Jan 12, Not called · a ${'🙂'.repeat(78)}…`,
  ]);
});

test('a call edited from its row updates the row', async () => {
  await openHistory();
  await pressButton('Mon, Jan 4, Missed');
  await chooseOption('Excused');
  await pressButton('Save');
  expect(getRowNames()).toContain('Mon, Jan 4, Excused');
});

test('the empty state opens the call sheet for today', async () => {
  await openHistory({ calls: [] });
  await pressButton('Log call');
  await chooseOption('Tested');
  await pressButton('Save');
  expect(getRowNames()).toEqual([
    expect.stringContaining('Tue, Jan 12, Tested'),
  ]);
});

test('an expired plan replaces the list with a link to the paywall', async () => {
  const { billing } = await openHistory();
  await runAndSettle(() => billing.reportEntitlement('none'));
  expect(getRowNames()).toEqual([]);
  expect(screen.getByRole('button', { name: 'Go Pro' })).toBeVisible();
});
