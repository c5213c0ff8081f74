import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/assets/theme/layout';
import { useTheme } from '@/context/ThemeContext';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  /** Omit it for a chip that acts as a button, not as a radio. */
  selected?: boolean;
}

export function Chip({ label, onPress, selected }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-checked={selected}
      label={label}
      onPress={onPress}
      role={selected === undefined ? 'button' : 'radio'}
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          selected
            ? { backgroundColor: colors.primary, borderColor: colors.primary }
            : { borderColor: colors.outlineVariant },
        ]}
      >
        <AppText
          color={selected ? 'onPrimary' : 'onSurfaceVariant'}
          numberOfLines={2}
          variant="bodyStrong"
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    borderRadius: RADII.full,
    borderWidth: 1,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
  },
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: 3 },
});
