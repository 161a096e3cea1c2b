import {
  configureStore,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Services } from '@/services/services';
import { api } from './api';
import { locationApi } from './endpoints/location';
import { listeners } from './listeners';
import { EntryStorage } from './persistence/entry-storage';
import { loadPersistedState, saveState } from './persistence/persisted-state';
import { rootReducer, type RootState } from './root-reducer';
import type { ThunkDependencies } from './thunk-dependencies';

export type AppDispatch = ThunkDispatch<RootState, ThunkDependencies, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

async function createAppStore(services: Services): Promise<AppStore> {
  const entryStorage = new EntryStorage(services.secureStorage);
  const store = configureStore({
    reducer: rootReducer,
    preloadedState: await loadPersistedState(entryStorage),
    middleware: (getDefaultMiddleware) =>
      // The two checks walk the whole state on every action, which is slow with a map's stations.
      getDefaultMiddleware({
        thunk: { extraArgument: { services, entryStorage } },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(api.middleware, locationApi.middleware),
  });
  store.subscribe(() => void store.dispatch(saveState()));
  return store;
}

const appStores = new WeakMap<Services, Promise<AppStore>>();

/** The screens and the background tasks of one process share a store, so it has one writer. */
export function getAppStore(services: Services): Promise<AppStore> {
  const appStore = appStores.get(services) ?? createAppStore(services);
  appStores.set(services, appStore);
  return appStore;
}
