import { lightFormat } from 'date-fns/lightFormat';

import type { OutgoingFile, Outbox } from '@/services/documents/types';

/** In characters, which at four bytes each still leave room for the rest within 255. */
const LONGEST_NAME = 50;
/**
 * Control and direction marks, broken characters, and what file systems or file URLs reserve.
 * Dots go too: a leading one hides a file, and Windows refuses "CON." whatever follows.
 */
const UNSAFE = /[\p{Cc}\p{Cf}\p{Cs}\s.<>:"/\\|?*%#^`[\]{}]+/gu;

/** "Fazenda São João 2026-03-14.xlsx": a name that every system takes. `note` follows the date. */
export function datedFileName(name: string, extension: string, date: Date, note = ''): string {
  const words = name.replace(UNSAFE, ' ').trim();
  const stem = [...words].slice(0, LONGEST_NAME).join('').trim() || 'Stemtally';
  return `${[stem, lightFormat(date, 'yyyy-MM-dd'), note].join(' ').trim()}.${extension}`;
}

/** Writes a file and hands it to the user. If writing fails or is cancelled, nothing is left. */
export async function sendFile(
  outbox: Outbox,
  { name, mimeType }: { name: string; mimeType: string },
  write: (append: OutgoingFile['append']) => Promise<unknown>,
): Promise<void> {
  const file = await outbox.create(name, mimeType);
  try {
    await write(file.append);
  } catch (error) {
    // The first failure is the one to tell the user of.
    await file.discard().catch(() => undefined);
    throw error;
  }
  await file.deliver();
}
