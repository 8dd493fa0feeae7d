import { daysBetween } from '../../src/utils/domain/calendarDate';
import { itemRewardCents } from '../../src/utils/domain/rewards';
import type { CheckedClaim, Submission } from '../../src/utils/domain/schemas/submissions';
import { submissionPhotos } from '../../src/utils/domain/submissionPhotos';
import { claimProblems } from '../../src/utils/domain/submissionRules';
import type { Caller } from '../auth/sessions';
import type { Context } from '../context';
import { retainPhotos } from '../photos/uses';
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
      const hashesOf = await retainPhotos(trx, user.id, submissionPhotos(claim));
      return {
        receipt: {
          receiptPhotoKey: receipt.photoKey,
          receiptHash: hashesOf(receipt.photoKey).imageHash,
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
          shelfieUpcPhotoKey: null,
        })),
      };
    },
  });
}
