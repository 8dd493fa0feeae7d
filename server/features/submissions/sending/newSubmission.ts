import { LIMITS } from '../../../../src/utils/domain/limits';
import type { RewardTerms } from '../../../../src/utils/domain/schemas/program';
import type { Submission } from '../../../../src/utils/domain/schemas/submissions';
import { storeKey } from '../../../../src/utils/domain/submissions/storeName';
import { inOneTrip, prepared } from '../../../platform/database/prepared';
import type { Row, Trx } from '../../../platform/database/tables';
import type { UserDay } from '../../accounts/usage/userDay';
import type { Picture, Purchase } from '../../reading/fingerprint/paper';
import { toSubmission } from '../storedSubmissions';

export type Heading = { id: string; kind: Submission['kind']; storeName: string; purchase?: Purchase };

export type Pricing = RewardTerms & { hasEarlierTerms: boolean };

export type Parts = {
  /** The receipt's photos, top to bottom. */
  sections: Picture[];
  items: Omit<Row<'items'>, 'submissionId' | 'position'>[];
  /** For a claim. */
  pricing?: Pricing;
};

type Occasion = { userId: string; today: UserDay; replaced: Submission | null };

export const NO_DECISION = {
  reviewedAt: null,
  reviewerId: null,
  rejectReason: null,
  rejectNote: null,
  rejectPhotoKey: null,
  approvalNote: null,
} as const;

/** What a new submission's row is left to hold by default. */
const UNTOUCHED = { ...NO_DECISION, replacedBy: null, revision: 0 } as const;

type NewSubmission = {
  submission: Omit<Row<'submissions'>, keyof typeof UNTOUCHED>;
  items: Row<'items'>[];
  laterSections: Row<'laterSections'>[];
};

export function newSubmission(
  { id, kind, storeName, purchase }: Heading,
  { sections: [first, ...later], items, pricing }: Parts,
  { userId, today, replaced }: Occasion,
): NewSubmission {
  return {
    submission: {
      id,
      kind,
      userId,
      receiptPhotoKey: first?.key ?? null,
      morePhotoKeys: later.map(({ key }) => key).join(' ') || null,
      receiptHash: first?.imageHash ?? null,
      pictureHash: first?.pictureHash ?? null,
      status: 'pending',
      rewardCents: items.reduce((sum, item) => sum + item.rewardCents, 0),
      submittedAt: today.now,
      localDate: today.date,
      dayEndsAt: today.endsAt,
      storeName,
      storeKey: storeKey(storeName),
      purchaseDate: purchase?.purchaseDate ?? null,
      totalCents: purchase?.totalCents ?? null,
      productName: items[0]?.productName ?? '',
      imageUrl: items[0]?.imageUrl ?? null,
      itemCount: items.length,
      replaces: replaced?.id ?? null,
      replacementNumber: replaced && LIMITS.replacementsInARow - replaced.replacementsLeft + 1,
      firstSentOn: replaced?.firstSentOn ?? null,
      rewardPercent: pricing?.rewardPercent ?? null,
      rewardCapCents: pricing?.rewardCapCents ?? null,
      hasEarlierTerms: pricing?.hasEarlierTerms ? 1 : 0,
    },
    items: items.map((item, position) => ({ submissionId: id, position, ...item })),
    laterSections: later.map(({ imageHash, pictureHash }) => ({ imageHash, submissionId: id, pictureHash })),
  };
}

const insertRow = prepared((db, submission: NewSubmission['submission']) =>
  db.insertInto('submissions').values(submission),
);

const insertItems = prepared((db, { items }: { items: Row<'items'>[] }) => db.insertInto('items').values(items));

const insertLaterSections = prepared((db, { laterSections }: Pick<NewSubmission, 'laterSections'>) =>
  db
    .insertInto('laterSections')
    .values(laterSections)
    .onConflict((conflict) => conflict.doNothing()),
);

export async function insertSubmission(trx: Trx, { submission, items, laterSections }: NewSubmission): Promise<void> {
  await inOneTrip(
    insertRow(trx, submission),
    insertItems(trx, { items }),
    laterSections.length > 0 && insertLaterSections(trx, { laterSections }),
  );
}

export function asStored({ submission, items }: NewSubmission): Submission {
  return toSubmission({ submission: Object.assign(submission, UNTOUCHED), items });
}
