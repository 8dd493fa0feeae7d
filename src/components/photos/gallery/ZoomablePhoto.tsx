import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { fitContainer, ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';
import type { Size } from '../../../utils/photos/photoChecks';
import { spacing } from '../../theme/theme';
import { IconButton } from '../../ui/Button';
import { type LabelledPhoto, Photo } from '../Photo';
import { OverPhoto } from './OverPhoto';
import { useWheelAndArrows } from './useWheelAndArrows';

// Enough to read a long receipt, which starts as a narrow strip.
const MAX_SCALE = 8;
const ZOOM_STEP = 2;
// A region is first seen in the whole photo, and then enlarged with enough around it to know what it is.
const OVERVIEW_MS = 400;
const REGION_SHARE = 0.9;
const MAX_REGION_SCALE = 2.5;

/** Fills its parent. It zooms by pinch, double tap or buttons, and is moved by dragging, the wheel or arrow keys. */
export function ZoomablePhoto(photo: LabelledPhoto): ReactElement {
  const zoom = useRef<ResumableZoomRefType>(null);
  const [stage, setStage] = useState<Size>();
  const [aspectRatio, setAspectRatio] = useState<number>();

  function zoomBy(factor: number): void {
    zoom.current?.zoom(zoom.current.getState().scale * factor);
  }

  const { region } = photo;
  useEffect(() => {
    if (!region || !stage || !aspectRatio) return;
    const { width, height } = fitContainer(aspectRatio, stage);
    const filling = Math.min(stage.width / (region.width * width), stage.height / (region.height * height));
    const scale = Math.max(1, Math.min(filling * REGION_SHARE, MAX_REGION_SCALE));
    const translateX = (0.5 - region.x - region.width / 2) * width * scale;
    const translateY = (0.5 - region.y - region.height / 2) * height * scale;
    const timer = setTimeout(
      () => zoom.current?.setTransformState({ scale, translateX, translateY }, true),
      OVERVIEW_MS,
    );
    return () => clearTimeout(timer);
  }, [region, stage, aspectRatio]);

  useWheelAndArrows((right, down) => {
    if (!zoom.current) return;
    const { scale, translateX, translateY } = zoom.current.getState();
    zoom.current.setTransformState({ scale, translateX: translateX - right, translateY: translateY - down }, false);
  });

  return (
    <GestureHandlerRootView style={styles.stage}>
      <View style={styles.stage} onLayout={({ nativeEvent: { layout } }) => setStage(layout)}>
        {stage ? (
          <ResumableZoom ref={zoom} maxScale={MAX_SCALE} extendGestures>
            <Photo
              {...photo}
              fit="contain"
              isZoomable
              onSize={({ width, height }) => setAspectRatio(width / height)}
              style={fitContainer(aspectRatio ?? 1, stage)}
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
