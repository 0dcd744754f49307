import { unzipSync } from 'fflate';
import type { Sheet as Worksheet } from 'hucre';
import { readXlsx } from 'hucre/xlsx';

import { Refusal } from '@/core/Refusal';

import { pastLimit, unreadable } from './refusals';
import { FILE_LIMITS, HEAD_ROWS, isBlankRow, MEGABYTE, type Sheet } from './sheet';

function unpackedBytes(zip: Uint8Array): number {
  let total = 0;
  unzipSync(zip, {
    filter({ originalSize }) {
      total += originalSize;
      return false;
    },
  });
  return total;
}

/** A plot's code merged down beside its trees belongs to each of their rows. */
function withMergesFilled({ name, rows, merges = [] }: Worksheet): Sheet {
  const filled = new Set(merges.length > 0 ? rows.filter((row) => !isBlankRow(row)) : []);
  for (const { startRow, endRow, startCol } of merges) {
    const value = rows[startRow]?.[startCol] ?? null;
    for (const row of rows.slice(startRow, endRow + 1)) if (filled.has(row)) row[startCol] = value;
  }
  return { name, rows };
}

/** The sheets that Excel shows, with each formula's last value. */
export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    if (unpackedBytes(bytes) > FILE_LIMITS.unpackedMegabytes * MEGABYTE) {
      throw pastLimit('unpackedMegabytes');
    }
    const { sheets } = await readXlsx(bytes, {
      sheets: ({ hidden, veryHidden }) => !hidden && !veryHidden,
      // Enough to tell that a sheet is too long.
      maxRows: FILE_LIMITS.rows + 2 * HEAD_ROWS,
    });
    return sheets.map(withMergesFilled);
  } catch (error) {
    throw error instanceof Refusal ? error : unreadable('damaged');
  }
}
