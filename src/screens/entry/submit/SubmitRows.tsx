import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../../components/ui/Button';
import { Group } from '../../../components/ui/Group';
import { FactRow } from '../../../components/ui/Row';
import { isInOutbox } from '../../../store/drafts/delivery';
import { type DraftItem, shelfieItem } from '../../../store/drafts/draft';
import { receiptSections } from '../../../store/drafts/draftPhotos';
import { eligibilityOf, estimatedRewardCents } from '../../../store/drafts/shown/draftRewards';
import { centsOf, itemValues, productOf, receiptValues } from '../../../store/drafts/shown/draftValues';
import { formatDate } from '../../../utils/domain/calendarDate';
import { formatCents } from '../../../utils/domain/money/money';
import { rewardOfUnits } from '../../../utils/format/units';
import type { RootNavigation } from '../../routes';
import type { OpenDraft } from '../draft/openDraft';
import { barcodeForm, dateForm, receiptForm } from '../fields/entryForms';
import { StepRow } from './StepRow';

function amountOf(typed: string): string | null {
  return centsOf(typed) > 0 ? formatCents(centsOf(typed)) : null;
}

export function ReceiptGroup({ open }: { open: OpenDraft }): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const { draft, program } = open;
  const { storeName, purchaseDate, total } = receiptValues(draft);
  const sections = receiptSections(draft).length;
  return (
    <Group title="Receipt">
      <StepRow
        open={open}
        of="receipt"
        title={storeName.trim() || 'Store'}
        facts={[purchaseDate && formatDate(purchaseDate), amountOf(total), sections > 1 ? `${sections} photos` : null]}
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
  const { quantity, hasNoBarcode } = item;
  const paid = amountOf(price);
  const name = productName.trim() || 'Product';
  const remove = <Button label="Remove" accessibilityLabel={`Remove ${name}`} variant="plain" onPress={onRemove} />;
  return (
    <Group title={title} action={!isInOutbox(draft) && remove}>
      <StepRow
        open={open}
        of="barcode"
        itemId={item.id}
        title={name}
        facts={[
          paid && quantity > 1 ? `${quantity} × ${paid}` : paid,
          hasNoBarcode ? 'No barcode' : productOf(draft, item)?.brand,
        ]}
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
      {(draft.items.length > 1 || quantity > 1) && (
        <FactRow label="Reward" value={rewardOfUnits(estimatedRewardCents(draft, program, [item]), quantity)} />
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
