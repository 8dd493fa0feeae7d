import { type ReactElement, useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import type { Size } from '../../utils/photos/photoChecks';
import { radius } from '../theme/theme';
import { themedStyles } from '../theme/useTheme';
import { Photo, type PhotoSource } from './Photo';
import type { Region } from './Spotlight';

const MARGIN = 8;
/** Screen points to one of the photo's pixels. Beyond it, print only gets blurrier. */
const MAX_SCALE = 1.5;

/** Where the whole photo lies, so that `region` fills the middle of `frame`. */
function placement(region: Region, photo: Size, frame: Size): ViewStyle {
  const scale = Math.min(
    (frame.width - 2 * MARGIN) / (region.width * photo.width),
    (frame.height - 2 * MARGIN) / (region.height * photo.height),
    MAX_SCALE,
  );
  const [width, height] = [photo.width * scale, photo.height * scale];
  return {
    position: 'absolute',
    width,
    height,
    left: frame.width / 2 - (region.x + region.width / 2) * width,
    top: frame.height / 2 - (region.y + region.height / 2) * height,
  };
}

type PhotoCropProps = { source: PhotoSource; region: Region | null; style: StyleProp<ViewStyle> };

/** One part of a photo, or all of it. Screen readers pass over it: the words beside it say what it shows. */
export function PhotoCrop({ source, region, style }: PhotoCropProps): ReactElement {
  const styles = useStyles();
  const [frame, setFrame] = useState<Size>();
  const [photo, setPhoto] = useState<Size>();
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
        style={region && photo && frame?.width ? placement(region, photo, frame) : styles.whole}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { overflow: 'hidden', borderRadius: radius.tile / 2, backgroundColor: colors.pressed },
  whole: { flex: 1 },
}));
