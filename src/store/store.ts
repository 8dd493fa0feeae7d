import { configureStore, createListenerMiddleware, type Store, type UnknownAction } from '@reduxjs/toolkit';
import { listenToAccount } from './account/accountListeners';
import { api } from './api/api';
import { listenToDrafts } from './drafts/draftListeners';
import { DraftKeeper } from './drafts/storage/DraftKeeper';
import { Outbox } from './outbox/Outbox';
import { listenToOutbox } from './outbox/outboxListeners';
import { type RootState, rootReducer } from './rootReducer';
import { listenToSession } from './session/sessionListeners';
import type { AppDispatch, Services, StoreAccess } from './types';

type AppStore = StoreAccess & Store<RootState>;

/** The store does nothing until `startApp` is dispatched. */
export function createAppStore(): AppStore {
  const access: StoreAccess = {
    dispatch: ((action: UnknownAction) => store.dispatch(action)) as AppDispatch,
    getState: () => store.getState(),
  };
  const keeper = new DraftKeeper(access);
  const services: Services = { keeper, outbox: new Outbox(access, keeper) };

  const listeners = createListenerMiddleware<RootState, AppDispatch, Services>({ extra: services });
  listenToSession(listeners.startListening);
  listenToAccount(listeners.startListening);
  listenToDrafts(listeners.startListening);
  listenToOutbox(listeners.startListening);

  const store: AppStore = configureStore({
    reducer: rootReducer,
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument: services } })
        .prepend(listeners.middleware)
        .concat(api.middleware),
  });
  return store;
}
