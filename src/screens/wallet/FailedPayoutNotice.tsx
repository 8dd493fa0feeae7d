import type { ReactElement } from 'react';
import { Banner, BannerAction } from '../../components/feedback/Banner';
import { formatCents } from '../../utils/domain/money/money';
import type { User } from '../../utils/domain/schemas/account';
import type { Payout } from '../../utils/domain/schemas/payouts';
import { describeFailure } from '../../utils/domain/wording/moneyWording';
import { type ReturnedPayout, useReturnedPayouts } from './usePayouts';

/** The cause decides the advice. Replaced bank details need no checking, and a suspended shopper cannot try again. */
function causeNow({ failureCause, isToPresentAccount }: ReturnedPayout, user: User): Payout['failureCause'] {
  if (user.suspendedAt && failureCause !== 'already_paid') return null;
  return failureCause === 'bank_account' && !isToPresentAccount ? 'other' : failureCause;
}

/** Shows from when a payout's money comes back until it is withdrawn again. */
export function FailedPayoutNotice({ user, onOpenWallet }: { user: User; onOpenWallet?: () => void }): ReactElement {
  const payouts = useReturnedPayouts(user) ?? [];
  return (
    <>
      {payouts.map((payout) => (
        <Banner
          key={payout.id}
          tone="amber"
          title={`Your ${formatCents(payout.amountCents)} withdrawal ${payout.failureCause === 'already_paid' ? 'was called off' : 'failed'}`}
          message={describeFailure({ ...payout, failureCause: causeNow(payout, user) })}
        >
          {onOpenWallet ? <BannerAction label="See your payouts" onPress={onOpenWallet} /> : null}
        </Banner>
      ))}
    </>
  );
}
