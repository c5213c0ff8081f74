import { createContext, use, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { DARK_THEME, LIGHT_THEME, type Theme } from '@/assets/theme/colors';

import { LargeTextProvider } from './LargeTextContext';

const ThemeContext = createContext(LIGHT_THEME);

export function ThemeProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  return (
    <ThemeContext value={theme}>
      <LargeTextProvider>{children}</LargeTextProvider>
    </ThemeContext>
  );
}

/** For a surface that is dark in both themes. */
export function DarkThemeProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  return <ThemeContext value={DARK_THEME}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
