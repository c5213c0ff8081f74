import { getSecondReminderTime } from '../secondReminderTime';

test.each([
  ['06:30', '12:00'],
  ['12:00', '14:00'],
  ['19:00', '21:00'],
  ['22:30', '23:59'],
])(
  'with the daily time at %s a noon second reminder is at %s',
  (dailyReminderTime, expected) => {
    expect(
      getSecondReminderTime({ dailyReminderTime, secondReminderTime: '12:00' }),
    ).toBe(expected);
  },
);
