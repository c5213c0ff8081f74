import { createAppUrl } from '@/domain/appLink';
import { toLocalDateTime } from '@/domain/time/timeZone';

import type { AppThunk } from '../types';
import { requestNotificationPermission } from './permission';

/** The schedule leaves one pending slot free for the reminder with this id. */
export const SAMPLE_REMINDER_ID = 'sample';
export const SAMPLE_DELAY_SECONDS = 5;

/** Uses a real trigger, like any reminder. Resolves to whether it was scheduled. */
export function scheduleSampleReminder(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { services: { clock, notifier } }) => {
    await dispatch(requestNotificationPermission());
    const instant = clock.getInstant() + SAMPLE_DELAY_SECONDS * 1000;
    const [result] = await Promise.allSettled([
      notifier.schedule({
        body: 'This is how a reminder looks.',
        eventId: null,
        fireAt: toLocalDateTime(instant, clock.getTimeZone()),
        hasAllClearAction: false,
        id: SAMPLE_REMINDER_ID,
        instant,
        kind: 'deadline',
        repeat: null,
        title: 'Reminders are working',
        url: createAppUrl({ target: 'today' }),
      }),
    ]);
    return result.status === 'fulfilled';
  };
}
