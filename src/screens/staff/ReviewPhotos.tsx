import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../components/theme/theme';
import { Button } from '../../components/ui/Button';
import { Section } from '../../components/ui/Group';
import { ErrorState, LoadingState } from '../../components/ui/States';
import { STATUSES } from '../../components/ui/StatusBadge';
import { Text } from '../../components/ui/Text';
import { useGetClaimQuery } from '../../store/api/submissionsApi';
import { formatDate } from '../../utils/domain/calendarDate';
import { formatCents } from '../../utils/domain/money';
import type { Review } from '../../utils/domain/schemas/review';
import type { Claim } from '../../utils/domain/schemas/submissions';
import { photosOf } from '../../utils/format/submissions';
import { messageOf } from '../shared/failures';
import { SubmissionPhotos } from '../shared/SubmissionPhotos';

/** What the heading and the lines of a comparison take from the height of its photos. */
const COMPARISON_TEXT_HEIGHT = 98;

function Side({ title, action, children }: { title: string; action?: ReactNode; children: ReactNode }): ReactElement {
  return (
    <View role="group" aria-label={title} style={styles.side}>
      <Section title={title} action={action}>
        {children}
      </Section>
    </View>
  );
}

function ComparedClaim({ claim, height }: { claim: Claim; height: number }): ReactElement {
  const { storeName, purchaseDate, totalCents } = claim.receipt;
  const products = claim.items.map((item) => item.productName).join(', ');
  return (
    <>
      <SubmissionPhotos photos={photosOf(claim)} height={height} />
      <View>
        <Text variant="subhead" isBold numberOfLines={1}>
          {storeName}
        </Text>
        <Text variant="subhead">
          {formatDate(purchaseDate)} · {formatCents(totalCents)}
        </Text>
        <Text variant="subhead" color="secondaryInk" numberOfLines={1}>
          {STATUSES[claim.status].label} · {products}
        </Text>
      </View>
    </>
  );
}

function SimilarClaim({ id, height }: { id: string; height: number }): ReactElement {
  const { currentData: claim, error, refetch } = useGetClaimQuery(id);
  if (claim) return <ComparedClaim claim={claim} height={height} />;
  const message = messageOf(error);
  return message ? <ErrorState message={message} onRetry={refetch} /> : <LoadingState />;
}

/** The submission's photos, beside those of a claim whose receipt looks like the same one. */
export function ReviewPhotos({ review, height }: { review: Review; height: number }): ReactElement {
  const { submission, warnings } = review;
  const [turns, setTurns] = useState(0);
  const similar = warnings.filter(({ code }) => code === 'similar_receipt');
  const similarId = similar[turns % similar.length]?.submissionId;
  const next = (
    <Button label="Next" accessibilityLabel="Next similar claim" variant="plain" onPress={() => setTurns(turns + 1)} />
  );
  if (submission.kind !== 'claim' || !similarId)
    return <SubmissionPhotos photos={photosOf(submission)} height={height} />;
  return (
    <View style={styles.comparison}>
      <Side title="This claim">
        <ComparedClaim claim={submission} height={height - COMPARISON_TEXT_HEIGHT} />
      </Side>
      <Side title="Similar claim" action={similar.length > 1 && next}>
        <SimilarClaim key={similarId} id={similarId} height={height - COMPARISON_TEXT_HEIGHT} />
      </Side>
    </View>
  );
}

const styles = StyleSheet.create({
  comparison: { flexDirection: 'row', gap: spacing.md },
  side: { flex: 1 },
});
