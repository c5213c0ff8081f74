import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '@/assets/theme/layout';
import { COMPACT_FONT_SCALE } from '@/assets/theme/typography';
import { AppText } from '@/components/atoms/AppText';
import { Icon } from '@/components/atoms/Icon';
import { Touchable } from '@/components/atoms/Touchable';
import { useTheme } from '@/context/ThemeContext';
import { formatLongDate } from '@/domain/format/dates';
import { getDateParts, type LocalDate } from '@/domain/time/localDate';
import { useAppSelector } from '@/hooks/store';
import { useCallDay } from '@/hooks/useCallDay';
import { useOpenCallSheet } from '@/screens/CallSheet/useOpenCallSheet';
import { selectToday } from '@/store/selectors';

const GLYPH_SIZE = 14;

export function CalendarDay({ date }: { date: LocalDate }): ReactNode {
  const openCallSheet = useOpenCallSheet();
  const today = useAppSelector(selectToday);
  const { colors, tints } = useTheme();
  const { glyph, label } = useCallDay(date);
  const isFuture = date > today;
  return (
    <Touchable
      disabled={isFuture}
      hitSlop={2}
      label={
        isFuture ? formatLongDate(date) : `${formatLongDate(date)}, ${label}`
      }
      onPress={() => openCallSheet(date)}
      style={[
        styles.day,
        glyph && { backgroundColor: tints[glyph.color] },
        date === today && { borderColor: colors.accent },
      ]}
    >
      <AppText
        color={glyph ? 'onSurface' : 'onSurfaceVariant'}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        variant={glyph ? 'bodyStrong' : 'body'}
      >
        {getDateParts(date).day}
      </AppText>
      <View style={styles.marker}>
        {glyph && <Icon {...glyph} size={GLYPH_SIZE} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: {
    alignItems: 'center',
    borderColor: 'transparent',
    borderRadius: RADII.control,
    borderWidth: 1.5,
    justifyContent: 'center',
    paddingVertical: 3,
  },
  marker: { height: GLYPH_SIZE },
});
