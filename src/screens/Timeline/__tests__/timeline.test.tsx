import { screen } from '@testing-library/react-native';

import {
  buildEvent,
  buildPayment,
  buildServiceEntry,
} from '../../../../test/builders';
import { readStoredRow } from '../../../../test/readStoredRow';
import {
  chooseOption,
  openTab,
  pressButton,
  renderApp,
  typeText,
} from '../../../../test/renderApp';
import { openNewEditor, openTimelineRow } from '../../../../test/userFlows';

const RECORDS = {
  payments: [
    buildPayment({ amountCents: 125_000, reference: 'Receipt 20418' }),
  ],
  serviceEntries: [buildServiceEntry({ hours: 2.5 })],
};

async function openTimeline(device = RECORDS) {
  await renderApp(device);
  await openTab('Timeline');
}

test('an empty timeline offers to add an event', async () => {
  await openTimeline({});
  await pressButton('Add an event');
  expect(screen.getByRole('heading', { name: 'New event' })).toBeVisible();
});

test('a month header totals its hours and payments', async () => {
  await openTimeline();
  expect(screen.getByText('2.5 hours · $1,250.00 paid')).toBeVisible();
});

test('a filter chip hides the other kinds', async () => {
  await openTimeline();
  await chooseOption('Hours');
  expect(screen.getByText('Food bank')).toBeVisible();
  expect(screen.queryByText('Restitution')).toBeNull();
});

test('a search hides what does not match', async () => {
  await openTimeline();
  await pressButton('Search');
  await typeText('Search entries', '20418');
  expect(screen.getByText('Restitution')).toBeVisible();
  expect(screen.queryByText('Food bank')).toBeNull();
});

test('folded upcoming events can be shown', async () => {
  const events = [13, 14, 15, 16].map((day) =>
    buildEvent({
      id: String(day),
      startsAt: `2027-01-${day}T09:00`,
      title: `Day ${day}`,
    }),
  );
  await openTimeline({ events });
  await pressButton('Show 1 more');
  expect(screen.getByText('Day 16')).toBeVisible();
});

describe.each([
  ['payments', /^Restitution/],
  ['serviceEntries', /^Food bank/],
])('an entry in %s', (rowName, name) => {
  test('reopens and saves unchanged', async () => {
    const services = await renderApp(RECORDS);
    await openTimelineRow(name);
    await pressButton('Save');
    expect(readStoredRow(services, rowName).items).toEqual(RECORDS[rowName]);
  });

  test('refuses a future date', async () => {
    await renderApp(RECORDS);
    await openTimelineRow(name);
    await typeText('Date', '1/13/2027');
    expect(screen.getByRole('alert')).toHaveTextContent(
      'This date is in the future. Use today or earlier.',
    );
  });

  test('is deleted after confirmation', async () => {
    const services = await renderApp(RECORDS);
    await openTimelineRow(name);
    await pressButton('Delete');
    await pressButton('Delete');
    expect(readStoredRow(services, rowName).items).toEqual([]);
  });
});

test('the stepper adds a quarter hour', async () => {
  await renderApp(RECORDS);
  await openTimelineRow(/^Food bank/);
  await pressButton('Add 15 minutes');
  expect(screen.getByLabelText('Hours')).toHaveDisplayValue('2.75');
});

test('a recent organization is offered while typing', async () => {
  await renderApp(RECORDS);
  await openNewEditor('Service hours');
  await typeText('Organization', 'foo');
  await pressButton('Food bank');
  expect(screen.getByLabelText('Organization')).toHaveDisplayValue('Food bank');
});

test('the amount mask keeps a minus sign for the parser to refuse', async () => {
  await renderApp();
  await openNewEditor('Payment');
  await typeText('Amount', '-5');
  expect(screen.getByRole('alert')).toHaveTextContent(
    'Leave out the minus sign.',
  );
});
