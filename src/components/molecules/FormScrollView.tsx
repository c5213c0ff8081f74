import { createContext, useRef, type ReactNode } from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';

import { SPACING } from '@/assets/theme/layout';

type SetFocusedField = (field: View | null) => void;

/** A field reports its view when it gains the focus, and null when it loses it. */
export const FocusedFieldContext = createContext<SetFocusedField>(
  () => undefined,
);

interface Props {
  children: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
}

/** Keeps the focused field and its message in view above the keyboard. */
export function FormScrollView({ children, contentStyle }: Props): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<View>(null);
  const scrollOffsetRef = useRef(0);
  const viewportHeightRef = useRef(0);

  function revealFocusedField(): void {
    if (contentRef.current === null) {
      return;
    }
    focusedFieldRef.current?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const y = top + height + SPACING.lg - viewportHeightRef.current;
        if (y > scrollOffsetRef.current) {
          scrollViewRef.current?.scrollTo({ y: Math.min(y, top) });
        }
      },
    );
  }

  const setFocusedField: SetFocusedField = (field) => {
    focusedFieldRef.current = field;
    revealFocusedField();
  };

  return (
    <ScrollView
      contentContainerStyle={{ flexGrow: 1 }}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => {
        viewportHeightRef.current = nativeEvent.layout.height;
        revealFocusedField();
      }}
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
        <FocusedFieldContext value={setFocusedField}>
          {children}
        </FocusedFieldContext>
      </View>
    </ScrollView>
  );
}
