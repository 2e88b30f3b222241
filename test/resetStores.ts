import type { StoreApi } from 'zustand';

const stores = new Set<StoreApi<object>>();

export function registerStore(store: StoreApi<object>): StoreApi<object> {
  stores.add(store);
  return store;
}

/** Returns every zustand store to its initial state, as a new process would. */
export function resetStores(): void {
  for (const store of stores) store.setState(store.getInitialState(), true);
}
