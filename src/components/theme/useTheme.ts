import { type StatusBarStyle, StyleSheet } from 'react-native';
import { type Colors, DARK_COLORS, LIGHT_COLORS } from './colors';
import { useIsDark } from './useIsDark';

export type { ColorName, Colors } from './colors';

type Theme = { colors: Colors; isDark: boolean; statusBar: StatusBarStyle };

const LIGHT: Theme = { colors: LIGHT_COLORS, isDark: false, statusBar: 'dark-content' };
const DARK: Theme = { colors: DARK_COLORS, isDark: true, statusBar: 'light-content' };

/** The only source of colours. It follows the system's appearance. */
export function useTheme(): Theme {
  return useIsDark() ? DARK : LIGHT;
}

/** A style sheet that needs colours, as a hook. The sheet is made once for each palette. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  stylesFor: (colors: Colors) => Styles,
): () => Styles {
  const sheets = new Map<Colors, Styles>();
  return function useStyles() {
    const { colors } = useTheme();
    const sheet = sheets.get(colors) ?? StyleSheet.create(stylesFor(colors));
    sheets.set(colors, sheet);
    return sheet;
  };
}
