import type { Reminder } from '@/domain/reminders/reminder';

import { buildReminder } from '../../../../test/reminderBuilders';
import { loadNotifier } from './loadNotifier';

const FUTURE_INSTANT = Date.UTC(2100, 0, 1);
const ID = 'event-event-1-atTime';
const PRESS = 1;
const ACTION_PRESS = 2;
const DELIVERED = 3;

function buildRequest(fields?: Partial<Reminder>) {
  return { ...buildReminder(fields), instant: FUTURE_INSTANT };
}

async function scheduleOn(
  platform: 'android' | 'ios',
  fields?: Partial<Reminder>,
) {
  const loaded = loadNotifier(platform);
  await loaded.notifier.schedule(buildRequest(fields));
  return { ...loaded, ...loaded.device.triggers.get(ID) };
}

describe.each([
  ['android', 50],
  ['ios', 64],
] as const)('on %s', (platform, cap) => {
  test('a scheduled reminder is listed unchanged', async () => {
    const { notifier } = await scheduleOn(platform, { title: 'A <b> & C' });
    expect(await notifier.listPending()).toEqual([
      { isUndelivered: true, reminder: buildReminder({ title: 'A <b> & C' }) },
    ]);
  });

  test.each([
    [null, -1],
    ['daily', 1],
    ['weekly', 2],
  ] as const)(
    'repeat %s becomes repeatFrequency %i',
    async (repeat, repeatFrequency) => {
      const { trigger } = await scheduleOn(platform, { repeat });
      expect(trigger).toMatchObject({
        repeatFrequency,
        timestamp: FUTURE_INSTANT,
      });
    },
  );

  test('schedule rejects a past instant', async () => {
    const { notifier } = loadNotifier(platform);
    await expect(
      notifier.schedule({ ...buildReminder(), instant: 1 }),
    ).rejects.toThrow('must be in the future');
  });

  test('schedule rejects without permission', async () => {
    const { device, notifier } = await scheduleOn(platform);
    device.authorizationStatus = 0;
    await expect(notifier.schedule(buildRequest())).rejects.toThrow(
      'permission is denied',
    );
  });

  test(`schedule only replaces once ${cap} notifications are pending`, async () => {
    const { notifier } = loadNotifier(platform);
    for (let index = 0; index < cap; index++) {
      await notifier.schedule(buildRequest({ id: `id-${index}` }));
    }
    await expect(notifier.schedule(buildRequest({ id: 'id-0' }))).resolves.toBe(
      'id-0',
    );
    await expect(notifier.schedule(buildRequest())).rejects.toThrow(
      `${cap} notifications are pending`,
    );
  });

  test('a displayed occurrence is not listed as undelivered', async () => {
    const { notifier } = await scheduleOn(platform);
    await notifier.display(buildReminder());
    expect(await notifier.listPending()).toMatchObject([
      { isUndelivered: false },
    ]);
  });

  test('a press reaches only the latest handler', async () => {
    const { emitForegroundEvent, notification, notifier } =
      await scheduleOn(platform);
    const [oldHandler, handler] = [jest.fn(), jest.fn()];
    notifier.setEventHandler(oldHandler);
    notifier.setEventHandler(handler);
    emitForegroundEvent({ detail: { notification }, type: PRESS });
    expect(oldHandler).not.toHaveBeenCalled();
    expect(handler.mock.calls).toEqual([
      [{ reminder: buildReminder(), type: 'pressed' }],
    ]);
  });
});

describe('on Android only', () => {
  test.each([
    [1, 3],
    [0, 1],
  ])('alarm setting %i selects alarm type %i', async (alarm, type) => {
    const { device, notifier } = loadNotifier('android');
    device.alarm = alarm;
    await notifier.schedule(buildRequest());
    expect(device.triggers.get(ID)?.trigger).toMatchObject({
      alarmManager: { type },
    });
  });

  test('a tap launches the app and the all-clear action does not', async () => {
    const { notification } = await scheduleOn('android', {
      hasAllClearAction: true,
    });
    expect(notification?.android?.pressAction).toEqual({
      id: 'default',
      launchActivity: 'default',
    });
    expect(notification?.android?.actions).toEqual([
      { pressAction: { id: 'all-clear' }, title: 'Called, all clear' },
    ]);
  });

  test('a notification has the channel and the small icon', async () => {
    const { notification } = await scheduleOn('android');
    expect(notification?.android).toMatchObject({
      channelId: 'reminders',
      smallIcon: 'ic_notification',
    });
  });

  test('markup in the text is escaped', async () => {
    const { notification } = await scheduleOn('android', {
      body: 'Room <B>',
      title: 'Q&A',
    });
    expect(notification).toMatchObject({
      body: 'Room &lt;B&gt;',
      title: 'Q&amp;A',
    });
  });

  test('DENIED means undetermined until the prompt has been shown', async () => {
    const { device, notifier } = loadNotifier('android');
    device.authorizationStatus = 0;
    expect(await notifier.getPermission()).toBe('undetermined');
    expect(await notifier.requestPermission()).toBe('denied');
  });

  test('a blocked channel means denied', async () => {
    const { device, notifier } = loadNotifier('android');
    device.isChannelBlocked = true;
    expect(await notifier.getPermission()).toBe('denied');
  });

  test('the press that launched the app reaches the handler', async () => {
    const { device, notifier } = loadNotifier('android');
    await notifier.display(buildReminder());
    device.initialNotification = device.displayed[0] ?? null;
    const event = await new Promise((resolve) => {
      notifier.setEventHandler((received) =>
        Promise.resolve(resolve(received)),
      );
    });
    expect(event).toEqual({ reminder: buildReminder(), type: 'pressed' });
  });

  test('the action press that started the process is not reported as a press', async () => {
    const { device, notification, notifier } = await scheduleOn('android');
    device.initialNotification = {
      notification,
      pressAction: { id: 'all-clear' },
    };
    const handler = jest.fn();
    notifier.setEventHandler(handler);
    await new Promise((resolve) => setImmediate(resolve));
    expect(handler).not.toHaveBeenCalled();
  });

  test('the headless task awaits the handler', async () => {
    const { notification, notifier, runHeadlessTask } =
      await scheduleOn('android');
    const handledTypes: string[] = [];
    notifier.setEventHandler(async ({ type }) => {
      await new Promise((resolve) => setImmediate(resolve));
      handledTypes.push(type);
    });
    await runHeadlessTask({
      detail: { notification, pressAction: { id: 'all-clear' } },
      type: ACTION_PRESS,
    });
    expect(handledTypes).toEqual(['allClearPressed']);
  });

  test('a delivered repeating trigger is not listed as undelivered', async () => {
    const { notification, notifier, runHeadlessTask } = await scheduleOn(
      'android',
      { repeat: 'daily' },
    );
    notifier.setEventHandler(jest.fn());
    await runHeadlessTask({ detail: { notification }, type: DELIVERED });
    expect(await notifier.listPending()).toMatchObject([
      { isUndelivered: false },
    ]);
  });
});

describe('on iOS only', () => {
  test('the all-clear action uses a registered category', async () => {
    const { nativeModule, notification } = await scheduleOn('ios', {
      hasAllClearAction: true,
    });
    expect(notification?.ios).toMatchObject({
      categoryId: 'call',
      sound: 'default',
    });
    expect(nativeModule.setNotificationCategories).toHaveBeenCalledWith([
      {
        actions: [{ id: 'all-clear', title: 'Called, all clear' }],
        id: 'call',
      },
    ]);
  });

  test('text is not escaped', async () => {
    const { notification } = await scheduleOn('ios', { title: 'Q&A' });
    expect(notification?.title).toBe('Q&A');
  });

  test('a repeating trigger is never listed as undelivered', async () => {
    const { notifier } = await scheduleOn('ios', { repeat: 'daily' });
    expect(await notifier.listPending()).toMatchObject([
      { isUndelivered: false },
    ]);
  });
});
