import { keyBankAccounts } from '../features/accounts/links/bankLinks';
import { removeSpentChallenges } from '../features/accounts/passkeys/challenges';
import { removeExpiredPasscodes } from '../features/accounts/signIn/passcodes';
import { removeExpiredSessions } from '../features/accounts/signIn/sessions';
import { removeExpiredCounts } from '../features/accounts/usage/allowances';
import { eraseClosedAccounts } from '../features/erasure/deletion';
import { countingSweep } from '../features/figures/counting';
import { deleteRetiredBeneficiaries } from '../features/money/payouts/payoutAccounts';
import { reconcileWhenDue } from '../features/money/reconciliation/reconcileSweep';
import { sweepPayouts } from '../features/money/transfers/sweep';
import { queueClosingNotices } from '../features/notices/closing';
import { sendNotices } from '../features/notices/sweep';
import { removeAbandonedUploads } from '../features/photos/incoming';
import { removeUnneededPhotos } from '../features/photos/storedPhotos';
import { judgingSweep } from '../features/review/judging/marks';
import { readingSweep } from '../features/submissions/reading/photoReading';
import type { Sweep } from '../platform/jobs/sweeps';
import { MINUTE_MS, SECOND_MS } from '../platform/time';

export const SWEEPS: Sweep[] = [
  { name: 'reconciliation', everyMs: 5 * SECOND_MS, run: reconcileWhenDue },
  { name: 'payouts', everyMs: SECOND_MS / 2, run: sweepPayouts },
  readingSweep,
  judgingSweep,
  countingSweep,

  { name: 'closing', everyMs: MINUTE_MS, run: queueClosingNotices },
  { name: 'mail', everyMs: 2 * SECOND_MS, run: sendNotices },

  ...[
    eraseClosedAccounts,
    deleteRetiredBeneficiaries,
    keyBankAccounts,
    removeUnneededPhotos,
    removeAbandonedUploads,
    removeExpiredPasscodes,
    removeSpentChallenges,
    removeExpiredSessions,
    removeExpiredCounts,
  ].map((run) => ({ name: run.name, everyMs: MINUTE_MS, run })),
];
