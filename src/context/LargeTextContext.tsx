import { createContext, use, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

/** From this scale on, one word can be wider than the text column of a row. */
const LARGE_FONT_SCALE = 1.5;

const LargeTextContext = createContext(false);

export function LargeTextProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <LargeTextContext value={fontScale >= LARGE_FONT_SCALE}>
      {children}
    </LargeTextContext>
  );
}

/** For what wrapping cannot adapt: Yoga has no minimum width for a text's longest word. */
export function useHasLargeText(): boolean {
  return use(LargeTextContext);
}
