import type { ReactNode } from 'react';

import { EVENT_KIND_GLYPHS } from '@/components/glyphs';
import { RowContent } from '@/components/molecules/RowContent';
import { RowGroup } from '@/components/molecules/RowGroup';
import { formatNumber } from '@/domain/format/numbers';
import { formatDateTime } from '@/domain/format/times';
import type { EventTrack } from '@/domain/progress/tracks';
import { getStatusLabel, type EventKind } from '@/domain/records/event';
import { useAppSelector } from '@/hooks/store';
import { selectEventTracks } from '@/store/progress/selectors';
import { selectToday, selectUses24HourClock } from '@/store/selectors';

const TRACK_TITLES: Record<EventKind, string> = {
  class: 'Classes',
  courtDate: 'Court dates',
  officerMeeting: 'Check-ins',
  reportDeadline: 'Reports',
  treatment: 'Treatment',
};

/** "12 attended · 1 missed · 2 not answered", without the zero counts. */
function formatAttendance(track: EventTrack): string {
  const counts = [
    [track.attendedCount, getStatusLabel('attended', track.kind).toLowerCase()],
    [track.missedCount, 'missed'],
    [track.unansweredCount, 'not answered'],
  ] as const;
  return (
    counts
      .filter(([count]) => count > 0)
      .map(([count, label]) => `${formatNumber(count)} ${label}`)
      .join(' · ') || 'None so far'
  );
}

export function EventTracks(): ReactNode {
  const tracks = useAppSelector(selectEventTracks);
  const today = useAppSelector(selectToday);
  const uses24HourClock = useAppSelector(selectUses24HourClock);

  function formatCaption(track: EventTrack): string {
    const attendance = formatAttendance(track);
    return track.nextStartsAt === null
      ? attendance
      : `${attendance}\nNext: ${formatDateTime(track.nextStartsAt, today, uses24HourClock)}`;
  }

  return (
    <RowGroup>
      {tracks.map((track) => (
        <RowContent
          caption={formatCaption(track)}
          glyph={EVENT_KIND_GLYPHS[track.kind]}
          key={track.kind}
          title={TRACK_TITLES[track.kind]}
        />
      ))}
    </RowGroup>
  );
}
