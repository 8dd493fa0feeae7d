import type { Warning } from '../../../../src/utils/domain/schemas/review';
import type { Submission } from '../../../../src/utils/domain/schemas/submissions';
import { submissionPhotos } from '../../../../src/utils/domain/submissions/submissionPhotos';
import { countOf } from '../../../../src/utils/domain/wording/wording';
import type { Db } from '../../../platform/database/tables';
import { linkedAccounts, whatIsShared } from '../../accounts/links/links';
import { readUser } from '../../accounts/users';

export async function accountWarnings(db: Db, submission: Submission): Promise<Warning[]> {
  const [user, links] = await Promise.all([readUser(db, submission.userId), linkedAccounts(db, submission.userId)]);
  const about = { photoKey: submissionPhotos(submission)[0]?.key ?? '', blocksApproval: false };
  const warnings: Warning[] = [];
  if (user.suspendedAt) warnings.push({ code: 'suspended_account', message: 'This account is suspended.', ...about });
  if (links.length > 0) {
    const suspendedCount = links.filter(({ suspendedAt }) => suspendedAt).length;
    const others =
      countOf(links.length, 'other account') + (suspendedCount > 0 ? ` (${suspendedCount} suspended)` : '');
    const message = `This account is linked to ${others}, by ${whatIsShared(links)}.`;
    warnings.push({ code: 'linked_account', message, ...about });
  }
  return warnings;
}
