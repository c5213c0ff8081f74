import { use, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SCREEN_GUTTER, SPACING } from '@/assets/theme/layout';
import { ScreenNoticeContext } from '@/context/ScreenNoticeContext';

/** Fits a notice and its button at 200% text on the narrowest phone. */
const MAX_HEIGHT = 288;

/** The app-wide notice. A taller one scrolls, to leave room for the content. */
export function ScreenNotice(): ReactNode {
  const notice = use(ScreenNoticeContext);
  return (
    notice !== null && (
      <ScrollView
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        style={styles.scroll}
      >
        {notice}
      </ScrollView>
    )
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_GUTTER },
  scroll: {
    flexGrow: 0,
    flexShrink: 0,
    marginBottom: SPACING.xs,
    marginTop: SPACING.sm,
    maxHeight: MAX_HEIGHT,
  },
});
