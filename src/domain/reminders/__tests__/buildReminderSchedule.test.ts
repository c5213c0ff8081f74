import fc from 'fast-check';

import { scheduleInputArbitrary } from '../../../../test/reminderBuilders';
import { buildReminderSchedule } from '../buildReminderSchedule';
import { getEventTriggers } from '../eventTriggers';
import type { Reminder } from '../reminder';
import type { ScheduleInput } from '../scheduleInput';

function checkSchedules(
  check: (schedule: Reminder[], input: ScheduleInput) => void,
) {
  fc.assert(
    fc.property(scheduleInputArbitrary, (input) =>
      check(buildReminderSchedule(input), input),
    ),
    { numRuns: 200, seed: 4 },
  );
}

test('every schedule is within the capacity', () => {
  checkSchedules((schedule, { capacity }) => {
    expect(schedule.length).toBeLessThanOrEqual(capacity);
  });
});

test('every reminder is in the future', () => {
  checkSchedules((schedule, { now }) => {
    expect(schedule.filter(({ fireAt }) => fireAt <= now)).toEqual([]);
  });
});

test('ids are unique', () => {
  checkSchedules((schedule) => {
    expect(new Set(schedule.map(({ id }) => id)).size).toBe(schedule.length);
  });
});

test('no event or call has two reminders at one time', () => {
  checkSchedules((schedule) => {
    const keys = schedule
      .filter(({ eventId, kind }) => eventId !== null || kind === 'daily')
      .map(({ fireAt, url }) => `${url} ${fireAt}`);
    expect(new Set(keys).size).toBe(keys.length);
  });
});

test('every event has a reminder or follows the top-up request', () => {
  checkSchedules((schedule, { events, now, settings }) => {
    const topUp = schedule.find(({ id }) => id.startsWith('top-up'));
    const unannouncedEvents = events
      .filter(
        (event) =>
          event.remind && getEventTriggers(event, settings, now).length > 0,
      )
      .filter(({ id }) => !schedule.some(({ eventId }) => eventId === id))
      .filter(({ startsAt }) => topUp === undefined || topUp.fireAt > startsAt);
    expect(unannouncedEvents).toEqual([]);
  });
});
