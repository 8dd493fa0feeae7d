import { readRecords, removeRecord, writeRecord } from '../../utils/device/deviceStorage';
import { type PhotoId, removePhotos } from '../../utils/photos/photoFiles';
import type { KeeperService, StoreAccess } from '../types';
import { DRAFT_FORMAT_VERSION, type Draft, isBlank } from './draft';
import { devicePhotoIds } from './draftPhotos';
import { draftsLoaded, type SaveState, saveStateChanged, selectSaveState } from './draftsSlice';
import { storedDraftSchema } from './storedDraft';

export const DRAFT_KEY_PREFIX = 'draft:';

// One record per draft, so that two browser tabs never write over each other's.
function keyOf(userId: string, draftId = ''): string {
  return `${DRAFT_KEY_PREFIX}${userId}:${draftId}`;
}

/** What a record should hold, and the photos that can go once it does. */
type Change = { draft: Draft | undefined; unusedPhotoIds: PhotoId[] };

/** Keeps the device's copy of the signed-in account's drafts. Reads and writes happen in the order they were asked. */
export class DraftKeeper implements KeeperService {
  private lastTask: Promise<unknown> = Promise.resolve();
  /** Only each record's newest change is written, so that fast typing builds no queue before a slow disk. */
  private readonly due = new Map<string, Change>();

  constructor(private readonly store: StoreAccess) {}

  save(draftId: string, before?: Draft): Promise<boolean> {
    const state = this.store.getState();
    const userId = state.session.user?.id;
    if (!userId) return Promise.resolve(false);
    const key = keyOf(userId, draftId);
    const draft = state.drafts.byId[draftId];
    const held = [...(this.due.get(key)?.unusedPhotoIds ?? []), ...devicePhotoIds(before?.photos)];
    this.due.set(key, { draft, unusedPhotoIds: held.filter((id) => !devicePhotoIds(draft?.photos).includes(id)) });

    const report = (saveState: SaveState): void => {
      const now = this.store.getState();
      if (now.session.user?.id !== userId || selectSaveState(now, draftId) === saveState) return;
      this.store.dispatch(saveStateChanged({ draftId, saveState }));
    };
    if (selectSaveState(state, draftId) === 'saved') report('saving');
    return this.inTurn(async () => {
      const isSaved = await this.write(key);
      if (!isSaved || !this.due.has(key)) report(isSaved ? 'saved' : 'failed');
      return isSaved;
    });
  }

  async load(): Promise<void> {
    const { session } = this.store.getState();
    const userId = session.user?.id;
    if (!userId) return;
    this.resumeUnsaved(userId);
    const before = this.store.getState().drafts;
    const stored = await this.inTurn(() => readRecords(keyOf(userId), storedDraftSchema).catch(() => null));
    const { session: sessionNow, drafts: now } = this.store.getState();
    if (!stored || sessionNow.token !== session.token) return;

    const isSettled = (id: string): boolean => now.byId[id] === before.byId[id] && !now.unsaved[id];
    const drafts = stored.filter(
      (draft) => isSettled(draft.id) && JSON.stringify(draft) !== JSON.stringify(now.byId[draft.id]),
    );
    const goneIds = Object.values(now.byId)
      .filter((draft) => isSettled(draft.id) && !isBlank(draft) && !stored.some(({ id }) => id === draft.id))
      .map(({ id }) => id);
    if (drafts.length + goneIds.length > 0) this.store.dispatch(draftsLoaded({ drafts, goneIds }));
  }

  /** Changes that the device failed to store left memory when their account signed out, and are newer than its copy. */
  private resumeUnsaved(userId: string): void {
    const prefix = keyOf(userId);
    for (const [key, { draft }] of [...this.due]) {
      const draftId = key.slice(prefix.length);
      if (!key.startsWith(prefix) || this.store.getState().drafts.unsaved[draftId]) continue;
      if (draft) this.store.dispatch(draftsLoaded({ drafts: [draft], goneIds: [] }));
      this.save(draftId);
    }
  }

  private async write(key: string): Promise<boolean> {
    const change = this.due.get(key);
    if (!change) return true;
    const { draft, unusedPhotoIds } = change;
    try {
      await (draft && !isBlank(draft) ? writeRecord(key, { version: DRAFT_FORMAT_VERSION, draft }) : removeRecord(key));
    } catch {
      return false;
    }
    if (this.due.get(key) === change) this.due.delete(key);
    await removePhotos(unusedPhotoIds);
    return true;
  }

  private inTurn<Value>(task: () => Promise<Value>): Promise<Value> {
    const result = this.lastTask.then(task);
    this.lastTask = result;
    return result;
  }
}
