import fc from 'fast-check';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../platform/time';
import type { Kinship } from './moneyModel';

export const SHOPPER_COUNT = 2;
export const NEWCOMER = -1;

type Generated<Source> = Source extends fc.Arbitrary<infer Value> ? Value : never;

// The first shopper is the busier, so that one balance often goes through several payouts.
const who = fc.constantFrom<number>(0, 0, 0, 1);
/** Counts back from the newest of whatever the step acts on, and wraps around. */
const back = fc.constantFrom<number>(0, 0, 0, 0, 1, 2, 3);
const oneIn = (count: number): fc.Arbitrary<boolean> => fc.constantFrom(...Array<boolean>(count - 1).fill(false), true);
const rarely = oneIn(4);
/** The step chooses among the submissions that are pending, and not among all. */
const isAimed = rarely.map((isRare) => !isRare);
/** Two copies of the request race, as when the app retries one whose reply is slow to come. */
const twice = rarely;

const createFault = fc.constantFrom(
  ...([
    'lost reply',
    'lost reply',
    'late',
    'late',
    'unreachable',
    'refusal',
    'refusal',
    'tooSmall',
    'emptyWallet',
  ] as const),
  ...(['expiredToken', 'stillRunning', 'rateLimit', 'outage', 'gatewayRefusal', 'nonsense'] as const),
  ...(['outageAs400', 'unlistedCode', 'outageThenTransfer', 'outageThenTransfer'] as const),
);
const attemptFaults = fc.oneof(
  { weight: 8, arbitrary: fc.array(createFault, { maxLength: 2 }) },
  // The pair that tempts a refund while a transfer is still to come, and that chance seldom finds.
  { weight: 1, arbitrary: fc.constantFrom(['late', 'refusal'] as const, ['outageThenTransfer', 'refusal'] as const) },
);
const readFault = fc.constantFrom('unreachable', 'refusal', 'expiredToken', 'outage', 'nonsense');
const times = fc.constantFrom(1, 1, 2, 4);

const receipt = fc.nat(14);
const items = fc.array(
  fc.record({
    priceCents: fc.integer({ min: 1, max: 2500 }),
    // The last is one more than the terms allow.
    quantity: fc.constantFrom(...Array<number>(30).fill(1), 2, 2, 2, 2, 2, 3, 3, 3, 3, 4),
    lacksBarcode: rarely,
  }),
  { minLength: 1, maxLength: 3 },
);

const twinDecision = fc.tuple(
  fc.nat(SHOPPER_COUNT - 1),
  fc.constantFrom(...(['reject', 'reject', 'reject both', 'reopen', 'reopen', 'approve', 'approve'] as const)),
);

const prices = fc.record({
  rewardPercent: fc.constantFrom(10, 20, 40),
  rewardCapCents: fc.constantFrom(150, 300, 500),
  shelfieRewardCents: fc.constantFrom(10, 25, 50),
});

/** Each kind of step, with its weight in a history about payouts and in one about reviews. */
const KINDS = {
  claim: [[22, 12], fc.record({ who, twice, receipt, items, approvedAtOnce: fc.boolean(), isUnreadable: oneIn(12) })],
  correct: [
    [1, 6],
    fc.record({
      who,
      back,
      twice,
      items,
      showsClaimedReceipt: rarely,
      showsNewReceipt: rarely,
      /** The operator changes them just before. */
      prices: fc.option(prices, { freq: 2 }),
      inARow: fc.constantFrom(1, 1, 1, 4),
    }),
  ],
  shelfie: [[3, 4], fc.record({ who, twice, product: fc.nat(1) })],
  resendSubmission: [[3, 3], fc.record({ who, back, byOther: rarely })],
  deleteClaim: [[1, 2], fc.record({ who, back })],
  approve: [
    [6, 8],
    fc.record({
      who,
      back,
      isAimed,
      despiteUnread: fc.boolean(),
      rewardCents: fc.option(fc.constantFrom(0, 10, 150, 299, 300, 301, 600, 900), { nil: undefined, freq: 3 }),
      declined: fc.constantFrom<number[]>([], [], [], [], [], [0], [1], [0, 2]),
    }),
  ],
  reject: [[1, 6], fc.record({ who, back, isAimed })],
  /** A claim is rejected, its receipt is claimed afresh, and a reviewer tries to reopen it. */
  claimAgain: [[0, 2], fc.record({ who, back, items, byOther: rarely })],
  reopen: [
    [2, 8],
    fc.record({
      who,
      back,
      aim: fc.constantFrom('any', 'rejected', 'rejected', 'first approved'),
      approvedAgain: fc.boolean(),
    }),
  ],
  /** Each shopper sends a photo of one paper, and reviewers decide on the halves in any order. */
  decideTwins: [[0, 3], fc.record({ decisions: fc.array(twinDecision, { minLength: 3, maxLength: 8 }) })],
  /** New money then covers an approval whose own has been withdrawn. */
  reopenAfterWithdrawing: [[0, 1], fc.record({ receipt })],
  // Most end a suspension, since a shopper can do little during one.
  setSuspension: [[6, 4], fc.record({ who, isSuspended: oneIn(8) })],
  setBudget: [
    [1, 5],
    fc.record({ roomCents: fc.constantFrom(null, null, -100, 0, 25, 300, 900), thenIncreased: rarely }),
  ],
  /** Under an ample budget, each shopper sends claims that are over a person's limit only together. */
  crowdTheLimit: [[1, 1], fc.record({ receipt, thenWithdrawn: fc.boolean() })],
  cancelPayout: [[3, 0], fc.record({ who, back })],
  releasePayouts: [[3, 1], fc.record({})],
  /** Someone joins after a backup and is paid. After the restore they join again, and send the same receipt. */
  rejoin: [[1, 0], fc.record({ isReconciledFirst: fc.boolean() })],
  setBankDetails: [[2, 1], fc.record({ who })],
  withdraw: [
    [15, 4],
    fc.record({ who, twice, faults: attemptFaults, triesAtOnce: fc.nat(2), suspendedAtOnce: oneIn(8) }),
  ],
  resendWithdrawal: [[4, 1], fc.record({ who, back, byOther: rarely })],
  deleteAccount: [
    [2, 1],
    fc.record({
      who: fc.nat(SHOPPER_COUNT - 1),
      suspendedFirst: oneIn(6),
      earnsALittleOn: fc.option(receipt, { freq: 2 }),
    }),
  ],
  spoilSending: [[2, 0], fc.record({ fault: createFault, times })],
  spoilReading: [
    [4, 0],
    fc.record({
      endpoint: fc.constantFrom('findTransfers', 'listTransfers', 'getTransfer', 'login'),
      fault: readFault,
      times,
    }),
  ],
  moveTransfer: [[11, 2], fc.record({ back, fails: rarely, isAnnounced: fc.boolean() })],
  webhook: [[7, 0], fc.record({ back, isForged: rarely, isNested: fc.boolean(), twice })],
  backUp: [
    [6, 1],
    fc.record({ thenPaid: fc.option(fc.record({ receipt, items, isEarnedBefore: fc.boolean() }), { freq: 2 }) }),
  ],
  restore: [[5, 1], fc.record({ listingFaults: fc.nat(2), withdrawsAtOnce: fc.boolean() })],
  wait: [
    [12, 3],
    fc.record({
      ms: fc.constantFrom(5 * SECOND_MS, 5 * SECOND_MS, 20 * MINUTE_MS, 2 * HOUR_MS, DAY_MS, 8 * DAY_MS, 31 * DAY_MS),
    }),
  ],
} as const;

export type Steps = { [Kind in keyof typeof KINDS]: Generated<(typeof KINDS)[Kind][1]> };
export type Step = { [Kind in keyof Steps]: Steps[Kind] & { kind: Kind } }[keyof Steps];

export const PLAIN_WITHDRAWAL: Steps['withdraw'] = {
  who: 0,
  twice: false,
  faults: [],
  triesAtOnce: 2,
  suspendedAtOnce: false,
};

function historiesBy(mix: 0 | 1): fc.Arbitrary<Step[]> {
  const step = fc.oneof(
    ...Object.entries(KINDS).map(([kind, [weights, fields]]) => ({
      weight: weights[mix],
      arbitrary: fields.map((values) => ({ kind, ...values }) as Step),
    })),
  );
  return fc.array(step, { maxLength: 90, size: 'max' });
}

// With one mix for both, the long chains that each needs would seldom come up.
const steps = fc.oneof({ weight: 3, arbitrary: historiesBy(0) }, { weight: 2, arbitrary: historiesBy(1) });

export const histories = fc.record({
  kinship: fc.constantFrom<Kinship>('nothing', 'nothing', 'mailbox', 'bank account'),
  steps,
});

export function pick<Item>(items: Item[], stepsBack: number): Item | undefined {
  return items.at(-1 - (stepsBack % items.length));
}
