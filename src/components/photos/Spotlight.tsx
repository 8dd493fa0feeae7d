import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import type { Size } from '../../utils/photos/photoChecks';
import { themedStyles } from '../theme/useTheme';

/** A part of a photo, in fractions of its width and height, from the top left. */
export type Region = { x: number; y: number; width: number; height: number };

// Keeps the outline off the print.
const MARGIN = 3;

/** Lies over a photo of `photoSize` that is fitted whole into their parent, and dims all of it but `region`. */
export function Spotlight({ region, photoSize }: { region: Region; photoSize: Size }): ReactElement {
  const styles = useStyles();
  const [frame, setFrame] = useState<Size>({ width: 0, height: 0 });
  const scale = Math.min(frame.width / photoSize.width, frame.height / photoSize.height);
  const [width, height] = [photoSize.width * scale, photoSize.height * scale];
  const left = (frame.width - width) / 2 + region.x * width;
  const top = (frame.height - height) / 2 + region.y * height;
  const shade = {
    borderLeftWidth: Math.max(0, left - MARGIN),
    borderTopWidth: Math.max(0, top - MARGIN),
    borderRightWidth: Math.max(0, frame.width - left - region.width * width - MARGIN),
    borderBottomWidth: Math.max(0, frame.height - top - region.height * height - MARGIN),
  };
  return (
    <View aria-hidden onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)} style={styles.cover}>
      {scale > 0 ? (
        <View style={[styles.cover, styles.shade, shade]}>
          <View testID="spotlight" style={styles.outline} />
        </View>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  cover: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  shade: { borderColor: colors.shade },
  outline: { flex: 1, borderWidth: 1, borderColor: colors.tint },
}));
