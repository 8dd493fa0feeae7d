import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import type { Gtin } from '../../utils/domain/barcode';
import type { PhotoId, PhotoKind } from '../../utils/photos/photoFiles';
import { FieldError } from '../forms/Field';
import { spacing } from '../theme/theme';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { CapturedPhoto } from './camera/CapturedPhoto';
import { usePhotoKeeper } from './camera/usePhotoKeeper';
import { Viewfinder } from './camera/Viewfinder';

type Scan = { upc: Gtin; photoId: PhotoId };

type PhotoCaptureProps = {
  kind: PhotoKind;
  label: string;
  hint: string;
  photoId: PhotoId | null;
  onPhoto: (id: PhotoId) => void;
  /** Makes the viewfinder read barcodes, and take the photo itself when it finds one. The shutter still works. */
  onScan?: (scan: Scan) => void;
  error?: string;
};

/** Opens the system's photo picker, which needs no permission. Null when it is closed without a choice. */
async function choosePhoto(): Promise<string | null> {
  const { assets, errorCode } = await launchImageLibrary({ mediaType: 'photo', selectionLimit: 1 });
  if (errorCode) throw new Error('That photo could not be opened. Try again, or choose another.');
  return assets?.[0]?.uri ?? null;
}

/** One photo, from the camera or the library. During a retake the old photo stands until a new one is kept. */
export function PhotoCapture({ kind, label, hint, photoId, onPhoto, onScan, error }: PhotoCaptureProps): ReactElement {
  const [isRetaking, setIsRetaking] = useState(false);
  const keeper = usePhotoKeeper(kind, (id, upc) => {
    setIsRetaking(false);
    if (upc) onScan?.({ upc, photoId: id });
    else onPhoto(id);
  });

  // An older browser never reports a picker closed without a choice, so nothing may wait on it.
  function openLibrary(): void {
    const choice = choosePhoto();
    const keepChoice = (): Promise<void> => keeper.keep(() => choice);
    choice.then(keepChoice, keepChoice);
  }

  if (photoId && !isRetaking) {
    return (
      <View role="group" aria-label={label} style={styles.capture}>
        <CapturedPhoto photoId={photoId} label={label} onRetake={() => setIsRetaking(true)} />
        <FieldError message={error} />
      </View>
    );
  }
  return (
    <View role="group" aria-label={label} style={styles.capture}>
      <View style={styles.heading}>
        <Text variant="subhead" isBold>
          {label}
        </Text>
        <Text variant="subhead" color="secondaryInk">
          {hint}
        </Text>
      </View>
      <Viewfinder
        isTall={kind === 'receipt'}
        isScanning={Boolean(onScan)}
        isUrgent={isRetaking}
        isBusy={keeper.isBusy}
        onCapture={keeper.keep}
      />
      <FieldError message={keeper.failure ?? error} />
      <View style={styles.actions}>
        <Button
          label="Choose from library"
          icon="image"
          variant="tinted"
          disabled={keeper.isBusy}
          onPress={openLibrary}
          style={styles.library}
        />
        {photoId ? (
          <Button
            label="Cancel"
            accessibilityLabel="Cancel retake"
            variant="plain"
            onPress={() => setIsRetaking(false)}
          />
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  capture: { gap: spacing.md },
  heading: { gap: 2 },
  actions: { flexDirection: 'row', gap: spacing.sm },
  library: { flex: 1 },
});
