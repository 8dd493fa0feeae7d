import type { Submission } from '../schemas/submissions';

export function nounOf({ kind }: Pick<Submission, 'kind'>): string {
  return kind === 'claim' ? 'claim' : 'Shelfie';
}

/** As in "It has been approved". One that gave way to its correction is stored as deleted, but lives on in that. */
export function fateOf({ status, replacedBy }: Pick<Submission, 'status' | 'replacedBy'>): string {
  return replacedBy ? 'corrected' : status;
}
