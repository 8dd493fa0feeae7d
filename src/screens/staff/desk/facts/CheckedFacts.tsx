import type { ReactElement } from 'react';
import { distanceToBestBy } from '../../../../components/submissions/SubmissionFacts';
import { Group } from '../../../../components/ui/Group';
import { FactRow } from '../../../../components/ui/Row';
import { formatCents } from '../../../../utils/domain/money/money';
import type { Review } from '../../../../utils/domain/schemas/review';
import type { ClaimItem } from '../../../../utils/domain/schemas/submissions';
import { rewardOfUnits } from '../../../../utils/format/units';
import type { PhotoPlace } from '../photos/useDeskPhotos';
import { CheckRow } from './CheckRow';
import { type Entry, itemEntries, receiptEntries, shelfieEntries } from './entries';
import { ItemHeading } from './ItemHeading';

/** The keys 1 to 9 decline the first items. */
export const ITEMS_WITH_KEYS = 9;

function detailsOf({ brand, daysBefore, rewardCents, quantity }: ClaimItem): string {
  const bought = `Bought ${distanceToBestBy(daysBefore).toLowerCase()}`;
  return [brand, bought, `Earns ${rewardOfUnits(rewardCents, quantity)}`].filter(Boolean).join(' · ');
}

type CheckedFactsProps = {
  review: Review;
  declined: number[];
  /** Left out where no item can be declined. */
  onDecline?: (itemIndex: number) => void;
  onShow: (place: PhotoPlace) => void;
};

/** What the shopper entered, each value with what its photo shows. */
export function CheckedFacts({ review, declined, onDecline, onShow }: CheckedFactsProps): ReactElement {
  const { submission, checks, reading } = review;
  function renderEntry(entry: Entry): ReactElement | null {
    const check = checks.find(({ field, itemIndex }) => field === entry.field && itemIndex === entry.itemIndex);
    if (entry.field === 'quantity' && entry.value === '1' && !check) return null;
    return <CheckRow key={entry.field} entry={entry} check={check} onShow={onShow} />;
  }

  if (submission.kind === 'shelfie') {
    return (
      <Group>
        <ItemHeading
          name={submission.productName}
          details={`Seen ${distanceToBestBy(submission.daysBefore).toLowerCase()}`}
        />
        {shelfieEntries(submission).map(renderEntry)}
      </Group>
    );
  }
  return (
    <>
      <Group>{receiptEntries(submission).map(renderEntry)}</Group>
      {submission.items.map((item, index) => (
        <Group key={index}>
          <ItemHeading
            name={item.productName}
            details={detailsOf(item)}
            isDeclined={item.declined || declined.includes(index)}
            decline={
              onDecline && { toggle: () => onDecline(index), key: index < ITEMS_WITH_KEYS ? `${index + 1}` : undefined }
            }
          />
          {itemEntries(submission, item, index).map(renderEntry)}
        </Group>
      ))}
      {reading?.lines.length ? (
        <Group title="Lines read from the receipt">
          {reading.lines.map(({ name, priceCents, quantity }, index) => (
            <FactRow
              key={index}
              label={name}
              value={`${quantity > 1 ? `${quantity} × ` : ''}${formatCents(priceCents)}`}
            />
          ))}
        </Group>
      ) : null}
    </>
  );
}
