import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/assets/theme/layout';

import { Chip } from '../../atoms/Chip';

interface Props {
  onSelect: (suggestion: string) => void;
  suggestions: readonly string[];
}

export function Suggestions({ onSelect, suggestions }: Props): ReactNode {
  return (
    suggestions.length > 0 && (
      <View style={styles.chips}>
        {suggestions.map((suggestion) => (
          <Chip
            key={suggestion}
            label={suggestion}
            onPress={() => onSelect(suggestion)}
          />
        ))}
      </View>
    )
  );
}

const styles = StyleSheet.create({
  chips: { columnGap: SPACING.sm, flexDirection: 'row', flexWrap: 'wrap' },
});
