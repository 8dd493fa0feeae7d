import type { ReactElement, ReactNode } from 'react';
import { Banner, BannerAction } from '../../components/feedback/Banner';
import { useGetPayoutsInfiniteQuery } from '../../store/api/payoutsApi';
import { formatCents } from '../../utils/domain/money/money';
import type { User } from '../../utils/domain/schemas/account';
import type { Payout } from '../../utils/domain/schemas/payouts';

type FailedPayoutProps = { payouts: readonly Payout[] | undefined; children?: ReactNode };

/** Shows from when a payout's money comes back until it is withdrawn again. `payouts` come newest first. */
export function FailedPayoutBanner({ payouts = [], children }: FailedPayoutProps): ReactElement | null {
  // A bank can return one payout after a later one has been made.
  const lastMadeAt = payouts[0]?.createdAt ?? '';
  const failed = payouts.find(
    ({ status, failedAt, createdAt }) => status === 'failed' && (failedAt ?? createdAt) >= lastMadeAt,
  );
  if (!failed) return null;
  return (
    <Banner
      tone="amber"
      title={`Your ${formatCents(failed.amountCents)} withdrawal failed`}
      message="The money is back in your balance. Check your bank details, then try again."
    >
      {children}
    </Banner>
  );
}

function FetchedNotice({ onOpenWallet }: { onOpenWallet: () => void }): ReactElement {
  const { data } = useGetPayoutsInfiniteQuery();
  return (
    <FailedPayoutBanner payouts={data?.pages[0]?.items}>
      <BannerAction label="See why" accessibilityLabel="See why it failed" onPress={onOpenWallet} />
    </FailedPayoutBanner>
  );
}

/** For Home. A failed payout returns its money, so the payouts are asked for at each new balance above zero. */
export function FailedPayoutNotice({
  user,
  onOpenWallet,
}: {
  user: User;
  onOpenWallet: () => void;
}): ReactElement | null {
  if (!user.payoutAccount || user.availableCents === 0) return null;
  return <FetchedNotice key={user.availableCents} onOpenWallet={onOpenWallet} />;
}
