import { screen } from '@testing-library/react-native';

import { buildEvent } from '../../../../test/builders';
import { readStoredRow } from '../../../../test/readStoredRow';
import {
  chooseOption,
  pressButton,
  renderApp,
  runAndSettle,
  typeText,
} from '../../../../test/renderApp';
import { openNewEditor, openTimelineRow } from '../../../../test/userFlows';

const readEvents = (services) => readStoredRow(services, 'events').items;

test('a new event has its kind as title, its zone, and its reminder on', async () => {
  const services = await renderApp();
  await openNewEditor('Event');
  await chooseOption('Court date');
  await typeText('Date', '1/22/2027');
  await typeText('Time', '2:00');
  await chooseOption('PM');
  await pressButton('Save');
  expect(readEvents(services)).toMatchObject([
    {
      remind: true,
      startsAt: '2027-01-22T14:00',
      timeZone: 'America/Chicago',
      title: 'Court date',
    },
  ]);
});

test('a date can be picked from the month grid', async () => {
  await renderApp();
  await openNewEditor('Event');
  await pressButton('Pick date');
  await pressButton('Next month');
  await chooseOption('Monday, February 8');
  expect(screen.getByLabelText('Date')).toHaveDisplayValue('02/08/2027');
});

test.each([
  ['Date', '2/30/2027', 'February 2027 has days 1 to 28.'],
  ['Time', '9:75', 'Minutes go from 00 to 59.'],
  ['Title', 'a'.repeat(81), 'Use 80 characters or fewer. This has 81.'],
])(
  'an invalid %s keeps its text, names the cause and disables Save',
  async (label, text, error) => {
    await renderApp({ events: [buildEvent()] });
    await openTimelineRow(/^Review hearing/);
    await typeText(label, text);
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
    expect(screen.getByRole('alert')).toHaveTextContent(error);
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  },
);

test('a stored event reopens and saves unchanged', async () => {
  const event = buildEvent({
    location: 'Room 4B',
    notes: 'Line 1\nLine 2',
    status: 'cancelled',
    timeZone: 'America/Denver',
  });
  const services = await renderApp({ events: [event] });
  await openTimelineRow(/^Review hearing/);
  await pressButton('Save');
  expect(readEvents(services)).toEqual([event]);
});

test('after a zone change the editor keeps the time and names the original zone', async () => {
  const services = await renderApp({
    events: [buildEvent({ startsAt: '2027-01-22T09:00' })],
  });
  await runAndSettle(() => services.clock.setTimeZone('America/New_York'));
  await openTimelineRow(/^Review hearing, Fri, Jan 22 · 9:00 AM/);
  expect(screen.getByText(/in the America\/Chicago time zone/)).toBeVisible();
});

test('moving an event into the future makes it scheduled again', async () => {
  const services = await renderApp({
    events: [buildEvent({ startsAt: '2027-01-05T09:00', status: 'missed' })],
  });
  await openTimelineRow(/^Review hearing/);
  await typeText('Date', '2/5/2027');
  await pressButton('Save');
  expect(readEvents(services)).toMatchObject([{ status: 'scheduled' }]);
});

test('an event that already has its replacement is not rescheduled twice', async () => {
  const services = await renderApp({
    events: [buildEvent({ status: 'rescheduled' })],
  });
  await openTimelineRow(/^Review hearing/);
  await pressButton('Save');
  expect(readEvents(services)).toHaveLength(1);
});

test('a recent location of the same kind is offered', async () => {
  await renderApp({ events: [buildEvent({ location: 'County Courthouse' })] });
  await openNewEditor('Event');
  await chooseOption('Court date');
  await pressButton('County Courthouse');
  expect(screen.getByLabelText('Location')).toHaveDisplayValue(
    'County Courthouse',
  );
});

test.each([
  ['Delete', 0],
  ['Cancel', 1],
])(
  'answering %s to the delete question leaves %d events',
  async (answer, eventCount) => {
    const services = await renderApp({ events: [buildEvent()] });
    await openTimelineRow(/^Review hearing/);
    await pressButton('Delete');
    await pressButton(answer);
    expect(readEvents(services)).toHaveLength(eventCount);
  },
);

test('leaving with unsaved edits asks first', async () => {
  await renderApp();
  await openNewEditor('Event');
  await typeText('Title', 'Hearing');
  await pressButton('Back');
  expect(
    screen.getByRole('heading', { name: 'Discard changes?' }),
  ).toBeVisible();
});

test('a link to a deleted event says so', async () => {
  const services = await renderApp();
  await runAndSettle(() =>
    services.linkOpener.incomingUrls.emit('daykeep://event/unknown'),
  );
  expect(
    screen.getByRole('heading', { name: 'This event was deleted' }),
  ).toBeVisible();
});
