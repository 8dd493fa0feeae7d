import type { ThunkAction, ThunkDispatch, TypedStartListening, UnknownAction } from '@reduxjs/toolkit';
import type { PhotoId } from '../utils/photos/photoFiles';
import type { Result } from './api/failure';
import type { DraftChange } from './drafts/storage/draftChanges';
import type { RootState } from './rootReducer';

export interface KeeperService {
  /** Stores a change that has just been made in memory. */
  note(change: DraftChange): void;
  /** Resolves to whether the device has the draft's changes. Memory then has those of other tabs too. */
  save(draftId: string): Promise<boolean>;
  /** Takes in the stored drafts, except where this tab holds something newer. */
  load(): Promise<void>;
}

/**
 * `recalled`: the draft can be edited, and corrects whatever the server holds of it. `sent`: it is a submission that
 * can no longer be taken back. `unknown`: the server may have it and cannot be asked now. The outbox
 * will ask when it can, and will not send it.
 */
export type Recall = 'recalled' | 'sent' | 'unknown';
export type RecallPurpose = 'edit' | 'delete';

export interface OutboxService {
  /** Sends whatever is due, cutting short any back-off. */
  wake(): void;
  stop(): void;
  recall(draftId: string, purpose?: RecallPurpose): Promise<Recall>;
  /** The server's key for a photo of a draft, which is uploaded unless it has been. */
  keyFor(draftId: string, photoId: PhotoId): Promise<Result<string>>;
}

/** The parts that hold timers and requests under way, which cannot live in Redux state. */
export type Services = { keeper: KeeperService; outbox: OutboxService };

export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppThunk<Value = void> = ThunkAction<Value, RootState, Services, UnknownAction>;
export type StoreAccess = { dispatch: AppDispatch; getState: () => RootState };
export type StartListening = TypedStartListening<RootState, AppDispatch, Services>;
