import { Image, type ImageSource } from 'expo-image';
import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { ActivityIndicator, type StyleProp, View, type ViewStyle } from 'react-native';
import { watchConnection } from '../../utils/device/connectivity';
import { canPreviewPhoto, localPhotoUri, type PhotoId } from '../../utils/photos/photoFiles';
import type { Size } from '../../utils/photos/photoShrinking';
import { spacing } from '../theme/theme';
import { themedStyles, useTheme } from '../theme/useTheme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** A draft's own copy, or an address. The server's photos need the session's token. */
export type PhotoSource = { photoId: PhotoId } | { url: string; token?: string };

export type LabelledPhoto = { source: PhotoSource; label: string };

type PhotoProps = LabelledPhoto & {
  style?: StyleProp<ViewStyle>;
  fit?: 'cover' | 'contain';
  /** Keeps every pixel in memory, for a photo that will be enlarged. */
  isZoomable?: boolean;
  onSize?: (size: Size) => void;
};

type LoadState = 'loading' | 'shown' | 'failed';

// A thumbnail has room for the icon alone.
const NARROWEST_WITH_TEXT = 120;

function Placeholder({ label, message }: { label: string; message: string }): ReactElement {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${message}`}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={[styles.cover, styles.placeholder]}
    >
      <Icon name="image" size={24} color="secondaryInk" />
      {width >= NARROWEST_WITH_TEXT ? (
        <Text variant="footnote" color="secondaryInk" isCentered>
          {message}
        </Text>
      ) : null}
    </View>
  );
}

function useImageSource(source: PhotoSource, setState: (state: LoadState) => void): ImageSource | null {
  const { photoId, url, token }: { photoId?: PhotoId; url?: string; token?: string } = source;
  const [localUri, setLocalUri] = useState<string>();
  useEffect(() => {
    if (photoId) localPhotoUri(photoId).then(setLocalUri, () => setState('failed'));
  }, [photoId, setState]);
  const uri = url ?? localUri;
  // In a browser, each new object with headers is downloaded again.
  return useMemo(
    () => (uri ? { uri, headers: token ? { Authorization: `Bearer ${token}` } : undefined } : null),
    [uri, token],
  );
}

function LoadedPhoto({ source, label, fit = 'cover', isZoomable = false, onSize }: PhotoProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const [state, setState] = useState<LoadState>('loading');
  const imageSource = useImageSource(source, setState);
  const canRetry = state === 'failed' && 'url' in source;

  useEffect(() => {
    if (!canRetry) return;
    let wasOffline = false;
    return watchConnection((isOnline) => {
      if (isOnline && wasOffline) setState('loading');
      wasOffline = !isOnline;
    });
  }, [canRetry]);

  if (state === 'failed') return <Placeholder label={label} message="Photo not available" />;
  return (
    <>
      {state === 'loading' ? <ActivityIndicator aria-hidden color={colors.secondaryInk} style={styles.cover} /> : null}
      <Image
        accessible
        accessibilityLabel={label}
        source={imageSource}
        contentFit={fit}
        allowDownscaling={!isZoomable}
        // Receipts are private, so no copy is left on the disk after signing out.
        cachePolicy="memory"
        loading="eager"
        draggable={false}
        onLoad={({ source: { width, height } }) => {
          setState('shown');
          onSize?.({ width, height });
        }}
        onError={() => setState('failed')}
        style={styles.cover}
      />
    </>
  );
}

/** Fills the size that `style` gives it. */
export function Photo(props: PhotoProps): ReactElement {
  const styles = useStyles();
  const { source, label, style } = props;
  return (
    <View style={[styles.frame, style]}>
      {'photoId' in source && !canPreviewPhoto(source.photoId) ? (
        <Placeholder label={label} message="This HEIC photo will show once it is sent" />
      ) : (
        <LoadedPhoto key={'photoId' in source ? source.photoId : source.url} {...props} />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { overflow: 'hidden' },
  cover: { position: 'absolute', inset: 0 },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    backgroundColor: colors.pressed,
  },
}));
