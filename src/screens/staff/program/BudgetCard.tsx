import type { ReactElement } from 'react';
import { Banner } from '../../../components/feedback/Banner';
import { ProgressBar } from '../../../components/feedback/ProgressBar';
import { Group } from '../../../components/ui/Group';
import { Text } from '../../../components/ui/Text';
import { formatCents } from '../../../utils/domain/money/money';
import type { Figures } from '../../../utils/domain/schemas/figures';
import { budgetOutlook, percentUsed } from '../../../utils/domain/wording/figureWording';

export function BudgetCard({ figures }: { figures: Figures }): ReactElement {
  const { budgetCents, usedCents, approvedCents, pendingCents, isSpent } = figures.budget;
  const percent = percentUsed(figures.budget);
  const { words, isShort } = budgetOutlook(figures);
  return (
    <Group title="Budget used" isPadded>
      <Text variant="largeTitle">{formatCents(usedCents)}</Text>
      {budgetCents === null ? null : (
        <ProgressBar
          label={`Budget of ${formatCents(budgetCents)}`}
          detail={`${percent}%`}
          segments={[Math.min(percent / 100, 1)]}
        />
      )}
      <Text variant="subhead" color="secondaryInk">
        {`${formatCents(approvedCents)} approved and ${formatCents(pendingCents)} pending.`}
        {budgetCents === null ? ' No budget is set.' : ''}
      </Text>
      {isShort ? (
        <Banner tone={isSpent ? 'red' : 'amber'} isAlert={false} message={words} />
      ) : (
        <Text variant="subhead">{words}</Text>
      )}
    </Group>
  );
}
