import { type ReactElement, useState } from 'react';
import { Pressable, View } from 'react-native';
import { canPreviewPhoto, type PhotoId } from '../../../utils/photos/photoFiles';
import { PRESSED_OPACITY, radius, spacing } from '../../theme/theme';
import { themedStyles } from '../../theme/useTheme';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Photo } from '../Photo';
import { PhotoViewer } from '../PhotoViewer';

type CapturedPhotoProps = { photoId: PhotoId; label: string; onRetake: () => void };

const THUMBNAIL_SIDE = 64;

export function CapturedPhoto({ photoId, label, onRetake }: CapturedPhotoProps): ReactElement {
  const styles = useStyles();
  const [isEnlarged, setIsEnlarged] = useState(false);
  return (
    <View style={styles.row}>
      <Pressable
        role="button"
        aria-label={`Enlarge ${label}`}
        onPress={() => setIsEnlarged(true)}
        style={({ pressed }) => pressed && styles.pressed}
      >
        <Photo source={{ photoId }} label={label} style={styles.thumbnail} />
      </Pressable>
      <View style={styles.text}>
        <Text variant="headline">{label}</Text>
        <View style={styles.status}>
          <Icon name="check" size={16} color="green" />
          <Text variant="subhead" color="secondaryInk" style={styles.text}>
            {canPreviewPhoto(photoId) ? 'Photo added' : 'Added, no preview'}
          </Text>
        </View>
      </View>
      <Button label="Retake" variant="plain" onPress={onRetake} />
      {isEnlarged ? <PhotoViewer source={{ photoId }} label={label} onClose={() => setIsEnlarged(false)} /> : null}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radius.group,
    backgroundColor: colors.surface,
  },
  thumbnail: { width: THUMBNAIL_SIDE, height: THUMBNAIL_SIDE, borderRadius: radius.tile },
  text: { flex: 1, gap: 2 },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  pressed: { opacity: PRESSED_OPACITY },
}));
