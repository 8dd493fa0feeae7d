import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AmountRow } from '../../components/ui/AmountRow';
import type { DraftRow } from '../../store/drafts/draftRows';
import { deviceToday, formatDay } from '../../utils/device/deviceDate';
import type { SubmissionRow } from '../../utils/domain/schemas/submissions';
import { useClaimFlow } from '../entry/useClaimFlow';
import type { RootNavigation } from '../routes';

export type Activity = DraftRow | SubmissionRow;

function titleOf({ productName, itemCount }: Activity): string {
  if (!productName) return 'Unfinished claim';
  return itemCount > 1 ? `${productName} + ${itemCount - 1} more` : productName;
}

function subtitleOf(row: Activity): string {
  const thisYear = `, ${deviceToday().slice(0, 4)}`;
  const day = formatDay(row.kind === 'draft' ? row.createdAt : row.submittedAt).replace(thisYear, '');
  return [row.kind === 'shelfie' && 'Shelfie', day, row.storeName].filter(Boolean).join(' · ');
}

export function ActivityRow({ row, onPress }: { row: Activity; onPress: () => void }): ReactElement {
  const isDraft = row.kind === 'draft';
  return (
    <AmountRow
      icon={row.kind === 'shelfie' ? 'tag' : 'shopping-bag'}
      tone={isDraft ? 'grey' : 'tint'}
      title={titleOf(row)}
      subtitle={subtitleOf(row)}
      cents={isDraft && row.rewardCents === 0 ? undefined : row.rewardCents}
      status={row.status}
      problem={isDraft ? row.message : null}
      onPress={onPress}
    />
  );
}

/** Opens a row of the shopper's own: a draft where they left it, a submission on its detail. */
export function useOpenActivity(): (row: Activity) => void {
  const navigation = useNavigation<RootNavigation>();
  const { openDraft } = useClaimFlow();
  return ({ kind, id }) => {
    if (kind === 'draft') openDraft(id);
    else navigation.navigate(kind === 'claim' ? 'ClaimDetail' : 'ShelfieDetail', { id });
  };
}
