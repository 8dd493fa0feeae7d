import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FormScrollView } from '../../components/forms/FormScrollView';
import { PhotoGallery } from '../../components/photos/PhotoGallery';
import { spacing } from '../../components/theme/theme';
import { Button } from '../../components/ui/Button';
import { ButtonRow } from '../../components/ui/ButtonRow';
import { ScreenFrame } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useAnnouncement } from '../../components/ui/useAnnouncement';
import { usePhotoSource } from '../../store/hooks';
import type { Claim } from '../../utils/domain/schemas/submissions';
import { Comparison, type Twin } from './Comparison';

type TwinQuestionProps = {
  claim: Claim;
  twin: Twin;
  /** How many more twins will be asked about after this one. */
  moreCount: number;
  isBusy: boolean;
  onDiffer: () => void;
  onSame: () => void;
  onCancel: () => void;
};

const QUESTION = 'Are these two different receipts?';
/** What the header, the question, the captions and the footer take from the window's height. */
const AROUND_PHOTOS = 380;
const MIN_PHOTO_HEIGHT = 240;

/** Stands between Approve and a second payment for one paper. It cannot be passed until both photos are on show. */
export function TwinQuestion({
  claim,
  twin,
  moreCount,
  isBusy,
  onDiffer,
  onSame,
  onCancel,
}: TwinQuestionProps): ReactElement {
  const sourceOf = usePhotoSource();
  const window = useWindowDimensions();
  // On a phone each side is narrow, and more height would only add black.
  const height = Math.max(MIN_PHOTO_HEIGHT, Math.min(window.height - AROUND_PHOTOS, window.width * 0.85));
  const [isOwnShown, setIsOwnShown] = useState(false);
  const [isOtherShown, setIsOtherShown] = useState(!twin.otherPhotoKey);
  useAnnouncement(QUESTION);

  const footer = (
    <ButtonRow
      secondary={<Button label="Same receipt" variant="tinted" isDestructive disabled={isBusy} onPress={onSame} />}
      main={
        <Button
          label={moreCount > 0 ? 'They differ: next' : 'They differ: approve'}
          disabled={!isOwnShown || !isOtherShown}
          isBusy={isBusy}
          onPress={onDiffer}
        />
      }
    />
  );
  return (
    <ScreenFrame footer={footer}>
      <FormScrollView contentContainerStyle={styles.content}>
        <View style={styles.top}>
          <View role="alert" style={styles.question}>
            <Text role="heading" aria-level={2} variant="title">
              {QUESTION}
            </Text>
            <Text variant="subhead" color="secondaryInk">
              The other claim has been approved, and one paper is paid once.{' '}
              {twin.otherPhotoKey
                ? 'Compare their times and transaction numbers.'
                : 'Only its details are left to compare.'}
            </Text>
          </View>
          <Button label="Back to the claim" variant="link" disabled={isBusy} onPress={onCancel} />
        </View>
        <Comparison claim={claim} twin={twin} height={height} onTwinShown={() => setIsOtherShown(true)}>
          <PhotoGallery
            photos={[{ source: sourceOf(twin.photoKey), label: 'Receipt', onShown: () => setIsOwnShown(true) }]}
            height={height}
          />
        </Comparison>
      </FormScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
  top: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.lg },
  question: { maxWidth: '100%' },
});
