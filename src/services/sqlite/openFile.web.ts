import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

const TRIES_KEY = 'stemtally.openTries';
const MOST_TRIES = 6;
const PAUSE_MS = 700;

let failed = false;

const reloadSoon = (): Promise<never> =>
  new Promise(() => setTimeout(() => location.reload(), PAUSE_MS));

/**
 * A page that is reloaded during a long statement holds the file for some seconds more. SQLite's
 * worker does not recover from a failed open, so every further try takes a new page.
 */
export async function openFile(name: string): Promise<SQLiteDatabase> {
  if (failed) return reloadSoon();
  try {
    const database = await openDatabaseAsync(name);
    sessionStorage.removeItem(TRIES_KEY);
    return database;
  } catch (error) {
    failed = true;
    const tries = Number(sessionStorage.getItem(TRIES_KEY)) + 1;
    sessionStorage.setItem(TRIES_KEY, String(tries));
    if (tries < MOST_TRIES && /NoModificationAllowed|InvalidState/.test(String(error))) {
      return reloadSoon();
    }
    throw error;
  }
}
