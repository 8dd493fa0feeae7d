import { addDays, type CalendarDate, formatDate } from '../../../../src/utils/domain/calendarDate';
import { formatCents } from '../../../../src/utils/domain/money/money';
import { unitCount } from '../../../../src/utils/domain/money/rewards';
import { formatBarcode, type Gtin } from '../../../../src/utils/domain/products/barcode';
import type { Check } from '../../../../src/utils/domain/schemas/review';
import type { Claim, ClaimItem, Shelfie } from '../../../../src/utils/domain/schemas/submissions';
import { isSameStore } from '../../../../src/utils/domain/submissions/storeName';
import { receiptKeys } from '../../../../src/utils/domain/submissions/submissionPhotos';
import type { Region } from '../../reading/findings';
import { chooseBestBy } from '../../reading/label/date/chooseBestBy';
import { type Placed, type PlacedReceipt, placedReceipt } from '../../reading/receiptReading';
import { labelFindings, type ReadPhoto } from '../../reading/stored/storedReadings';
import type { Evidence } from './evidence';
import { lineFor, rulesOut, unitsFor } from './itemLine';

/** `photoKeys` has several for a long receipt. */
type Subject = Pick<Check, 'field' | 'itemIndex'> & { photoKeys: string[] };
type Photos = Evidence['photos'];

function check<Value>(
  { field, itemIndex, photoKeys }: Subject,
  entered: Value,
  found: Placed<Value> | null | undefined,
  format: (value: Value) => string,
  agree: (a: Value, b: Value) => boolean = Object.is,
): Check {
  // A total that no reader placed is looked for at the bottom.
  const { section = field === 'totalCents' ? photoKeys.length - 1 : 0, ...region } = { ...found?.region };
  const shown = { field, itemIndex, photoKey: photoKeys[section] as string, entered: format(entered) };
  if (!found) return { ...shown, result: 'not_read', found: null, region: null };
  const result = agree(entered, found.value) ? 'agrees' : 'differs';
  return { ...shown, result, found: format(found.value), region: found.region && (region as Region) };
}

function barcodeIn(photo: ReadPhoto | undefined): Placed<Gtin> | undefined {
  const barcode = photo && labelFindings(photo, 'barcode')?.barcode;
  return barcode ? { value: barcode.value.upc, region: barcode.region } : undefined;
}

function dateCheck(photos: Photos, photoKey: string, itemIndex: number, item: ClaimItem | Shelfie): Check {
  const photo = photos.get(photoKey);
  const findings = photo && labelFindings(photo, 'date');
  const boughtOrSeen: CalendarDate = addDays(item.bestByDate, -item.daysBefore);
  const bestBy = findings && chooseBestBy(findings, boughtOrSeen, (date) => date === item.bestByDate);
  const found = bestBy && { value: bestBy.bestByDate, region: bestBy.region };
  return check({ field: 'bestByDate', itemIndex, photoKeys: [photoKey] }, item.bestByDate, found, formatDate);
}

function priceCheck(subject: Subject, item: ClaimItem, receipt: PlacedReceipt | undefined): Check {
  const line = receipt && lineFor(item, receipt);
  const priced = check(subject, item.priceCents, line && { value: line.priceCents, region: line.region }, formatCents);
  if (line) return { ...priced, found: `${priced.found} (${line.name})` };
  return receipt && rulesOut(item.priceCents, receipt) ? { ...priced, result: 'differs' } : priced;
}

/** For several units, and for an item that only its name keeps from being another unit of the claim's. */
function quantityChecks(subject: Subject, item: ClaimItem, items: ClaimItem[], receipt?: PlacedReceipt): Check[] {
  const rivals = items.filter(
    (other) => other !== item && other.priceCents === item.priceCents && !(item.upc && other.upc),
  );
  if (item.quantity === 1 && (item.upc || rivals.length === 0)) return [];
  const units = receipt && unitsFor(item, unitCount(rivals), receipt);
  return [check(subject, item.quantity, units, String, (entered, found) => entered <= found)];
}

function claimChecks({ receipt, items }: Claim, { photos, receipt: answers }: Evidence): Check[] {
  const read = answers && placedReceipt(answers);
  const onReceipt = (field: Check['field'], itemIndex: number | null = null): Subject => ({
    field,
    itemIndex,
    photoKeys: receiptKeys(receipt),
  });
  return [
    check(onReceipt('storeName'), receipt.storeName, read?.storeName, String, isSameStore),
    check(onReceipt('purchaseDate'), receipt.purchaseDate, read?.purchaseDate, formatDate),
    check(onReceipt('totalCents'), receipt.totalCents, read?.totalCents, formatCents),
    ...items.flatMap((item, itemIndex) => [
      priceCheck(onReceipt('priceCents', itemIndex), item, read),
      ...quantityChecks(onReceipt('quantity', itemIndex), item, items, read),
      ...(item.upc
        ? [
            check(
              { field: 'upc', itemIndex, photoKeys: [item.upcPhotoKey] },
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
    check({ field: 'upc', itemIndex: 0, photoKeys: [photoKey] }, shelfie.upc, found, formatBarcode),
    dateCheck(photos, shelfie.photoKey, 0, shelfie),
  ];
}

/** Each thing that the shopper entered, beside what its photo shows. */
export function checksOf(evidence: Evidence): Check[] {
  const { submission, photos } = evidence;
  return submission.kind === 'claim' ? claimChecks(submission, evidence) : shelfieChecks(submission, photos);
}
