import { readRecords, removeRecord, writeRecord } from '../../utils/device/deviceStorage';
import { type PhotoId, removePhotos } from '../../utils/photos/photoFiles';
import type { StoreAccess } from '../types';
import { DRAFT_FORMAT_VERSION, type Draft, draftPhotos, isBlank, storedDraftSchema } from './draft';
import { draftsLoaded, saveEnded } from './draftsSlice';

export const DRAFT_KEY_PREFIX = 'draft:';

// One record per draft, so that two browser tabs never write over each other's.
function keyOf(userId: string, draftId = ''): string {
  return `${DRAFT_KEY_PREFIX}${userId}:${draftId}`;
}

function photoIdsOf(draft: Draft | undefined): PhotoId[] {
  return draft ? draftPhotos(draft).map(({ photoId }) => photoId) : [];
}

/** Keeps the device's copy of the signed-in account's drafts. Reads and writes happen in the order they were asked. */
export class DraftKeeper {
  private lastTask: Promise<unknown> = Promise.resolve();
  /** Photos that a draft has let go of, which stay until its stored record has let go too. */
  private readonly droppedPhotos = new Map<string, PhotoId[]>();

  constructor(private readonly store: StoreAccess) {}

  /** Stores the draft as it is now, or its absence. Resolves to whether that worked. */
  save(draftId: string, before?: Draft): Promise<boolean> {
    const { session, drafts } = this.store.getState();
    const userId = session.user?.id;
    if (!userId) return Promise.resolve(false);
    const draft = drafts.byId[draftId];
    const kept = photoIdsOf(draft);
    const dropped = photoIdsOf(before).filter((photoId) => !kept.includes(photoId));

    return this.inTurn(async () => {
      const isSaved = await this.write(keyOf(userId, draftId), draft, dropped);
      const now = this.store.getState();
      if (now.session.user?.id === userId && now.drafts.unsavedIds.includes(draftId) === isSaved) {
        this.store.dispatch(saveEnded({ draftId, isSaved }));
      }
      return isSaved;
    });
  }

  /** Takes in the stored drafts, except where this tab holds something newer. */
  async load(): Promise<void> {
    const { session, drafts: before } = this.store.getState();
    const userId = session.user?.id;
    if (!userId) return;
    const stored = await this.inTurn(() => readRecords(keyOf(userId), storedDraftSchema).catch(() => null));
    const { session: sessionNow, drafts: now } = this.store.getState();
    if (!stored || sessionNow.token !== session.token) return;

    const isSettled = (id: string): boolean => now.byId[id] === before.byId[id] && !now.unsavedIds.includes(id);
    const drafts = stored.filter(
      (draft) => isSettled(draft.id) && JSON.stringify(draft) !== JSON.stringify(now.byId[draft.id]),
    );
    const goneIds = Object.values(now.byId)
      .filter((draft) => isSettled(draft.id) && !isBlank(draft) && !stored.some(({ id }) => id === draft.id))
      .map(({ id }) => id);
    if (drafts.length + goneIds.length > 0) this.store.dispatch(draftsLoaded({ drafts, goneIds }));
  }

  private async write(key: string, draft: Draft | undefined, dropped: PhotoId[]): Promise<boolean> {
    const unused = [...(this.droppedPhotos.get(key) ?? []), ...dropped];
    try {
      await (draft && !isBlank(draft) ? writeRecord(key, { version: DRAFT_FORMAT_VERSION, draft }) : removeRecord(key));
    } catch {
      this.droppedPhotos.set(key, unused);
      return false;
    }
    this.droppedPhotos.delete(key);
    await removePhotos(unused);
    return true;
  }

  private inTurn<Value>(task: () => Promise<Value>): Promise<Value> {
    const result = this.lastTask.then(task);
    this.lastTask = result;
    return result;
  }
}
