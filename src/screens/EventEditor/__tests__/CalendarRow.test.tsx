import { screen } from '@testing-library/react-native';

import { buildEvent } from '../../../../test/builders';
import { createTestServices } from '../../../../test/createTestServices';
import {
  launchApp,
  pressButton,
  pressControl,
  runAndSettle,
  typeText,
} from '../../../../test/renderApp';

const NOTICE_TITLE = 'Others may see your calendar';
const ACCEPTED = { settings: { calendarNoticeAccepted: true } };
const LINKED = { events: [buildEvent({ addToCalendar: true })] };

const getSwitch = () => screen.getByRole('switch', { name: 'Add to Calendar' });
const pressSwitch = () => pressControl('switch', 'Add to Calendar');
const getItems = (services) => [...services.deviceCalendar.items.values()];

async function openEditor(services) {
  await runAndSettle(() =>
    services.linkOpener.incomingUrls.emit('daykeep://event/event-1'),
  );
}

async function launchEditor(device = {}, access = 'notAsked') {
  const services = createTestServices({
    entitlement: 'lifetime',
    events: [buildEvent({ location: 'Courtroom 4', notes: 'Bring receipts' })],
    ...device,
  });
  services.deviceCalendar.access = access;
  await launchApp(services);
  await openEditor(services);
  return services;
}

async function changeAccess(services, access) {
  services.deviceCalendar.access = access;
  await runAndSettle(() => services.lifecycle.setState('active'));
}

test('opens the paywall for a free user', async () => {
  await launchEditor({ entitlement: 'none' });

  await pressSwitch();

  expect(screen.getByRole('button', { name: /Restore/ })).toBeVisible();
});

test.each([
  ['Add as “Appointment”', { location: null, title: 'Appointment' }],
  [
    'Show title and place',
    { location: 'Courtroom 4', title: 'Review hearing' },
  ],
])('after the choice %s writes %j', async (choice, expectedText) => {
  const services = await launchEditor();
  await pressSwitch();
  await pressButton(choice);

  await pressButton(/^Save/);

  expect(getItems(services)).toEqual([
    {
      ...expectedText,
      endInstant: Date.parse('2027-01-22T21:00Z'),
      eventId: 'event-1',
      startInstant: Date.parse('2027-01-22T20:00Z'),
      timeZone: 'America/Chicago',
    },
  ]);
});

test('requests no permission when the notice is cancelled', async () => {
  const services = await launchEditor();
  await pressSwitch();

  await pressButton('Cancel');

  expect(getSwitch()).not.toBeChecked();
  expect(services.deviceCalendar.access).toBe('notAsked');
});

test('shows the notice only once', async () => {
  await launchEditor();
  await pressSwitch();
  await pressButton('Add as “Appointment”');
  await pressSwitch();

  await pressSwitch();

  expect(screen.queryByText(NOTICE_TITLE)).toBeNull();
  expect(getSwitch()).toBeChecked();
});

test.each([
  ['denied', 'Calendar access is off'],
  ['noCalendar', 'No calendar to add to'],
])('stays off with a reason when access is %s', async (access, title) => {
  await launchEditor(ACCEPTED, access);

  await pressSwitch();

  expect(getSwitch()).not.toBeChecked();
  expect(screen.getByText(title)).toBeVisible();
});

test('removes an item after the entitlement has expired', async () => {
  const device = { ...LINKED, entitlement: 'none' };
  const services = await launchEditor(device, 'granted');
  expect(getItems(services)).toHaveLength(1);

  await pressSwitch();
  await pressButton(/^Save/);

  expect(getItems(services)).toEqual([]);
});

async function editWithoutPermission() {
  const services = await launchEditor(LINKED, 'granted');
  await changeAccess(services, 'denied');
  await typeText('Date', '1/25/2027');
  await pressButton(/^Save/);
  await openEditor(services);
  return services;
}

describe('with permission revoked after linking', () => {
  test('warns before any edit', async () => {
    await changeAccess(await launchEditor(LINKED, 'granted'), 'denied');

    expect(screen.getByText('Calendar access is off')).toBeVisible();
  });

  test('says that the calendar is out of date after an edit', async () => {
    await editWithoutPermission();

    expect(screen.getByText('Your calendar is out of date')).toBeVisible();
  });

  test('updates the item and clears the notice once permission returns', async () => {
    const services = await editWithoutPermission();

    await changeAccess(services, 'granted');

    expect(screen.queryByText('Your calendar is out of date')).toBeNull();
    expect(getItems(services)).toMatchObject([
      { startInstant: Date.parse('2027-01-25T20:00Z') },
    ]);
  });
});
