import { type ReactElement, useState } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { canPreviewPhoto, isKeptPdf, type PhotoId } from '../../../utils/photos/photoFiles';
import { useFocusWhen } from '../../accessibility/focus';
import { PRESSED_OPACITY, radius, spacing } from '../../theme/theme';
import { themedStyles } from '../../theme/useTheme';
import { Button, IconButton } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { PhotoViewer } from '../gallery/PhotoViewer';
import { Photo, type PhotoSource } from '../Photo';
import { useIsJustKept } from './usePhotoKeeper';

export type KeptPhoto = { id: PhotoId; source: PhotoSource; isRefused?: boolean };

type CapturedPhotoProps = {
  photo: KeptPhoto;
  label: string;
  isScanned: boolean;
  /** It is shown again in place of the camera, whose buttons had the focus. */
  isReturning: boolean;
  onRetake: () => void;
  onRemove?: () => void;
};

const THUMBNAIL_SIDE = 64;
/** With less room than this, the buttons move to a line of their own. */
const NARROWEST_WORDS = 88;

function statusOf({ id, source, isRefused }: KeptPhoto, isScanned: boolean): string {
  if (isRefused) return 'Not accepted';
  if (isScanned) return 'Scanned';
  if (isKeptPdf(id)) return 'PDF added';
  return 'url' in source || canPreviewPhoto(id) ? 'Photo added' : 'Added, no preview';
}

export function CapturedPhoto({
  photo,
  label,
  isScanned,
  isReturning,
  onRetake,
  onRemove,
}: CapturedPhotoProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { id, source, isRefused } = photo;
  const [isEnlarged, setIsEnlarged] = useState(false);
  const words = useFocusWhen(useIsJustKept(id) || isReturning);
  return (
    <View style={styles.row}>
      <Pressable
        role="button"
        aria-label={`Enlarge ${label}`}
        onPress={() => setIsEnlarged(true)}
        style={({ pressed }) => pressed && styles.pressed}
      >
        <Photo source={source} label={label} style={styles.thumbnail} />
      </Pressable>
      <View ref={words} accessible style={[styles.words, { flexBasis: NARROWEST_WORDS * fontScale }]}>
        <Text variant="headline">{label}</Text>
        <View style={styles.status}>
          <Icon name={isRefused ? 'x' : 'check'} size={16} color={isRefused ? 'red' : 'green'} />
          <Text variant="subhead" color="secondaryInk" style={styles.text}>
            {statusOf(photo, isScanned)}
          </Text>
        </View>
      </View>
      <View style={styles.actions}>
        <Button label={isKeptPdf(id) ? 'Replace' : 'Retake'} variant="plain" onPress={onRetake} />
        {onRemove ? <IconButton icon="trash-2" label={`Remove ${label}`} onPress={onRemove} /> : null}
      </View>
      {isEnlarged ? <PhotoViewer source={source} label={label} onClose={() => setIsEnlarged(false)} /> : null}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    padding: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radius.group,
    backgroundColor: colors.surface,
  },
  thumbnail: { width: THUMBNAIL_SIDE, height: THUMBNAIL_SIDE, borderRadius: radius.tile },
  words: { flexGrow: 1, flexShrink: 1, gap: 2 },
  text: { flex: 1 },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  actions: { flexDirection: 'row', alignItems: 'center', marginLeft: 'auto' },
  pressed: { opacity: PRESSED_OPACITY },
}));
