import { screen } from '@testing-library/react-native';

import { buildEvent } from '../../../../test/builders';
import {
  openTab,
  pressButton,
  pressControl,
  renderApp,
  runAndSettle,
  typeText,
} from '../../../../test/renderApp';

async function openSettings() {
  const { clock, lifecycle, notifier } = await renderApp({
    events: [buildEvent()],
    settings: { dailyReminderOn: true, offsets: ['morning'] },
  });
  await openTab('Settings');
  const getFireTimes = () => notifier.getPending().map(({ fireAt }) => fireAt);
  return { clock, getFireTimes, lifecycle, notifier };
}

test('a new daily time moves the daily reminder', async () => {
  const { getFireTimes } = await openSettings();
  await pressButton(/^Call reminder times/);
  await pressButton('Reminder time, 6:30 AM');
  await typeText('Time', '715');
  await pressButton('Save');
  expect(getFireTimes()).toEqual(['2027-01-12T07:15', '2027-01-22T08:00']);
});

test('an invalid time disables Save and names the cause', async () => {
  await openSettings();
  await pressButton(/^Deadline reminders/);
  await pressButton('Morning time, 8:00 AM');
  await typeText('Time', '9:75');
  expect(screen.getByText('Minutes go from 00 to 59.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('the second reminder switch schedules three one-shots', async () => {
  const { getFireTimes } = await openSettings();
  await pressButton(/^Call reminder times/);
  await pressControl('switch', 'Second reminder');
  expect(
    getFireTimes().filter((fireAt) => fireAt.endsWith('12:00')),
  ).toHaveLength(3);
});

test('an offset switch adds its reminder', async () => {
  const { getFireTimes } = await openSettings();
  await pressButton(/^Deadline reminders/);
  await pressControl('switch', '3 days before');
  expect(getFireTimes()).toContain('2027-01-19T14:00');
});

test('turning off the last advance offset shows a warning', async () => {
  await openSettings();
  await pressButton(/^Deadline reminders/);
  await pressControl('switch', 'That morning');
  expect(
    screen.getByText('Nothing will remind you ahead of time'),
  ).toBeOnTheScreen();
});

test('Show details rewrites the pending reminders', async () => {
  const { notifier } = await openSettings();
  await pressControl('switch', 'Show details');
  expect(notifier.getPending().map(({ title }) => title)).toEqual([
    'Daily call',
    'Review hearing today',
  ]);
});

test('Upcoming reminders lists what the OS holds, not the schedule', async () => {
  const { lifecycle, notifier } = await openSettings();
  notifier.failsToSchedule = true;
  await notifier.cancel('daily-06:30');
  await runAndSettle(() => lifecycle.setState('active'));
  await pressButton(/^Upcoming reminders/);
  expect(screen.getByRole('listitem')).toHaveTextContent(
    /8:00 AM.*Appointment today/,
  );
});

test('the sample reminder is delivered after 5 seconds', async () => {
  const { clock, notifier } = await openSettings();
  await pressButton(/^Upcoming reminders/);
  await pressButton('Send a test reminder');
  await runAndSettle(() => clock.advance(5000));
  expect(notifier.displayed.get('sample')?.title).toBe('Reminders are working');
});
