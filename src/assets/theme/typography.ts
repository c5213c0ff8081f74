import type { TextStyle } from 'react-native';

// PostScript names, which are also the file names that Android loads.
const MEDIUM = 'Montserrat-Medium';
const SEMI_BOLD = 'Montserrat-SemiBold';
const BOLD = 'Montserrat-Bold';

export const TYPOGRAPHY = {
  body: { fontFamily: MEDIUM, fontSize: 14, lineHeight: 20 },
  bodyStrong: { fontFamily: SEMI_BOLD, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: MEDIUM, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: SEMI_BOLD, fontSize: 12, lineHeight: 16 },
  display: { fontFamily: BOLD, fontSize: 36, lineHeight: 40 },
  headline: { fontFamily: BOLD, fontSize: 28, lineHeight: 34 },
  overline: {
    fontFamily: SEMI_BOLD,
    fontSize: 12,
    letterSpacing: 0.8,
    lineHeight: 16,
    textTransform: 'uppercase',
  },
  subtitle: { fontFamily: SEMI_BOLD, fontSize: 16, lineHeight: 22 },
  title: { fontFamily: BOLD, fontSize: 20, lineHeight: 26 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

export const INPUT_TEXT: TextStyle = { fontFamily: MEDIUM, fontSize: 16 };

/** Large styles grow less with the system text size, as the platforms' own do. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  headline: 1.4,
  title: 1.6,
};

/** For text in a cell that cannot grow: tab labels, day numbers, rings. */
export const COMPACT_FONT_SCALE = 1.2;
