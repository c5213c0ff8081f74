import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import Calendar from 'lucide-react-native/icons/calendar';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import Minus from 'lucide-react-native/icons/minus';
import Phone from 'lucide-react-native/icons/phone';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADII, SPACING } from '@/assets/theme/layout';
import { Icon } from '@/components/atoms/Icon';
import { Row, Stack } from '@/components/atoms/Stack';
import { useTheme } from '@/context/ThemeContext';
import type {
  WidgetContent,
  WidgetIcon,
} from '@/domain/widgets/widgetSnapshot';

import { DeadlineText } from './DeadlineText';
import { NamedPreview } from './NamedPreview';
import { WidgetText } from './WidgetText';

const HEIGHT = 92;

const ICONS: Record<WidgetIcon, LucideIcon> = {
  bell: Bell,
  calendar: Calendar,
  check: Check,
  cross: X,
  lock: Lock,
  minus: Minus,
  phone: Phone,
};

export function LockScreenPreviews({
  content: { call, deadline },
}: {
  content: WidgetContent;
}): ReactNode {
  const background = { backgroundColor: useTheme().colors.surfaceRaised };
  return (
    <Row align="flex-start">
      <NamedPreview name="Daily call">
        <Stack gap="xs" style={[styles.circle, background]}>
          <Icon color="onSurface" icon={ICONS[call.icon]} />
          <WidgetText align="center" variant="captionStrong">
            {call.label}
          </WidgetText>
        </Stack>
      </NamedPreview>
      <NamedPreview grow name="Next date">
        <Stack style={[styles.rectangle, background]}>
          <DeadlineText countdownVariant="subtitle" deadline={deadline} />
        </Stack>
      </NamedPreview>
    </Row>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    borderRadius: RADII.full,
    height: HEIGHT,
    justifyContent: 'center',
    padding: SPACING.sm,
    width: HEIGHT,
  },
  rectangle: {
    borderRadius: RADII.card,
    height: HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
  },
});
