import { Feather, type FeatherIconName } from '@react-native-vector-icons/feather/static';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, type Tone, tones } from '../theme/theme';
import { type ColorName, useTheme } from '../theme/useTheme';

export type IconName = FeatherIconName;

type IconProps = { name: IconName; size?: number; color?: ColorName };

/** Hidden from screen readers: the text or label beside an icon carries its meaning. */
export function Icon({ name, size = 20, color = 'ink' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Feather aria-hidden name={name} size={size} color={colors[color]} />;
}

type IconTileProps = { name: IconName; tone?: Tone; size?: number };

export function IconTile({ name, tone = 'tint', size = sizes.iconTile }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const { ink, wash } = tones[tone];
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size / 2, backgroundColor: colors[wash] }]}>
      <Icon name={name} size={Math.round(size * 0.55)} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
