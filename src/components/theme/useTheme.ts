import { type StatusBarStyle, StyleSheet } from 'react-native';

const LIGHT_COLORS = {
  ground: '#F2F2F7',
  surface: '#FFFFFF',
  separator: '#D1D1D6',
  pressed: '#E5E5EA',
  ink: '#111114',
  secondaryInk: '#5F5F66',
  tint: '#0060D6',
  tintWash: '#E3EEFC',
  green: '#16733A',
  greenWash: '#E2F4E7',
  amber: '#8A5200',
  amberWash: '#FFF1D6',
  red: '#C4221A',
  redWash: '#FDE9E7',
  viewfinder: '#000000',
  onViewfinder: '#FFFFFF',
  shade: '#00000059',
  scrim: '#111114B3',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

type Theme = { colors: Colors; statusBar: StatusBarStyle };

const LIGHT: Theme = { colors: LIGHT_COLORS, statusBar: 'dark-content' };

/** The only source of colours. */
export function useTheme(): Theme {
  return LIGHT;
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
