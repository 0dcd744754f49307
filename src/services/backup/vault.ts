import * as SecureStore from 'expo-secure-store';

import type { Vault } from './types';

const KEY = 'stemtally.session';
// Readable while a backup runs on with the screen locked, and never copied to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const vault: Vault = {
  read: () => SecureStore.getItemAsync(KEY, OPTIONS),
  write: (text) => SecureStore.setItemAsync(KEY, text, OPTIONS),
};
