import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/assets/theme/layout';
import { AppText } from '@/components/atoms/AppText';
import { Icon } from '@/components/atoms/Icon';
import { IconBadge } from '@/components/atoms/IconBadge';
import { Touchable } from '@/components/atoms/Touchable';
import { useTheme } from '@/context/ThemeContext';
import { formatLongDate, formatShortWeekday } from '@/domain/format/dates';
import {
  addDays,
  getDateParts,
  getWeekday,
  type LocalDate,
} from '@/domain/time/localDate';
import { useAppSelector } from '@/hooks/store';
import { useCallDay } from '@/hooks/useCallDay';
import { useOpenCallSheet } from '@/screens/CallSheet/useOpenCallSheet';
import { selectToday } from '@/store/selectors';

const DAY_OFFSETS = [-6, -5, -4, -3, -2, -1, 0];
const MARKER_SIZE = 34;

interface DayProps {
  date: LocalDate;
  isToday: boolean;
}

function EmptyMarker({
  date,
  isDue,
  isToday,
}: DayProps & { isDue: boolean }): ReactNode {
  const { colors } = useTheme();
  const borderStyle = isToday
    ? { borderColor: colors.accent, borderWidth: 2 }
    : { borderColor: colors.outline, borderWidth: isDue ? 1 : 0 };
  return (
    <View style={[styles.marker, borderStyle, !isToday && styles.dashed]}>
      {isDue && !isToday ? (
        <Icon icon={Plus} size={15} />
      ) : (
        <AppText
          color={isToday ? 'onSurface' : 'onSurfaceVariant'}
          maxFontSizeMultiplier={1}
          variant="bodyStrong"
        >
          {getDateParts(date).day}
        </AppText>
      )}
    </View>
  );
}

function Day({ date, isToday }: DayProps): ReactNode {
  const openCallSheet = useOpenCallSheet();
  const { glyph, isDue, label } = useCallDay(date);

  return (
    <Touchable
      label={`${isToday ? 'Today' : formatLongDate(date)}, ${label}`}
      onPress={() => openCallSheet(date)}
      style={styles.day}
    >
      <AppText
        color="onSurfaceVariant"
        maxFontSizeMultiplier={1}
        variant="caption"
      >
        {isToday ? 'Today' : formatShortWeekday(getWeekday(date))}
      </AppText>
      {glyph ? (
        <IconBadge {...glyph} round size={MARKER_SIZE} />
      ) : (
        <EmptyMarker date={date} isDue={isDue} isToday={isToday} />
      )}
    </Touchable>
  );
}

/** The last seven days. Each opens its call, to backfill, correct or delete it. */
export function WeekStrip(): ReactNode {
  const today = useAppSelector(selectToday);
  return (
    <View style={styles.strip}>
      {DAY_OFFSETS.map((offset) => (
        <Day
          date={addDays(today, offset)}
          isToday={offset === 0}
          key={offset}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dashed: { borderStyle: 'dashed' },
  day: { alignItems: 'center', flex: 1, gap: 6 },
  marker: {
    alignItems: 'center',
    borderRadius: RADII.full,
    height: MARKER_SIZE,
    justifyContent: 'center',
    width: MARKER_SIZE,
  },
  strip: { flexDirection: 'row', marginHorizontal: -SPACING.md },
});
