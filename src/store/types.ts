import type { ThunkAction, ThunkDispatch, TypedStartListening, UnknownAction } from '@reduxjs/toolkit';
import type { DraftKeeper } from './drafts/DraftKeeper';
import type { DraftUploads } from './outbox/DraftUploads';
import type { Outbox } from './outbox/Outbox';
import type { RootState } from './rootReducer';

/** The parts that hold timers and requests under way, which cannot live in Redux state. */
export type Services = { keeper: DraftKeeper; uploads: DraftUploads; outbox: Outbox };

export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppThunk<Value = void> = ThunkAction<Value, RootState, Services, UnknownAction>;
export type StoreAccess = { dispatch: AppDispatch; getState: () => RootState };
export type StartListening = TypedStartListening<RootState, AppDispatch, Services>;
