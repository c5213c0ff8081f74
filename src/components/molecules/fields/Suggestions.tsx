import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { SCREEN_GUTTER, SPACING } from '@/assets/theme/layout';

import { Chip } from '../../atoms/Chip';

interface Props {
  onSelect: (suggestion: string) => void;
  suggestions: readonly string[];
}

export function Suggestions({ onSelect, suggestions }: Props): ReactNode {
  return (
    suggestions.length > 0 && (
      <ScrollView
        contentContainerStyle={{
          gap: SPACING.sm,
          paddingHorizontal: SCREEN_GUTTER,
        }}
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={{ marginHorizontal: -SCREEN_GUTTER }}
      >
        {suggestions.map((suggestion) => (
          <Chip
            key={suggestion}
            label={suggestion}
            onPress={() => onSelect(suggestion)}
          />
        ))}
      </ScrollView>
    )
  );
}
