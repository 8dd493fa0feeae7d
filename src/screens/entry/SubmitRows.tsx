import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Thumbnail } from '../../components/photos/Thumbnail';
import { Button } from '../../components/ui/Button';
import { Group } from '../../components/ui/Group';
import type { IconName } from '../../components/ui/Icon';
import { FactRow, Row } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';
import type { DraftItem } from '../../store/drafts/draft';
import {
  centsOf,
  eligibilityOf,
  estimatedRewardCents,
  productNameOf,
  productOf,
  receiptValues,
} from '../../store/drafts/draftValues';
import { formatDate } from '../../utils/domain/calendarDate';
import { formatCents } from '../../utils/domain/money';
import type { PhotoId } from '../../utils/photos/photoFiles';
import type { RootNavigation } from '../routes';
import type { OpenDraft } from './DraftGate';
import { barcodeErrors, dateErrors, firstError, receiptErrors } from './entryErrors';

type StepRowProps = {
  photoId: PhotoId | null;
  photoLabel: string;
  icon: IconName;
  title: string;
  facts?: (string | null | undefined)[];
  problem: string | undefined;
  goodNews?: string;
  /** The outbox holds the draft, so the row does not open. */
  isLocked: boolean;
  onPress: () => void;
};

/** What one step holds. It opens that step. */
function StepRow(props: StepRowProps): ReactElement {
  const { photoId, photoLabel, icon, title, facts = [], problem, goodNews, isLocked, onPress } = props;
  const verdict = problem ?? goodNews;
  return (
    <Row
      leading={<Thumbnail source={photoId ? { photoId } : null} label={photoLabel} icon={icon} />}
      title={title}
      subtitle={facts.filter(Boolean).join(' · ')}
      numberOfLines={2}
      onPress={isLocked ? undefined : onPress}
    >
      {verdict ? (
        <Text variant="subhead" color={problem ? 'red' : 'green'}>
          {verdict}
        </Text>
      ) : null}
    </Row>
  );
}

function amountOf(typed: string): string | null {
  return centsOf(typed) > 0 ? formatCents(centsOf(typed)) : null;
}

export function ReceiptGroup({ open: { draft, program } }: { open: OpenDraft }): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const { photoId, storeName, purchaseDate, total } = receiptValues(draft);
  return (
    <Group title="Receipt">
      <StepRow
        photoId={photoId}
        photoLabel="Receipt photo"
        icon="file-text"
        title={storeName.trim() || 'Store'}
        facts={[purchaseDate && formatDate(purchaseDate), amountOf(total)]}
        problem={firstError(receiptErrors(draft, program))}
        isLocked={draft.isQueued}
        onPress={() => navigation.navigate('ClaimReceipt', { draftId: draft.id })}
      />
    </Group>
  );
}

type ItemGroupProps = { open: OpenDraft; item: DraftItem; title: string; onRemove: () => void };

export function ItemGroup({ open: { draft, program }, item, title, onRemove }: ItemGroupProps): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const params = { draftId: draft.id, itemId: item.id };
  const name = productNameOf(item).trim() || 'Product';
  const eligibility = eligibilityOf(draft, item, program);
  return (
    <Group
      title={title}
      action={
        !draft.isQueued && (
          <Button label="Remove" accessibilityLabel={`Remove ${name}`} variant="plain" onPress={onRemove} />
        )
      }
    >
      <StepRow
        photoId={item.upcPhotoId}
        photoLabel="Barcode photo"
        icon="package"
        title={name}
        facts={[amountOf(item.price), productOf(item)?.brand]}
        problem={firstError(barcodeErrors(draft, item))}
        isLocked={draft.isQueued}
        onPress={() => navigation.navigate('ClaimBarcode', params)}
      />
      <StepRow
        photoId={item.datePhotoId}
        photoLabel="Date photo"
        icon="calendar"
        title={item.bestByDate ? `Best by ${formatDate(item.bestByDate)}` : 'Best-by date'}
        problem={firstError(dateErrors(item)) ?? (eligibility?.isEligible ? undefined : eligibility?.message)}
        goodNews={eligibility?.message}
        isLocked={draft.isQueued}
        onPress={() => navigation.navigate('ClaimDate', params)}
      />
      {draft.items.length > 1 && (
        <FactRow label="Reward" value={formatCents(estimatedRewardCents(draft, program, [item]))} />
      )}
    </Group>
  );
}
