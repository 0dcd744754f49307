import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type RememberedStore<State> = UseBoundStore<StoreApi<State>> & {
  /** Settles once the saved state has been read, or found unreadable. */
  loaded: Promise<void>;
};

/** Small plain state, kept in AsyncStorage. Change it with `setState`. */
export function rememberedStore<State extends object>(
  name: string,
  initial: State,
): RememberedStore<State> {
  let markLoaded: () => void;
  const loaded = new Promise<void>((resolve) => (markLoaded = resolve));
  const store = create<State>()(
    persist(() => initial, {
      name: `stemtally.${name}`,
      storage: createJSONStorage(() => AsyncStorage),
      onRehydrateStorage: () => () => markLoaded(),
    }),
  );
  return Object.assign(store, { loaded });
}
