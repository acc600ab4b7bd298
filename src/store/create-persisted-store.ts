import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type Mutate, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

type PersistedStore<State> = UseBoundStore<Mutate<StoreApi<State>, [['zustand/persist', unknown]]>>;

const stores: Pick<PersistedStore<unknown>['persist'], 'rehydrate'>[] = [];

export function createPersistedStore<State>(name: string, initial: State): PersistedStore<State> {
  const store = create<State>()(
    persist(() => initial, {
      name,
      version: 1,
      skipHydration: true,
      storage: createJSONStorage<unknown>(() => AsyncStorage),
    }),
  );
  stores.push(store.persist);
  return store;
}

/** Reads every such store from the device. The app shows nothing until this is done. */
export async function restoreStores(): Promise<void> {
  await Promise.all(stores.map(async (store) => store.rehydrate()));
}
