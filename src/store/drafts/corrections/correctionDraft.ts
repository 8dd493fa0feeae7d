import { deviceDateAt, deviceToday } from '../../../utils/device/deviceDate';
import { centsToDecimal } from '../../../utils/domain/money/money';
import { formatBarcode } from '../../../utils/domain/products/barcode';
import type { ProgramTerms } from '../../../utils/domain/schemas/program';
import type { Claim, ClaimItem, Shelfie, Submission } from '../../../utils/domain/schemas/submissions';
import {
  type Correction,
  correctionOf,
  type Days,
  replacementProblem,
} from '../../../utils/domain/submissions/corrections';
import { receiptKeys, submissionPhotos } from '../../../utils/domain/submissions/submissionPhotos';
import { blankDraft, blankItem, type Draft, type DraftItem, type DraftPhoto, type Original } from '../draft';

function deviceDays(): Days {
  return { today: deviceToday(), dateAt: deviceDateAt };
}

export function correctionToday(submission: Submission, program: ProgramTerms): Correction {
  return correctionOf(submission, program, deviceDays());
}

function pricedOf(submission: Submission): Original['priced'] {
  if (submission.kind === 'shelfie') return { shelfieRewardCents: submission.rewardCents };
  const { rewardTerms, receipt } = submission;
  const { purchaseDate, totalCents } = receipt;
  return rewardTerms ? { ...rewardTerms, receipt: { keys: receiptKeys(receipt), purchaseDate, totalCents } } : null;
}

export function originalOf(submission: Submission, program: ProgramTerms): Original {
  const { id, status, rejectReason: reason, rejectNote: note, rejectPhotoKey: photoKey } = submission;
  return {
    id,
    rejection: status === 'rejected' ? { reason, note, photoKey } : null,
    countsFrom: correctionToday(submission, program).countsFrom,
    priced: pricedOf(submission),
    obstacle: replacementProblem(submission, deviceDays())?.message ?? null,
  };
}

/** The reviewer could not read it, and it has not been taken again. */
export function isUnreadable({ replaces }: Draft, photo: DraftPhoto | undefined): boolean {
  return Boolean(photo?.key) && photo?.key === replaces?.rejection?.photoKey;
}

function filledItem(id: string, { upc, productName, bestByDate }: ClaimItem | Shelfie, priceCents: number): DraftItem {
  const entries = { barcode: upc && formatBarcode(upc), productName, price: centsToDecimal(priceCents), bestByDate };
  return { ...blankItem(id), ...entries, hasNoBarcode: upc === null, describedUpc: upc };
}

function claimEntries({ id, receipt, items }: Claim): Pick<Draft, 'storeName' | 'purchaseDate' | 'total' | 'items'> {
  return {
    storeName: receipt.storeName,
    purchaseDate: receipt.purchaseDate,
    total: centsToDecimal(receipt.totalCents),
    items: items.map((item, index) => {
      const { upc, productName: name, brand, imageUrl, priceCents, quantity } = item;
      const product = upc && (brand || imageUrl) ? { upc, name, brand, imageUrl } : null;
      return { ...filledItem(`${id}-${index}`, item, priceCents), quantity, product };
    }),
  };
}

/** A sent claim or Shelfie as a filled draft. Its photos stay on the server, and are known by their keys. */
export function correctionDraft(submission: Submission, program: ProgramTerms): Draft {
  // Two browser tabs that edit one submission arrive at one draft.
  const id = `${submission.id}-correction`;
  const entries =
    submission.kind === 'claim'
      ? claimEntries(submission)
      : { storeName: submission.storeName, items: [filledItem(id, submission, submission.shelfPriceCents)] };
  const photos = submissionPhotos(submission).map(({ key, role, itemIndex }): DraftPhoto => {
    const itemId = itemIndex === null ? null : (entries.items[itemIndex]?.id ?? null);
    return { id: key, key, isOnDevice: false, itemId, role, reading: null };
  });
  const blank = blankDraft({ id, kind: submission.kind, createdAt: new Date().toISOString() });
  return { ...blank, ...entries, photos, replaces: originalOf(submission, program) };
}

/** Turns a second claim for one receipt into a correction of the first, which gains its items. */
export function withItemsOf(second: Draft, correction: Draft): Draft {
  return {
    ...correction,
    // Photos leave the device with the draft that took them, so that draft lives on.
    id: second.id,
    delivery: { state: 'reopened' },
    items: [...correction.items, ...second.items.map((item) => ({ ...item, line: null }))],
    photos: [...correction.photos, ...second.photos.filter(({ itemId }) => itemId !== null)],
  };
}
