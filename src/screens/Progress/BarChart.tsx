import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/assets/theme/colors';
import { SPACING } from '@/assets/theme/layout';
import { COMPACT_FONT_SCALE } from '@/assets/theme/typography';
import { AppText } from '@/components/atoms/AppText';
import { Row, Stack } from '@/components/atoms/Stack';
import { useTheme } from '@/context/ThemeContext';
import { formatMonth, formatShortMonth } from '@/domain/format/dates';
import type { LocalMonth } from '@/domain/time/localDate';

const MAX_BAR_HEIGHT = 56;
const MIN_BAR_HEIGHT = 3;

interface Props {
  bars: readonly { month: LocalMonth; value: number }[];
  color: ColorName;
  /** For the label over a bar, which has room for about five characters. */
  formatShortValue: (value: number) => string;
  /** For the total and for screen readers. */
  formatValue: (value: number) => string;
  title: string;
}

function BarLabel({ children }: { children: string }): ReactNode {
  return (
    <AppText
      adjustsFontSizeToFit
      color="onSurfaceVariant"
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      numberOfLines={1}
      variant="caption"
    >
      {children}
    </AppText>
  );
}

/** One bar a month, scaled to the largest value. */
export function BarChart({
  bars,
  color,
  formatShortValue,
  formatValue,
  title,
}: Props): ReactNode {
  const { colors } = useTheme();
  const maxValue = Math.max(...bars.map(({ value }) => value));
  const total = bars.reduce((sum, { value }) => sum + value, 0);
  return (
    <Stack gap="sm">
      <Row gap="xs" spread wrap>
        <AppText>{title}</AppText>
        <AppText variant="bodyStrong">{formatValue(total)}</AppText>
      </Row>
      <View style={styles.columns}>
        {bars.map(({ month, value }) => (
          <View
            accessible
            aria-label={`${formatMonth(month)}: ${formatValue(value)}`}
            key={month}
            role="img"
            style={styles.column}
          >
            <BarLabel>{formatShortValue(value)}</BarLabel>
            <View
              style={[
                styles.bar,
                value === 0
                  ? { backgroundColor: colors.surfaceRaised }
                  : {
                      backgroundColor: colors[color],
                      height: (MAX_BAR_HEIGHT * value) / maxValue,
                    },
              ]}
            />
            <BarLabel>{formatShortMonth(month)}</BarLabel>
          </View>
        ))}
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: 6, minHeight: MIN_BAR_HEIGHT, width: '56%' },
  column: { alignItems: 'center', flex: 1, gap: SPACING.xs },
  columns: { alignItems: 'flex-end', flexDirection: 'row' },
});
