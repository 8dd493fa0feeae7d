import { daysBetween } from '../../src/utils/domain/calendarDate';
import { itemRewardCents } from '../../src/utils/domain/rewards';
import type { CheckedClaim, Submission } from '../../src/utils/domain/schemas/submissions';
import { submissionPhotos } from '../../src/utils/domain/submissionPhotos';
import { claimProblems } from '../../src/utils/domain/submissionRules';
import type { Caller } from '../auth/sessions';
import type { Context } from '../context';
import { retainPhotos } from '../photos/uses';
import { refuseTwins, withReceiptsRead } from './duplicateReceipts';
import { type Candidate, submit } from './submit';

function candidateFor({ user, program }: Caller, claim: CheckedClaim, triedKeys: Set<string>): Candidate {
  const { receipt, items } = claim;
  return {
    id: claim.id,
    kind: 'claim',
    replaces: claim.replaces ?? null,
    storeName: receipt.storeName,
    purchase: receipt,
    dailyLimit: { most: program.maxClaimsPerDay, noun: 'claim' },
    problems: (today, countsFrom) => claimProblems(claim, program, today, countsFrom),
    async assemble(trx, _today, { samePurchases }) {
      const paper = (await retainPhotos(trx, user.id, submissionPhotos(claim)))(receipt.photoKey);
      // Otherwise only a copy of a picture could be refused, and the insert does that.
      // A correction asks first, since two that swap receipts would wait for each other there.
      if (paper.fingerprint || samePurchases > 0 || claim.replaces)
        await refuseTwins(trx, { userId: user.id, claim, paper, exceptId: claim.replaces ?? undefined }, triedKeys);
      return {
        receipt: { receiptPhotoKey: receipt.photoKey, receiptHash: paper.imageHash, pictureHash: paper.pictureHash },
        items: items.map((item) => ({
          upc: item.upc,
          productName: item.productName,
          brand: item.brand,
          imageUrl: item.imageUrl,
          priceCents: item.priceCents,
          quantity: item.quantity,
          declined: 0,
          bestByDate: item.bestByDate,
          daysBefore: daysBetween(receipt.purchaseDate, item.bestByDate),
          rewardCents: itemRewardCents(item.priceCents, program, item.quantity),
          photoKey: item.upcPhotoKey,
          datePhotoKey: item.datePhotoKey,
          shelfieUpcPhotoKey: null,
        })),
      };
    },
  };
}

export function submitClaim(context: Context, caller: Caller, claim: CheckedClaim): Promise<Submission> {
  return withReceiptsRead(context, (triedKeys) => submit(context, caller, candidateFor(caller, claim, triedKeys)));
}
