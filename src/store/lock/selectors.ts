import type { RootState } from '../types';

/**
 * Includes background: iOS removes its overlay before JavaScript learns of the
 * return, so the records must already be covered then.
 */
export const selectAreRecordsHidden = ({
  lock,
  settings,
}: RootState): boolean =>
  lock.status !== 'unlocked' ||
  (settings.appLockOn && lock.backgroundedAt !== null);
