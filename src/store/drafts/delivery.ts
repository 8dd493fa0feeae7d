import type { Delivery, Draft } from './draft';

type State = Delivery['state'];

/** Where the outbox may move a draft from each of its states. In the other states the draft is the shopper's. */
const OUTBOX_MOVES: Partial<Record<State, State[]>> = {
  queued: ['posted', 'refused', 'reopened'],
  posted: ['queued', 'held', 'refused', 'reopened', 'recalling'],
  recalling: ['recalling', 'reopened'],
  held: ['queued', 'reopened'],
};

export function outboxMayMove({ delivery }: Draft, to: State): boolean {
  return OUTBOX_MOVES[delivery.state]?.includes(to) ?? false;
}

/** A draft in the outbox is frozen: what the server may already hold must be what the shopper sees. */
export function isInOutbox({ delivery }: Draft): boolean {
  return delivery.state in OUTBOX_MOVES;
}
