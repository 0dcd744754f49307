import { get, set } from 'idb-keyval';

import type { Vault } from './types';

const KEY = 'stemtally.session';

/** IndexedDB. Unlike localStorage it confirms a write, which a rotating token depends on. */
export const vault: Vault = {
  read: async () => (await get<string>(KEY)) ?? null,
  write: (text) => set(KEY, text),
};
