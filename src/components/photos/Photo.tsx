import { Image, type ImageSource } from 'expo-image';
import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { watchConnection, watchForeground } from '../../utils/device/connection/connectivity';
import type { Size } from '../../utils/photos/photoChecks';
import { canPreviewPhoto, isKeptPdf, localPhotoUri, type PhotoId } from '../../utils/photos/photoFiles';
import { useTheme } from '../theme/useTheme';
import { PhotoPlaceholder } from './PhotoPlaceholder';
import { type Region, Spotlight } from './Spotlight';
import { type Address, useServerImage } from './serverImage';

/** A draft's own copy, or an address. The server's photos need the session's token. */
export type PhotoSource = { photoId: PhotoId } | Address;

export type LabelledPhoto = {
  source: PhotoSource;
  label: string;
  /** The part to point out. */
  region?: Region | null;
  onShown?: () => void;
};

type PhotoProps = LabelledPhoto & {
  style?: StyleProp<ViewStyle>;
  fit?: 'cover' | 'contain';
  /** Keeps every pixel in memory, for a photo that will be enlarged. */
  isZoomable?: boolean;
  /** Out of view in a gallery, where it must offer no button. */
  isOffStage?: boolean;
  onSize?: (size: Size) => void;
  /** Told whether the photo has failed, each time that changes. */
  onFailure?: (hasFailed: boolean) => void;
};

const UNSENT_HEIC = { message: 'This HEIC photo will show once it is sent' };
const UNSENT_PDF = { message: 'This PDF will show once it is sent', icon: 'file-text' } as const;

type LoadState = 'loading' | 'shown' | 'failed';

function useImageSource(
  source: PhotoSource,
  state: LoadState,
  setState: (state: LoadState) => void,
): ImageSource | null {
  const { photoId, url, token }: { photoId?: PhotoId; url?: string; token?: string } = source;
  const [localUri, setLocalUri] = useState<string>();
  useEffect(() => {
    if (photoId && state === 'loading') localPhotoUri(photoId).then(setLocalUri, () => setState('failed'));
  }, [photoId, state, setState]);
  const remote = useServerImage(state === 'failed' ? {} : { url, token }, () => setState('failed'));
  return useMemo(() => (localUri ? { uri: localUri } : remote), [localUri, remote]);
}

/** Tries again when the connection returns, or the app does. */
function useRetryOnReturn(hasFailed: boolean, setState: (state: LoadState) => void): void {
  useEffect(() => {
    if (!hasFailed) return;
    let wasOffline = false;
    const stopWatchingConnection = watchConnection((isOnline) => {
      if (isOnline && wasOffline) setState('loading');
      wasOffline = !isOnline;
    });
    const stopWatchingForeground = watchForeground(() => setState('loading'));
    return () => {
      stopWatchingConnection();
      stopWatchingForeground();
    };
  }, [hasFailed, setState]);
}

function LoadedPhoto(props: PhotoProps): ReactElement {
  const { source, label, region, fit = 'cover', isZoomable, isOffStage, onShown, onSize, onFailure } = props;
  const { colors } = useTheme();
  const [state, setState] = useState<LoadState>('loading');
  const [size, setSize] = useState<Size>();
  const hasFailed = state === 'failed';
  const imageSource = useImageSource(source, state, setState);
  useRetryOnReturn(hasFailed, setState);
  useEffect(() => onFailure?.(hasFailed), [onFailure, hasFailed]);

  if (hasFailed) {
    const retry = isOffStage ? undefined : () => setState('loading');
    return <PhotoPlaceholder label={label} message="Photo not available" onRetry={retry} />;
  }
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
          setSize({ width, height });
          onSize?.({ width, height });
          onShown?.();
        }}
        onError={() => setState('failed')}
        style={styles.cover}
      />
      {region && size ? <Spotlight region={region} photoSize={size} /> : null}
    </>
  );
}

/** Fills the size that `style` gives it. */
export function Photo(props: PhotoProps): ReactElement {
  const { source, label, style } = props;
  return (
    <View style={[styles.frame, style]}>
      {'photoId' in source && !canPreviewPhoto(source.photoId) ? (
        <PhotoPlaceholder label={label} {...(isKeptPdf(source.photoId) ? UNSENT_PDF : UNSENT_HEIC)} />
      ) : (
        <LoadedPhoto key={'photoId' in source ? source.photoId : source.url} {...props} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  cover: { position: 'absolute', inset: 0 },
});
