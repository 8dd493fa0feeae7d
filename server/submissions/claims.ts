import { daysBetween } from '../../src/utils/domain/calendarDate';
import { itemRewardCents } from '../../src/utils/domain/rewards';
import type { CheckedClaim, Submission } from '../../src/utils/domain/schemas/submissions';
import { claimProblems } from '../../src/utils/domain/submissionRules';
import type { Caller } from '../auth/sessions';
import type { Context } from '../context';
import { notFound } from '../http/apiError';
import { retainPhotos } from '../photos/photoRecords';
import { withUserLocked } from '../users/users';
import { findRecord } from './records';
import { settleSubmission } from './settle';
import { submit } from './submit';

export function submitClaim(context: Context, caller: Caller, claim: CheckedClaim): Promise<Submission> {
  const { user, program } = caller;
  const { receipt, items } = claim;

  return submit(context, caller, {
    id: claim.id,
    kind: 'claim',
    storeName: receipt.storeName,
    dailyLimit: { most: program.maxClaimsPerDay, noun: 'claim' },
    problems: (today) => claimProblems(claim, program, today),
    async assemble(trx) {
      const hashOf = await retainPhotos(trx, user.id, [
        ['receipt.photoKey', receipt.photoKey],
        ...items.flatMap((item, index): [string, string][] => [
          [`items.${index}.upcPhotoKey`, item.upcPhotoKey],
          [`items.${index}.datePhotoKey`, item.datePhotoKey],
        ]),
      ]);
      return {
        receipt: {
          receiptPhotoKey: receipt.photoKey,
          receiptHash: hashOf(receipt.photoKey),
          purchaseDate: receipt.purchaseDate,
          totalCents: receipt.totalCents,
        },
        items: items.map((item) => ({
          upc: item.upc,
          productName: item.productName,
          brand: item.brand,
          imageUrl: item.imageUrl,
          priceCents: item.priceCents,
          bestByDate: item.bestByDate,
          daysBefore: daysBetween(receipt.purchaseDate, item.bestByDate),
          rewardCents: itemRewardCents(item.priceCents, program),
          photoKey: item.upcPhotoKey,
          datePhotoKey: item.datePhotoKey,
        })),
      };
    },
  });
}

export function deleteClaim({ db, now }: Context, userId: string, id: string): Promise<Submission> {
  return withUserLocked(db, userId, async (trx) => {
    const stored = (await findRecord(trx, id))?.submission;
    if (stored?.userId !== userId || stored.kind !== 'claim') throw notFound();
    return settleSubmission(trx, id, { status: 'deleted' }, now());
  });
}
