import { createAction } from '@reduxjs/toolkit';

/** Every stored slice handles this, and the listeners clear what they derived. */
export const resetAllData = createAction<{ removeCalendarItems: boolean }>(
  'app/resetAllData',
);
