import { bankKeyingSweep } from '../features/accounts/links/bankLinks';
import { erasureSweep } from '../features/erasure/deletion';
import { countingSweep } from '../features/figures/counting';
import { advanceSweep } from '../features/money/advances/followMailbox';
import { beneficiarySweep } from '../features/money/payouts/retiredBeneficiaries';
import { reconcileWhenDue } from '../features/money/reconciliation/reconcileSweep';
import { sweepPayouts } from '../features/money/transfers/sweep';
import { mailSweep } from '../features/notices/sweep';
import { photoRemovalSweep } from '../features/photos/storedPhotos';
import { announceClosing } from '../features/program/closing';
import { judgingSweep } from '../features/review/judging/marks';
import { indexingSweep } from '../features/submissions/duplicates/approvedKeys';
import { bedrockSweep } from '../features/submissions/reading/bedrockAsking';
import { readingSweep } from '../features/submissions/reading/photoReading';
import type { Sweep } from '../platform/jobs/sweeps';
import { MINUTE_MS, SECOND_MS } from '../platform/time';
import { expirySweep } from './expiry';

export const SWEEPS: Sweep[] = [
  { name: 'reconciliation', everyMs: 5 * SECOND_MS, run: reconcileWhenDue },
  advanceSweep,
  { name: 'payouts', everyMs: SECOND_MS / 2, run: sweepPayouts },
  readingSweep,
  bedrockSweep,
  indexingSweep,
  judgingSweep,
  countingSweep,

  { name: 'closing', everyMs: MINUTE_MS, run: announceClosing },
  mailSweep,

  erasureSweep,
  beneficiarySweep,
  bankKeyingSweep,
  expirySweep,
  photoRemovalSweep,
];
