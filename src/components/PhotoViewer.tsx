import { type ReactElement, useRef, useState } from 'react';
import { Modal, StatusBar, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitContainer, ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';
import type { Size } from '../utils/photoShrinking';
import { IconButton } from './Button';
import { Photo, type PhotoSource } from './Photo';
import { Text } from './Text';
import { colors, spacing } from './theme';

type PhotoViewerProps = { source: PhotoSource; label: string; onClose: () => void };

// Enough to read a long receipt, which starts as a narrow strip.
const MAX_SCALE = 8;
const ZOOM_STEP = 2;

/** One photo on the whole screen. It zooms by pinch, double tap or buttons, and is moved by dragging. */
export function PhotoViewer({ source, label, onClose }: PhotoViewerProps): ReactElement {
  const insets = useSafeAreaInsets();
  const zoom = useRef<ResumableZoomRefType>(null);
  const [stage, setStage] = useState<Size>();
  const [photoSize, setPhotoSize] = useState<Size>();

  function zoomBy(factor: number): void {
    zoom.current?.zoom(zoom.current.getState().scale * factor);
  }

  return (
    <Modal aria-label={label} animationType="fade" statusBarTranslucent onRequestClose={onClose}>
      <StatusBar barStyle="light-content" />
      <GestureHandlerRootView style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <View style={styles.bar}>
          <IconButton icon="x" label="Close" color="surface" onPress={onClose} />
          <Text variant="headline" color="surface" numberOfLines={1} style={styles.title}>
            {label}
          </Text>
          <IconButton icon="zoom-out" label="Zoom out" color="surface" onPress={() => zoomBy(1 / ZOOM_STEP)} />
          <IconButton icon="zoom-in" label="Zoom in" color="surface" onPress={() => zoomBy(ZOOM_STEP)} />
        </View>
        <View style={styles.stage} onLayout={({ nativeEvent: { layout } }) => setStage(layout)}>
          {stage ? (
            <ResumableZoom ref={zoom} maxScale={MAX_SCALE} extendGestures>
              <Photo
                source={source}
                label={label}
                fit="contain"
                isZoomable
                onSize={setPhotoSize}
                style={fitContainer(photoSize ? photoSize.width / photoSize.height : 1, stage)}
              />
            </ResumableZoom>
          ) : null}
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.viewfinder },
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, padding: spacing.sm },
  title: { flex: 1 },
  stage: { flex: 1, overflow: 'hidden' },
});
