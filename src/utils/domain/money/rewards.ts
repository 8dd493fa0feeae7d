import type { RewardTerms } from '../schemas/program';
import { percentOf } from './money';

/** `priceCents` is of one unit. */
type Units = { priceCents: number; quantity?: number };

export function rewardTermsDiffer(one: RewardTerms, other: RewardTerms): boolean {
  return one.rewardPercent !== other.rewardPercent || one.rewardCapCents !== other.rewardCapCents;
}

/** Each unit is rounded and capped by itself. */
export function itemRewardCents(priceCents: number, terms: RewardTerms, quantity = 1): number {
  return Math.min(percentOf(priceCents, terms.rewardPercent), terms.rewardCapCents) * quantity;
}

export function claimRewardCents(items: readonly Units[], terms: RewardTerms): number {
  return items.reduce((sum, item) => sum + itemRewardCents(item.priceCents, terms, item.quantity), 0);
}

export function unitCount(items: readonly { quantity: number }[]): number {
  return items.reduce((sum, item) => sum + item.quantity, 0);
}

/** The most a reviewer may grant. A cap lowered since the submission never cuts what it was promised. */
export function maxRewardCents(units: number, submittedRewardCents: number, terms: RewardTerms): number {
  return Math.max(units * terms.rewardCapCents, submittedRewardCents);
}
