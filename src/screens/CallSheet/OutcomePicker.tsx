import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/assets/theme/layout';
import { AppText } from '@/components/atoms/AppText';
import { IconBadge } from '@/components/atoms/IconBadge';
import { Touchable } from '@/components/atoms/Touchable';
import { CALL_OUTCOME_GLYPHS } from '@/components/glyphs';
import { useHasLargeText } from '@/context/LargeTextContext';
import { useTheme } from '@/context/ThemeContext';
import {
  CALL_OUTCOME_CAPTIONS,
  CALL_OUTCOME_LABELS,
  CALL_OUTCOMES,
  type CallOutcome,
} from '@/domain/records/call';

interface Props {
  onChange: (outcome: CallOutcome) => void;
  value: CallOutcome | null;
}

export function OutcomePicker({ onChange, value }: Props): ReactNode {
  const { colors, tints } = useTheme();
  const hasLargeText = useHasLargeText();
  return (
    <View aria-label="Outcome" role="radiogroup" style={styles.grid}>
      {CALL_OUTCOMES.map((outcome) => {
        const glyph = CALL_OUTCOME_GLYPHS[outcome];
        const isSelected = outcome === value;
        return (
          <Touchable
            accessibilityHint={CALL_OUTCOME_CAPTIONS[outcome]}
            aria-checked={isSelected}
            key={outcome}
            label={CALL_OUTCOME_LABELS[outcome]}
            onPress={() => onChange(outcome)}
            role="radio"
            style={[
              styles.option,
              hasLargeText && styles.fullWidth,
              isSelected
                ? {
                    backgroundColor: tints[glyph.color],
                    borderColor: colors[glyph.color],
                  }
                : {
                    backgroundColor: colors.surfaceRaised,
                    borderColor: colors.surfaceRaised,
                  },
            ]}
          >
            <IconBadge {...glyph} round size={36} />
            <View style={styles.text}>
              <AppText variant="subtitle">
                {CALL_OUTCOME_LABELS[outcome]}
              </AppText>
              <AppText color="onSurfaceVariant" variant="caption">
                {CALL_OUTCOME_CAPTIONS[outcome]}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  fullWidth: { alignItems: 'center', flexBasis: '100%', flexDirection: 'row' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },

  option: {
    borderRadius: RADII.card,
    borderWidth: 2,
    flexBasis: '44%',
    flexGrow: 1,
    gap: SPACING.sm,
    padding: SPACING.md,
  },
  text: { flexShrink: 1 },
});
