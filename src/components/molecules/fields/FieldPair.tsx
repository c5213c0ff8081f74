import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/assets/theme/layout';

/** Two fields side by side, or stacked where the screen is too narrow. */
export function FieldPair({
  children,
}: {
  children: [ReactNode, ReactNode];
}): ReactNode {
  return (
    <View style={styles.pair}>
      <View style={styles.field}>{children[0]}</View>
      <View style={styles.field}>{children[1]}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexBasis: 166, flexGrow: 1 },
  pair: {
    columnGap: SPACING.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.lg,
  },
});
