import type { Warning } from '../../../../src/utils/domain/schemas/review';
import type { Submission } from '../../../../src/utils/domain/schemas/submissions';
import { submissionPhotos } from '../../../../src/utils/domain/submissions/submissionPhotos';
import type { Db } from '../../../platform/database/tables';
import type { Timestamp } from '../../../platform/time';
import { findUserNames } from '../../accounts/staff/userNames';
import { findVersions } from '../../submissions/replacing';

/** A submission, and then what it replaced, latest first. */
type Versions = [Submission, ...Submission[]];

/** A correction keeps the place of what it replaces only for the photos that it has kept. */
function firstSentAt(versions: Versions, photoKey: string | undefined): Timestamp {
  const first = versions.findLast((sent) => submissionPhotos(sent).some(({ key }) => key === photoKey)) ?? versions[0];
  return first.kind === 'claim' ? first.submittedAt : first.createdAt;
}

/** Says of each other submission whose it is, and which came first. */
export async function withOthersNamed(db: Db, own: Versions, warnings: Warning[]): Promise<Warning[]> {
  const others = await Promise.all(warnings.map(({ submissionId = null }) => findVersions(db, submissionId)));
  const personOf = await findUserNames(
    db,
    others.map(([latest]) => latest?.userId ?? null),
  );
  return warnings.map((warning, index) => {
    const [other, ...replaced] = others[index] ?? [];
    if (!other) return warning;
    const submittedAt = firstSentAt([other, ...replaced], warning.otherPhotoKey);
    const cameFirst = submittedAt < firstSentAt(own, warning.photoKey);
    return { ...warning, other: { shopper: personOf(other.userId), submittedAt, cameFirst } };
  });
}
