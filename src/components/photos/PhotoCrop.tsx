import { type ReactElement, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import type { Size } from '../../utils/photos/photoChecks';
import { radius } from '../theme/theme';
import { themedStyles } from '../theme/useTheme';
import { Photo, type PhotoSource } from './Photo';
import type { Region } from './Spotlight';

const MARGIN = 8;
/** Screen points to one of the photo's pixels. Beyond it, print only gets blurrier. */
const MAX_SCALE = 1.5;
/** Keeps the outline off the print. */
const OUTLINE_GAP = 3;

/** Where the whole photo lies, so that `region` fills the middle of `frame`, and the outline that then marks it. */
function placement(region: Region, photo: Size, frame: Size): { photo: ViewStyle; outline: ViewStyle } {
  const scale = Math.min(
    (frame.width - 2 * MARGIN) / (region.width * photo.width),
    (frame.height - 2 * MARGIN) / (region.height * photo.height),
    MAX_SCALE,
  );
  const [width, height] = [photo.width * scale, photo.height * scale];
  return {
    photo: {
      position: 'absolute',
      width,
      height,
      left: frame.width / 2 - (region.x + region.width / 2) * width,
      top: frame.height / 2 - (region.y + region.height / 2) * height,
    },
    outline: { width: region.width * width + 2 * OUTLINE_GAP, height: region.height * height + 2 * OUTLINE_GAP },
  };
}

type PhotoCropProps = { source: PhotoSource; region: Region | null; style: StyleProp<ViewStyle> };

/** One part of a photo, or all of it. Screen readers pass over it: the words beside it say what it shows. */
export function PhotoCrop({ source, region, style }: PhotoCropProps): ReactElement {
  const styles = useStyles();
  const [frame, setFrame] = useState<Size>();
  const [photo, setPhoto] = useState<Size>();
  const placed = region && photo && frame?.width ? placement(region, photo, frame) : null;
  return (
    <View
      testID="crop"
      aria-hidden
      onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
      style={[styles.frame, style]}
    >
      <Photo
        source={source}
        label="Part of a photo"
        fit="contain"
        isZoomable={Boolean(region)}
        isOffStage
        onSize={setPhoto}
        style={placed?.photo ?? StyleSheet.absoluteFill}
      />
      {placed ? <View style={[styles.outline, placed.outline]} /> : null}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.tile / 2,
    backgroundColor: colors.pressed,
  },
  outline: { borderWidth: 2, borderRadius: 4, borderColor: colors.sticker },
}));
