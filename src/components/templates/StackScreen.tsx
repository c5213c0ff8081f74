import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SCREEN_GUTTER, SPACING } from '@/assets/theme/layout';

import { AppText } from '../atoms/AppText';
import { IconButton } from '../atoms/IconButton';
import { Row } from '../atoms/Stack';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';

interface Props extends ScreenFrameProps {
  /** A button at the right of the title. */
  accessory?: ReactNode;
  onBack: () => void;
  title: string;
}

/** A pushed screen: a back button and a title over its content. */
export function StackScreen({
  accessory,
  onBack,
  title,
  ...frameProps
}: Props): ReactNode {
  return (
    <ScreenFrame
      {...frameProps}
      header={
        <Row gap="xs" style={styles.header}>
          <IconButton
            color="onSurface"
            icon={ArrowLeft}
            label="Back"
            onPress={onBack}
            size={24}
          />
          <AppText role="heading" style={styles.title} variant="title">
            {title}
          </AppText>
          {accessory}
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { padding: SPACING.sm, paddingRight: SCREEN_GUTTER },
  title: { flex: 1 },
});
