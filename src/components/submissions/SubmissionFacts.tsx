import type { ReactElement } from 'react';
import { formatBarcode } from '../../utils/domain/barcode';
import { formatDate } from '../../utils/domain/calendarDate';
import { formatCents } from '../../utils/domain/money';
import type { Claim, ClaimItem, Shelfie, Submission } from '../../utils/domain/schemas/submissions';
import { countOf } from '../../utils/domain/wording';
import { Group } from '../ui/Group';
import { FactRow, Row } from '../ui/Row';
import { ProductCredit } from './ProductCredit';

function distanceToBestBy(daysBefore: number): string {
  return daysBefore === 0 ? 'On the best-by date' : `${countOf(daysBefore, 'day')} before`;
}

function ReceiptFacts({ receipt }: { receipt: Claim['receipt'] }): ReactElement {
  return (
    <Group title="Receipt">
      <FactRow label="Store" value={receipt.storeName} />
      <FactRow label="Purchase date" value={formatDate(receipt.purchaseDate)} />
      <FactRow label="Total" value={formatCents(receipt.totalCents)} />
    </Group>
  );
}

function ProductRows({ product }: { product: ClaimItem | Shelfie }): ReactElement {
  const brand = 'brand' in product ? product.brand : null;
  const subtitle = [brand, `Barcode ${formatBarcode(product.upc)}`].filter(Boolean).join(' · ');
  return (
    <>
      <Row title={product.productName} subtitle={subtitle} />
      <FactRow label="Best-by date" value={formatDate(product.bestByDate)} />
    </>
  );
}

/** Everything that the shopper entered. */
export function SubmissionFacts({ submission }: { submission: Submission }): ReactElement {
  if (submission.kind === 'shelfie') {
    return (
      <Group title="Item">
        <ProductRows product={submission} />
        <FactRow label="Seen" value={distanceToBestBy(submission.daysBefore)} />
        <FactRow label="Shelf price" value={formatCents(submission.shelfPriceCents)} />
        <FactRow label="Store" value={submission.storeName} />
      </Group>
    );
  }
  const { receipt, items } = submission;
  return (
    <>
      <ReceiptFacts receipt={receipt} />
      {items.map((item, index) => (
        <Group key={item.upc} title={items.length === 1 ? 'Item' : `Item ${index + 1} of ${items.length}`}>
          <ProductRows product={item} />
          <FactRow label="Bought" value={distanceToBestBy(item.daysBefore)} />
          <FactRow label="Price" value={formatCents(item.priceCents)} />
          <FactRow label="Reward claimed" value={formatCents(item.rewardCents)} />
        </Group>
      ))}
      {items.some((item) => item.brand || item.imageUrl) ? <ProductCredit /> : null}
    </>
  );
}
