import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/feedback/Banner';
import { spacing } from '../../../components/theme/theme';
import { Button } from '../../../components/ui/Button';
import { Group } from '../../../components/ui/Group';
import { Icon } from '../../../components/ui/Icon';
import { StatusBadge } from '../../../components/ui/StatusBadge';
import { Text } from '../../../components/ui/Text';
import { formatDay } from '../../../utils/device/deviceDate';
import { formatCents } from '../../../utils/domain/money/money';
import type { Shopper } from '../../../utils/domain/schemas/staff';
import { groupThousands } from '../../../utils/domain/wording/wording';
import { productsOf } from '../../../utils/format/submissions';
import type { RootNavigation } from '../../routes';
import { ageOf, linkOf, nameOf } from '../wording';
import { LinkRow } from './LinkRow';
import type { AskSuspension } from './useSuspension';

type ShopperProps = { shopper: Shopper; onAskSuspension: AskSuspension };

function Count({ count, label }: { count: number; label: string }): ReactElement {
  return (
    <View accessible>
      <Text variant="headline" isTabular>
        {groupThousands(count)}
      </Text>
      <Text variant="footnote" color="secondaryInk">
        {label}
      </Text>
    </View>
  );
}

function Account({ shopper, onAskSuspension }: ShopperProps): ReactElement {
  const { suspendedAt, suspensionNote } = shopper;
  const action = suspendedAt ? 'Restore' : 'Suspend';
  const button = (
    <Button label={action} variant="plain" isDestructive={!suspendedAt} onPress={() => onAskSuspension(action)} />
  );
  return (
    <Group title="Shopper" action={shopper.canSuspend && button} isPadded>
      <View>
        <Text variant="subhead" isBold>
          {shopper.name ?? (shopper.email ? 'No name yet' : 'Erased account')}
        </Text>
        {shopper.email ? (
          <Text variant="subhead" selectable>
            {shopper.email}
          </Text>
        ) : null}
        <Text variant="footnote" color="secondaryInk">
          Joined {ageOf(shopper.createdAt)} ago
        </Text>
      </View>
      <View style={styles.counts}>
        <Count count={shopper.approvedCount} label="approved" />
        <Count count={shopper.rejectedCount} label="rejected" />
        <Count count={shopper.pendingCount} label="pending" />
      </View>
      {suspendedAt ? (
        <Banner
          tone="red"
          isAlert={false}
          icon="slash"
          title={`Suspended on ${formatDay(suspendedAt)}`}
          message={suspensionNote ?? 'No note was left.'}
        />
      ) : null}
    </Group>
  );
}

/** Who this is: the account, the accounts linked to it, and what else it has sent. */
export function ShopperDetails({ shopper, onAskSuspension }: ShopperProps): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const { linkedAccounts, linkedCount, submissions } = shopper;
  const unlisted = linkedCount - linkedAccounts.length;
  return (
    <>
      <Account shopper={shopper} onAskSuspension={onAskSuspension} />
      {linkedCount > 0 ? (
        <Group title="Linked accounts" footnote={unlisted > 0 ? `And ${groupThousands(unlisted)} more.` : undefined}>
          {linkedAccounts.map((account) => (
            <LinkRow
              key={account.id}
              title={account.email ?? nameOf(account)}
              subtitle={linkOf(account)}
              trailing={<Icon name="chevron-right" color="secondaryInk" />}
              onPress={() => navigation.push('Shopper', { id: account.id })}
            />
          ))}
        </Group>
      ) : null}
      {submissions.length > 0 ? (
        <Group title="Their latest submissions">
          {submissions.map((row) => (
            <LinkRow
              key={row.id}
              title={productsOf(row)}
              subtitle={`${formatDay(row.submittedAt)} · ${formatCents(row.rewardCents)}`}
              trailing={<StatusBadge status={row.status} />}
              onPress={() => navigation.push('ReviewDetail', { id: row.id })}
            />
          ))}
        </Group>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl },
});
