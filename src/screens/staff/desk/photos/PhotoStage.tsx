import { type ReactElement, useRef } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { Photo } from '../../../../components/photos/Photo';
import { ScrollingPhoto, type ScrollingPhotoHandle } from '../../../../components/photos/ScrollingPhoto';
import { PRESSED_OPACITY, radius, sizes, spacing } from '../../../../components/theme/theme';
import { themedStyles } from '../../../../components/theme/useTheme';
import { Text } from '../../../../components/ui/Text';
import { usePhotoSource } from '../../../../store/hooks';
import type { DeskPhotos } from './useDeskPhotos';
import { usePhotoKeys } from './usePhotoKeys';

/** Fills its parent with one photo, and the others in a strip under it. */
export function PhotoStage({ photos }: { photos: DeskPhotos }): ReactElement {
  const styles = useStyles();
  const sourceOf = usePhotoSource();
  const scroller = useRef<ScrollingPhotoHandle>(null);
  const { all, index, current } = photos;
  const enlarge = (): void => photos.setIsEnlarged(true);
  usePhotoKeys({ step: photos.step, scrollBy: (screens) => scroller.current?.scrollBy(screens), enlarge });
  return (
    <View style={styles.stage}>
      <ScrollingPhoto key={index} ref={scroller} {...current} onEnlarge={enlarge} />
      <View style={styles.bar}>
        <View aria-live="polite" style={styles.caption}>
          <Text variant="subhead" isBold numberOfLines={2}>
            {current.label}
          </Text>
          <Text variant="footnote" color="secondaryInk" isTabular>
            {index + 1} of {all.length}
          </Text>
        </View>
        <ScrollView horizontal style={styles.strip} contentContainerStyle={styles.thumbnails}>
          {all.map(({ photoKey, label }, at) => (
            <Pressable
              key={label}
              role="button"
              aria-label={`Turn to ${label}`}
              onPress={() => photos.turnTo(at)}
              style={({ pressed }) => [styles.thumbnail, at === index && styles.current, pressed && styles.pressed]}
            >
              <View aria-hidden style={styles.fill}>
                <Photo source={sourceOf(photoKey)} label={label} isOffStage style={styles.fill} />
              </View>
            </Pressable>
          ))}
        </ScrollView>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  stage: { flex: 1, overflow: 'hidden', borderRadius: radius.group, backgroundColor: colors.surface },
  bar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs, padding: spacing.sm },
  caption: { flexGrow: 1, flexBasis: 90, paddingLeft: spacing.xs },
  strip: { flexGrow: 0, maxWidth: '100%' },
  thumbnails: { gap: spacing.xs },
  thumbnail: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    overflow: 'hidden',
    borderRadius: radius.tile / 2,
    borderWidth: 3,
    borderColor: colors.surface,
  },
  current: { borderColor: colors.tint },
  pressed: { opacity: PRESSED_OPACITY },
  fill: { flex: 1 },
}));
