import { addDays, type CalendarDate, formatDate } from '../domain/calendarDate';
import { LIMITS } from '../domain/limits';
import { formatCents } from '../domain/money/money';
import { itemRewardCents } from '../domain/money/rewards';
import { lastDayToClaim, programPhase } from '../domain/programWindow';
import type { ProgramTerms } from '../domain/schemas/program';
import { countOf } from '../domain/wording/wording';

type Topic = { title: string; points: [point: string, detail: string][] };

const EXAMPLE_PRICE_CENTS = 400;

/** The best-by dates that qualify on something bought today: "Jan 5 to Jan 8". No line ends within a date. */
export function qualifyingDates({ eligibilityDays }: ProgramTerms, today: CalendarDate): string {
  const days = new Set([today, addDays(today, eligibilityDays)]);
  return [...days].map((day) => formatDate(day).replace(/,.*/, '').replace(' ', '\u00a0')).join(' to ');
}

/** "Within 3 days of its best-by date". */
export function howNearBestBy({ eligibilityDays }: ProgramTerms): string {
  return `${eligibilityDays === 0 ? 'On' : `Within ${countOf(eligibilityDays, 'day')} of`} its best-by date`;
}

function whatQualifies(program: ProgramTerms, today: CalendarDate): Topic {
  const { startDate, endDate, maxUnitsPerItem } = program;
  const dates = programPhase(program, today) === 'open' ? `Today that means ${qualifyingDates(program, today)}. ` : '';
  return {
    title: 'What qualifies',
    points: [
      [
        `Food bought ${howNearBestBy(program).toLowerCase()}`,
        `${dates}Sell-by and use-by dates count too. Food past its date does not.`,
      ],
      [
        `From any grocery store, ${formatDate(startDate)} to ${formatDate(endDate)}`,
        `Claim within ${LIMITS.receiptAgeDays} days of buying, and by ${formatDate(lastDayToClaim(program))}.`,
      ],
      [
        `${maxUnitsPerItem === 1 ? 'One unit' : `Up to ${maxUnitsPerItem} units`} of each item on a receipt`,
        `Put all of a receipt's items in one claim. You can send ${countOf(program.maxClaimsPerDay, 'claim')} a day.`,
      ],
    ],
  };
}

function whatYouEarn(program: ProgramTerms): Topic {
  const hasMinimum = program.minPayoutCents > 1;
  const example = `${formatCents(EXAMPLE_PRICE_CENTS)} item earns ${formatCents(itemRewardCents(EXAMPLE_PRICE_CENTS, program))}`;
  return {
    title: 'What you earn',
    points: [
      [
        `${program.rewardPercent}% of what you paid, up to ${formatCents(program.rewardCapCents)} an item`,
        `A ${example}. You can still use coupons and store deals.`,
      ],
      [
        `${formatCents(program.shelfieRewardCents)} for a Shelfie`,
        'Photograph qualifying food on the shelf, without buying it. It needs a barcode.',
      ],
      [
        hasMinimum
          ? `Withdraw to your bank from ${formatCents(program.minPayoutCents)}`
          : 'Withdraw any amount to your bank',
        `A reward is pending until a reviewer approves it. There is no fee${hasMinimum ? ', and no minimum once claims have closed' : ''}.`,
      ],
    ],
  };
}

const WHEN_STUCK: Topic = {
  title: 'If you get stuck',
  points: [
    ['No barcode, or it will not scan', 'Type its digits, or photograph the label and give the name.'],
    ['A long or e-mailed receipt', `Take up to ${LIMITS.photosPerReceipt} photos, top to bottom, or choose its PDF.`],
    ['A mistake, or a rejection', 'Open the claim, correct it and send it again. Your photos are kept.'],
    ['No signal', 'Carry on. Your claim is saved, and is sent once the app is open and online.'],
  ],
};

export function helpTopics(program: ProgramTerms, today: CalendarDate): Topic[] {
  return [whatQualifies(program, today), whatYouEarn(program), WHEN_STUCK];
}

/** In place of the others, which tell of what a closing account can no longer do. */
export const WHILE_CLOSING: Topic = {
  title: 'While your account closes',
  points: [
    ['No more claims or Shelfies', 'Only your Wallet stays open, so that you can be paid.'],
    ['If a payout fails', 'Your Wallet says why, and lets you change your bank details.'],
    ['Withdraw any amount to your bank', 'Money that comes back can be sent again, with no fee.'],
    ['When it is deleted', 'A week after your last payout is paid.'],
  ],
};
