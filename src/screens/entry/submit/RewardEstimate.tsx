import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LargeAmount } from '../../../components/amounts/LargeAmount';
import { Text } from '../../../components/ui/Text';
import { estimatedRewardCents, termsOf } from '../../../store/drafts/shown/draftRewards';
import { formatCents } from '../../../utils/domain/money/money';
import type { OpenDraft } from '../draft/openDraft';

export function RewardEstimate({ open: { draft, program } }: { open: OpenDraft }): ReactElement {
  const { rewardPercent, rewardCapCents } = termsOf(draft, program);
  const haveChanged = rewardPercent !== program.rewardPercent || rewardCapCents !== program.rewardCapCents;
  return (
    <View accessible testID="reward">
      <Text variant="subhead" color="secondaryInk" isCentered>
        Estimated reward
      </Text>
      <LargeAmount cents={estimatedRewardCents(draft, program)} isCentered />
      {draft.kind === 'claim' && (
        <Text variant="footnote" color="secondaryInk" isCentered>
          {rewardPercent}% of the price, up to {formatCents(rewardCapCents)}{' '}
          {program.maxUnitsPerItem > 1 ? 'a unit' : 'an item'}
          {haveChanged && ', as when you first sent it'}
        </Text>
      )}
    </View>
  );
}
