import { deviceToday } from '../../utils/device/deviceDate';
import type { PhotoId } from '../../utils/photos/photoFiles';
import { syncTimeZone } from '../account/accountActions';
import { type Failure, type Result, UNREACHABLE } from '../api/failure';
import { type SessionClient, sessionClient } from '../api/http';
import { isInOutbox } from '../drafts/delivery';
import type { Draft } from '../drafts/draft';
import type { KeeperService, OutboxService, Recall, RecallPurpose, StoreAccess } from '../types';
import { DraftUploads } from './DraftUploads';
import { sendingEnded, sendingStarted } from './outboxSlice';
import { send } from './sending';
import { takeBack } from './takingBack';

// How often a draft that is held until tomorrow looks at the calendar.
const CALENDAR_CHECK_MS = 60_000;
const FIRST_DELAY_MS = 1_000;
const LONGEST_DELAY_MS = 60_000;

/** Doubles with each failure. The randomness keeps phones from returning all at once after an outage. */
export function backOffMs(failureCount: number, retryAfterMs = 0): number {
  const delay = Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), LONGEST_DELAY_MS);
  return Math.max(delay * (1 - Math.random() / 4), retryAfterMs);
}

/** The only sender of photos, claims and Shelfies. It sends the signed-in account's submitted drafts one at a time. */
export class Outbox implements OutboxService {
  /** The sign-in that is being worked for, or null while idle. */
  private client: SessionClient | null = null;
  private attempt: { draftId: string; cancel: AbortController } | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private isWokenAgain = false;
  private readonly recalls = new Map<string, Promise<Recall>>();
  private readonly uploads: DraftUploads;

  constructor(
    private readonly store: StoreAccess,
    private readonly keeper: KeeperService,
  ) {
    this.uploads = new DraftUploads(store);
  }

  wake(): void {
    clearTimeout(this.timer);
    this.isWokenAgain = this.client !== null;
    if (this.client) return;
    this.client = sessionClient(this.store);
    this.drain(this.client);
  }

  stop(): void {
    clearTimeout(this.timer);
    this.attempt?.cancel.abort();
    this.attempt = null;
    this.client = null;
  }

  async recall(draftId: string, purpose: RecallPurpose = 'edit'): Promise<Recall> {
    const outcome = await this.takeBackOnce(draftId, purpose);
    if (outcome === 'unknown') this.wake();
    return outcome;
  }

  keyFor(draftId: string, photoId: PhotoId): Promise<Result<string>> {
    return this.uploads.keyFor(draftId, photoId);
  }

  private takeBackOnce(draftId: string, purpose: RecallPurpose): Promise<Recall> {
    if (this.attempt?.draftId === draftId) this.attempt.cancel.abort();
    const recall =
      this.recalls.get(draftId) ??
      this.store.dispatch(takeBack(draftId, purpose)).finally(() => this.recalls.delete(draftId));
    this.recalls.set(draftId, recall);
    return recall;
  }

  private async drain(client: SessionClient): Promise<void> {
    let pauseMs: number | null = null;
    while (pauseMs === null) {
      await this.keeper.load();
      if (this.client !== client) return;
      const draft = this.nextDue();
      if (!draft) break;
      const failure = await this.tryToSend(client, draft);
      if (this.client !== client) return;
      this.store.dispatch(sendingEnded({ draftId: draft.id, failure }));
      if (failure && !this.isWokenAgain) pauseMs = backOffMs(this.failuresOf(draft), failure.retryAfterMs);
      this.isWokenAgain = false;
    }
    this.client = null;
    if (this.waiting().length > 0) this.timer = setTimeout(() => this.wake(), pauseMs ?? CALENDAR_CHECK_MS);
  }

  private async tryToSend(client: SessionClient, draft: Draft): Promise<Failure | null> {
    const { dispatch } = this.store;
    if (draft.delivery.state === 'recalling')
      return (await this.takeBackOnce(draft.id, draft.delivery.purpose)) === 'unknown' ? UNREACHABLE : null;
    const cancel = new AbortController();
    this.attempt = { draftId: draft.id, cancel };
    dispatch(sendingStarted(draft.id));
    await dispatch(syncTimeZone());
    return dispatch(send({ client, uploads: this.uploads, draft, signal: cancel.signal }));
  }

  private waiting(): Draft[] {
    return Object.values(this.store.getState().drafts.byId).filter(isInOutbox);
  }

  private failuresOf(draft: Draft): number {
    return this.store.getState().outbox.setbacks[draft.id]?.count ?? 0;
  }

  /** The oldest among those that have failed least, so that one draft that keeps failing holds up no other. */
  private nextDue(): Draft | undefined {
    if (!this.store.getState().connection.isOnline) return undefined;
    const today = deviceToday();
    return this.waiting()
      .filter(({ id, delivery }) => !(delivery.state === 'held' && delivery.day === today) && !this.recalls.has(id))
      .sort(
        (one, other) => this.failuresOf(one) - this.failuresOf(other) || one.createdAt.localeCompare(other.createdAt),
      )
      .at(0);
  }
}
