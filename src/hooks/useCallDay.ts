import type { Glyph } from '@/components/atoms/Icon';
import { CALL_OUTCOME_GLYPHS, PENDING_TEST_GLYPH } from '@/components/glyphs';
import { isCallDay } from '@/domain/calls/callDays';
import {
  CALL_OUTCOME_LABELS,
  PENDING_TEST_LABEL,
  type ColorCall,
} from '@/domain/records/call';
import type { LocalDate } from '@/domain/time/localDate';
import {
  selectCall,
  selectPendingTest,
  selectProfile,
} from '@/store/selectors';

import { useAppSelector } from './store';

interface CallDay {
  call?: ColorCall;
  /** Undefined for a day without a call or a pending test. */
  glyph?: Glyph;
  /** Whether `date` is a call day. */
  isDue: boolean;
  label: string;
}

/** What is logged for `date`, and how it is shown. */
export function useCallDay(date: LocalDate): CallDay {
  const call = useAppSelector((state) => selectCall(state, date));
  const pendingTest = useAppSelector((state) => selectPendingTest(state, date));
  const { callWeekdaysChanges } = useAppSelector(selectProfile);
  const isDue = isCallDay(callWeekdaysChanges, date);

  if (call) {
    return {
      call,
      glyph: CALL_OUTCOME_GLYPHS[call.outcome],
      isDue,
      label: CALL_OUTCOME_LABELS[call.outcome],
    };
  }
  if (pendingTest) {
    return { glyph: PENDING_TEST_GLYPH, isDue, label: PENDING_TEST_LABEL };
  }
  return { isDue, label: isDue ? 'Not logged' : 'No call' };
}
