import type { TextStyle, ViewStyle } from 'react-native';
import type { ColorName } from './useTheme';

/** A colour for text and icons, and the wash on which it keeps its contrast. */
export const tones = {
  tint: { ink: 'tint', wash: 'tintWash' },
  green: { ink: 'green', wash: 'greenWash' },
  amber: { ink: 'amber', wash: 'amberWash' },
  red: { ink: 'red', wash: 'redWash' },
  grey: { ink: 'secondaryInk', wash: 'pressed' },
} as const satisfies Record<string, { ink: ColorName; wash: ColorName }>;

export type Tone = keyof typeof tones;

/** Loaded by the app in one weight, so a style that names it sets no `fontWeight`. */
export const DISPLAY_FONT = 'BricolageGrotesque';

export const typography = {
  balance: { fontFamily: DISPLAY_FONT, fontSize: 52, lineHeight: 58, letterSpacing: -1.5 },
  largeTitle: { fontFamily: DISPLAY_FONT, fontSize: 34, lineHeight: 38, letterSpacing: -0.8 },
  title: { fontFamily: DISPLAY_FONT, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  heading: { fontFamily: DISPLAY_FONT, fontSize: 19, lineHeight: 24, letterSpacing: -0.2 },
  headline: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 17, lineHeight: 22, fontWeight: '400' },
  subhead: { fontSize: 15, lineHeight: 20, fontWeight: '400' },
  footnote: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radius = { tile: 12, group: 16, sheet: 24, round: 999 } as const;

export const sizes = { touchTarget: 44, control: 52, iconTile: 36, picture: 48, column: 560, wideScreen: 900 } as const;

export const PRESSED_OPACITY = 0.6;

/** Keeps content to a readable width on a wide screen. */
export const column: ViewStyle = { width: '100%', maxWidth: sizes.column, alignSelf: 'center' };

/** Draws the browser's focus ring inside an element whose parent would clip it. */
export const insetFocusRing: ViewStyle = { outlineOffset: -2 };
