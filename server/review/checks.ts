import { formatBarcode, type Gtin } from '../../src/utils/domain/barcode';
import { addDays, type CalendarDate, formatDate } from '../../src/utils/domain/calendarDate';
import { formatCents } from '../../src/utils/domain/money';
import type { Check } from '../../src/utils/domain/schemas/review';
import type { Claim, ClaimItem, Shelfie } from '../../src/utils/domain/schemas/submissions';
import { isSameStore } from '../../src/utils/domain/storeName';
import { chooseBestBy } from '../reading/label/chooseBestBy';
import { type Placed, type PlacedReceipt, placedReceipt } from '../reading/receiptReading';
import { labelFindings, type ReadPhoto } from '../reading/storedReadings';
import type { Evidence } from './evidence';
import { lineFor, rulesOut } from './itemLine';

type Subject = Pick<Check, 'field' | 'itemIndex' | 'photoKey'>;
type Photos = Evidence['photos'];

function check<Value>(
  subject: Subject,
  entered: Value,
  found: Placed<Value> | null | undefined,
  format: (value: Value) => string,
  agree: (a: Value, b: Value) => boolean = Object.is,
): Check {
  const shown = { ...subject, entered: format(entered) };
  if (!found) return { ...shown, result: 'not_read', found: null, region: null };
  const result = agree(entered, found.value) ? 'agrees' : 'differs';
  return { ...shown, result, found: format(found.value), region: found.region };
}

function barcodeIn(photo: ReadPhoto | undefined): Placed<Gtin> | undefined {
  const barcode = photo && labelFindings(photo, 'barcode')?.barcode;
  return barcode ? { value: barcode.value.upc, region: barcode.region } : undefined;
}

function dateCheck(photos: Photos, photoKey: string, itemIndex: number, item: ClaimItem | Shelfie): Check {
  const photo = photos.get(photoKey);
  const findings = photo && labelFindings(photo, 'date');
  const boughtOrSeen: CalendarDate = addDays(item.bestByDate, -item.daysBefore);
  const bestBy = findings && chooseBestBy(findings, boughtOrSeen);
  const found = bestBy && { value: bestBy.bestByDate, region: bestBy.region };
  return check({ field: 'bestByDate', itemIndex, photoKey }, item.bestByDate, found, formatDate);
}

function priceCheck(subject: Subject, item: ClaimItem, receipt: PlacedReceipt | undefined): Check {
  const line = receipt && lineFor(item, receipt);
  const priced = check(subject, item.priceCents, line && { value: line.priceCents, region: line.region }, formatCents);
  if (line) return { ...priced, found: `${priced.found} (${line.name})` };
  return receipt && rulesOut(item.priceCents, receipt) ? { ...priced, result: 'differs' } : priced;
}

function claimChecks({ receipt, items }: Claim, photos: Photos): Check[] {
  const photo = photos.get(receipt.photoKey);
  const read = photo && placedReceipt(photo);
  const onReceipt = (field: Check['field'], itemIndex: number | null = null): Subject => ({
    field,
    itemIndex,
    photoKey: receipt.photoKey,
  });
  return [
    check(onReceipt('storeName'), receipt.storeName, read?.storeName, String, isSameStore),
    check(onReceipt('purchaseDate'), receipt.purchaseDate, read?.purchaseDate, formatDate),
    check(onReceipt('totalCents'), receipt.totalCents, read?.totalCents, formatCents),
    ...items.flatMap((item, itemIndex) => [
      priceCheck(onReceipt('priceCents', itemIndex), item, read),
      ...(item.upc
        ? [
            check(
              { field: 'upc', itemIndex, photoKey: item.upcPhotoKey },
              item.upc,
              barcodeIn(photos.get(item.upcPhotoKey)),
              formatBarcode,
            ),
          ]
        : []),
      dateCheck(photos, item.datePhotoKey, itemIndex, item),
    ]),
  ];
}

function shelfieChecks(shelfie: Shelfie, photos: Photos): Check[] {
  const photoKey = shelfie.upcPhotoKey ?? shelfie.photoKey;
  const barcode = barcodeIn(photos.get(photoKey));
  // A shelf shows its neighbours' barcodes too, so there only the item's own says anything.
  const found = shelfie.upcPhotoKey || barcode?.value === shelfie.upc ? barcode : undefined;
  return [
    check({ field: 'upc', itemIndex: 0, photoKey }, shelfie.upc, found, formatBarcode),
    dateCheck(photos, shelfie.photoKey, 0, shelfie),
  ];
}

/** Each thing that the shopper entered, beside what its photo shows. */
export function checksOf({ submission, photos }: Evidence): Check[] {
  return submission.kind === 'claim' ? claimChecks(submission, photos) : shelfieChecks(submission, photos);
}
