import { migration } from './migration';

export const figures = migration(() => [
  `create index submissions_by_review on submissions ("reviewedAt", id) where "reviewedAt" is not null`,
  `create index payouts_by_payment on payouts ("paidAt") where status = 'paid'`,
]);
