import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/assets/theme/layout';

/** Fits a date, or a time with AM and PM, at the default text size. */
const MIN_FIELD_WIDTH = 166;

/** Two fields side by side, or stacked where the screen is too narrow. */
export function FieldPair({
  children,
}: {
  children: [ReactNode, ReactNode];
}): ReactNode {
  // An input scrolls its text, so its content cannot make the row wrap.
  const { fontScale } = useWindowDimensions();
  const fieldStyle = {
    flexBasis: MIN_FIELD_WIDTH * Math.max(fontScale, 1),
    flexGrow: 1,
    flexShrink: 1,
  };
  return (
    <View style={styles.pair}>
      <View style={fieldStyle}>{children[0]}</View>
      <View style={fieldStyle}>{children[1]}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: {
    columnGap: SPACING.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.lg,
  },
});
