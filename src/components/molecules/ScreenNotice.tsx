import { use, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SCREEN_GUTTER, SPACING } from '@/assets/theme/layout';
import { ScreenNoticeContext } from '@/context/ScreenNoticeContext';

/** The app-wide notice. With large text it scrolls, to leave room for the content. */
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
  scroll: { flexGrow: 0, flexShrink: 0, marginTop: SPACING.sm, maxHeight: 176 },
});
