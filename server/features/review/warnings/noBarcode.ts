import type { Warning } from '../../../../src/utils/domain/schemas/review';
import type { ClaimItem } from '../../../../src/utils/domain/schemas/submissions';
import { isOnePicture } from '../../reading/fingerprint/paper';
import { labelFindings, type ReadPhoto } from '../../reading/stored/storedReadings';
import type { Evidence } from '../judging/evidence';

function barcodeOn(label: ReadPhoto | undefined): string | undefined {
  return (label && labelFindings(label, 'barcode')?.barcode?.value.upc) || undefined;
}

/** Whether two items' labels are one picture, or bear one barcode, entered or not. */
function shareLabel(item: ClaimItem, other: ClaimItem, { photos }: Evidence): boolean {
  const [label, otherLabel] = [photos.get(item.upcPhotoKey), photos.get(other.upcPhotoKey)];
  const upc = barcodeOn(label);
  return Boolean(
    (label && otherLabel && isOnePicture(label, otherLabel)) || (upc && upc === (other.upc ?? barcodeOn(otherLabel))),
  );
}

/** Such an item rests on its name alone, so a second name for one label would earn another unit. */
export function noBarcodeWarnings(evidence: Evidence): Warning[] {
  const items = evidence.submission.kind === 'claim' ? evidence.submission.items : [];
  return items.flatMap((item, index) => {
    if (item.upc) return [];
    const twin = items.findIndex((other) => other !== item && shareLabel(item, other, evidence));
    const message =
      twin < 0
        ? `Item ${index + 1} has no barcode. Check its name against its label.`
        : `Item ${index + 1} has no barcode, and its label is that of item ${twin + 1}.`;
    return { code: 'no_barcode', message, photoKey: item.upcPhotoKey, blocksApproval: false };
  });
}
