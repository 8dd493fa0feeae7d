import { formatCents } from '../../../../src/utils/domain/money/money';
import type { Check, Warning } from '../../../../src/utils/domain/schemas/review';
import type { Submission } from '../../../../src/utils/domain/schemas/submissions';
import type { Db } from '../../../platform/database/tables';
import type { Evidence } from '../judging/evidence';
import { accountWarnings } from './accountWarnings';
import { noBarcodeWarnings } from './noBarcode';
import { reusedPhotos } from './reusedPhotos';
import { twinWarnings } from './twinWarnings';

const MOST_OF_EACH_KIND = 5;

/** A store has many names, so one that differs shows among the checks and raises no warning. */
const DIFFERENCES: Partial<Record<Check['field'], [code: Warning['code'], noun: string]>> = {
  purchaseDate: ['differs_from_receipt', 'the date'],
  totalCents: ['differs_from_receipt', 'the total'],
  priceCents: ['differs_from_receipt', 'the price'],
  quantity: ['differs_from_receipt', 'the quantity'],
  upc: ['differs_from_barcode', 'the barcode'],
  bestByDate: ['differs_from_date', 'the best-by date'],
};

function differences(checks: Check[]): Warning[] {
  return checks.flatMap(({ field, itemIndex, result, entered, found, photoKey }) => {
    const [code, noun] = DIFFERENCES[field] ?? [];
    if (result !== 'differs' || !code) return [];
    const what = itemIndex === null ? noun : `${noun} of item ${itemIndex + 1}`;
    const message = found
      ? `The reader found ${what} as ${found}, and ${entered} was entered.`
      : `The reader found no line at ${entered}, which was entered as ${what}.`;
    return { code, message, photoKey, blocksApproval: false };
  });
}

function excessOverTotal(submission: Submission): Warning[] {
  if (submission.kind !== 'claim') return [];
  const { photoKey, totalCents } = submission.receipt;
  const sumCents = submission.items.reduce((sum, item) => sum + item.priceCents * item.quantity, 0);
  if (sumCents <= totalCents) return [];
  const message = `The prices add up to ${formatCents(sumCents)}, more than the total of ${formatCents(totalCents)}.`;
  return [{ code: 'items_exceed_total', message, photoKey, blocksApproval: false }];
}

/** Every twin that blocks approval is kept, since the reviewer has to name it. */
function firstFew(warnings: Warning[]): Warning[] {
  const counts = new Map<Warning['code'], number>();
  return warnings.filter(({ code, blocksApproval }) => {
    const earlier = counts.get(code) ?? 0;
    counts.set(code, earlier + 1);
    return blocksApproval || earlier < MOST_OF_EACH_KIND;
  });
}

/** The warnings about its photos and where else they appear, however many there are. */
export async function resemblances(db: Db, evidence: Evidence): Promise<Warning[]> {
  const { submission, receipt } = evidence;
  const twins = submission.kind === 'claim' && receipt ? await twinWarnings(db, submission, receipt) : [];
  return [...twins, ...(await reusedPhotos(db, evidence))];
}

/** Worked out at review, not at submission, so that the earlier of two look-alikes is flagged too. */
export async function warningsFor(db: Db, evidence: Evidence, checks: Check[]): Promise<Warning[]> {
  const { submission } = evidence;
  return [
    ...firstFew(await resemblances(db, evidence)),
    ...(await accountWarnings(db, submission)),
    ...differences(checks),
    ...noBarcodeWarnings(evidence),
    ...excessOverTotal(submission),
  ];
}
