import type { ReactNode } from 'react';

import { ListRow } from '@/components/molecules/ListRow';
import { formatShortDate } from '@/domain/format/dates';
import { formatTime } from '@/domain/format/times';
import type { LocalDate } from '@/domain/time/localDate';
import { useAppSelector } from '@/hooks/store';
import { useCallDay } from '@/hooks/useCallDay';
import { useOpenCallSheet } from '@/screens/CallSheet/useOpenCallSheet';
import { selectToday, selectUses24HourClock } from '@/store/selectors';

const MAX_NOTE_PREVIEW_LENGTH = 80;

/** The start of `note` on one line. The call sheet shows all of it. */
function formatNotePreview(note: string): string {
  const characters = Array.from(note.replaceAll(/\s+/g, ' '));
  const preview = characters.slice(0, MAX_NOTE_PREVIEW_LENGTH).join('');
  return characters.length > MAX_NOTE_PREVIEW_LENGTH ? `${preview}…` : preview;
}

export function HistoryRow({ date }: { date: LocalDate }): ReactNode {
  const openCallSheet = useOpenCallSheet();
  const today = useAppSelector(selectToday);
  const uses24HourClock = useAppSelector(selectUses24HourClock);
  const { call, glyph, label } = useCallDay(date);
  const details = [
    label,
    call?.calledAt && formatTime(call.calledAt, uses24HourClock),
    call?.note && formatNotePreview(call.note),
  ];
  return (
    <ListRow
      caption={details.filter(Boolean).join(' · ')}
      glyph={glyph}
      onPress={() => openCallSheet(date)}
      title={formatShortDate(date, today)}
    />
  );
}
