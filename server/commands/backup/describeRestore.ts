import type { Mode } from '../../../src/utils/domain/schemas/program';
import { countOf } from '../../../src/utils/domain/wording/wording';
import type { Carried } from '../../features/restore/carryOver';
import type { Removed } from '../../features/restore/makeSafe';
import type { PhotoCounts } from './copyPhotos';
import type { OldDatabase } from './oldDatabase';

export type Restored = {
  old?: Pick<OldDatabase, 'name' | 'dataDir'>;
  carried: Carried | null;
  removed: Removed;
  strayPhotos: number;
  photos: PhotoCounts;
  photosAt: string;
  /** The file from which a trial's transfers were taken. */
  trialBooks: string | null;
};

const WITHOUT_OLD = [
  'Without --from, nothing that happened since the backup was carried over:',
  '  Accounts that were deleted since are back, with their photos.',
  '  Suspensions, reopenings, changes of address and of terms, and settlements are undone. Repeat them.',
  '  A receipt that was paid since is unknown, so another shopper could be paid for it again.',
  '  Every passkey was removed, since any might have been. People sign in with a code.',
  'If the old database can still be read, restore again into an empty place, with --from.',
];

function describePhotos({ photos: { copied, there, missing }, photosAt, strayPhotos }: Restored): string[] {
  const already = there > 0 ? `, which had ${countOf(there, 'other')} already` : '';
  return [
    `Restored the database, and ${countOf(copied, 'photo')} to ${photosAt}${already}.`,
    ...(missing > 0 ? [`MISSING: the backup lacks ${countOf(missing, 'photo')} of claims and Shelfies.`] : []),
    ...(strayPhotos > 0
      ? [`The server will remove ${countOf(strayPhotos, 'later photo')} from there in a few hours.`]
      : []),
  ];
}

function describeRemoved({ signIns, passkeys, notices, staffAddresses }: Removed): string[] {
  return [
    `Ended every sign-in (${signIns}) and every code, and removed ${countOf(passkeys, 'passkey')}.`,
    `Dropped ${countOf(notices, 'waiting notice')} that may have been mailed already.`,
    `Took away every staff role (${staffAddresses.length}). Give it back to those who should still have it:`,
    ...(staffAddresses.length > 0 ? staffAddresses : ['EMAIL']).map((address) => `  reviewer add ${address}`),
  ];
}

function describeCarried({ old, carried }: Restored): string[] {
  if (!old || !carried) return WITHOUT_OLD;
  return [
    `Carried over from ${old.name}, with the program's terms and shoppers' bank details:`,
    `  Accounts deleted:      ${carried.deletions}`,
    `  Accounts made:         ${carried.newAccounts}`,
    `  Suspensions:           ${carried.suspensions}`,
    `  Changes of address:    ${carried.addresses}`,
    `  Settlements:           ${carried.settlements}`,
    `  Approvals undone:      ${carried.reopened} (they wait for review again)`,
    `  Receipts paid:         ${carried.paidReceipts} (only their owners can send them again)`,
    ...carried.notReopenedIds.map((id) => `NOT UNDONE: the approval of ${id}, for lack of balance or budget.`),
  ];
}

function describeBooks({ old, trialBooks }: Restored): string[] {
  return [
    ...(trialBooks ? [`The trial's transfers were taken from ${trialBooks}.`] : []),
    ...(old?.dataDir ? [] : ['If the old data folder has a trial-payouts.sqlite, copy it into the new one.']),
  ];
}

export function describeRestore(restored: Restored, mode: Mode): string[] {
  return [
    ...describePhotos(restored),
    ...describeRemoved(restored.removed),
    ...describeCarried(restored),
    ...(mode === 'trial' ? describeBooks(restored) : []),
  ];
}
