import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '@/assets/theme/layout';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Takes the remaining width of a row. */
  grow?: boolean;
}

interface RowProps extends StackProps {
  align?: 'center' | 'flex-start' | 'stretch';
  /** Pushes the first and last child to the edges. */
  spread?: boolean;
  wrap?: boolean;
}

/** Children from top to bottom. */
export function Stack({
  gap,
  grow,
  style,
  ...viewProps
}: StackProps): ReactNode {
  return (
    <View
      {...viewProps}
      style={[gap && gapStyles[gap], grow && styles.grow, style]}
    />
  );
}

/** Children from left to right. */
export function Row({
  align = 'center',
  gap = 'md',
  spread,
  style,
  wrap,
  ...stackProps
}: RowProps): ReactNode {
  return (
    <Stack
      {...stackProps}
      gap={gap}
      style={[
        styles.row,
        styles[align],
        spread && styles.spread,
        wrap && styles.wrap,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  center: { alignItems: 'center' },
  'flex-start': { alignItems: 'flex-start' },
  grow: { flex: 1 },
  row: { flexDirection: 'row' },
  spread: { justifyContent: 'space-between' },
  stretch: { alignItems: 'stretch' },
  wrap: { flexWrap: 'wrap' },
});

const gapStyles = StyleSheet.create(
  Object.fromEntries(
    Object.entries(SPACING).map(([name, gap]) => [name, { gap }]),
  ),
);
