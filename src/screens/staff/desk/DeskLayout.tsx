import { type ReactElement, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { PhotoViewer } from '../../../components/photos/gallery/PhotoViewer';
import { column, insetFocusRing, spacing } from '../../../components/theme/theme';
import { Button } from '../../../components/ui/Button';
import type { Review } from '../../../utils/domain/schemas/review';
import { useKeys } from '../keys/useKeys';
import { ShopperDetails } from '../shopper/ShopperDetails';
import { useSuspension } from '../shopper/useSuspension';
import { useIsWide } from '../useIsWide';
import { CheckedFacts } from './facts/CheckedFacts';
import { Warnings } from './facts/Warnings';
import { PhotoStage } from './photos/PhotoStage';
import type { DeskPhotos, PhotoPlace } from './photos/useDeskPhotos';
import { ReviewHeading } from './ReviewHeading';
import { Comparison, twinsAmong } from './twins/Comparison';

const THREE_COLUMNS_WIDTH = 1180;
/** About one item. */
const SCROLL_STEP = 280;

/** The submission's photos, beside the receipt of a twin where it has any. */
function Photos({ review, photos }: { review: Review; photos: DeskPhotos }): ReactElement {
  const { submission, warnings, shopper, sale } = review;
  const [turns, setTurns] = useState(0);
  const twins = twinsAmong(warnings);
  const twin = twins[turns % twins.length];
  const stage = <PhotoStage photos={photos} />;
  if (submission.kind !== 'claim' || !twin) return stage;
  const next = (
    <Button label="Next" accessibilityLabel="Next similar claim" variant="plain" onPress={() => setTurns(turns + 1)} />
  );
  return (
    <Comparison claim={submission} shopper={shopper} sale={sale} twin={twin} action={twins.length > 1 && next}>
      {stage}
    </Comparison>
  );
}

type DeskLayoutProps = {
  review: Review;
  photos: DeskPhotos;
  declined: number[];
  onDecline?: (itemIndex: number) => void;
};

/**
 * At a desk the photos, the checks and the shopper stand side by side. A phone has one column, in which the photos
 * scroll away, so one that is asked for opens over it.
 */
export function DeskLayout({ review, photos, ...declining }: DeskLayoutProps): ReactElement {
  const isWide = useIsWide();
  const hasAside = useIsWide(THREE_COLUMNS_WIDTH);
  const suspension = useSuspension(review.shopper);
  const shrink = (): void => photos.setIsEnlarged(false);
  useKeys(photos.isEnlarged && { f: { press: shrink } }, 'dialog');
  const checks = useRef<ScrollView>(null);
  const offset = useRef(0);
  const scrollChecks = (by: number): void => checks.current?.scrollTo({ y: offset.current + by, animated: false });
  useKeys({
    j: { press: () => scrollChecks(SCROLL_STEP), repeats: true },
    k: { press: () => scrollChecks(-SCROLL_STEP), repeats: true },
  });
  function show(place: PhotoPlace): void {
    photos.show(place);
    if (!isWide) photos.setIsEnlarged(true);
  }

  const stage = <Photos review={review} photos={photos} />;
  const warnings = <Warnings review={review} onShow={show} />;
  const shopper = <ShopperDetails shopper={review.shopper} onAskSuspension={suspension.ask} />;
  const hasTwin = twinsAmong(review.warnings).length > 0;
  return (
    <View style={styles.panes}>
      {isWide ? <View style={[styles.photos, hasTwin && styles.twinPhotos]}>{stage}</View> : null}
      <ScrollView
        ref={checks}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => {
          offset.current = nativeEvent.contentOffset.y;
        }}
        style={styles.checks}
        contentContainerStyle={[styles.sections, !isWide && styles.phone]}
      >
        <ReviewHeading review={review} />
        {hasAside ? null : warnings}
        <CheckedFacts review={review} onShow={show} {...declining} />
        {isWide ? null : <View style={styles.phonePhotos}>{stage}</View>}
        {hasAside ? null : shopper}
      </ScrollView>
      {hasAside ? (
        <ScrollView
          tabIndex={0}
          style={[styles.aside, insetFocusRing]}
          contentContainerStyle={[styles.sections, styles.last]}
        >
          {warnings}
          {shopper}
        </ScrollView>
      ) : null}
      {photos.isEnlarged ? (
        <PhotoViewer {...photos.current} onStep={photos.all.length > 1 ? photos.step : undefined} onClose={shrink} />
      ) : null}
      {suspension.dialog}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  photos: { flex: 0.8, marginLeft: spacing.lg, marginRight: spacing.sm, marginBottom: spacing.md },
  twinPhotos: { flex: 1.15 },
  checks: { flex: 1 },
  aside: { flexGrow: 0, flexShrink: 0, width: 310 },
  sections: { gap: spacing.md, paddingHorizontal: spacing.sm, paddingBottom: spacing.md },
  last: { paddingTop: spacing.xs, paddingRight: spacing.lg },
  phone: { ...column, padding: spacing.lg, paddingHorizontal: spacing.lg },
  phonePhotos: { height: 500 },
});
