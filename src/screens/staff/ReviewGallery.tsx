import { type ReactElement, useState } from 'react';
import { PhotoGallery } from '../../components/photos/PhotoGallery';
import { Button } from '../../components/ui/Button';
import type { Review } from '../../utils/domain/schemas/review';
import { COMPARISON_TEXT_HEIGHT, Comparison, twinsAmong } from './Comparison';
import type { ReviewPhotos } from './useReviewPhotos';

type ReviewGalleryProps = Pick<ReviewPhotos, 'photos' | 'pointedAt'> & { review: Review; height: number };

/** The submission's photos, beside the receipt of a twin where it has any. */
export function ReviewGallery({ review, photos, pointedAt, height }: ReviewGalleryProps): ReactElement {
  const { submission, warnings } = review;
  const [turns, setTurns] = useState(0);
  const twins = twinsAmong(warnings);
  const twin = twins[turns % twins.length];
  if (submission.kind !== 'claim' || !twin) return <PhotoGallery photos={photos} turnTo={pointedAt} height={height} />;

  const next = (
    <Button label="Next" accessibilityLabel="Next similar claim" variant="plain" onPress={() => setTurns(turns + 1)} />
  );
  const photoHeight = height - COMPARISON_TEXT_HEIGHT;
  return (
    <Comparison claim={submission} twin={twin} height={photoHeight} action={twins.length > 1 && next}>
      <PhotoGallery photos={photos} turnTo={pointedAt} height={photoHeight} />
    </Comparison>
  );
}
