import type { PickedFile } from '@/services/transfer/types';

import type { Spreadsheet } from './files/readSheets';
import { rateHeader, type ListKind } from './tables/findHeader';

/** Reads a file that should hold this kind of list. The file readers load only now. */
export async function openSpreadsheet(
  file: Omit<PickedFile, 'uri'>,
  kind: ListKind,
): Promise<Spreadsheet> {
  const { readSheets } = await import('./files/readSheets');
  return readSheets(file, (row) => rateHeader(row, kind));
}
