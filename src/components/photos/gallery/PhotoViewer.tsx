import type { ReactElement } from 'react';
import { Modal, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme/theme';
import { themedStyles } from '../../theme/useTheme';
import { IconButton } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { type LabelledPhoto, Photo } from '../Photo';
import { useGestureParts } from './useGestureParts';

type PhotoViewerProps = LabelledPhoto & {
  onClose: () => void;
  /** Goes to the photo before or after, where there are several. */
  onStep?: (by: number) => void;
};

/** One photo on the whole screen. */
export function PhotoViewer({ onClose, onStep, ...photo }: PhotoViewerProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const parts = useGestureParts();
  return (
    <Modal aria-label={photo.label} animationType="fade" statusBarTranslucent onRequestClose={onClose}>
      <StatusBar barStyle="light-content" />
      <View
        onAccessibilityEscape={onClose}
        style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <View style={styles.bar}>
          <IconButton icon="x" label="Close" color="onViewfinder" onPress={onClose} />
          <Text aria-live="polite" variant="headline" color="onViewfinder" numberOfLines={1} style={styles.title}>
            {photo.label}
          </Text>
          {onStep ? (
            <>
              <IconButton icon="chevron-left" label="Previous photo" color="onViewfinder" onPress={() => onStep(-1)} />
              <IconButton icon="chevron-right" label="Next photo" color="onViewfinder" onPress={() => onStep(1)} />
            </>
          ) : null}
        </View>
        {parts ? (
          <parts.ZoomablePhoto key={photo.label} {...photo} onStep={onStep} />
        ) : (
          <Photo {...photo} fit="contain" style={styles.viewer} />
        )}
      </View>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  viewer: { flex: 1, backgroundColor: colors.viewfinder },
  bar: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm },
  title: { flex: 1, marginHorizontal: spacing.sm },
}));
