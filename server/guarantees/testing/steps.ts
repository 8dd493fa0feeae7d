import fc from 'fast-check';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../time';

export const SHOPPER_COUNT = 2;

type Generated<Source> = Source extends fc.Arbitrary<infer Value> ? Value : never;

// The first shopper is the busier, so that one balance often goes through several payouts.
const who = fc.constantFrom(0, 0, 0, 1);
/** Counts back from the newest of whatever the step acts on, and wraps around. */
const back = fc.constantFrom(0, 0, 0, 0, 1, 2, 3);
const rarely = fc.constantFrom(false, false, false, true);
/** Two copies of the request race, as when the app retries one whose reply is slow to come. */
const twice = rarely;

const createFault = fc.constantFrom(
  ...(['lost reply', 'lost reply', 'late', 'late', 'unreachable', 'refusal', 'refusal', 'emptyWallet'] as const),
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

/** Each kind of step, with its weight. */
const KINDS = {
  claim: [
    9,
    fc.record({
      who,
      twice,
      receipt: fc.nat(14),
      pricesCents: fc.array(fc.integer({ min: 1, max: 2500 }), { minLength: 1, maxLength: 3 }),
      approvedAtOnce: fc.boolean(),
    }),
  ],
  shelfie: [2, fc.record({ who, twice, product: fc.nat(1) })],
  resendSubmission: [2, fc.record({ who, back, byOther: rarely })],
  deleteClaim: [1, fc.record({ who, back })],
  approve: [3, fc.record({ who, back, rewardCents: fc.option(fc.nat(700), { nil: undefined, freq: 3 }) })],
  reject: [1, fc.record({ who, back })],
  setBankDetails: [1, fc.record({ who })],
  withdraw: [7, fc.record({ who, twice, faults: attemptFaults, triesAtOnce: fc.nat(2) })],
  resendWithdrawal: [2, fc.record({ who, back, byOther: rarely })],
  deleteAccount: [1, fc.record({ who: fc.nat(SHOPPER_COUNT - 1) })],
  spoilSending: [1, fc.record({ fault: createFault, times })],
  spoilReading: [
    2,
    fc.record({
      endpoint: fc.constantFrom('findTransfers', 'listTransfers', 'getTransfer', 'login'),
      fault: readFault,
      times,
    }),
  ],
  moveTransfer: [5, fc.record({ back, fails: rarely, isAnnounced: fc.boolean() })],
  webhook: [3, fc.record({ back, isForged: rarely, isNested: fc.boolean(), twice })],
  backUp: [3, fc.record({})],
  restore: [2, fc.record({ listingFaults: fc.nat(2), withdrawsAtOnce: fc.boolean() })],
  wait: [
    6,
    fc.record({
      ms: fc.constantFrom(5 * SECOND_MS, 5 * SECOND_MS, 20 * MINUTE_MS, 2 * HOUR_MS, DAY_MS, 8 * DAY_MS, 31 * DAY_MS),
    }),
  ],
} as const;

export type Steps = { [Kind in keyof typeof KINDS]: Generated<(typeof KINDS)[Kind][1]> };
export type Step = { [Kind in keyof Steps]: Steps[Kind] & { kind: Kind } }[keyof Steps];

const step = fc.oneof(
  ...Object.entries(KINDS).map(([kind, [weight, fields]]) => ({
    weight,
    arbitrary: fields.map((values) => ({ kind, ...values }) as Step),
  })),
);

export const histories = fc.array(step, { maxLength: 60, size: 'max' });

export function pick<Item>(items: Item[], stepsBack: number): Item | undefined {
  return items.at(-1 - (stepsBack % items.length));
}
