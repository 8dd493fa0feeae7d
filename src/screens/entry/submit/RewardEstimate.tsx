import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LargeAmount } from '../../../components/amounts/LargeAmount';
import { Text } from '../../../components/ui/Text';
import { estimatedRewardCents } from '../../../store/drafts/draftValues';
import { formatCents } from '../../../utils/domain/money/money';
import type { OpenDraft } from '../draft/openDraft';

export function RewardEstimate({ open: { draft, program } }: { open: OpenDraft }): ReactElement {
  return (
    <View accessible testID="reward">
      <Text variant="subhead" color="secondaryInk" isCentered>
        Estimated reward
      </Text>
      <LargeAmount cents={estimatedRewardCents(draft, program)} isCentered />
      {draft.kind === 'claim' && (
        <Text variant="footnote" color="secondaryInk" isCentered>
          {program.rewardPercent}% of the price, up to {formatCents(program.rewardCapCents)}{' '}
          {program.maxUnitsPerItem > 1 ? 'a unit' : 'an item'}
        </Text>
      )}
    </View>
  );
}
