import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/assets/theme/layout';
import { COMPACT_FONT_SCALE } from '@/assets/theme/typography';
import { useTheme } from '@/context/ThemeContext';

import { AppText } from '../atoms/AppText';
import { Icon } from '../atoms/Icon';
import { Row } from '../atoms/Stack';
import { Touchable } from '../atoms/Touchable';

interface Props<Value> {
  label: string;
  onChange: (value: Value) => void;
  options: readonly { icon?: LucideIcon; label: string; value: Value }[];
  value: Value | null;
}

export function SegmentedControl<Value extends string>({
  label,
  onChange,
  options,
  value,
}: Props<Value>): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      aria-label={label}
      role="radiogroup"
      style={[styles.track, { backgroundColor: colors.surfaceRaised }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onPrimary' : 'onSurfaceVariant';
        return (
          <Touchable
            aria-checked={isSelected}
            key={option.value}
            label={option.label}
            onPress={() => onChange(option.value)}
            role="radio"
            style={styles.target}
          >
            <Row
              gap="xs"
              style={[
                styles.segment,
                isSelected && { backgroundColor: colors.primary },
              ]}
            >
              {option.icon && (
                <Icon color={color} icon={option.icon} size={14} />
              )}
              <AppText
                color={color}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                variant="bodyStrong"
              >
                {option.label}
              </AppText>
            </Row>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: {
    borderRadius: RADII.control - 3,
    flexGrow: 1,
    justifyContent: 'center',
  },
  target: { flex: 1, minWidth: MIN_TOUCH_SIZE, padding: SPACING.xs },
  track: { borderRadius: RADII.control, flexDirection: 'row' },
});
