import { TEXT_LIMITS } from '@/model/limits';
import type { PickedFile } from '@/services/transfer/types';

import { readCsv, type RateHeader } from './readCsv';
import { readWorkbook } from './readWorkbook';
import { pastLimit, unreadable } from './refusals';
import { FILE_LIMITS, isBlankRow, MEGABYTE, type Sheet } from './sheet';

export interface Spreadsheet {
  /** The file's name without its extension. */
  title: string;
  /** At least one, and none blank. */
  sheets: Sheet[];
}

const ZIP = [0x50, 0x4b, 0x03, 0x04];
/** An .xls file, or any workbook with a password. */
const COMPOUND_FILE = [0xd0, 0xcf, 0x11, 0xe0];

/** Reads an .xlsx workbook or separated text, whatever the file's name says. */
export async function readSheets(
  file: Omit<PickedFile, 'uri'>,
  rate: RateHeader,
): Promise<Spreadsheet> {
  if (file.size > FILE_LIMITS.megabytes * MEGABYTE) throw pastLimit('megabytes');
  const bytes = await file.read(0, file.size);
  const startsWith = (mark: number[]): boolean => mark.every((byte, at) => bytes[at] === byte);
  if (startsWith(COMPOUND_FILE)) throw unreadable('oldOrLocked');

  const title = file.name.replace(/(\S)\.\w+$/, '$1').slice(0, TEXT_LIMITS.name);
  const all = startsWith(ZIP)
    ? await readWorkbook(bytes)
    : [{ name: title, rows: readCsv(bytes, rate) }];
  const sheets = all.filter(({ rows }) => !rows.every(isBlankRow));
  if (sheets.length === 0) throw unreadable('empty');
  return { title, sheets };
}
