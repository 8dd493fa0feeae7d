import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AmountRow } from '../../components/amounts/AmountRow';
import { Banner } from '../../components/feedback/Banner';
import { PagedList } from '../../components/layout/PagedList';
import { ScreenFrame } from '../../components/layout/Screen';
import { spacing } from '../../components/theme/theme';
import { Group, Section } from '../../components/ui/Group';
import { IconTile } from '../../components/ui/Icon';
import { ProgramLinks } from '../../components/ui/ProgramLinks';
import { Row } from '../../components/ui/Row';
import { lookOf } from '../../components/ui/StatusBadge';
import { useGetProgramQuery } from '../../store/api/programApi';
import { useGetUsualWaitsQuery } from '../../store/api/progressApi';
import { selectProgram } from '../../store/appWide/programSlice';
import { useAppSelector } from '../../store/hooks';
import { selectUser } from '../../store/session/sessionSlice';
import { formatDay } from '../../utils/device/deviceDate';
import { formatCents } from '../../utils/domain/money/money';
import { withdrawalTerms } from '../../utils/domain/money/withdrawal';
import type { User } from '../../utils/domain/schemas/account';
import type { Payout } from '../../utils/domain/schemas/payouts';
import { describeDelay, whomToAsk } from '../../utils/domain/wording/moneyWording';
import { accountTypeName, describeAccount } from '../../utils/format/payoutAccount';
import { usualPaymentWait, usualReviewWait } from '../../utils/format/progress';
import { SignOutButton } from '../account/SignOutButton';
import type { ScreenProps } from '../routes';
import { AccountBalance, AdvanceBanner } from '../shared/AccountBalance';
import { SuspensionBanner } from '../shared/SuspensionBanner';
import { useToday } from '../shared/useToday';
import { FailedPayoutNotice } from './FailedPayoutNotice';
import { PaidNews } from './PaidNews';
import { usePayouts } from './usePayouts';
import { WithdrawButton } from './WithdrawButton';

function PayoutRow({ payout }: { payout: Payout }): ReactElement {
  const { account, delay, paidAt, providerRef, status } = payout;
  const whom = whomToAsk(useAppSelector(selectProgram));
  const details = [
    delay && describeDelay(delay, whom),
    account && `To ${describeAccount(account)}`,
    paidAt && status === 'paid' && `Paid on ${formatDay(paidAt)}`,
    providerRef && `Reference ${providerRef}`,
  ];
  return (
    <AmountRow
      picture={<IconTile name={status === 'paid' ? 'check' : 'arrow-up-right'} tone={lookOf(status).tone} />}
      title="Withdrawal"
      subtitle={formatDay(payout.createdAt)}
      cents={payout.amountCents}
      status={status}
      problem={delay ? 'Delayed' : payout.failureReason}
      details={details.filter(Boolean).join('\n')}
    />
  );
}

function PayoutMethod({ account, onPress }: { account: User['payoutAccount']; onPress: () => void }): ReactElement {
  const subtitle = account ? `${accountTypeName(account.accountType)} ending in ${account.last4}` : 'Not added yet';
  return <Row icon="credit-card" title="Bank account" subtitle={subtitle} onPress={onPress} />;
}

function ClosingNote({ hasBalance }: { hasBalance: boolean }): ReactElement {
  const message = hasBalance
    ? 'We still owe you money, so it stays open until you have withdrawn that.'
    : 'It will be deleted a week after your last payout is paid. If the bank returns that payout, you can send it again here.';
  return <Banner tone="amber" title="Your account is closing" message={message} />;
}

export function WalletScreen({ navigation }: ScreenProps<'Wallet'>): ReactElement | null {
  useGetProgramQuery();
  const user = useAppSelector(selectUser);
  const program = useAppSelector(selectProgram);
  const payouts = usePayouts();
  const { data: waits } = useGetUsualWaitsQuery();
  const today = useToday();
  if (!user) return null;

  const isClosing = user.deletionRequestedAt !== null;
  const hasBalance = user.availableCents > 0;
  const openBankDetails = (): void => navigation.navigate('BankDetails');
  const minimumCents = program ? withdrawalTerms(user, program, today).minPayoutCents : 0;
  const smallPrint = [
    minimumCents > 1 && `Minimum ${formatCents(minimumCents)}.`,
    usualReviewWait(waits),
    usualPaymentWait(waits),
  ];
  const header = (
    <View style={styles.header}>
      <View style={styles.cards}>
        <PaidNews newest={payouts.items?.[0]} />
        <SuspensionBanner />
        {isClosing ? <ClosingNote hasBalance={hasBalance} /> : null}
        <FailedPayoutNotice user={user} />
        <Group footnote={smallPrint.filter(Boolean).join(' ')}>
          <AccountBalance user={user} />
          <PayoutMethod account={user.payoutAccount} onPress={openBankDetails} />
        </Group>
        <AdvanceBanner />
        {isClosing ? <ProgramLinks program={program} onOpenHelp={() => navigation.navigate('Help')} /> : null}
        {program?.mode === 'trial' ? <Banner title="Trial mode" message="No real money moves." /> : null}
      </View>
      <Section title="Payouts" />
    </View>
  );
  const footer = (
    <>
      {program && !user.suspendedAt ? (
        <WithdrawButton user={user} program={program} payouts={payouts.items} onAddBankDetails={openBankDetails} />
      ) : null}
      {isClosing ? <SignOutButton /> : null}
    </>
  );

  return (
    <ScreenFrame footer={footer}>
      <PagedList
        {...payouts}
        header={header}
        keyOf={(payout) => payout.id}
        renderRow={(payout) => <PayoutRow payout={payout} />}
        empty={
          <Group>
            <Row icon="arrow-up-right" tone="grey" title="No payouts yet" subtitle="Withdrawals are listed here." />
          </Group>
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xl, marginBottom: spacing.sm },
  cards: { gap: spacing.md },
});
