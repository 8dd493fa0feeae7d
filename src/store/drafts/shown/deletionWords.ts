import { nounOf } from '../../../utils/domain/wording/submissionWording';
import type { Draft } from '../draft';

type DeletionWords = Record<'action' | 'question' | 'effect' | 'confirm' | 'done' | 'tooLate', string>;

/** Deleting a correction's draft leaves what was sent, and must not sound like deleting that. */
export function deletionWords({ kind, replaces }: Draft): DeletionWords {
  if (replaces) {
    return {
      action: 'Discard changes',
      question: 'Discard your changes?',
      effect: `They will be removed from this device. This does not change the ${nounOf({ kind })} that you sent.`,
      confirm: 'Discard',
      done: 'Changes discarded',
      tooLate: 'Your changes were sent before they could be discarded.',
    };
  }
  return {
    action: 'Delete draft',
    question: 'Delete this draft?',
    effect: 'Its photos and details will be removed from this device.',
    confirm: 'Delete',
    done: 'Draft deleted',
    tooLate: `This ${nounOf({ kind })} was sent before it could be deleted.`,
  };
}
