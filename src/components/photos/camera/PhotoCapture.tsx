import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PhotoId, PhotoKind } from '../../../utils/photos/photoFiles';
import type { ScannedCode } from '../../../utils/photos/scannedCodes';
import { Announcement } from '../../accessibility/Announcement';
import { useFocusWhen } from '../../accessibility/focus';
import { FieldError } from '../../forms/Field';
import { spacing } from '../../theme/theme';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { CapturedPhoto, type KeptPhoto } from './CapturedPhoto';
import { choosePdf, choosePhoto } from './pickers';
import { usePhotoKeeper } from './usePhotoKeeper';
import { Viewfinder } from './Viewfinder';
import type { OtherSource } from './ViewfinderControls';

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
  /** Another way on, under the camera, until there is a photo. */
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
  const [retake, setRetake] = useState<'none' | 'underWay' | 'cancelled'>('none');
  const [scannedId, setScannedId] = useState<PhotoId>();
  const keeper = usePhotoKeeper(kind, (id, code) => {
    setRetake('none');
    setScannedId(code && id);
    if (code && onScan) onScan(id, code);
    else onPhoto(id);
  });
  const kept = retake === 'underWay' ? null : photo;
  const isScanned = kept !== null && kept.id === scannedId;
  // A camera that can be left was opened by a button, which is gone now.
  const cancel = photo ? () => setRetake('cancelled') : onRemove;
  const heading = useFocusWhen(!kept && cancel !== undefined);

  const library: OtherSource = {
    label: 'Choose from library',
    shortLabel: 'Library',
    icon: 'image',
    onPress: () => keepOnceChosen(choosePhoto(), keeper.keep),
  };
  const pdf: OtherSource = {
    label: 'Choose a PDF',
    shortLabel: 'PDF',
    icon: 'file-text',
    onPress: () => keepOnceChosen(choosePdf(), keeper.keepDocument),
  };
  return (
    <View role="group" aria-label={label} style={styles.capture}>
      {kept ? (
        <CapturedPhoto
          key={kept.id}
          photo={kept}
          label={label}
          isScanned={isScanned}
          isReturning={retake === 'cancelled'}
          onRetake={() => setRetake('underWay')}
          onRemove={onRemove}
        />
      ) : (
        <>
          <View style={styles.heading}>
            <View ref={heading} accessible style={styles.words}>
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
            otherSources={takesPdf ? [library, pdf] : [library]}
          />
        </>
      )}
      <FieldError message={kept ? error : (keeper.failure ?? error)} />
      {photo ? null : alternative}
      <Announcement message={isScanned ? 'Barcode scanned' : undefined} />
    </View>
  );
}

const styles = StyleSheet.create({
  capture: { gap: spacing.md },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 140, gap: 2 },
});
