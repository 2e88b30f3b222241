import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ZodType } from 'zod';
import { create, type StoreApi, type UseBoundStore } from 'zustand';

interface PersistedStore<State> {
  useStore: UseBoundStore<StoreApi<State>>;
  loadState(): Promise<void>;
  /** Applies `changes` at once. If the write fails, reverts them and rejects. */
  updateState(changes: Partial<State>): Promise<void>;
}

/**
 * A zustand store kept in AsyncStorage. Unlike zustand's `persist`, it reports failed reads and writes
 * to the caller. `schema` must parse `{}` to the default state.
 */
export function createPersistedStore<State extends object>(
  storageKey: string,
  schema: ZodType<State>,
): PersistedStore<State> {
  const useStore = create<State>(() => schema.parse({}));

  return {
    useStore,
    async loadState() {
      const storedJson = await AsyncStorage.getItem(storageKey);
      useStore.setState(schema.parse(JSON.parse(storedJson ?? '{}')), true);
    },
    async updateState(changes) {
      const previousState = useStore.getState();
      useStore.setState(changes);
      const changedState = useStore.getState();
      try {
        await AsyncStorage.setItem(storageKey, JSON.stringify(changedState));
      } catch (error) {
        if (useStore.getState() === changedState) useStore.setState(previousState, true);
        throw error;
      }
    },
  };
}
