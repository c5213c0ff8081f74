import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/assets/theme/layout';
import { useTheme } from '@/context/ThemeContext';

import { Divider } from '../atoms/Divider';

interface Props {
  children: ReactNode;
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a virtualized list. Consecutive segments look like a RowGroup. */
export function CardSegment({ children, isFirst, isLast }: Props): ReactNode {
  const { cardBorderColor, colors } = useTheme();
  return (
    <View
      style={[
        styles.segment,
        isFirst && styles.first,
        isLast && styles.last,
        { backgroundColor: colors.surface, borderColor: cardBorderColor },
      ]}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  first: {
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    borderTopWidth: 1,
    paddingTop: SPACING.xs,
  },
  last: {
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
    borderBottomWidth: 1,
    marginBottom: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  segment: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    paddingHorizontal: SPACING.lg,
  },
});
