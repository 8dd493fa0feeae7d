import { daysBetween } from '../../../../src/utils/domain/calendarDate';
import { itemRewardCents, rewardTermsDiffer } from '../../../../src/utils/domain/money/rewards';
import type { RewardTerms } from '../../../../src/utils/domain/schemas/program';
import type { CheckedClaim } from '../../../../src/utils/domain/schemas/submissionRequests';
import type { Submission } from '../../../../src/utils/domain/schemas/submissions';
import { receiptKeys, submissionPhotos } from '../../../../src/utils/domain/submissions/submissionPhotos';
import { claimProblems } from '../../../../src/utils/domain/submissions/submissionRules';
import type { Context } from '../../../platform/context';
import type { Caller } from '../../accounts/signIn/sessions';
import { type RetainedPhoto, requireRetained } from '../../photos/uses';
import { findReadReceipt } from '../../reading/stored/storedReceipts';
import { refuseTwins, withReceiptsRead } from '../duplicates/duplicateReceipts';
import { refusePaidReceipt } from '../duplicates/paidReceipts';
import { findFirstTerms } from '../firstTerms';
import type { Pricing } from './newSubmission';
import { type Candidate, type Purpose, submit } from './submit';

function pricingOf(today: RewardTerms, first: RewardTerms | null): Pricing {
  const { rewardPercent, rewardCapCents } = first ?? today;
  return { rewardPercent, rewardCapCents, hasEarlierTerms: first !== null && rewardTermsDiffer(first, today) };
}

function candidateFor({ user, program }: Caller, claim: CheckedClaim, tried: Set<string>): Candidate {
  const { receipt, items } = claim;
  const [keys, photos] = [receiptKeys(receipt), submissionPhotos(claim)];
  return {
    id: claim.id,
    kind: 'claim',
    replaces: claim.replaces ?? null,
    storeName: receipt.storeName,
    purchase: receipt,
    receiptKeys: keys,
    photoKeys: photos.map(({ key }) => key),
    dailyLimit: { most: program.maxClaimsPerDay, noun: 'claim' },
    problems: (today, countsFrom) => claimProblems(claim, program, today, countsFrom),
    async assemble(trx, _today, { samePurchases, hasPaidReceipts }, retained) {
      const sections = keys.map(requireRetained(photos, retained));
      const [first, ...later] = sections as [RetainedPhoto, ...RetainedPhoto[]];
      if (hasPaidReceipts) await refusePaidReceipt(trx, user.id, keys);
      const paper = (later.length > 0 && (await findReadReceipt(trx, keys))) || { ...first, sections };
      // The insert refuses a copy of another receipt's first picture, and most claims can be nothing worse. A correction
      // always asks, since two that swap their receipts would wait for each other there.
      if (first.fingerprint || first.isLaterSection || later.length > 0 || samePurchases > 0 || claim.replaces) {
        await refuseTwins(trx, { userId: user.id, claim, paper, exceptId: claim.replaces ?? undefined }, tried);
      }
      const firstTerms = claim.replaces ? await findFirstTerms(trx, claim.replaces, { ...receipt, paper }) : null;
      const pricing = pricingOf(program, firstTerms);
      return {
        sections,
        pricing,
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
          rewardCents: itemRewardCents(item.priceCents, pricing, item.quantity),
          photoKey: item.upcPhotoKey,
          datePhotoKey: item.datePhotoKey,
          shelfieUpcPhotoKey: null,
        })),
      };
    },
  };
}

export function submitClaim(
  context: Context,
  caller: Caller,
  claim: CheckedClaim,
  purpose: Purpose = 'send',
): Promise<Submission> {
  return withReceiptsRead(context, (tried) => submit(context, caller, candidateFor(caller, claim, tried), purpose));
}
