import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { Carousel, type CarouselPanGesture, type CarouselRef } from 'react-native-reanimated-carousel';
import { IconButton } from './Button';
import { Photo, type PhotoSource } from './Photo';
import { PhotoViewer } from './PhotoViewer';
import { Text } from './Text';
import { colors, radius, spacing } from './theme';

export type GalleryPhoto = { source: PhotoSource; label: string };

type PhotoGalleryProps = { photos: GalleryPhoto[]; height?: number };

const DRAG_THRESHOLD = 10;

function leaveVerticalDragsToTheScreen(pan: CarouselPanGesture): void {
  pan.activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD]);
  pan.config.touchAction = 'pan-y';
}

type SlideProps = GalleryPhoto & { isCurrent: boolean; onTap: () => void };

function Slide({ source, label, isCurrent, onTap }: SlideProps): ReactElement {
  // A Pressable would also fire at the end of a swipe made with a mouse.
  const tap = Gesture.Tap().maxDistance(DRAG_THRESHOLD).runOnJS(true).onStart(onTap);
  return (
    <GestureDetector gesture={tap} touchAction="pan-y">
      <View aria-hidden={!isCurrent} collapsable={false} style={styles.slide}>
        <Photo source={source} label={label} fit="contain" style={styles.photo} />
      </View>
    </GestureDetector>
  );
}

/** Photos to swipe or step through, each of which opens on the whole screen. */
export function PhotoGallery({ photos, height = 300 }: PhotoGalleryProps): ReactElement | null {
  const carousel = useRef<CarouselRef>(null);
  const [width, setWidth] = useState(0);
  const [position, setPosition] = useState(0);
  const [isEnlarged, setIsEnlarged] = useState(false);
  const index = Math.min(position, photos.length - 1);
  const current = photos[index];
  if (!current) return null;
  const hasSeveral = photos.length > 1;

  function step(by: number): void {
    const next = (index + by + photos.length) % photos.length;
    setPosition(next);
    carousel.current?.scrollTo({ index: next, animated: true });
  }

  return (
    <View style={styles.gallery} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <GestureHandlerRootView style={[styles.stage, { height }]}>
        {width > 0 ? (
          <Carousel
            // The carousel keeps its offset in points, which a new width or count would make wrong.
            key={`${width} ${photos.length}`}
            ref={carousel}
            data={photos}
            defaultIndex={index}
            loop={false}
            scrollEnabled={hasSeveral}
            renderWindowSize={3}
            style={{ width, height }}
            onConfigurePanGesture={leaveVerticalDragsToTheScreen}
            onSnapToItem={setPosition}
            renderItem={(slide) => (
              <Slide {...slide.item} isCurrent={slide.index === index} onTap={() => setIsEnlarged(true)} />
            )}
          />
        ) : null}
        <View style={styles.enlarge}>
          <IconButton icon="maximize-2" label="Enlarge photo" color="surface" onPress={() => setIsEnlarged(true)} />
        </View>
      </GestureHandlerRootView>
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
      {isEnlarged ? <PhotoViewer {...current} onClose={() => setIsEnlarged(false)} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  gallery: { overflow: 'hidden', borderRadius: radius.group, backgroundColor: colors.surface },
  stage: { backgroundColor: colors.viewfinder },
  slide: { flex: 1, cursor: 'pointer' },
  photo: { flex: 1 },
  enlarge: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    borderRadius: radius.round,
    backgroundColor: `${colors.viewfinder}99`,
  },
  bar: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  caption: { flex: 1, padding: spacing.xs },
});
