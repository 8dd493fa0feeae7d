import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';
import { radius, sizes, spacing } from '../../theme/theme';
import { themedStyles } from '../../theme/useTheme';
import { IconButton } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { type LabelledPhoto, Photo } from '../Photo';
import { OverPhoto } from './OverPhoto';
import { PhotoViewer } from './PhotoViewer';
import { useGestureParts } from './useGestureParts';

type PhotoGalleryProps = {
  photos: LabelledPhoto[];
  height?: number;
  /** Each new object turns the gallery to that photo. */
  turnTo?: { index: number } | null;
};

/** Photos to swipe or step through, each of which opens on the whole screen. */
export function PhotoGallery({ photos, height = 300, turnTo }: PhotoGalleryProps): ReactElement | null {
  const styles = useStyles();
  const parts = useGestureParts();
  const [position, setPosition] = useState(turnTo?.index ?? 0);
  const [isEnlarged, setIsEnlarged] = useState(false);
  useEffect(() => {
    if (turnTo) setPosition(turnTo.index);
  }, [turnTo]);
  const index = Math.min(position, photos.length - 1);
  const current = photos[index];
  if (!current) return null;

  const hasSeveral = photos.length > 1;
  const step = (by: number): void => setPosition((index + by + photos.length) % photos.length);
  const enlarge = (): void => setIsEnlarged(true);

  return (
    <View style={styles.gallery}>
      <View style={[styles.stage, { height }]}>
        {parts ? (
          <parts.Slides photos={photos} index={index} onSwipe={setPosition} onTap={enlarge} />
        ) : (
          <Photo {...current} fit="contain" style={styles.photo} />
        )}
        <OverPhoto style={styles.enlarge}>
          <IconButton icon="maximize-2" label="Enlarge photo" color="onViewfinder" onPress={enlarge} />
        </OverPhoto>
      </View>
      <View style={styles.bar}>
        {hasSeveral ? <IconButton icon="chevron-left" label="Previous photo" onPress={() => step(-1)} /> : null}
        <View aria-live="polite" style={styles.caption}>
          <Text variant="subhead" isBold isCentered numberOfLines={2}>
            {current.label}
          </Text>
          {hasSeveral ? (
            <Text variant="footnote" color="secondaryInk" isCentered isTabular>
              {index + 1} of {photos.length}
            </Text>
          ) : null}
        </View>
        {hasSeveral ? <IconButton icon="chevron-right" label="Next photo" onPress={() => step(1)} /> : null}
      </View>
      {isEnlarged ? (
        <PhotoViewer {...current} onStep={hasSeveral ? step : undefined} onClose={() => setIsEnlarged(false)} />
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  gallery: { overflow: 'hidden', borderRadius: radius.group, backgroundColor: colors.surface },
  stage: { backgroundColor: colors.viewfinder },
  photo: { flex: 1 },
  enlarge: { top: spacing.sm, right: spacing.sm },
  bar: { minHeight: sizes.control, flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  caption: { flex: 1, paddingHorizontal: spacing.xs },
}));
