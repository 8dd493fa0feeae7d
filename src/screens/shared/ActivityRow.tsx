import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AmountRow } from '../../components/amounts/AmountRow';
import { ProductPicture } from '../../components/ui/ProductPicture';
import type { DraftRow } from '../../store/drafts/shown/draftRows';
import { deviceToday, formatDay } from '../../utils/device/deviceDate';
import type { SubmissionRow } from '../../utils/domain/schemas/submissions';
import { nounOf } from '../../utils/domain/wording/submissionWording';
import { productsOf } from '../../utils/format/submissions';
import { useDraftFlow } from '../entry/draft/useDraftFlow';
import type { RootNavigation } from '../routes';

export type Activity = DraftRow | SubmissionRow;

function isDraft(row: Activity): row is DraftRow {
  return 'submissionId' in row;
}

export function imageOf(row: Activity): string | null {
  return 'imageUrl' in row ? row.imageUrl : null;
}

function titleOf({ kind, productName, itemCount }: Activity): string {
  return productName ? productsOf({ productName, itemCount }) : `Unfinished ${nounOf({ kind })}`;
}

function subtitleOf(row: Activity): string {
  const thisYear = `, ${deviceToday().slice(0, 4)}`;
  const day = formatDay(isDraft(row) ? row.createdAt : row.submittedAt).replace(thisYear, '');
  return [row.kind === 'shelfie' && 'Shelfie', day, row.storeName].filter(Boolean).join(' · ');
}

export function ActivityRow({ row, onPress }: { row: Activity; onPress: () => void }): ReactElement {
  return (
    <AmountRow
      picture={<ProductPicture name={row.productName} imageUrl={imageOf(row)} />}
      title={titleOf(row)}
      subtitle={subtitleOf(row)}
      cents={isDraft(row) && row.rewardCents === 0 ? undefined : row.rewardCents}
      status={!isDraft(row) && row.replacedBy ? 'corrected' : row.status}
      problem={isDraft(row) ? row.message : null}
      onPress={onPress}
    />
  );
}

/** Opens a row of the shopper's own: a draft where they left it, a submission on its detail. */
export function useOpenActivity(): (row: Activity) => void {
  const navigation = useNavigation<RootNavigation>();
  const { openDraft } = useDraftFlow();
  return (row) => {
    if (isDraft(row)) openDraft(row.id);
    else navigation.navigate('SubmissionDetail', { kind: row.kind, id: row.id });
  };
}
