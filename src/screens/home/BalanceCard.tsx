import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../components/theme/theme';
import { Balance } from '../../components/ui/Balance';
import { Group } from '../../components/ui/Group';
import { Row } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';
import type { CalendarDate } from '../../utils/domain/calendarDate';
import { formatCents } from '../../utils/domain/money';
import { daysLeft, programPhase } from '../../utils/domain/programWindow';
import type { User } from '../../utils/domain/schemas/account';
import type { Program } from '../../utils/domain/schemas/program';
import { reachesMinimum } from '../../utils/domain/withdrawal';
import { countOf } from '../../utils/domain/wording';

function Figure({ label, value, testID }: { label: string; value: string; testID?: string }): ReactElement {
  return (
    <View accessible testID={testID} style={styles.figure}>
      <Text variant="subhead" color="secondaryInk">
        {label}
      </Text>
      <Text variant="headline" isTabular>
        {value}
      </Text>
    </View>
  );
}

function timeLeft(program: Program, today: CalendarDate): string {
  const open = `${countOf(daysLeft(program, today), 'day')} left`;
  return { upcoming: 'Not started', open, ended: 'Ended' }[programPhase(program, today)];
}

function distanceToWithdrawal(availableCents: number, program: Program): string {
  return reachesMinimum(availableCents, program)
    ? 'Ready to withdraw'
    : `Earn ${formatCents(program.minPayoutCents - availableCents)} more to withdraw`;
}

type BalanceCardProps = { user: User; program: Program | null; today: CalendarDate; onOpenWallet: () => void };

export function BalanceCard({ user, program, today, onOpenWallet }: BalanceCardProps): ReactElement {
  return (
    <Group>
      <Balance cents={user.availableCents}>
        <View style={styles.figures}>
          <Figure label="Pending" value={formatCents(user.pendingCents)} testID="pending-balance" />
          {program ? <Figure label="Program" value={timeLeft(program, today)} /> : null}
        </View>
      </Balance>
      <Row
        icon="credit-card"
        title="Wallet"
        subtitle={program ? distanceToWithdrawal(user.availableCents, program) : undefined}
        onPress={onOpenWallet}
      />
    </Group>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.lg },
  figure: { flexGrow: 1, minWidth: '40%', gap: 2 },
});
