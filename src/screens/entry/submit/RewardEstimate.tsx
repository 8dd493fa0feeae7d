import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LargeAmount } from '../../../components/amounts/LargeAmount';
import { Text } from '../../../components/ui/Text';
import { estimatedRewardCents, termsOf } from '../../../store/drafts/shown/draftRewards';
import { formatCents } from '../../../utils/domain/money/money';
import { rewardTermsDiffer } from '../../../utils/domain/money/rewards';
import type { OpenDraft } from '../draft/openDraft';

export function RewardEstimate({ open: { draft, program } }: { open: OpenDraft }): ReactElement {
  const terms = termsOf(draft, program);
  return (
    <View accessible testID="reward">
      <Text variant="subhead" color="secondaryInk" isCentered>
        Estimated reward
      </Text>
      <LargeAmount cents={estimatedRewardCents(draft, program)} isCentered />
      {draft.kind === 'claim' && (
        <Text variant="footnote" color="secondaryInk" isCentered>
          {terms.rewardPercent}% of the price, up to {formatCents(terms.rewardCapCents)}{' '}
          {program.maxUnitsPerItem > 1 ? 'a unit' : 'an item'}
          {rewardTermsDiffer(terms, program) && ', as when you first sent it'}
        </Text>
      )}
    </View>
  );
}
