import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, SCREEN_GUTTER, SPACING } from '@/assets/theme/layout';

import { Appear } from '../atoms/Appear';
import { AppText } from '../atoms/AppText';
import { Row, Stack } from '../atoms/Stack';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';

interface Props extends Omit<ScreenFrameProps, 'footer'> {
  /** A button or pill beside the title. */
  accessory?: ReactNode;
  /** A line above the title. */
  eyebrow?: string;
  title: string;
}

/** A tab: a large title over a stack of cards, which fade and rise in. */
export function TabScreen({
  accessory,
  children,
  eyebrow,
  hasOwnScroll,
  title,
}: Props): ReactNode {
  const header = (
    <Row gap="xs" spread style={styles.header} wrap>
      <Stack style={styles.titles}>
        {eyebrow !== undefined && (
          <AppText color="onSurfaceVariant">{eyebrow}</AppText>
        )}
        <AppText role="heading" variant="headline">
          {title}
        </AppText>
      </Stack>
      {accessory}
    </Row>
  );
  return hasOwnScroll ? (
    <ScreenFrame hasOwnScroll hasTabBar>
      <Stack style={styles.fixedHeader}>{header}</Stack>
      {children}
    </ScreenFrame>
  ) : (
    <ScreenFrame hasTabBar>
      {header}
      <Appear motion="rise" style={styles.cards}>
        {children}
      </Appear>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  cards: { flexGrow: 1, gap: SPACING.lg },
  fixedHeader: {
    paddingBottom: SPACING.sm,
    paddingHorizontal: SCREEN_GUTTER,
    paddingTop: SPACING.xs,
  },
  header: { marginTop: SPACING.sm },
  titles: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
});
