import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { Carousel, type CarouselPanGesture, type CarouselRef } from 'react-native-reanimated-carousel';
import type { Size } from '../../../utils/photos/photoChecks';
import { type LabelledPhoto, Photo } from '../Photo';

type SlidesProps = { photos: LabelledPhoto[]; index: number; onSwipe: (index: number) => void; onTap: () => void };

const DRAG_THRESHOLD = 10;

function leaveVerticalDragsToTheScreen(pan: CarouselPanGesture): void {
  pan.activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD]);
  pan.config.touchAction = 'pan-y';
}

type SlideProps = { photo: LabelledPhoto; isCurrent: boolean; onTap: () => void };

function Slide({ photo, isCurrent, onTap }: SlideProps): ReactElement {
  // A tap on a photo that failed is meant for its own button.
  const [hasFailed, setHasFailed] = useState(false);
  // A Pressable would also fire at the end of a swipe made with a mouse.
  const tap = Gesture.Tap().enabled(!hasFailed).maxDistance(DRAG_THRESHOLD).runOnJS(true).onStart(onTap);
  return (
    <GestureDetector gesture={tap} touchAction="pan-y">
      <View aria-hidden={!isCurrent} collapsable={false} style={[styles.fill, styles.pressable]}>
        <Photo {...photo} fit="contain" isOffStage={!isCurrent} onFailure={setHasFailed} style={styles.fill} />
      </View>
    </GestureDetector>
  );
}

/** Fills its parent with the photo at `index`, and the others a swipe away. */
export function Slides({ photos, index, onSwipe, onTap }: SlidesProps): ReactElement {
  const carousel = useRef<CarouselRef>(null);
  const [size, setSize] = useState<Size>();

  useEffect(() => {
    // A slide that was still gliding in would end by naming itself as current, and undo a quick second step.
    carousel.current?.scrollTo({ index, animated: false });
  }, [index]);

  return (
    <GestureHandlerRootView style={styles.fill}>
      <View style={styles.fill} onLayout={({ nativeEvent: { layout } }) => setSize(layout)}>
        {size?.width ? (
          <Carousel
            // The carousel keeps its offset in points, which a new width or count would make wrong.
            key={`${size.width} ${photos.length}`}
            ref={carousel}
            data={photos}
            defaultIndex={index}
            loop={false}
            scrollEnabled={photos.length > 1}
            renderWindowSize={3}
            style={{ width: size.width, height: size.height }}
            onConfigurePanGesture={leaveVerticalDragsToTheScreen}
            onSnapToItem={onSwipe}
            renderItem={(slide) => <Slide photo={slide.item} isCurrent={slide.index === index} onTap={onTap} />}
          />
        ) : null}
      </View>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  pressable: { cursor: 'pointer' },
});
