import type { Submission } from '../../../src/utils/domain/schemas/submissions';
import { type Days, replacementProblem } from '../../../src/utils/domain/submissions/corrections';
import type { Db, Trx } from '../../platform/database/tables';
import { fieldError } from '../../platform/http/apiError';
import { settleSubmission } from './settle';
import { findStored, type Sender, toSubmission } from './storedSubmissions';

/** Under the sender's lock, which a decision takes too: so of a correction and an approval, the first wins. */
export async function findReplaceable(trx: Trx, { kind, userId }: Sender, id: string, days: Days): Promise<Submission> {
  const stored = await findStored(trx, id);
  if (stored?.submission.userId !== userId || stored.submission.kind !== kind) {
    throw fieldError('not_found', 'replaces', 'We could not find the submission that this corrects.');
  }
  const submission = toSubmission(stored);
  const problem = replacementProblem(submission, days);
  if (problem) throw fieldError(problem.code, problem.path, problem.message);
  return submission;
}

/** A rejected submission stays as it is, so that the shopper and the reviewer can still see why. */
export async function giveWay(trx: Trx, { id, status }: Submission, replacedBy: string, now: Date): Promise<void> {
  if (status === 'pending') await settleSubmission(trx, id, { status: 'deleted' }, now);
  await trx.updateTable('submissions').set({ replacedBy }).where('id', '=', id).execute();
}

/** A correction that gave way to another is gone, so this follows them to one that stands or was rejected. */
export async function findCorrectionId(db: Db, { replacedBy }: Pick<Submission, 'replacedBy'>): Promise<string | null> {
  const next = replacedBy && (await findStored(db, replacedBy))?.submission;
  if (!next) return null;
  return next.status === 'deleted' ? findCorrectionId(db, next) : next.id;
}

/** A submission, what it replaces, what that one replaced, and so on. */
export async function findVersions(db: Db, id: string | null): Promise<Submission[]> {
  const stored = id && (await findStored(db, id));
  return stored ? [toSubmission(stored), ...(await findReplaced(db, stored.submission))] : [];
}

export function findReplaced(db: Db, { replaces }: Pick<Submission, 'replaces'>): Promise<Submission[]> {
  return findVersions(db, replaces);
}
