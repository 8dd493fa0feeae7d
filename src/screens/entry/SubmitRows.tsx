import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Thumbnail } from '../../components/photos/Thumbnail';
import { Button } from '../../components/ui/Button';
import { Group } from '../../components/ui/Group';
import type { IconName } from '../../components/ui/Icon';
import { FactRow, Row } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';
import { isInOutbox } from '../../store/drafts/delivery';
import { type DraftItem, shelfieItem } from '../../store/drafts/draft';
import { PHOTO_NAMES, photoOf } from '../../store/drafts/draftPhotos';
import {
  centsOf,
  eligibilityOf,
  estimatedRewardCents,
  itemValues,
  productOf,
  receiptValues,
} from '../../store/drafts/draftValues';
import { formatDate } from '../../utils/domain/calendarDate';
import type { Eligibility } from '../../utils/domain/eligibility';
import { formatCents } from '../../utils/domain/money';
import type { PhotoRole } from '../../utils/domain/submissionPhotos';
import type { RootNavigation } from '../routes';
import { awaitedFields, barcodeForm, dateForm, type EntryForm, firstProblem, receiptForm } from './entryForms';
import type { OpenDraft } from './openDraft';

const ICONS: Record<PhotoRole, IconName> = { receipt: 'file-text', barcode: 'package', date: 'calendar', shelf: 'tag' };

type StepRowProps = {
  open: OpenDraft;
  of: PhotoRole;
  itemId?: string;
  title: string;
  facts?: (string | null | undefined)[];
  form?: EntryForm;
  eligibility?: Eligibility | null;
  onPress?: () => void;
};

type Verdict = { message: string; color: 'red' | 'green' | 'secondaryInk' };

function verdictOn({ open, of, itemId, form, eligibility }: StepRowProps): Verdict | null {
  const { delivery } = open.draft;
  if (delivery.state === 'refused' && delivery.photoId === photoOf(open.draft, of, itemId)?.id) {
    return { message: 'Retake this photo.', color: 'red' };
  }
  const awaited = form ? awaitedFields(form, open.isBeingRead) : [];
  const problem = form && firstProblem(form, awaited);
  if (problem) return { message: problem, color: 'red' };
  if (awaited.length > 0) return { message: 'Reading…', color: 'secondaryInk' };
  return eligibility ? { message: eligibility.message, color: eligibility.isEligible ? 'green' : 'red' } : null;
}

/** What one step holds. It opens that step, unless the outbox has the draft. */
function StepRow(props: StepRowProps): ReactElement {
  const { open, of, itemId, title, facts = [], onPress } = props;
  const photo = photoOf(open.draft, of, itemId);
  const verdict = verdictOn(props);
  return (
    <Row
      leading={<Thumbnail source={photo ? open.sourceOf(photo) : null} label={PHOTO_NAMES[of]} icon={ICONS[of]} />}
      title={title}
      subtitle={facts.filter(Boolean).join(' · ')}
      numberOfLines={2}
      onPress={isInOutbox(open.draft) ? undefined : onPress}
    >
      {verdict && (
        <Text variant="subhead" color={verdict.color}>
          {verdict.message}
        </Text>
      )}
    </Row>
  );
}

function amountOf(typed: string): string | null {
  return centsOf(typed) > 0 ? formatCents(centsOf(typed)) : null;
}

export function ReceiptGroup({ open }: { open: OpenDraft }): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const { draft, program } = open;
  const { storeName, purchaseDate, total } = receiptValues(draft);
  return (
    <Group title="Receipt">
      <StepRow
        open={open}
        of="receipt"
        title={storeName.trim() || 'Store'}
        facts={[purchaseDate && formatDate(purchaseDate), amountOf(total)]}
        form={receiptForm(draft, program)}
        onPress={() => navigation.navigate('ClaimReceipt', { draftId: draft.id })}
      />
    </Group>
  );
}

type ItemGroupProps = { open: OpenDraft; item: DraftItem; title: string; onRemove: () => void };

export function ItemGroup({ open, item, title, onRemove }: ItemGroupProps): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const { draft, program } = open;
  const params = { draftId: draft.id, itemId: item.id };
  const { productName, price, bestByDate } = itemValues(draft, item);
  const name = productName.trim() || 'Product';
  const remove = <Button label="Remove" accessibilityLabel={`Remove ${name}`} variant="plain" onPress={onRemove} />;
  return (
    <Group title={title} action={!isInOutbox(draft) && remove}>
      <StepRow
        open={open}
        of="barcode"
        itemId={item.id}
        title={name}
        facts={[amountOf(price), productOf(draft, item)?.brand]}
        form={barcodeForm(draft, item, program)}
        onPress={() => navigation.navigate('ClaimBarcode', params)}
      />
      <StepRow
        open={open}
        of="date"
        itemId={item.id}
        title={bestByDate ? `Best by ${formatDate(bestByDate)}` : 'Best-by date'}
        form={dateForm(draft, item)}
        eligibility={eligibilityOf(draft, item, program)}
        onPress={() => navigation.navigate('ClaimDate', params)}
      />
      {draft.items.length > 1 && (
        <FactRow label="Reward" value={formatCents(estimatedRewardCents(draft, program, [item]))} />
      )}
    </Group>
  );
}

export function ShelfieGroup({ open }: { open: OpenDraft }): ReactElement {
  const { draft } = open;
  const item = shelfieItem(draft);
  const { productName, price, bestByDate } = itemValues(draft, item);
  return (
    <Group title="Item">
      <StepRow
        open={open}
        of="shelf"
        itemId={item.id}
        title={productName.trim()}
        facts={[receiptValues(draft).storeName.trim(), amountOf(price)]}
      />
      <FactRow label="Best-by date" value={formatDate(bestByDate)} />
    </Group>
  );
}
