import { createContext, useRef, type ReactNode, type RefObject } from 'react';
import {
  ScrollView,
  View,
  type LayoutChangeEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { SPACING } from '@/assets/theme/layout';

/** A field stores its view here while it has the focus. */
export const FocusedFieldContext = createContext<RefObject<View | null>>({
  current: null,
});

interface Props {
  children: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
}

/** Keeps the focused field and its message in view when the keyboard opens. */
export function FormScrollView({ children, contentStyle }: Props): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<View>(null);
  const scrollOffsetRef = useRef(0);

  function revealFocusedField({ nativeEvent }: LayoutChangeEvent): void {
    if (contentRef.current === null) {
      return;
    }
    focusedFieldRef.current?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const y = top + height + SPACING.lg - nativeEvent.layout.height;
        if (y > scrollOffsetRef.current) {
          scrollViewRef.current?.scrollTo({ y: Math.min(y, top) });
        }
      },
    );
  }

  return (
    <ScrollView
      contentContainerStyle={{ flexGrow: 1 }}
      keyboardShouldPersistTaps="handled"
      onLayout={revealFocusedField}
      onScroll={({ nativeEvent }) => {
        scrollOffsetRef.current = nativeEvent.contentOffset.y;
      }}
      ref={scrollViewRef}
      scrollEventThrottle={100}
    >
      <View
        collapsable={false}
        ref={contentRef}
        style={[{ flexGrow: 1, gap: SPACING.lg }, contentStyle]}
      >
        <FocusedFieldContext value={focusedFieldRef}>
          {children}
        </FocusedFieldContext>
      </View>
    </ScrollView>
  );
}
