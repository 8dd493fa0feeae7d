import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { PhotoViewer } from '../../../../components/photos/gallery/PhotoViewer';
import { ScrollingPhoto } from '../../../../components/photos/ScrollingPhoto';
import { radius } from '../../../../components/theme/theme';
import { themedStyles } from '../../../../components/theme/useTheme';
import { IconButton } from '../../../../components/ui/Button';
import { Text } from '../../../../components/ui/Text';
import { usePhotoSource } from '../../../../store/hooks';
import type { Claim } from '../../../../utils/domain/schemas/submissions';
import { receiptKeys } from '../../../../utils/domain/submissions/submissionPhotos';

type ComparedReceiptProps = {
  claim: Claim;
  /** The section to start at. */
  firstKey: string;
  name: string;
  onShown?: () => void;
};

/** Fills its parent with a claim's receipt, a section at a time, each of which opens on the whole screen. */
export function ComparedReceipt({ claim, firstKey, name, onShown }: ComparedReceiptProps): ReactElement {
  const styles = useStyles();
  const sourceOf = usePhotoSource();
  const [photoKey, setPhotoKey] = useState(firstKey);
  const [isEnlarged, setIsEnlarged] = useState(false);
  const keys = receiptKeys(claim.receipt);
  const index = keys.indexOf(photoKey);
  const hasSections = keys.length > 1;
  const photo = { source: sourceOf(photoKey), label: hasSections ? `${name}, part ${index + 1}` : name };
  const step = (by: number): void => setPhotoKey(keys.at((index + by) % keys.length) ?? photoKey);
  return (
    <View style={styles.receipt}>
      <ScrollingPhoto key={photoKey} {...photo} onShown={onShown} onEnlarge={() => setIsEnlarged(true)} />
      {hasSections ? (
        <View style={styles.bar}>
          <IconButton icon="chevron-left" label={`Previous part of ${name}`} onPress={() => step(-1)} />
          <Text aria-live="polite" variant="footnote" isBold isCentered isTabular style={styles.place}>
            Part {index + 1} of {keys.length}
          </Text>
          <IconButton icon="chevron-right" label={`Next part of ${name}`} onPress={() => step(1)} />
        </View>
      ) : null}
      {isEnlarged ? (
        <PhotoViewer {...photo} onStep={hasSections ? step : undefined} onClose={() => setIsEnlarged(false)} />
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  receipt: { flex: 1, overflow: 'hidden', borderRadius: radius.group, backgroundColor: colors.surface },
  bar: { flexDirection: 'row', alignItems: 'center' },
  place: { flex: 1 },
}));
