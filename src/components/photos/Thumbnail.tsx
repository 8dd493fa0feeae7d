import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../theme/theme';
import { type IconName, IconTile } from '../ui/Icon';
import { Photo, type PhotoSource } from './Photo';

const SIZE = 56;

type ThumbnailProps = {
  source: PhotoSource | null;
  label: string;
  /** Stands in while there is no picture. */
  icon: IconName;
};

/** A small picture at the start of a row. */
export function Thumbnail({ source, label, icon }: ThumbnailProps): ReactElement {
  return (
    <View style={styles.place}>
      {source ? (
        <Photo source={source} label={label} fit="cover" style={styles.photo} />
      ) : (
        <IconTile name={icon} tone="grey" size={SIZE} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  place: { paddingVertical: spacing.md },
  photo: { width: SIZE, height: SIZE, borderRadius: radius.tile, overflow: 'hidden' },
});
