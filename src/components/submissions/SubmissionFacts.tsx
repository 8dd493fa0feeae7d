import type { ReactElement } from 'react';
import { formatDate } from '../../utils/domain/calendarDate';
import { formatCents } from '../../utils/domain/money/money';
import { formatBarcode } from '../../utils/domain/products/barcode';
import type { ClaimItem, Shelfie, Submission } from '../../utils/domain/schemas/submissions';
import { countOf } from '../../utils/domain/wording/wording';
import { rewardOfUnits } from '../../utils/format/units';
import { Group } from '../ui/Group';
import { ProductPicture } from '../ui/ProductPicture';
import { FactRow, Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { ProductCredit } from './ProductCredit';

export function distanceToBestBy(daysBefore: number): string {
  return daysBefore === 0 ? 'On the best-by date' : `${countOf(daysBefore, 'day')} before`;
}

function ProductRows({ product }: { product: ClaimItem | Shelfie }): ReactElement {
  const { productName, brand, imageUrl, declined } = { brand: null, imageUrl: null, declined: false, ...product };
  return (
    <>
      <Row
        leading={<ProductPicture name={productName} imageUrl={imageUrl} />}
        title={productName}
        subtitle={brand ?? undefined}
      >
        {declined ? (
          <Text variant="subhead" color="red">
            Not accepted, so it earned nothing
          </Text>
        ) : null}
      </Row>
      <FactRow label="Barcode" value={product.upc ? formatBarcode(product.upc) : 'No barcode'} />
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
      <Group title="Receipt">
        <FactRow label="Store" value={receipt.storeName} />
        <FactRow label="Purchase date" value={formatDate(receipt.purchaseDate)} />
        <FactRow label="Total" value={formatCents(receipt.totalCents)} />
      </Group>
      {items.map((item, index) => (
        <Group
          key={item.upc ?? item.productName}
          title={items.length === 1 ? 'Item' : `Item ${index + 1} of ${items.length}`}
        >
          <ProductRows product={item} />
          <FactRow label={item.quantity > 1 ? 'Price of one' : 'Price'} value={formatCents(item.priceCents)} />
          {item.quantity > 1 ? <FactRow label="Units" value={String(item.quantity)} /> : null}
          <FactRow label="Bought" value={distanceToBestBy(item.daysBefore)} />
          <FactRow label="Reward claimed" value={rewardOfUnits(item.rewardCents, item.quantity)} />
        </Group>
      ))}
      {items.some((item) => item.brand || item.imageUrl) ? <ProductCredit /> : null}
    </>
  );
}
