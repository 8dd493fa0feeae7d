import { deviceToday } from '../../utils/device/deviceDate';
import type { Claim } from '../../utils/domain/schemas/submissions';
import type { Failure } from '../api/failure';
import { type SessionClient, sessionClient } from '../api/http';
import type { DraftKeeper } from '../drafts/DraftKeeper';
import type { Draft } from '../drafts/draft';
import { draftRecalled } from '../drafts/draftsSlice';
import { syncTimeZone } from '../session/sessionActions';
import type { StoreAccess } from '../types';
import { backOffMs } from './backOff';
import { claimArrived, postClaim, settleFailure, uploadPhotos } from './delivery';
import { sendingEnded, sendingStarted } from './outboxSlice';

// How often a draft that is held until tomorrow looks at the calendar.
const CALENDAR_CHECK_MS = 60_000;

/** `unknown`: the server may have the claim and cannot be asked now, so the draft stays in the outbox. */
export type Recall = 'recalled' | 'sent' | 'unknown';

type Attempt = { draftId: string; cancel: AbortController; posted?: Promise<unknown> };

/** Sends the signed-in account's queued drafts, one at a time. */
export class Outbox {
  /** The sign-in that is being worked for, or null while idle. */
  private client: SessionClient | null = null;
  private attempt: Attempt | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private isWokenAgain = false;
  private readonly recalling = new Set<string>();

  constructor(
    private readonly store: StoreAccess,
    private readonly keeper: DraftKeeper,
  ) {}

  /** Sends whatever is due, cutting short any back-off. */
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

  async recall(draftId: string): Promise<Recall> {
    this.recalling.add(draftId);
    const recall = await this.takeBack(sessionClient(this.store), draftId);
    this.recalling.delete(draftId);
    if (recall === 'unknown') this.wake();
    return recall;
  }

  private async takeBack(client: SessionClient, draftId: string): Promise<Recall> {
    if (this.attempt?.draftId === draftId) {
      this.attempt.cancel.abort();
      // Cutting off a posted claim would not stop the server from storing it.
      await this.attempt.posted;
    }
    await this.keeper.load();
    if (!client.isCurrent()) return 'unknown';
    const draft = this.store.getState().drafts.byId[draftId];
    if (!draft) return 'sent';
    if (draft.isUnanswered) {
      const { data, error } = await client.call<Claim>({ url: `/claims/${draftId}` });
      if (data) this.store.dispatch(claimArrived(data));
      if (error?.code !== 'not_found') return data ? 'sent' : 'unknown';
    }
    if (draft.isQueued) this.store.dispatch(draftRecalled({ draftId }));
    return 'recalled';
  }

  private async drain(client: SessionClient): Promise<void> {
    let pauseMs: number | null = null;
    while (pauseMs === null) {
      await this.keeper.load();
      if (this.client !== client) return;
      const draft = this.nextDue();
      if (!draft) break;
      const failure = await this.send(client, draft);
      if (this.client !== client) return;
      this.store.dispatch(sendingEnded({ draftId: draft.id, failure }));
      if (failure && !this.isWokenAgain) pauseMs = backOffMs(this.failuresOf(draft), failure.retryAfterMs);
      this.isWokenAgain = false;
    }
    this.client = null;
    if (this.queued().length > 0) this.timer = setTimeout(() => this.wake(), pauseMs ?? CALENDAR_CHECK_MS);
  }

  /** Resolves to the failure to back off from, or null when the draft needs no further try for now. */
  private async send(client: SessionClient, { id: draftId }: Draft): Promise<Failure | null> {
    const { dispatch, getState } = this.store;
    const attempt: Attempt = { draftId, cancel: new AbortController() };
    const { signal } = attempt.cancel;
    const stillQueued = (): Draft | undefined => {
      const draft = getState().drafts.byId[draftId];
      return !signal.aborted && draft?.isQueued ? draft : undefined;
    };
    this.attempt = attempt;
    dispatch(sendingStarted(draftId));
    await dispatch(syncTimeZone());

    const toUpload = stillQueued();
    const uploadFailure = toUpload && (await dispatch(uploadPhotos(client, toUpload, signal)));
    const toPost = stillQueued();
    if (!toPost) return null;
    if (uploadFailure) return dispatch(settleFailure(draftId, uploadFailure));

    const posted = dispatch(postClaim(client, toPost)).then((failure) =>
      failure && client.isCurrent() ? dispatch(settleFailure(draftId, failure)) : null,
    );
    attempt.posted = posted;
    return posted;
  }

  private queued(): Draft[] {
    return Object.values(this.store.getState().drafts.byId).filter((draft) => draft.isQueued);
  }

  private failuresOf(draft: Draft): number {
    return this.store.getState().outbox.setbacks[draft.id]?.count ?? 0;
  }

  /** The oldest among those that have failed least, so that one draft that keeps failing holds up no other. */
  private nextDue(): Draft | undefined {
    if (!this.store.getState().connection.isOnline) return undefined;
    const today = deviceToday();
    return this.queued()
      .filter((draft) => draft.heldOn !== today && !this.recalling.has(draft.id))
      .sort(
        (one, other) => this.failuresOf(one) - this.failuresOf(other) || one.createdAt.localeCompare(other.createdAt),
      )
      .at(0);
  }
}
