import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '@/assets/theme/layout';
import { COMPACT_FONT_SCALE } from '@/assets/theme/typography';
import { useHasLargeText } from '@/context/LargeTextContext';
import { useTheme } from '@/context/ThemeContext';
import { formatShortWeekday, formatWeekday } from '@/domain/format/dates';
import { ALL_WEEKDAYS, type Weekday } from '@/domain/time/localDate';

import { AppText } from '../../atoms/AppText';
import { Stack } from '../../atoms/Stack';
import { Touchable } from '../../atoms/Touchable';
import { FieldMessage } from './FieldMessage';
import type { FieldProps } from './fieldProps';

const GAP = 4;

export function WeekdayField({
  error,
  hint,
  label,
  onChange,
  value,
}: FieldProps<readonly Weekday[]>): ReactNode {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();

  function toggleWeekday(toggled: Weekday): void {
    onChange(
      ALL_WEEKDAYS.filter((weekday) =>
        weekday === toggled
          ? !value.includes(weekday)
          : value.includes(weekday),
      ),
    );
  }

  return (
    <Stack gap="sm">
      <AppText variant="bodyStrong">{label}</AppText>
      <View aria-label={label} role="group" style={styles.days}>
        {ALL_WEEKDAYS.map((weekday) => {
          const isSelected = value.includes(weekday);
          return (
            <Touchable
              aria-checked={isSelected}
              hitSlop={GAP / 2}
              key={weekday}
              label={formatWeekday(weekday)}
              onPress={() => toggleWeekday(weekday)}
              role="checkbox"
              style={[
                styles.day,
                hasLargeText ? styles.fourInRow : styles.sevenInRow,
                {
                  backgroundColor: isSelected
                    ? colors.primary
                    : colors.surfaceRaised,
                },
              ]}
            >
              <AppText
                color={isSelected ? 'onPrimary' : 'onSurfaceVariant'}
                maxFontSizeMultiplier={hasLargeText ? 1.6 : COMPACT_FONT_SCALE}
                variant="captionStrong"
              >
                {formatShortWeekday(weekday)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      <FieldMessage isError={error !== undefined} message={error ?? hint} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  day: {
    alignItems: 'center',
    borderRadius: RADII.control,
    justifyContent: 'center',
  },
  days: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  fourInRow: { width: '23%' },
  sevenInRow: { flex: 1 },
});
