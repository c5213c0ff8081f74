import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADII, SCREEN_GUTTER, SPACING } from '@/assets/theme/layout';
import { useTheme } from '@/context/ThemeContext';

import { Icon } from '../atoms/Icon';
import { Touchable } from '../atoms/Touchable';

const SIZE = 60;

/** The bottom padding that lets a list scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = SIZE + 2 * SPACING.lg;

interface Props {
  label: string;
  onPress: () => void;
}

export function FloatingButton(props: Props): ReactNode {
  const { colors, floatingShadow } = useTheme();
  return (
    <Touchable
      {...props}
      style={[
        styles.button,
        { backgroundColor: colors.primary, boxShadow: floatingShadow },
      ]}
    >
      <Icon color="onPrimary" icon={Plus} size={28} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: RADII.full,
    bottom: SPACING.lg,
    height: SIZE,
    justifyContent: 'center',
    position: 'absolute',
    right: SCREEN_GUTTER,
    width: SIZE,
  },
});
