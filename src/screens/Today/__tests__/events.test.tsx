import { screen } from '@testing-library/react-native';

import { buildEvent } from '../../../../test/builders';
import { readStoredRow } from '../../../../test/readStoredRow';
import {
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../../../../test/renderApp';

const pastHearing = buildEvent({ remind: false, startsAt: '2027-01-11T09:00' });
const readEvents = (services) => readStoredRow(services, 'events').items;

async function enterNewDate() {
  await typeText('New date', '2/8/2027');
  await typeText('New time', '1:30 pm');
  await pressButton('Save');
}

async function rescheduleWithoutDate() {
  await pressButton('Rescheduled');
  await pressControl('switch', 'No new date yet');
  await pressButton('Save');
}

test('Coming up lists the three nearest events', async () => {
  const events = [13, 14, 15, 16].map((day) =>
    buildEvent({
      id: String(day),
      startsAt: `2027-01-${day}T09:00`,
      title: `Day ${day}`,
    }),
  );
  await renderApp({ events });
  expect(
    screen.getAllByText(/^Day \d+$/).map((text) => text.props.children),
  ).toEqual(['Day 13', 'Day 14', 'Day 15']);
});

test('Did you go? answers the most recent past event first', async () => {
  const olderEvent = buildEvent({ id: 'older', startsAt: '2027-01-04T09:00' });
  const services = await renderApp({ events: [olderEvent, pastHearing] });
  await pressButton('Attended');
  expect(readEvents(services).map(({ status }) => status)).toEqual([
    'scheduled',
    'attended',
  ]);
});

test('a double tap answers only one event', async () => {
  const olderEvent = buildEvent({ id: 'older', startsAt: '2027-01-04T09:00' });
  const services = await renderApp({ events: [olderEvent, pastHearing] });
  await pressButton('Missed');
  await pressButton('Missed');
  expect(readEvents(services)[0].status).toBe('scheduled');
});

test('a report deadline offers Submitted in place of Attended', async () => {
  const services = await renderApp({
    events: [{ ...pastHearing, kind: 'reportDeadline' }],
  });
  await pressButton('Submitted');
  expect(readEvents(services)).toMatchObject([{ status: 'attended' }]);
});

test('rescheduling keeps the old event and adds a scheduled one with reminders', async () => {
  const services = await renderApp({ events: [pastHearing] });
  await pressButton('Rescheduled');
  await enterNewDate();
  expect(readEvents(services)).toMatchObject([
    { startsAt: '2027-01-11T09:00', status: 'rescheduled' },
    {
      remind: true,
      startsAt: '2027-02-08T13:30',
      status: 'scheduled',
      title: 'Review hearing',
    },
  ]);
});

test('Today keeps asking when the new date is not known', async () => {
  await renderApp({ events: [pastHearing] });
  await rescheduleWithoutDate();
  expect(
    screen.getByRole('heading', { name: 'What is the new date?' }),
  ).toBeVisible();
});

test('Today stops asking once the new date is entered', async () => {
  await renderApp({ events: [pastHearing] });
  await rescheduleWithoutDate();
  await pressButton('Add new date');
  await enterNewDate();
  expect(screen.queryByText('What is the new date?')).toBeNull();
});
