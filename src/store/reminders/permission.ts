import { requestReconciliation } from '../slices/reminderStatus';
import type { AppThunk } from '../types';

/** Prompts only a user who has not been asked yet. Never rejects. */
export function requestNotificationPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services: { notifier } }) => {
    async function promptIfUndetermined(): Promise<void> {
      if ((await notifier.getPermission()) === 'undetermined') {
        await notifier.requestPermission();
      }
    }
    // The listener reads the permission again and reports any failure.
    await Promise.allSettled([promptIfUndetermined()]);
    dispatch(requestReconciliation());
  };
}
