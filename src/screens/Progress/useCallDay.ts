import type { Glyph } from '@/components/atoms/Icon';
import { CALL_OUTCOME_GLYPHS, PENDING_TEST_GLYPH } from '@/components/glyphs';
import { CALL_OUTCOME_LABELS, type ColorCall } from '@/domain/records/call';
import type { LocalDate } from '@/domain/time/localDate';
import { useAppSelector } from '@/hooks/store';
import { selectCallsByDate, selectPendingTests } from '@/store/selectors';

export const PENDING_TEST_LABEL = 'Test pending';

interface CallDay {
  call?: ColorCall;
  /** Undefined for an unlogged day. */
  glyph?: Glyph;
  label: string;
}

/** What is logged for `date`, and how it is shown. */
export function useCallDay(date: LocalDate): CallDay {
  const call = useAppSelector((state) => selectCallsByDate(state)[date]);
  const isPending = useAppSelector((state) =>
    selectPendingTests(state).some(({ callDate }) => callDate === date),
  );
  if (call) {
    return {
      call,
      glyph: CALL_OUTCOME_GLYPHS[call.outcome],
      label: CALL_OUTCOME_LABELS[call.outcome],
    };
  }
  return isPending
    ? { glyph: PENDING_TEST_GLYPH, label: PENDING_TEST_LABEL }
    : { label: 'Not logged' };
}
