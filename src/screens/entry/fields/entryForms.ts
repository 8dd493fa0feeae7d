import { z } from 'zod';
import { claimOnReceipt } from '../../../store/drafts/corrections/claimedReceipt';
import { type Draft, type DraftItem, shelfieItem } from '../../../store/drafts/draft';
import { photoOf } from '../../../store/drafts/draftPhotos';
import { seenOn } from '../../../store/drafts/shown/draftRewards';
import {
  bestByInCode,
  centsOf,
  identityOf,
  itemValues,
  receiptValues,
  repeatedItem,
} from '../../../store/drafts/shown/draftValues';
import { deviceDateAt, deviceToday } from '../../../utils/device/deviceDate';
import { barcodeField, productNameField, storeNameField, typedPriceField } from '../../../utils/domain/schemas/fields';
import type { ProgramTerms } from '../../../utils/domain/schemas/program';
import { checkEligibility } from '../../../utils/domain/submissions/eligibility';
import {
  priceProblem,
  purchaseDateProblem,
  quantityProblem,
  repeatProblem,
} from '../../../utils/domain/submissions/submissionRules';
import type { EntryForm } from './formChecks';

type UnitTerms = Pick<ProgramTerms, 'maxUnitsPerItem'>;

const BEST_BY_MISSING = 'Choose the date printed on the package.';

function required(message: string): z.ZodString {
  return z.string().min(1, { error: message, abort: true });
}

/** Adds one of the domain's rules, which gives a message where it is broken. */
function ruled<Value>(field: z.ZodType<Value>, problemWith: (value: Value) => string | null): z.ZodType<Value> {
  return field.superRefine((value, context) => {
    const message = problemWith(value);
    if (message) context.addIssue({ code: 'custom', message });
  });
}

/** `refusal` is why the server would not take the receipt's file, where that is known. */
export function receiptForm(draft: Draft, program: ProgramTerms, refusal: string | null = null): EntryForm {
  const photo = photoOf(draft, 'receipt');
  const begunOn = deviceDateAt(new Date(draft.createdAt));
  const problemOn = (day: string, date: string): string | null =>
    purchaseDateProblem(date, program, day, draft.replaces?.countsFrom);
  return {
    fields: {
      photo: ruled(required('Add a photo of the receipt.'), () => claimOnReceipt(draft)?.message ?? refusal),
      storeName: storeNameField,
      // A date that passed when the draft was begun is left to the server, whose clock decides.
      purchaseDate: ruled(
        required('Choose the purchase date.'),
        (date) => problemOn(begunOn, date) && problemOn(deviceToday(), date),
      ),
      total: typedPriceField,
    },
    values: { photo: photo?.id ?? '', ...receiptValues(draft) },
    sources: { storeName: [photo], purchaseDate: [photo], total: [photo] },
  };
}

/** Units share one date, and a repeat's own code can show that it has another. */
export function isRepeatOfOtherDate(draft: Draft, item: DraftItem): boolean {
  const [first, date] = [repeatedItem(draft, item), bestByInCode(draft, item)];
  return first !== undefined && date !== null && ![date, ''].includes(itemValues(draft, first).bestByDate);
}

function repeatOf(draft: Draft, item: DraftItem, program: UnitTerms): string | null {
  if (program.maxUnitsPerItem > 1 && isRepeatOfOtherDate(draft, item)) {
    return 'This item is already in the claim with another date. Only packs of one date count together.';
  }
  const units = repeatedItem(draft, item)?.quantity ?? 0;
  if (units > 1 && units >= program.maxUnitsPerItem) {
    return `This item is already in the claim with ${units} units, and no more can earn on one receipt.`;
  }
  const place = draft.items.findIndex(({ id }) => id === item.id);
  const earlier = draft.items.slice(0, Math.max(0, place)).map((each) => identityOf(draft, each));
  return repeatProblem(identityOf(draft, item), earlier, program);
}

export function barcodeForm(draft: Draft, item: DraftItem, program: UnitTerms): EntryForm {
  const photo = photoOf(draft, 'barcode', item.id);
  const { barcode, productName, price } = itemValues(draft, item);
  const { hasNoBarcode, quantity } = item;
  const totalCents = centsOf(receiptValues(draft).total);
  const ofProduct = [barcode || hasNoBarcode ? undefined : photo, photoOf(draft, 'receipt')];
  const repeat = repeatOf(draft, item, program);
  const isSameBarcode = repeatedItem(draft, item) !== undefined;
  return {
    fields: {
      photo: required(hasNoBarcode ? 'Add a photo of the label.' : 'Add a photo of the barcode.'),
      ...(!hasNoBarcode && { barcode: ruled(barcodeField, () => (isSameBarcode ? repeat : null)) }),
      productName: ruled(productNameField, () => (isSameBarcode ? null : repeat)),
      price: ruled(typedPriceField, (cents) => (totalCents > 0 ? priceProblem(cents, totalCents, quantity) : null)),
      quantity: ruled(z.string(), () => quantityProblem(quantity, program)),
    },
    // A produce or markdown code stays in its field, where it can be corrected.
    values: { photo: photo?.id ?? '', barcode: item.barcode ?? barcode, productName, price, quantity: `${quantity}` },
    sources: { ...(!hasNoBarcode && { barcode: [photo] }), productName: ofProduct, price: ofProduct },
    lookedUp: { item, fields: ['productName', 'price'] },
  };
}

/** An ineligible date is no error here: the item may go on to Review & submit. */
export function dateForm(draft: Draft, item: DraftItem): EntryForm {
  const photo = photoOf(draft, 'date', item.id);
  return {
    fields: { photo: required('Add a photo of the printed date.'), bestByDate: required(BEST_BY_MISSING) },
    values: { photo: photo?.id ?? '', bestByDate: itemValues(draft, item).bestByDate },
    sources: { bestByDate: [photo] },
  };
}

export function shelfieForm(draft: Draft, program: ProgramTerms): EntryForm {
  const item = shelfieItem(draft);
  const [shelf, label] = [photoOf(draft, 'shelf', item.id), photoOf(draft, 'barcode', item.id)];
  const values = itemValues(draft, item);
  return {
    fields: {
      photo: required('Add a photo of the item on the shelf.'),
      barcode: barcodeField,
      productName: productNameField,
      bestByDate: ruled(required(BEST_BY_MISSING), (date) => {
        const { isEligible, message } = checkEligibility(seenOn(draft), date, program);
        return isEligible ? null : message;
      }),
      storeName: storeNameField,
      price: typedPriceField,
    },
    values: { photo: shelf?.id ?? '', ...values, storeName: receiptValues(draft).storeName },
    sources: { barcode: [label], productName: values.barcode ? [] : [label], bestByDate: [label, shelf] },
    lookedUp: { item, fields: ['productName'] },
  };
}
