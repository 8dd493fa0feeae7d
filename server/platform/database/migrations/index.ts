import * as firstRelease from './0001-first-release';
import { reconciliation } from './0002-reconciliation';
import { signIn } from './0003-sign-in';
import { photos } from './0004-photos';
import { reading } from './0005-reading';
import { corrections } from './0006-corrections';
import { reviewDesk } from './0007-review-desk';
import { budgetAndNotices } from './0008-budget-and-notices';
import { passkeys } from './0009-passkeys';
import { figures } from './0010-figures';
import { jobs } from './0011-jobs';
import { bedrockJobs } from './0012-bedrock-jobs';
import { approvedKeys } from './0013-approved-keys';
import { mail } from './0014-mail';
import { cleanUp } from './0015-clean-up';
import { payouts } from './0016-payouts';
import { paidReceipts } from './0017-paid-receipts';
import { closedIds } from './0018-closed-ids';
import { rewardTerms } from './0019-reward-terms';
import { tellingShoppers } from './0020-telling-shoppers';
import { desks } from './0021-desks';

export const MIGRATIONS = {
  '0001-first-release': firstRelease,
  '0002-reconciliation': reconciliation,
  '0003-sign-in': signIn,
  '0004-photos': photos,
  '0005-reading': reading,
  '0006-corrections': corrections,
  '0007-review-desk': reviewDesk,
  '0008-budget-and-notices': budgetAndNotices,
  '0009-passkeys': passkeys,
  '0010-figures': figures,
  '0011-jobs': jobs,
  '0012-bedrock-jobs': bedrockJobs,
  '0013-approved-keys': approvedKeys,
  '0014-mail': mail,
  '0015-clean-up': cleanUp,
  '0016-payouts': payouts,
  '0017-paid-receipts': paidReceipts,
  '0018-closed-ids': closedIds,
  '0019-reward-terms': rewardTerms,
  '0020-telling-shoppers': tellingShoppers,
  '0021-desks': desks,
};
