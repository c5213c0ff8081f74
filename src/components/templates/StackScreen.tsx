import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SCREEN_GUTTER, SPACING } from '@/assets/theme/layout';
import { useHasLargeText } from '@/context/LargeTextContext';

import { AppText } from '../atoms/AppText';
import { IconButton } from '../atoms/IconButton';
import { Row } from '../atoms/Stack';
import { DeleteButton } from '../molecules/DeleteButton';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';

interface Props extends ScreenFrameProps {
  onBack: () => void;
  /** Adds a Delete button at the right of the title. */
  onDelete?: () => unknown;
  title: string;
}

/** A pushed screen: a back button and a title over its content. */
export function StackScreen({
  onBack,
  onDelete,
  title,
  ...frameProps
}: Props): ReactNode {
  const hasLargeText = useHasLargeText();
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
          {onDelete &&
            (hasLargeText ? (
              <IconButton
                color="error"
                icon={Trash}
                label="Delete"
                onPress={onDelete}
                size={24}
              />
            ) : (
              <DeleteButton onPress={onDelete} />
            ))}
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { padding: SPACING.sm, paddingRight: SCREEN_GUTTER },
  title: { flex: 1 },
});
