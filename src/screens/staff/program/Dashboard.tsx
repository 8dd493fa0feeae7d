import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../components/theme/theme';
import { Group } from '../../../components/ui/Group';
import { FactRow } from '../../../components/ui/Row';
import { formatCents } from '../../../utils/domain/money/money';
import type { Figures } from '../../../utils/domain/schemas/figures';
import type { RejectReason } from '../../../utils/domain/schemas/submissions';
import { formatMinutes } from '../../../utils/domain/wording/figureWording';
import { countOf, groupThousands } from '../../../utils/domain/wording/wording';
import { rejectReasonName } from '../../../utils/format/rejectReasons';
import { BudgetCard } from './BudgetCard';
import { DailyChart } from './DailyChart';
import { Ranking } from './Ranking';

function Rescued({ figures: { rescued, claims, shelfies } }: { figures: Figures }): ReactElement {
  return (
    <Group title="Food rescued">
      <FactRow label="Items" value={groupThousands(rescued.items)} />
      <FactRow label="Their value" value={formatCents(rescued.valueCents)} />
      <FactRow label="Approved claims" value={groupThousands(claims.approved)} />
      <FactRow label="Approved Shelfies" value={groupThousands(shelfies.approved)} />
    </Group>
  );
}

function Decisions({ figures: { timeToDecision: time, claims, shelfies } }: { figures: Figures }): ReactElement {
  const took = (minutes: number | undefined): string => (minutes === undefined ? 'None yet' : formatMinutes(minutes));
  return (
    <Group title="Time to a decision">
      <FactRow label="Median" value={took(time?.medianMinutes)} />
      <FactRow label="90th percentile" value={took(time?.nineInTenMinutes)} />
      <FactRow label="Waiting now" value={groupThousands(claims.pending + shelfies.pending)} />
    </Group>
  );
}

/** Two sections, side by side where there is room. */
function Pair({
  isWide,
  children: [left, right],
}: {
  isWide: boolean;
  children: [ReactNode, ReactNode];
}): ReactElement {
  return (
    <View style={[styles.stack, isWide && styles.pair]}>
      <View style={isWide && styles.half}>{left}</View>
      <View style={isWide && styles.half}>{right}</View>
    </View>
  );
}

export function Dashboard({ figures, isWide }: { figures: Figures; isWide: boolean }): ReactElement {
  const stores = figures.topStores.map(({ name, claims, items, spendCents }) => ({
    name,
    count: claims,
    detail: `${countOf(items, 'item')}, ${formatCents(spendCents)} in rewards`,
  }));
  const reasons = figures.rejections.map(({ reason, count }) => ({
    name: rejectReasonName(reason as RejectReason),
    count,
  }));
  return (
    <>
      <Pair isWide={isWide}>
        <BudgetCard figures={figures} />
        <Rescued figures={figures} />
      </Pair>
      {figures.days.length > 0 ? <DailyChart figures={figures} isWide={isWide} /> : null}
      <Pair isWide={isWide}>
        <Ranking
          title="Top stores"
          noun="claim"
          entries={stores}
          empty="No claim has been approved yet."
          footnote="By approved claims. A store's branches and spellings count together."
        />
        <View style={styles.stack}>
          <Decisions figures={figures} />
          <Ranking title="Rejection reasons" noun="rejection" entries={reasons} empty="Nothing has been rejected." />
        </View>
      </Pair>
    </>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.xl },
  pair: { flexDirection: 'row' },
  half: { flex: 1 },
});
