import { createContext, useContext } from 'react';
import { createStore, useStore } from 'zustand';

export const StoreRegistryContext = createContext(null);

/**
 * Holds one running app's stores. A store is created on first use, so a table is read only when a screen
 * needs it. `dependencies` is `{ services, database, preferences, restartApp }`.
 */
export function createStoreRegistry(dependencies) {
  const stores = new Map();

  function getStore(createState) {
    if (!stores.has(createState)) {
      stores.set(
        createState,
        createStore((set, get) => createState(set, get, dependencies)),
      );
    }
    return stores.get(createState);
  }

  return { getStore };
}

/** Returns a hook `useXStore(selector)` for the store that `createState(set, get, dependencies)` defines. */
export function defineStore(createState) {
  return function useDefinedStore(selector) {
    return useStore(useContext(StoreRegistryContext).getStore(createState), selector);
  };
}
