import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner, BannerAction } from '../../../../components/feedback/Banner';
import { LoadingState } from '../../../../components/feedback/States';
import { spacing } from '../../../../components/theme/theme';
import { Section } from '../../../../components/ui/Group';
import { lookOf } from '../../../../components/ui/StatusBadge';
import { Text } from '../../../../components/ui/Text';
import { useGetClaimQuery } from '../../../../store/api/submissionsApi';
import { formatMoment } from '../../../../utils/device/deviceDate';
import { formatDate } from '../../../../utils/domain/calendarDate';
import { formatCents } from '../../../../utils/domain/money/money';
import type { Warning } from '../../../../utils/domain/schemas/review';
import type { Person } from '../../../../utils/domain/schemas/staff';
import type { Claim } from '../../../../utils/domain/schemas/submissions';
import { hasCode, messageOf } from '../../../shared/failures';
import { nameOf } from '../../wording';
import { ComparedReceipt } from './ComparedReceipt';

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

type SideProps = {
  title: string;
  action?: ReactNode;
  claim: Claim | undefined;
  shopper: Person | undefined;
  isFirst: boolean | undefined;
  children: ReactNode;
};

function Side({ title, action, claim, shopper, isFirst, children }: SideProps): ReactElement {
  const lines = claim && [
    `${isFirst ? 'First' : 'Later'}: ${formatMoment(claim.submittedAt)}`,
    shopper && (shopper.email ?? nameOf(shopper)),
    `${claim.receipt.storeName} · ${formatCents(claim.receipt.totalCents)}`,
    `Bought ${formatDate(claim.receipt.purchaseDate)}`,
    `${lookOf(claim.status).label} · ${claim.items.map((item) => item.productName).join(', ')}`,
  ];
  return (
    <View role="group" aria-label={title} style={styles.side}>
      <Section title={title} action={action} />
      {children}
      <View>
        {lines?.map((line, index) => (
          <Text key={index} variant="footnote" isBold={index === 0} numberOfLines={1}>
            {line}
          </Text>
        ))}
      </View>
    </View>
  );
}

type ComparisonProps = {
  claim: Claim;
  shopper: Person;
  /** The claim's own photos. */
  children: ReactNode;
  twin: Twin;
  /** Beside the twin's title. */
  action?: ReactNode;
  /** Told once its details are on show, with its receipt if that has not been erased. */
  onTwinShown?: () => void;
};

/** Fills its parent with a claim beside the receipt of its twin, saying whose each is and which came first. */
export function Comparison({ claim, shopper, children, twin, action, onTwinShown }: ComparisonProps): ReactElement {
  const { currentData: otherClaim, error, isFetching, refetch } = useGetClaimQuery(twin.submissionId);
  const { otherPhotoKey, other } = twin;
  // A restore keeps a paid receipt's marks without its claim.
  const isLost = !other && hasCode(error, 'not_found');
  useEffect(() => {
    if (isLost || (otherClaim && !otherPhotoKey)) onTwinShown?.();
  }, [isLost, otherClaim, otherPhotoKey, onTwinShown]);

  function otherReceipt(): ReactElement {
    if (otherClaim && otherPhotoKey) {
      const receipt = { claim: otherClaim, firstKey: otherPhotoKey, onShown: onTwinShown };
      return <ComparedReceipt key={otherPhotoKey} name="Other receipt" {...receipt} />;
    }
    if (otherClaim) return <Text variant="subhead">Its photos were erased with its account.</Text>;
    if (isLost) return <Text variant="subhead">{twin.message}</Text>;
    const failure = isFetching ? undefined : messageOf(error);
    if (!failure) return <LoadingState />;
    return (
      <Banner tone="amber" isAlert message={failure}>
        <BannerAction label="Try again" onPress={refetch} />
      </Banner>
    );
  }
  return (
    <View style={styles.comparison}>
      <Side title="This claim" claim={claim} shopper={shopper} isFirst={!other?.cameFirst}>
        {children}
      </Side>
      <Side title="Other claim" claim={otherClaim} shopper={other?.shopper} isFirst={other?.cameFirst} action={action}>
        {otherReceipt()}
      </Side>
    </View>
  );
}

const styles = StyleSheet.create({
  comparison: { flex: 1, flexDirection: 'row', gap: spacing.md },
  side: { flex: 1, gap: spacing.sm },
});
