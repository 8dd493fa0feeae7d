import { percentOf } from './money';
import type { ProgramTerms } from './schemas/program';

type RewardTerms = Pick<ProgramTerms, 'rewardPercent' | 'rewardCapCents'>;

export function itemRewardCents(priceCents: number, terms: RewardTerms): number {
  return Math.min(percentOf(priceCents, terms.rewardPercent), terms.rewardCapCents);
}

export function claimRewardCents(items: readonly { priceCents: number }[], terms: RewardTerms): number {
  return items.reduce((sum, item) => sum + itemRewardCents(item.priceCents, terms), 0);
}

/** The most a reviewer may grant. A cap lowered since the submission never cuts what it was promised. */
export function maxRewardCents(itemCount: number, submittedRewardCents: number, terms: RewardTerms): number {
  return Math.max(itemCount * terms.rewardCapCents, submittedRewardCents);
}
