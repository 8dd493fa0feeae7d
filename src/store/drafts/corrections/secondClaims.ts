import type { Submission } from '../../../utils/domain/schemas/submissions';
import { isSameProduct } from '../../../utils/domain/submissions/submissionRules';
import { countOf } from '../../../utils/domain/wording/wording';
import { toastShown } from '../../appWide/toastSlice';
import type { AppThunk } from '../../types';
import { isInOutbox } from '../delivery';
import type { Draft, DraftItem } from '../draft';
import { draftRemoved, itemsCarriedOver } from '../draftsSlice';
import { passOver } from '../editing/passedOver';
import { identityOf } from '../shown/draftValues';
import { startCorrection } from './correctionActions';

/** Those of a correction to a pending claim are in review already, and stay there. */
export function canCarryItems(draft: Draft): boolean {
  return !isInOutbox(draft) && (!draft.replaces || draft.replaces.rejection !== null);
}

/** The item keeps its name and price, since it leaves behind the reading of its receipt. */
function standalone(draft: Draft, item: DraftItem): DraftItem {
  const copy = { ...item };
  passOver(draft, copy);
  return { ...copy, line: null };
}

function newsOf(carried: number, repeated: number): string {
  const added = carried > 0 ? `${countOf(carried, 'item')} brought over. Submit to send the change.` : '';
  const known = repeated > 0 ? `${countOf(repeated, 'item')} ${repeated > 1 ? 'were' : 'was'} already in it.` : '';
  return ['This is your earlier claim.', known, added].filter(Boolean).join(' ');
}

/** For a draft whose receipt the shopper has already claimed. Gives that claim's correction, which gains the new items. */
export function correctInstead(draftId: string, claim: Submission): AppThunk<string | undefined> {
  return (dispatch, getState, { keeper }) => {
    const correctionId = dispatch(startCorrection(claim));
    const { [draftId]: second, [correctionId ?? '']: correction } = getState().drafts.byId;
    if (!second || !correction || second === correction || !canCarryItems(second) || isInOutbox(correction)) {
      return correctionId;
    }
    const known = correction.items.map((item) => identityOf(correction, item));
    const items = second.items
      .filter((item) => !known.some((product) => isSameProduct(product, identityOf(second, item))))
      .map((item) => standalone(second, item));
    const photos = second.photos.filter(({ itemId }) => items.some(({ id }) => id === itemId));
    if (items.length > 0) dispatch(itemsCarriedOver({ draftId: correction.id, items, photos }));
    if (second.items.length > 0) dispatch(toastShown(newsOf(items.length, second.items.length - items.length)));
    // Only once the device has the items in their new place.
    keeper.save(correction.id).then((isSaved) => isSaved && dispatch(draftRemoved({ draftId })));
    return correctionId;
  };
}
