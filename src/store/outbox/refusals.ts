import { addDays, type CalendarDate, formatDate } from '../../utils/domain/calendarDate';
import type { ProgramTerms } from '../../utils/domain/schemas/program';
import { purchaseDateProblem, shelfieProblems } from '../../utils/domain/submissions/submissionRules';
import { nounOf } from '../../utils/domain/wording/submissionWording';
import { ofItem } from '../../utils/format/submissions';
import type { PhotoId } from '../../utils/photos/photoFiles';
import type { Failure } from '../api/failure';
import { type Delivery, type Draft, shelfieItem } from '../drafts/draft';
import { type ListedPhoto, photoName } from '../drafts/draftPhotos';
import { itemValues, receiptValues } from '../drafts/shown/draftValues';

function refused({ code, ownClaim }: Failure, message: string, photoId: PhotoId | null = null): Delivery {
  return { state: 'refused', message, code, photoId, ownClaim };
}

export function photoRefusal(draft: Draft, { itemIndex, photo }: ListedPhoto, failure: Failure): Delivery {
  // A refusal of the account is no fault of the photo.
  if (failure.status === 403) return refused(failure, failure.message);
  const name = photoName(draft, photo) + ofItem(itemIndex, draft.items.length);
  return refused(failure, `${name}: ${failure.message}`, photo.id);
}

/** A new Shelfie counts on the day that it reaches the server, which is no fault of a shopper who had no signal. */
function lateShelfieMessage(draft: Draft, day: CalendarDate): string | undefined {
  const { bestByDate } = itemValues(draft, shelfieItem(draft));
  if (draft.replaces || bestByDate >= day) return undefined;
  return `Thank you for reporting this. Its best-by date, ${formatDate(bestByDate)}, passed before it could be sent, so it can no longer earn a reward.`;
}

function problemOn(day: CalendarDate, draft: Draft, program: ProgramTerms): string | null {
  if (draft.kind === 'claim') return purchaseDateProblem(receiptValues(draft).purchaseDate, program, day);
  return shelfieProblems(itemValues(draft, shelfieItem(draft)).bestByDate, program, day)[0]?.message ?? null;
}

/** Where a draft stands once the server has definitely not taken it. */
export function afterRefusal(
  draft: Draft,
  failure: Failure,
  program: ProgramTerms | null,
  today: CalendarDate,
): Delivery {
  const { code, message, fields } = failure;
  if (code === 'daily_limit') {
    if (!program || !problemOn(addDays(today, 1), draft, program)) return { state: 'held', day: today, message };
    return refused(failure, `You have reached today's limit, and tomorrow will be too late for this ${nounOf(draft)}.`);
  }
  if (code === 'not_eligible' && draft.kind === 'shelfie')
    return refused(failure, lateShelfieMessage(draft, today) ?? message);
  const [, itemIndex] = /^items\.(\d+)\./.exec(fields[0]?.path ?? '') ?? [];
  return refused(failure, itemIndex && draft.items.length > 1 ? `Item ${Number(itemIndex) + 1}: ${message}` : message);
}
