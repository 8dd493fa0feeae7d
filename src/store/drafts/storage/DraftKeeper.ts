import { readRecords, updateRecord } from '../../../utils/device/storage/deviceStorage';
import { removePhotos } from '../../../utils/photos/photoFiles';
import type { KeeperService, StoreAccess } from '../../types';
import { DRAFT_FORMAT_VERSION, type Draft } from '../draft';
import { devicePhotoIds } from '../draftPhotos';
import { draftsLoaded, type SaveState, saveStateChanged, selectSaveState } from '../draftsSlice';
import { type DraftChange, holdsEntries, withChanges } from './draftChanges';
import { storedDraftSchema } from './storedDraft';

export const DRAFT_KEY_PREFIX = 'draft:';

// One record per draft, so that two browser tabs never write over each other's.
function keyOf(userId: string, draftId = ''): string {
  return `${DRAFT_KEY_PREFIX}${userId}:${draftId}`;
}

/** The changes that a record lacks, and this tab's copy, which has them. */
type Due = { changes: DraftChange[]; draft: Draft | undefined };

/** Keeps the device's copy of the signed-in account's drafts. Reads and writes happen in the order they were asked. */
export class DraftKeeper implements KeeperService {
  private lastTask: Promise<unknown> = Promise.resolve();
  /** One write takes all of a record's changes, so that fast typing builds no queue before a slow disk. */
  private readonly due = new Map<string, Due>();

  constructor(private readonly store: StoreAccess) {}

  note(change: DraftChange): void {
    const { session, drafts } = this.store.getState();
    if (!session.user) return;
    const key = keyOf(session.user.id, change.draftId);
    const draft = drafts.byId[change.draftId];
    // Opening a correction makes a blank draft, which must not replace another tab's changes to that submission.
    if (!this.due.has(key) && ![change.before, draft].some(holdsEntries)) return;
    const due = this.due.get(key) ?? { changes: [], draft };
    due.changes.push(change);
    due.draft = draft;
    this.due.set(key, due);
    this.save(change.draftId);
  }

  save(draftId: string): Promise<boolean> {
    const state = this.store.getState();
    const userId = state.session.user?.id;
    if (!userId) return Promise.resolve(false);
    const key = keyOf(userId, draftId);

    const report = (saveState: SaveState): void => {
      const now = this.store.getState();
      if (now.session.user?.id !== userId || selectSaveState(now, draftId) === saveState) return;
      this.store.dispatch(saveStateChanged({ draftId, saveState }));
    };
    if (selectSaveState(state, draftId) === 'saved') report('saving');
    return this.inTurn(async () => {
      const isSaved = await this.write(userId, draftId);
      if (!isSaved || !this.due.has(key)) report(isSaved ? 'saved' : 'failed');
      return isSaved;
    });
  }

  async load(): Promise<void> {
    const userId = this.store.getState().session.user?.id;
    if (!userId) return;
    this.resumeUnsaved(userId);
    await this.inTurn(async () => {
      const stored = await readRecords(keyOf(userId), storedDraftSchema).catch(() => null);
      if (!stored) return;
      const held = Object.values(this.store.getState().drafts.byId).filter(holdsEntries);
      const settledIds = [...stored, ...held].map(({ id }) => id).filter((id) => !this.due.has(keyOf(userId, id)));
      this.takeIn(userId, new Map(settledIds.map((id) => [id, stored.find((draft) => draft.id === id)])));
    });
  }

  /** Changes that the device failed to store left memory when their account signed out, and are newer than its copy. */
  private resumeUnsaved(userId: string): void {
    const prefix = keyOf(userId);
    for (const [key, { draft }] of [...this.due]) {
      const draftId = key.slice(prefix.length);
      if (!key.startsWith(prefix) || this.store.getState().drafts.unsaved[draftId]) continue;
      this.takeIn(userId, new Map([[draftId, draft]]));
      this.save(draftId);
    }
  }

  private async write(userId: string, draftId: string): Promise<boolean> {
    const key = keyOf(userId, draftId);
    const due = this.due.get(key);
    if (!due) return true;
    // An item that was carried over to another draft has taken its photos along.
    const others = Object.values(this.store.getState().drafts.byId).filter(({ id }) => id !== draftId);
    let changes: DraftChange[] = [];
    let draft: Draft | undefined;
    try {
      await updateRecord(key, storedDraftSchema, (stored, isUnreadable) => {
        changes = [...due.changes];
        draft = isUnreadable ? due.draft : withChanges(stored ?? undefined, changes);
        return holdsEntries(draft) ? { version: DRAFT_FORMAT_VERSION, draft } : null;
      });
    } catch {
      return false;
    }
    const later = due.changes.slice(changes.length);
    const latest = withChanges(draft, later);
    if (later.length === 0) this.due.delete(key);
    else this.due.set(key, { changes: later, draft: latest });
    this.takeIn(userId, new Map([[draftId, latest]]));

    const kept = [draft, ...others].flatMap((each) => devicePhotoIds(each?.photos));
    const held = new Set(changes.flatMap(({ before }) => devicePhotoIds(before?.photos)));
    await removePhotos([...held].filter((id) => !kept.includes(id)));
    return true;
  }

  /** Puts these in the place of this tab's copies, where they differ. */
  private takeIn(userId: string, draftsById: Map<string, Draft | undefined>): void {
    const { session, drafts: now } = this.store.getState();
    if (session.user?.id !== userId) return;
    const differing = [...draftsById].filter(([id, draft]) => JSON.stringify(draft) !== JSON.stringify(now.byId[id]));
    const drafts = differing.flatMap(([, draft]) => draft ?? []);
    const goneIds = differing.filter(([, draft]) => !draft).map(([id]) => id);
    if (differing.length > 0) this.store.dispatch(draftsLoaded({ drafts, goneIds }));
  }

  private inTurn<Value>(task: () => Promise<Value>): Promise<Value> {
    const result = this.lastTask.then(task);
    this.lastTask = result;
    return result;
  }
}
