import type { RejectReason } from '../domain/schemas/submissions';
import { inWords } from '../domain/wording/codes';

/** Each reason's name, and the note that a reviewer starts from. */
export const REJECT_REASONS: Record<RejectReason, { label: string; note: string }> = {
  unreadable_photo: {
    label: 'Unreadable photo',
    note: 'We could not read one of the photos. You can send it again with sharper ones.',
  },
  date_mismatch: {
    label: 'Date mismatch',
    note: 'The date in the photo does not match the date that was entered.',
  },
  not_eligible: {
    label: 'Not eligible',
    note: 'The item was not close enough to its best-by date, or was already past it.',
  },
  duplicate: { label: 'Duplicate', note: 'This has already been submitted.' },
  not_food: { label: 'Not food', note: 'Only food earns a reward.' },
  other: { label: 'Other', note: '' },
};

export function rejectReasonName(reason: RejectReason): string {
  return REJECT_REASONS[reason]?.label ?? inWords(reason);
}
