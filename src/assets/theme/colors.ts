const DARK_COLORS = {
  accent: '#8FA4F5',
  background: '#1A1A2E',
  error: '#FF7A8E',
  indicator: '#5C7AEA',
  onPrimary: '#FFFFFF',
  onSurface: '#FFFFFF',
  onSurfaceVariant: '#B0BEC5',
  orange: '#FF9A70',
  outline: '#6B7C99',
  outlineVariant: '#2C3E50',
  primary: '#4A67D9',
  success: '#5CE27F',
  surface: '#16213E',
  surfaceRaised: '#1F2C52',
  teal: '#5ED0E0',
  violet: '#AE92FF',
  warning: '#F6D466',
};

export type ColorName = keyof typeof DARK_COLORS;

const LIGHT_COLORS: Record<ColorName, string> = {
  accent: '#0F3460',
  background: '#F9F7FF',
  error: '#C2253F',
  indicator: '#4A67D9',
  onPrimary: '#FFFFFF',
  onSurface: '#141938',
  onSurfaceVariant: '#566378',
  orange: '#B3480F',
  outline: '#7C879B',
  outlineVariant: '#E0E0E0',
  primary: '#0F3460',
  success: '#0B7A43',
  surface: '#FFFFFF',
  surfaceRaised: '#EAEEFF',
  teal: '#0A6F80',
  violet: '#6A3FD6',
  warning: '#8A6100',
};

export const BRAND_GRADIENT = { end: '#0F3460', start: '#4A67D9' };

export interface Theme {
  cardBorderColor: string;
  cardShadow: string;
  colors: Record<ColorName, string>;
  floatingShadow: string;
  isDark: boolean;
  scrimColor: string;
  /** Each color at low opacity, as a background for that color. */
  tints: Record<ColorName, string>;
}

function createTints(
  colors: Record<ColorName, string>,
  opacity: number,
): Record<ColorName, string> {
  const alpha = Math.round(opacity * 255).toString(16);
  return Object.fromEntries(
    Object.entries(colors).map(([name, color]) => [name, color + alpha]),
  ) as Record<ColorName, string>;
}

export const DARK_THEME: Theme = {
  cardBorderColor: '#24334F',
  cardShadow: '0 1px 2px rgba(0, 0, 0, 0.12)',
  colors: DARK_COLORS,
  floatingShadow: '0 6px 16px rgba(0, 0, 0, 0.4)',
  isDark: true,
  scrimColor: 'rgba(0, 0, 0, 0.6)',
  tints: createTints(DARK_COLORS, 0.14),
};

export const LIGHT_THEME: Theme = {
  cardBorderColor: '#EFEDF8',
  cardShadow: '0 1px 4px rgba(20, 25, 56, 0.08)',
  colors: LIGHT_COLORS,
  floatingShadow: '0 6px 16px rgba(20, 25, 56, 0.25)',
  isDark: false,
  scrimColor: 'rgba(20, 25, 56, 0.55)',
  tints: createTints(LIGHT_COLORS, 0.09),
};
