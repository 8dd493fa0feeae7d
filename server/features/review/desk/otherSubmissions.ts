import type { Warning } from '../../../../src/utils/domain/schemas/review';
import { receiptKeys } from '../../../../src/utils/domain/submissions/submissionPhotos';
import type { Db } from '../../../platform/database/tables';
import { findUserNames } from '../../accounts/staff/userNames';
import { findReadReceipt } from '../../reading/stored/storedReceipts';
import { findVersions } from '../../submissions/replacing';
import { firstSentAt, type Versions } from '../warnings/sendingOrder';
import { saleOn } from './sale';

/** Says of each other submission whose it is, which came first, and where its receipt prints its time. */
export async function withOthersNamed(db: Db, own: Versions, warnings: Warning[]): Promise<Warning[]> {
  const others = await Promise.all(warnings.map(({ submissionId = null }) => findVersions(db, submissionId)));
  const personOf = await findUserNames(
    db,
    others.map(([latest]) => latest?.userId ?? null),
  );
  return Promise.all(
    warnings.map(async (warning, index) => {
      const [other, ...replaced] = others[index] ?? [];
      if (!other) return warning;
      const submittedAt = firstSentAt([other, ...replaced], warning.otherPhotoKey);
      const cameFirst = submittedAt < firstSentAt(own, warning.photoKey);
      const sale = other.kind === 'claim' ? saleOn(await findReadReceipt(db, receiptKeys(other.receipt))) : null;
      return { ...warning, other: { shopper: personOf(other.userId), submittedAt, cameFirst, sale } };
    }),
  );
}
