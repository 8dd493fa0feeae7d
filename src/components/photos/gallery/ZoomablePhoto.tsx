import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { fitContainer, ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';
import type { Size } from '../../../utils/photos/photoChecks';
import { spacing } from '../../theme/theme';
import { IconButton } from '../../ui/Button';
import { legibleWidth } from '../legibleWidth';
import { type LabelledPhoto, Photo } from '../Photo';
import { OverPhoto } from './OverPhoto';
import { useWheelAndArrows } from './useWheelAndArrows';

// Scales are of the size at which the photo can be read. For a long receipt, that is many times its whole view.
const MAX_SCALE = 8;
const ZOOM_STEP = 2;
// A region is first seen in the whole photo, and then enlarged with enough around it to know what it is.
const OVERVIEW_MS = 400;
const REGION_SHARE = 0.9;
const MAX_REGION_SCALE = 2.5;

type ZoomablePhotoProps = LabelledPhoto & { onStep?: (by: number) => void };

/**
 * Fills its parent. It zooms by pinch, double tap or buttons, and is moved by dragging, the wheel or arrow keys. While
 * its whole width shows, the left and right keys step to another photo.
 */
export function ZoomablePhoto({ onStep, ...photo }: ZoomablePhotoProps): ReactElement {
  const zoom = useRef<ResumableZoomRefType>(null);
  const [stage, setStage] = useState<Size>();
  const [aspectRatio, setAspectRatio] = useState<number>();
  const whole = stage && fitContainer(aspectRatio ?? 1, stage);
  const readingScale = whole && aspectRatio ? legibleWidth(aspectRatio, stage) / whole.width : 1;

  function zoomBy(factor: number): void {
    zoom.current?.zoom(zoom.current.getState().scale * factor);
  }

  const { region } = photo;
  useEffect(() => {
    if (!stage || !aspectRatio || (!region && readingScale < 1.01)) return;
    const { width, height } = fitContainer(aspectRatio, stage);
    let view = { scale: readingScale, translateX: 0, translateY: (height * readingScale - stage.height) / 2 };
    if (region) {
      const filling = Math.min(stage.width / (region.width * width), stage.height / (region.height * height));
      const scale = Math.max(1, Math.min(filling * REGION_SHARE, MAX_REGION_SCALE * readingScale));
      const translateX = (0.5 - region.x - region.width / 2) * width * scale;
      view = { scale, translateX, translateY: (0.5 - region.y - region.height / 2) * height * scale };
    }
    const timer = setTimeout(() => zoom.current?.setTransformState(view, true), OVERVIEW_MS);
    return () => clearTimeout(timer);
  }, [region, stage, aspectRatio, readingScale]);

  useWheelAndArrows((right, down, isKey) => {
    const { scale = 1, translateX = 0, translateY = 0 } = zoom.current?.getState() ?? {};
    const isCutAtSides = whole && whole.width * scale > stage.width + 1;
    if (isKey && right !== 0 && !isCutAtSides) return onStep?.(Math.sign(right));
    zoom.current?.setTransformState({ scale, translateX: translateX - right, translateY: translateY - down }, false);
  });

  return (
    <GestureHandlerRootView style={styles.stage}>
      <View style={styles.stage} onLayout={({ nativeEvent: { layout } }) => setStage(layout)}>
        {whole ? (
          <ResumableZoom ref={zoom} maxScale={MAX_SCALE * readingScale} extendGestures>
            <Photo
              {...photo}
              fit="contain"
              isZoomable
              onSize={({ width, height }) => setAspectRatio(width / height)}
              style={whole}
            />
          </ResumableZoom>
        ) : null}
      </View>
      <OverPhoto style={styles.buttons}>
        <IconButton icon="zoom-out" label="Zoom out" color="onViewfinder" onPress={() => zoomBy(1 / ZOOM_STEP)} />
        <IconButton icon="zoom-in" label="Zoom in" color="onViewfinder" onPress={() => zoomBy(ZOOM_STEP)} />
      </OverPhoto>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden' },
  buttons: { bottom: spacing.lg, alignSelf: 'center', flexDirection: 'row', gap: spacing.sm, padding: spacing.xs },
});
