import { type CalendarDate, daysBetween, formatDate } from '../../../../src/utils/domain/calendarDate';
import { LIMITS } from '../../../../src/utils/domain/limits';
import type { CheckedShelfie } from '../../../../src/utils/domain/schemas/submissionRequests';
import type { Submission } from '../../../../src/utils/domain/schemas/submissions';
import { submissionPhotos } from '../../../../src/utils/domain/submissions/submissionPhotos';
import { shelfieProblems } from '../../../../src/utils/domain/submissions/submissionRules';
import type { Context } from '../../../platform/context';
import type { Trx } from '../../../platform/database/tables';
import { ApiError } from '../../../platform/http/apiError';
import type { Caller } from '../../accounts/signIn/sessions';
import { countsToward, type UserDay } from '../../accounts/usage/userDay';
import { requireRetained } from '../../photos/uses';
import { isOfDate, isReported } from '../duplicates/repeatedShelfies';
import { type Candidate, type Purpose, submit } from './submit';

async function refuseRepeat(
  trx: Trx,
  userId: string,
  shelfie: CheckedShelfie,
  today: UserDay,
  seenOn: CalendarDate,
): Promise<void> {
  const report = { ...shelfie, userId, exceptId: shelfie.replaces ?? null };
  if (await isReported(trx, report, countsToward(today, 'submissions', 'submittedAt'))) {
    throw new ApiError('duplicate_shelfie', 'You have already reported this item at this store today.');
  }
  if (shelfie.replaces && (await isReported(trx, report, isOfDate(seenOn)))) {
    throw new ApiError('duplicate_shelfie', `You already reported this item at this store on ${formatDate(seenOn)}.`);
  }
}

function candidateFor({ user, program }: Caller, shelfie: CheckedShelfie): Candidate {
  const photos = submissionPhotos(shelfie);
  return {
    id: shelfie.id,
    kind: 'shelfie',
    replaces: shelfie.replaces ?? null,
    receiptKeys: [],
    photoKeys: photos.map(({ key }) => key),
    storeName: shelfie.storeName,
    dailyLimit: { most: LIMITS.shelfiesPerDay, noun: 'Shelfie' },
    problems: (_today, countsFrom) => shelfieProblems(shelfie.bestByDate, program, countsFrom),
    async assemble(trx, today, _recent, retained, replaced) {
      const seenOn = replaced?.firstSentOn ?? today.date;
      await refuseRepeat(trx, user.id, shelfie, today, seenOn);
      requireRetained(photos, retained);
      return {
        sections: [],
        items: [
          {
            upc: shelfie.upc,
            productName: shelfie.productName,
            brand: null,
            imageUrl: null,
            priceCents: shelfie.shelfPriceCents,
            quantity: 1,
            declined: 0,
            bestByDate: shelfie.bestByDate,
            daysBefore: daysBetween(seenOn, shelfie.bestByDate),
            rewardCents: replaced?.rewardCents ?? program.shelfieRewardCents,
            photoKey: shelfie.photoKey,
            datePhotoKey: null,
            shelfieUpcPhotoKey: shelfie.upcPhotoKey ?? null,
          },
        ],
      };
    },
  };
}

export function submitShelfie(
  context: Context,
  caller: Caller,
  shelfie: CheckedShelfie,
  purpose: Purpose = 'send',
): Promise<Submission> {
  return submit(context, caller, candidateFor(caller, shelfie), purpose);
}
