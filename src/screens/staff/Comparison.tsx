import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PhotoGallery } from '../../components/photos/PhotoGallery';
import { spacing } from '../../components/theme/theme';
import { Banner } from '../../components/ui/Banner';
import { Section } from '../../components/ui/Group';
import { lookOf } from '../../components/ui/StatusBadge';
import { Text } from '../../components/ui/Text';
import { useGetClaimQuery } from '../../store/api/submissionsApi';
import { usePhotoSource } from '../../store/hooks';
import { formatDate } from '../../utils/domain/calendarDate';
import { formatCents } from '../../utils/domain/money';
import type { Warning } from '../../utils/domain/schemas/review';
import type { Claim } from '../../utils/domain/schemas/submissions';

/** What the heading and the lines of a comparison take from the height of its photos. */
export const COMPARISON_TEXT_HEIGHT = 98;

/** A warning that another claim may show the same paper receipt. */
export type Twin = Warning & { submissionId: string };

const TWIN_CODES: Warning['code'][] = ['same_receipt', 'similar_receipt', 'rejected_before'];

/** Those that block approval come first. */
export function twinsAmong(warnings: Warning[]): Twin[] {
  return warnings
    .filter((warning): warning is Twin => warning.blocksApproval || TWIN_CODES.includes(warning.code))
    .filter(({ submissionId }) => submissionId)
    .sort((one, other) => Number(other.blocksApproval) - Number(one.blocksApproval));
}

type SideProps = { title: string; action?: ReactNode; claim: Claim | undefined; children: ReactNode };

function Side({ title, action, claim, children }: SideProps): ReactElement {
  return (
    <View role="group" aria-label={title} style={styles.side}>
      <Section title={title} action={action}>
        {children}
        {claim ? (
          <View>
            <Text variant="subhead" isBold numberOfLines={1}>
              {claim.receipt.storeName}
            </Text>
            <Text variant="subhead">
              {formatDate(claim.receipt.purchaseDate)} · {formatCents(claim.receipt.totalCents)}
            </Text>
            <Text variant="subhead" color="secondaryInk" numberOfLines={1}>
              {lookOf(claim.status).label} · {claim.items.map((item) => item.productName).join(', ')}
            </Text>
          </View>
        ) : null}
      </Section>
    </View>
  );
}

type ComparisonProps = {
  claim: Claim;
  /** The claim's own gallery. */
  children: ReactNode;
  twin: Twin;
  height: number;
  /** Beside the twin's title. */
  action?: ReactNode;
  onTwinShown?: () => void;
};

/** A claim beside the receipt of its twin. */
export function Comparison({ claim, children, twin, height, action, onTwinShown }: ComparisonProps): ReactElement {
  const sourceOf = usePhotoSource();
  const { currentData: other } = useGetClaimQuery(twin.submissionId);
  const { otherPhotoKey } = twin;
  return (
    <View style={styles.comparison}>
      <Side title="This claim" claim={claim}>
        {children}
      </Side>
      <Side title="Other claim" claim={other} action={action}>
        {otherPhotoKey ? (
          <PhotoGallery
            photos={[{ source: sourceOf(otherPhotoKey), label: 'Other receipt', onShown: onTwinShown }]}
            height={height}
          />
        ) : (
          <Banner tone="grey" icon="image" message="Its photos were erased with its account." />
        )}
      </Side>
    </View>
  );
}

const styles = StyleSheet.create({
  comparison: { flexDirection: 'row', gap: spacing.md },
  side: { flex: 1 },
});
