import { screen } from '@testing-library/react-native';

import { registerNotificationHandler } from '@/store/reminders/notificationHandler';

import { buildEvent } from '../../../../test/builders';
import { createTestServices } from '../../../../test/createTestServices';
import { buildReminder } from '../../../../test/reminderBuilders';
import {
  launchApp,
  pressButton,
  renderApp,
  runAndSettle,
} from '../../../../test/renderApp';

test('pressing a reminder opens its event from a cold start', async () => {
  const services = createTestServices({ events: [buildEvent()] });
  await services.notifier.display(buildReminder());
  registerNotificationHandler(services);
  void services.notifier.press('event-event-1-atTime');
  await launchApp(services);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Review hearing');
});

test('pressing a reminder opens its event in place of the editor of another event', async () => {
  const { notifier } = await renderApp({
    events: [
      buildEvent(),
      buildEvent({
        id: 'event-2',
        startsAt: '2027-02-01T09:00',
        title: 'Group',
      }),
    ],
  });
  await pressButton(/^Next deadline/);
  await runAndSettle(() => notifier.deliver('event-event-2-7d'));
  await runAndSettle(() => notifier.press('event-event-2-7d'));
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Group');
});

test('pressing the daily reminder opens the Log call sheet', async () => {
  const { notifier } = await renderApp({ settings: { dailyReminderOn: true } });
  await runAndSettle(() => notifier.deliver('daily-06:30'));
  await runAndSettle(() => notifier.press('daily-06:30'));
  expect(screen.getByRole('heading', { name: 'Log call' })).toBeOnTheScreen();
});
