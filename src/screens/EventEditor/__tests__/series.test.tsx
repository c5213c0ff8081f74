import { screen } from '@testing-library/react-native';

import { buildEvent } from '../../../../test/builders';
import { readStoredRow } from '../../../../test/readStoredRow';
import {
  chooseOption,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../../../../test/renderApp';
import { openNewEditor, openTimelineRow } from '../../../../test/userFlows';

const readEvents = (services) => readStoredRow(services, 'events').items;

const SERIES = [
  ['2027-01-07', 'attended'],
  ['2027-01-14', 'scheduled'],
  ['2027-01-21', 'cancelled'],
  ['2027-01-28', 'scheduled'],
].map(([date, status]) =>
  buildEvent({
    frequency: 'weekly',
    id: date,
    seriesId: 'series',
    startsAt: `${date}T18:00`,
    status,
    title: 'Group',
  }),
);

async function startWeeklySeries(device) {
  const services = await renderApp(device);
  await openNewEditor('Event');
  await typeText('Date', '1/14/2027');
  await typeText('Time', '6pm');
  await pressButton(/^Repeat,/);
  await chooseOption('Weekly');
  return services;
}

async function openJanuary14() {
  const services = await renderApp({ events: SERIES });
  await openTimelineRow(/^Group, Thu, Jan 14/);
  return services;
}

describe('a new series', () => {
  test('previews its count and last date, by default up to the term’s end', async () => {
    await startWeeklySeries({ profile: { endDate: '2027-02-06' } });
    expect(
      screen.getByText('Weekly · 4 times, last on Thu, Feb 4, 2027'),
    ).toBeVisible();
  });

  test('stores an event on each chosen weekday under one seriesId', async () => {
    const services = await startWeeklySeries();
    await pressControl('checkbox', 'Monday');
    await typeText('Repeat until', '1/21/2027');
    await pressButton('Save');
    const [{ seriesId }] = readEvents(services);
    expect(readEvents(services)).toMatchObject([
      { seriesId: expect.any(String), startsAt: '2027-01-14T18:00' },
      { seriesId, startsAt: '2027-01-18T18:00' },
      { seriesId, startsAt: '2027-01-21T18:00' },
    ]);
  });

  test('keeps the notes on the first occurrence only', async () => {
    const services = await startWeeklySeries();
    await typeText('Repeat until', '1/21/2027');
    await typeText('Notes', 'Bring the intake form');
    await pressButton('Save');
    expect(readEvents(services).map(({ notes }) => notes)).toEqual([
      'Bring the intake form',
      null,
    ]);
  });

  test('refuses more than 520 occurrences and names the last possible date', async () => {
    await startWeeklySeries();
    await typeText('Repeat until', '1/1/2040');
    expect(screen.getByRole('alert')).toHaveTextContent(
      'An event can repeat up to 520 times. End it by Dec 25, 2036.',
    );
  });

  test('shortened after a failed write leaves no extra occurrences', async () => {
    const services = await startWeeklySeries();
    services.storage.failsWrites = true;
    await pressButton('Save');
    services.storage.failsWrites = false;
    await typeText('Repeat until', '1/21/2027');
    await pressButton('Save');
    expect(readEvents(services)).toHaveLength(2);
  });
});

test.each([
  ['This one', ['Group', 'Evening', 'Group', 'Group']],
  ['This and later ones', ['Group', 'Evening', 'Evening', 'Evening']],
])('a new title for "%s" gives %j', async (scope, titles) => {
  const services = await openJanuary14();
  await typeText('Title', 'Evening');
  await pressButton('Save');
  await pressButton(scope);
  expect(readEvents(services).map(({ title }) => title)).toEqual(titles);
});

test('a status change applies to one occurrence without a question', async () => {
  const services = await openJanuary14();
  await chooseOption('Cancelled');
  await pressButton('Save');
  expect(readEvents(services).map(({ status }) => status)).toEqual([
    'attended',
    'cancelled',
    'cancelled',
    'scheduled',
  ]);
});

test.each([
  ['This one', ['2027-01-07', '2027-01-21', '2027-01-28']],
  ['This and later ones', ['2027-01-07', '2027-01-21']],
])('deleting "%s" leaves %j', async (scope, ids) => {
  const services = await openJanuary14();
  await pressButton('Delete');
  await pressButton(scope);
  expect(readEvents(services).map(({ id }) => id)).toEqual(ids);
});

test('the last occurrence says that it is the last', async () => {
  await renderApp({ events: SERIES });
  await openTimelineRow(/^Group, Thu, Jan 28 · 6:00 PM · Last in the series/);
  expect(screen.getByText('This is the last one in the series')).toBeVisible();
});
