import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SCREEN_GUTTER, SPACING } from '@/assets/theme/layout';

import { AppText } from '../atoms/AppText';
import { Chip } from '../atoms/Chip';
import { Stack } from '../atoms/Stack';

interface Props<Value> {
  getOptionLabel: (option: Value) => string;
  label: string;
  onChange: (value: Value) => void;
  options: readonly Value[];
  value: Value | null;
}

function Chips<Value extends string>({
  getOptionLabel,
  label,
  onChange,
  options,
  value,
}: Props<Value>): ReactNode {
  return (
    <View aria-label={label} role="radiogroup" style={styles.chips}>
      {options.map((option) => (
        <Chip
          key={option}
          label={getOptionLabel(option)}
          onPress={() => onChange(option)}
          selected={option === value}
        />
      ))}
    </View>
  );
}

/** A form field with one choice. The chips wrap. */
export function ChipGroup<Value extends string>(
  props: Props<Value>,
): ReactNode {
  return (
    <Stack gap="xs">
      <AppText variant="bodyStrong">{props.label}</AppText>
      <Chips {...props} />
    </Stack>
  );
}

/** A list's filter. The chips scroll sideways, across the screen's gutters. */
export function FilterChips<Value extends string>(
  props: Props<Value>,
): ReactNode {
  return (
    <ScrollView
      contentContainerStyle={styles.scrollContent}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
    >
      <Chips {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { columnGap: SPACING.sm, flexDirection: 'row', flexWrap: 'wrap' },
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_GUTTER },
  scrollContent: { paddingHorizontal: SCREEN_GUTTER },
});
