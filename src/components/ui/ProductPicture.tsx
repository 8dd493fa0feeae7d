import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { foodKindOf } from '../../utils/format/foodKinds';
import { radius, sizes } from '../theme/theme';
import { themedStyles } from '../theme/useTheme';
import { Food } from './Food';

type ProductPictureProps = { name: string; imageUrl?: string | null; size?: number };

/** The product's own picture, over a drawing of its kind that shows while there is none, as when offline. */
export function ProductPicture({ name, imageUrl, size = sizes.picture }: ProductPictureProps): ReactElement {
  const styles = useStyles();
  const [shownUrl, setShownUrl] = useState<string>();
  return (
    <View aria-hidden style={[styles.plate, { width: size, height: size }]}>
      {imageUrl === shownUrl && imageUrl ? null : <Food kind={foodKindOf(name)} size={size * 0.8} />}
      {imageUrl ? (
        <Image
          accessibilityLabel=""
          source={imageUrl}
          recyclingKey={imageUrl}
          draggable={false}
          onLoad={() => setShownUrl(imageUrl)}
          style={[StyleSheet.absoluteFill, imageUrl !== shownUrl && styles.unseen]}
        />
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  plate: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.plate,
    borderRadius: radius.tile,
    overflow: 'hidden',
  },
  unseen: { opacity: 0 },
}));
