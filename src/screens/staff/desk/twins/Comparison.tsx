import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner, BannerAction } from '../../../../components/feedback/Banner';
import { LoadingState } from '../../../../components/feedback/States';
import { spacing } from '../../../../components/theme/theme';
import { Section } from '../../../../components/ui/Group';
import { lookOf } from '../../../../components/ui/StatusBadge';
import { Text } from '../../../../components/ui/Text';
import { useGetClaimQuery } from '../../../../store/api/submissionsApi';
import { formatMoment, formatTime } from '../../../../utils/device/deviceDate';
import { formatDate } from '../../../../utils/domain/calendarDate';
import { formatCents } from '../../../../utils/domain/money/money';
import type { Sale, Warning } from '../../../../utils/domain/schemas/review';
import type { Person } from '../../../../utils/domain/schemas/staff';
import type { Claim } from '../../../../utils/domain/schemas/submissions';
import { hasCode, messageOf } from '../../../shared/failures';
import { nameOf } from '../../wording';
import { ComparedReceipt, type ReceiptControls } from './ComparedReceipt';

/** A warning that another claim may show the same paper receipt. */
export type Twin = Warning & { submissionId: string };

const TWIN_CODES: Warning['code'][] = ['same_receipt', 'similar_receipt', 'rejected_before', 'copy_rejected'];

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
  sale: Sale | null | undefined;
  /** Undefined when the other claim is lost, and its time with it. */
  isFirst: boolean | undefined;
  isStacked?: boolean;
  children: ReactNode;
};

function Side({ title, action, claim, shopper, sale, isFirst, isStacked, children }: SideProps): ReactElement {
  const order = isFirst ? 'First' : 'Later';
  const minuteOfDay = sale?.minuteOfDay ?? null;
  const lines = claim && [
    minuteOfDay === null ? 'No time was read' : `Time on the receipt: ${formatTime(minuteOfDay)}`,
    `${claim.receipt.storeName} · ${formatCents(claim.receipt.totalCents)}`,
    `Bought ${formatDate(claim.receipt.purchaseDate)}`,
    `${isFirst === undefined ? 'Sent' : order}: ${formatMoment(claim.submittedAt)}`,
    shopper && (shopper.email ?? nameOf(shopper)),
    `${lookOf(claim.status).label} · ${claim.items.map((item) => item.productName).join(', ')}`,
  ];
  return (
    <View role="group" aria-label={title} style={styles.side}>
      <Section title={title} action={action} />
      <View style={styles.receipt}>{children}</View>
      <View style={isStacked && styles.runOn}>
        {lines?.map((line, index) => (
          <Text key={index} variant="footnote" isBold={index === 0} numberOfLines={1} style={styles.line}>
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
  sale: Sale | null;
  /** The claim's own photos. */
  children: ReactNode;
  twin: Twin;
  /** Beside the twin's title. */
  action?: ReactNode;
  /** Told once its details are on show, with its receipt if that has not been erased. */
  onTwinShown?: () => void;
  twinControls?: ReceiptControls;
  /** One above the other, where half of the width is too little to read. */
  isStacked?: boolean;
};

/** Fills its parent with a claim beside the receipt of its twin, saying whose each is and which came first. */
export function Comparison(props: ComparisonProps): ReactElement {
  const { claim, shopper, sale, children, twin, action, onTwinShown, twinControls, isStacked } = props;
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
      return <ComparedReceipt key={otherPhotoKey} name="Other receipt" {...receipt} {...twinControls} />;
    }
    if (otherClaim) return <Banner tone="grey" message="Its photos were erased with its account." />;
    if (isLost) return <Banner tone="grey" message={twin.message} />;
    const failure = isFetching ? undefined : messageOf(error);
    if (!failure) return <LoadingState />;
    return (
      <Banner tone="amber" isAlert message={failure}>
        <BannerAction label="Try again" onPress={refetch} />
      </Banner>
    );
  }
  return (
    <View style={[styles.comparison, !isStacked && styles.beside]}>
      <Side
        title="This claim"
        claim={claim}
        shopper={shopper}
        sale={sale}
        isStacked={isStacked}
        isFirst={other && !other.cameFirst}
      >
        {children}
      </Side>
      <Side
        title="Other claim"
        claim={otherClaim}
        shopper={other?.shopper}
        sale={other?.sale}
        isStacked={isStacked}
        isFirst={other?.cameFirst}
        action={action}
      >
        {otherReceipt()}
      </Side>
    </View>
  );
}

const styles = StyleSheet.create({
  comparison: { flex: 1, gap: spacing.md },
  beside: { flexDirection: 'row' },
  receipt: { flex: 1 },
  runOn: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  line: { maxWidth: '100%' },
  side: { flex: 1, gap: spacing.sm },
});
