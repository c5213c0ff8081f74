import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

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
      style={[{ gap: gap && SPACING[gap] }, grow && { flex: 1 }, style]}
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
        { alignItems: align, flexDirection: 'row' },
        spread && { justifyContent: 'space-between' },
        wrap && { flexWrap: 'wrap' },
        style,
      ]}
    />
  );
}
