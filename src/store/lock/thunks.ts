import type { Timestamp } from '@/domain/lock/lockTimeout';
import type { PromptResult } from '@/services/Authenticator';
import type { ClockService } from '@/services/ClockService';

import {
  bypassLock,
  closePrompt,
  openPrompt,
  setHasPasscode,
} from '../slices/lock';
import type { AppThunk } from '../types';

export function readTimestamp(clock: ClockService): Timestamp {
  return {
    instant: clock.getInstant(),
    monotonicTime: clock.getMonotonicTime(),
  };
}

/** A failed check counts as a passcode, so that an error never opens the lock. */
export function checkPasscode(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { services }) => {
    const hasPasscode = await services.authenticator
      .hasPasscode()
      .catch(() => true);
    dispatch(setHasPasscode(hasPasscode));
    return hasPasscode;
  };
}

/** Shows the system prompt. Any successful prompt also unlocks the app. */
export function authenticate(
  message: string,
): AppThunk<Promise<'noPasscode' | PromptResult>> {
  return async (dispatch, _getState, { services }) => {
    if (!(await dispatch(checkPasscode()))) {
      return 'noPasscode';
    }
    dispatch(openPrompt());
    const result = await services.authenticator.authenticate(message);
    dispatch(closePrompt({ closedAt: readTimestamp(services.clock), result }));
    return result;
  };
}

/** Without a passcode no prompt can succeed, and the records have no other copy. */
export function unlockApp(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    if ((await dispatch(authenticate('Unlock Daykeep'))) === 'noPasscode') {
      dispatch(bypassLock());
    }
  };
}
