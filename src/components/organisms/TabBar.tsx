import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SPACING } from '@/assets/theme/layout';
import { COMPACT_FONT_SCALE } from '@/assets/theme/typography';
import { useTheme } from '@/context/ThemeContext';

import { AppText } from '../atoms/AppText';
import { Icon } from '../atoms/Icon';
import { SlidingView } from '../atoms/SlidingView';
import { Touchable } from '../atoms/Touchable';

/** iOS has no trait for the tab role, so VoiceOver would not announce a control. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

interface Props {
  activeIndex: number;
  tabs: readonly { icon: LucideIcon; label: string; onPress: () => void }[];
}

export function TabBar({ activeIndex, tabs }: Props): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={{
        backgroundColor: colors.background,
        borderTopColor: colors.outlineVariant,
        borderTopWidth: 1,
        paddingBottom: Math.max(insets.bottom, SPACING.sm),
      }}
    >
      <SlidingView
        position={activeIndex}
        style={{ width: `${100 / tabs.length}%` }}
      >
        <View style={[styles.indicator, { backgroundColor: colors.accent }]} />
      </SlidingView>
      <View role="tablist" style={styles.tabs}>
        {tabs.map(({ icon, label, onPress }, index) => {
          const isActive = index === activeIndex;
          const color = isActive ? 'accent' : 'onSurfaceVariant';
          return (
            <Touchable
              aria-selected={isActive}
              key={label}
              label={label}
              onPress={onPress}
              role={TAB_ROLE}
              style={styles.tab}
            >
              <Icon color={color} icon={icon} size={24} />
              <AppText
                color={color}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                variant={isActive ? 'captionStrong' : 'caption'}
              >
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {
    alignSelf: 'center',
    borderRadius: RADII.full,
    height: 3,
    marginTop: -1,
    width: '60%',
  },
  tab: {
    alignItems: 'center',
    flex: 1,
    gap: SPACING.xs,
    paddingTop: SPACING.sm,
  },
  tabs: { flexDirection: 'row' },
});
