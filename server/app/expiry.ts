import { removeSpentChallenges } from '../features/accounts/passkeys/challenges';
import { removeExpiredPasscodes } from '../features/accounts/signIn/passcodes';
import { removeExpiredSessions } from '../features/accounts/signIn/sessions';
import { removeExpiredCounts } from '../features/accounts/usage/allowances';
import { removeOldMailCounts } from '../features/notices/pace';
import { removeAbandonedUploads } from '../features/photos/incoming';
import { condemnUnusedPhotos } from '../features/photos/storedPhotos';
import type { Sweep } from '../platform/jobs/sweeps';
import { MINUTE_MS } from '../platform/time';

const CHORES: Sweep['run'][] = [
  removeAbandonedUploads,
  removeExpiredPasscodes,
  removeSpentChallenges,
  removeExpiredSessions,
  removeExpiredCounts,
  removeOldMailCounts,
  condemnUnusedPhotos,
];

/** What has expired is found by its date, and needs no job. A chore that fails stops no other, and then fails the pass. */
export const expirySweep: Sweep = {
  name: 'expiry',
  everyMs: MINUTE_MS,
  async run(context, stopping, progressed) {
    const failures: Error[] = [];
    for (const chore of CHORES) {
      if (stopping?.aborted) break;
      await chore(context, stopping, progressed).catch((cause: unknown) => {
        failures.push(new Error(`${chore.name} failed`, { cause }));
      });
    }
    if (failures.length > 0) throw new AggregateError(failures, failures.map(({ message }) => message).join(', '));
  },
};
