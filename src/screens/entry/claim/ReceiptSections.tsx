import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDoubleTapGuard } from '../../../components/layout/useDoubleTapGuard';
import { PhotoCapture } from '../../../components/photos/camera/PhotoCapture';
import { spacing } from '../../../components/theme/theme';
import { Button } from '../../../components/ui/Button';
import { Text } from '../../../components/ui/Text';
import { claimOnReceipt } from '../../../store/drafts/corrections/claimedReceipt';
import { isUnreadable } from '../../../store/drafts/corrections/correctionDraft';
import { PHOTO_NAMES, photoName, receiptSections } from '../../../store/drafts/draftPhotos';
import { photoAdded, sectionRemoved } from '../../../store/drafts/draftsSlice';
import { useAppDispatch } from '../../../store/hooks';
import { LIMITS } from '../../../utils/domain/limits';
import { isKeptPdf, type PhotoId } from '../../../utils/photos/photoFiles';
import type { OpenDraft } from '../draft/openDraft';
import { shownPhoto } from '../fields/PhotoField';
import { ReadingNote } from '../fields/ReadingNote';

const HINTS = {
  whole: 'Fit in the store, the date and the total. For a long receipt, start at the top.',
  top: "Start at the top, with the store's name.",
  further: 'Move down, and overlap the last part by a few lines.',
};

/** The receipt as one photo or PDF, or as several photos from top to bottom, and how their reading is going. */
export function ReceiptSections({ open, error }: { open: OpenDraft; error?: string }): ReactElement {
  const dispatch = useAppDispatch();
  const [isAdding, setIsAdding] = useState(false);
  const [removals, setRemovals] = useState(0);
  // A removal moves the next photo's button under the finger.
  const guard = useDoubleTapGuard(true, `${removals}`);
  const { draft } = open;
  const draftId = draft.id;
  const sections = receiptSections(draft);
  const [first] = sections;
  const status = first && open.statusOf(first);
  const isWhole = sections.length <= 1;
  const isFull = sections.length >= LIMITS.photosPerReceipt;
  const showsNote = !claimOnReceipt(draft) && !sections.some((photo) => isUnreadable(draft, photo));
  const takesMore = first && !isFull && !isKeptPdf(first.id);

  function add(section: number, photoId: PhotoId): void {
    setIsAdding(false);
    dispatch(photoAdded({ draftId, role: 'receipt', itemId: null, section, photoId }));
  }

  function remove(section: number): void {
    setRemovals(removals + 1);
    dispatch(sectionRemoved({ draftId, section }));
  }

  // The camera stands alone, since the photos above it would push its shutter off the screen.
  if (takesMore && isAdding) {
    return (
      <PhotoCapture
        kind="receipt"
        label={`${PHOTO_NAMES.receipt} ${sections.length + 1}`}
        hint={HINTS.further}
        photo={null}
        onPhoto={(photoId) => add(sections.length, photoId)}
        onRemove={() => setIsAdding(false)}
      />
    );
  }
  return (
    <>
      <View style={[styles.sections, removals > 0 && guard]}>
        {(first ? sections : [undefined]).map((photo, index) => (
          <PhotoCapture
            key={photo?.id ?? 'first'}
            kind="receipt"
            label={photo ? photoName(draft, photo) : PHOTO_NAMES.receipt}
            hint={HINTS[isWhole ? 'whole' : index === 0 ? 'top' : 'further']}
            {...shownPhoto(open, photo, error)}
            onPhoto={(photoId) => add(index, photoId)}
            onRemove={isWhole ? undefined : () => remove(index)}
            takesPdf={isWhole}
          />
        ))}
        {takesMore && (
          <Button
            label={isWhole ? 'Long receipt? Add the next part' : 'Add the next part'}
            icon="plus"
            variant="link"
            onPress={() => setIsAdding(true)}
          />
        )}
        {isFull && (
          <Text variant="footnote" color="secondaryInk">
            A receipt can have at most {LIMITS.photosPerReceipt} photos.
          </Text>
        )}
      </View>
      {first && status && showsNote && <ReadingNote photo={first} status={status} />}
    </>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.sm },
});
