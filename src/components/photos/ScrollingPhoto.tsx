import { type ReactElement, type Ref, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import type { Size } from '../../utils/photos/photoChecks';
import { insetFocusRing, spacing } from '../theme/theme';
import { themedStyles } from '../theme/useTheme';
import { IconButton } from '../ui/Button';
import { OverPhoto } from './gallery/OverPhoto';
import { legibleWidth } from './legibleWidth';
import { type LabelledPhoto, Photo } from './Photo';

export type ScrollingPhotoHandle = { scrollBy: (screens: number) => void };

type ScrollingPhotoProps = LabelledPhoto & {
  /** Where it starts with no region, in place of the top. */
  startsAtFoot?: boolean;
  onEnlarge: () => void;
  ref?: Ref<ScrollingPhotoHandle>;
};

/** Fills its parent. A photo too long to read whole fills the width instead, and scrolls to its region. */
export function ScrollingPhoto({ startsAtFoot, onEnlarge, ref, ...photo }: ScrollingPhotoProps): ReactElement {
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  const offset = useRef(0);
  const [stage, setStage] = useState<Size>({ width: 0, height: 0 });
  const [aspectRatio, setAspectRatio] = useState<number>();
  const width = aspectRatio && legibleWidth(aspectRatio, stage);
  const height = width ? Math.floor(width / aspectRatio) : stage.height;

  useImperativeHandle(ref, () => ({
    scrollBy: (screens) => scroller.current?.scrollTo({ y: offset.current + screens * stage.height, animated: false }),
  }));
  const { region } = photo;
  useEffect(() => {
    if (!region && !startsAtFoot) return;
    const y = (region ? region.y + region.height / 2 : 1) * height - stage.height / 2;
    scroller.current?.scrollTo({ y: Math.max(0, y), animated: false });
  }, [region, startsAtFoot, height, stage.height]);

  return (
    <View onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)} style={styles.stage}>
      <ScrollView
        ref={scroller}
        tabIndex={0}
        nestedScrollEnabled
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => {
          offset.current = nativeEvent.contentOffset.y;
        }}
        style={insetFocusRing}
      >
        <Pressable accessible={false} tabIndex={-1} onPress={onEnlarge} style={styles.sheet}>
          <Photo
            {...photo}
            fit="contain"
            isZoomable
            onSize={(size) => setAspectRatio(size.width / size.height)}
            style={{ width: '100%', height }}
          />
        </Pressable>
      </ScrollView>
      <OverPhoto style={styles.enlarge}>
        <IconButton icon="maximize-2" label={`Enlarge ${photo.label}`} color="onViewfinder" onPress={onEnlarge} />
      </OverPhoto>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  stage: { flex: 1, backgroundColor: colors.viewfinder },
  sheet: { outlineStyle: 'solid', outlineWidth: 0 },
  enlarge: { bottom: spacing.sm, right: spacing.lg },
}));
