import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PhotoId, PhotoKind } from '../../../utils/photos/photoFiles';
import type { ScannedCode } from '../../../utils/photos/scannedCodes';
import { FieldError } from '../../forms/Field';
import { spacing } from '../../theme/theme';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { CapturedPhoto, type KeptPhoto } from './CapturedPhoto';
import { choosePdf, choosePhoto } from './pickers';
import { usePhotoKeeper } from './usePhotoKeeper';
import { Viewfinder } from './Viewfinder';

export type PhotoCaptureProps = {
  kind: PhotoKind;
  label: string;
  hint: string;
  photo: KeptPhoto | null;
  onPhoto: (id: PhotoId) => void;
  /** Makes the viewfinder read barcodes, and take the photo itself when it finds one. The shutter still works. */
  onScan?: (photoId: PhotoId, code: ScannedCode) => void;
  /** For a photo that can be done without: leaves the camera, or removes the photo that is there. */
  onRemove?: () => void;
  takesPdf?: boolean;
  /** Another way on, beside the library's button, until there is a photo. */
  alternative?: ReactNode;
  error?: string;
};

/** An older browser never reports a picker closed without a choice, so nothing may wait on it. */
function keepOnceChosen<Choice>(choice: Promise<Choice>, keep: (get: () => Promise<Choice>) => Promise<void>): void {
  const keepChoice = (): Promise<void> => keep(() => choice);
  choice.then(keepChoice, keepChoice);
}

/** One photo, from the camera or the library. During a retake the old photo stands until a new one is kept. */
export function PhotoCapture(props: PhotoCaptureProps): ReactElement {
  const { kind, label, hint, photo, onPhoto, onScan, onRemove, takesPdf, alternative, error } = props;
  const [isRetaking, setIsRetaking] = useState(false);
  const keeper = usePhotoKeeper(kind, (id, code) => {
    setIsRetaking(false);
    if (code && onScan) onScan(id, code);
    else onPhoto(id);
  });

  if (photo && !isRetaking) {
    return (
      <View role="group" aria-label={label} style={styles.capture}>
        <CapturedPhoto photo={photo} label={label} onRetake={() => setIsRetaking(true)} onRemove={onRemove} />
        <FieldError message={error} />
      </View>
    );
  }
  const cancel = photo ? () => setIsRetaking(false) : onRemove;
  return (
    <View role="group" aria-label={label} style={styles.capture}>
      <View style={styles.heading}>
        <View style={styles.words}>
          <Text variant="subhead" isBold>
            {label}
          </Text>
          <Text variant="subhead" color="secondaryInk">
            {hint}
          </Text>
        </View>
        {cancel ? (
          <Button
            label="Cancel"
            accessibilityLabel={photo ? 'Cancel retake' : `Cancel ${label}`}
            variant="plain"
            onPress={cancel}
          />
        ) : null}
      </View>
      <Viewfinder
        isTall={kind === 'receipt'}
        isScanning={Boolean(onScan)}
        isUrgent={cancel !== undefined}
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
          onPress={() => keepOnceChosen(choosePhoto(), keeper.keep)}
          style={styles.source}
        />
        {takesPdf ? (
          <Button
            label="PDF"
            accessibilityLabel="Choose a PDF"
            icon="file-text"
            variant="tinted"
            disabled={keeper.isBusy}
            onPress={() => keepOnceChosen(choosePdf(), keeper.keepDocument)}
            style={styles.source}
          />
        ) : null}
        {photo ? null : alternative}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  capture: { gap: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  source: { flexGrow: 1, flexShrink: 1 },
});
