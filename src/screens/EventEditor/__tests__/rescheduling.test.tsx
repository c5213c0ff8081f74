import { screen } from '@testing-library/react-native';

import { buildEvent } from '../../../../test/builders';
import { readStoredRow } from '../../../../test/readStoredRow';
import {
  chooseOption,
  pressButton,
  renderApp,
  typeText,
} from '../../../../test/renderApp';
import { openTimelineRow } from '../../../../test/userFlows';

const readEvents = (services) => readStoredRow(services, 'events').items;

/** The stored hearing is on January 22 at 2 PM. */
async function rescheduleHearing(date, time, storedStatus = 'scheduled') {
  const services = await renderApp({
    events: [buildEvent({ status: storedStatus })],
  });
  await openTimelineRow(/^Review hearing/);
  await chooseOption('Rescheduled');
  await typeText('New date', date);
  await typeText('New time', time);
  return services;
}

test('correcting the old date keeps the new date', async () => {
  const services = await rescheduleHearing('1/19/2027', '9am');
  await typeText('Date', '1/21/2027');
  await pressButton('Save');
  expect(readEvents(services)).toMatchObject([
    { startsAt: '2027-01-19T09:00', status: 'scheduled' },
    { startsAt: '2027-01-21T14:00', status: 'rescheduled' },
  ]);
});

test.each([
  ['2/19/26', 'This date has passed. Check the day and year.'],
  ['1/22/2027', 'This is the same as the old date and time.'],
])('new date %s is refused with the cause', async (date, error) => {
  await rescheduleHearing(date, '2pm');
  expect(screen.getByRole('alert')).toHaveTextContent(error);
});

test('the reminder row describes the new date', async () => {
  await rescheduleHearing('2/19/2027', '2pm');
  expect(screen.getByText(/^5 reminders, first on Fri, Feb 12/)).toBeVisible();
});

test('choosing Rescheduled again asks for another date', async () => {
  const services = await rescheduleHearing('2/19/2027', '2pm', 'rescheduled');
  await pressButton('Save');
  expect(readEvents(services)).toHaveLength(2);
});

test('correcting the time of a cancelled future event leaves it cancelled', async () => {
  const services = await renderApp({
    events: [buildEvent({ status: 'cancelled' })],
  });
  await openTimelineRow(/^Review hearing/);
  await typeText('Time', '2:30');
  await pressButton('Save');
  expect(readEvents(services)).toMatchObject([
    { startsAt: '2027-01-22T14:30', status: 'cancelled' },
  ]);
});
