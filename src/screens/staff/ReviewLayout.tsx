import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { PhotoViewer } from '../../components/photos/PhotoViewer';
import { sizes, spacing } from '../../components/theme/theme';
import { Screen } from '../../components/ui/Screen';
import type { Review } from '../../utils/domain/schemas/review';
import { ReviewGallery } from './ReviewGallery';
import { ReviewSummary } from './ReviewSummary';
import { type ShowPhoto, useReviewPhotos } from './useReviewPhotos';

type ReviewLayoutProps = {
  review: Review;
  details: (onShow: ShowPhoto) => ReactNode;
  footer: ReactNode;
};

const PHONE_PHOTO_HEIGHT = 340;
const DATA_WIDTH = 440;
/** The gallery's caption and arrows, under its photo. */
const CAPTION_HEIGHT = sizes.control;

/**
 * On a wide screen the photos stay in view while the data scrolls beside them. A phone has one column, in which they
 * scroll away, so a photo that is asked for opens over it.
 */
export function ReviewLayout({ review, details, footer }: ReviewLayoutProps): ReactElement {
  const { width } = useWindowDimensions();
  const [paneHeight, setPaneHeight] = useState(0);
  const { photos, pointedAt, show, stopShowing } = useReviewPhotos(review.submission);
  const summary = <ReviewSummary review={review} onShow={show} />;

  if (width < sizes.wideScreen) {
    const opened = pointedAt && photos[pointedAt.index];
    return (
      <Screen footer={footer}>
        {summary}
        <ReviewGallery review={review} photos={photos} pointedAt={null} height={PHONE_PHOTO_HEIGHT} />
        {details(show)}
        {opened ? <PhotoViewer {...opened} onClose={stopShowing} /> : null}
      </Screen>
    );
  }
  return (
    <View style={styles.panes}>
      <View style={styles.photos} onLayout={(event) => setPaneHeight(event.nativeEvent.layout.height)}>
        {paneHeight > 0 ? (
          <ReviewGallery review={review} photos={photos} pointedAt={pointedAt} height={paneHeight - CAPTION_HEIGHT} />
        ) : null}
      </View>
      <View style={styles.data}>
        <Screen footer={footer}>
          {summary}
          {details(show)}
        </Screen>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  photos: { flex: 1, margin: spacing.lg, marginRight: spacing.sm },
  data: { width: DATA_WIDTH },
});
