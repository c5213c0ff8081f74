import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GradientView } from './GradientView';
import { Icon } from './Icon';

export function Logo({ size = 72 }: { size?: number }): ReactNode {
  return (
    <GradientView
      style={{
        alignItems: 'center',
        borderRadius: size * 0.24,
        height: size,
        justifyContent: 'center',
        width: size,
      }}
    >
      <View>
        <Icon color="onPrimary" icon={CalendarCheck} size={size / 2} />
      </View>
    </GradientView>
  );
}
