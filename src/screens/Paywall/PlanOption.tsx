import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/assets/theme/layout';
import { AppText } from '@/components/atoms/AppText';
import { Pill } from '@/components/atoms/Pill';
import { Row, Stack } from '@/components/atoms/Stack';
import { Touchable } from '@/components/atoms/Touchable';
import { useTheme } from '@/context/ThemeContext';
import type { Product } from '@/services/Billing';

import { getPlanText } from './planText';

interface Props {
  disabled: boolean;
  onPress: () => void;
  product: Product;
  selected: boolean;
}

export function PlanOption({
  disabled,
  onPress,
  product,
  selected,
}: Props): ReactNode {
  const { colors } = useTheme();
  const { caption, title, trialLabel } = getPlanText(product);
  return (
    <Touchable
      aria-checked={selected}
      disabled={disabled}
      label={[title, trialLabel, product.price, caption]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
      role="radio"
      style={[
        styles.option,
        {
          backgroundColor: colors.surface,
          borderColor: selected ? colors.indicator : colors.outlineVariant,
        },
      ]}
    >
      <View
        style={[
          styles.radio,
          selected
            ? { borderColor: colors.indicator, borderWidth: 7 }
            : { borderColor: colors.outline, borderWidth: 2 },
        ]}
      />
      <Stack grow style={styles.text}>
        <Row gap="xs" spread wrap>
          <Row gap="sm" style={styles.title} wrap>
            <AppText variant="subtitle">{title}</AppText>
            {trialLabel !== undefined && (
              <Pill color="success" label={trialLabel} />
            )}
          </Row>
          <AppText variant="subtitle">{product.price}</AppText>
        </Row>
        <AppText color="onSurfaceVariant" variant="caption">
          {caption}
        </AppText>
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    alignItems: 'center',
    borderRadius: RADII.card,
    borderWidth: 2,
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  radio: { borderRadius: RADII.full, height: 22, width: 22 },
  text: { gap: 2 },
  title: { flexShrink: 1 },
});
