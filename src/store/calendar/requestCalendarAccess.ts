import type { CalendarAccess } from '@/services/DeviceCalendar';

import { updateCalendarStatus } from '../slices/calendarStatus';
import type { AppThunk } from '../types';

/** Resolves to true when items can be written. */
export function requestCalendarAccess(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { services }) => {
    // Android rejects when its permission dialog is interrupted.
    const access = await services.deviceCalendar
      .requestAccess()
      .catch((): CalendarAccess => 'denied');
    dispatch(updateCalendarStatus({ access }));
    return access === 'granted';
  };
}
