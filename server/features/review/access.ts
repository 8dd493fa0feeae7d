import type { Db } from '../../platform/database/tables';
import { ApiError, notFound } from '../../platform/http/apiError';
import { linkedIds } from '../accounts/links/links';
import type { Caller } from '../accounts/signIn/sessions';
import { findStored, type StoredSubmission } from '../submissions/storedSubmissions';

export async function isOwnOrLinked(db: Db, { user }: Caller, userId: string): Promise<boolean> {
  return userId === user.id || (await linkedIds(db, user.id)).includes(userId);
}

export async function findReviewable(db: Db, reviewer: Caller, id: string): Promise<StoredSubmission> {
  const stored = await findStored(db, id);
  if (!stored) throw notFound();
  if (stored.submission.userId === reviewer.user.id) {
    throw new ApiError('own_submission', 'Another reviewer has to decide on your own submissions.');
  }
  return stored;
}

export async function findDecidable(db: Db, reviewer: Caller, id: string): Promise<StoredSubmission> {
  const stored = await findReviewable(db, reviewer, id);
  if (await isOwnOrLinked(db, reviewer, stored.submission.userId)) {
    throw new ApiError('own_submission', 'This account is linked to your own, so another reviewer has to decide.');
  }
  return stored;
}
