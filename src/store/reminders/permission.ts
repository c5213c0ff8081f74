import type { AppThunk } from '../types';

export function requestNotificationPermission(): AppThunk<Promise<void>> {
  return () => Promise.resolve();
}
