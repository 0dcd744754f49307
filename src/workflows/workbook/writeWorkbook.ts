import { unzipSync, Zip, ZipDeflate } from 'fflate';
import type { WorkSheet } from 'xlsx';

import { dressHeaders } from './dressHeaders';
import { layOutSheet, writable } from './layOutSheet';
import type { Sheet } from './sheet';

/** Lower numbers belong to built-in formats, some of which readers take for dates. */
const FIRST_CUSTOM_FORMAT = 164;
const PACKING_STEP_BYTES = 512 * 1024;

export type WorkbookStep =
  | { stage: 'filling'; sheet: string; fraction: number }
  | { stage: 'writing' | 'packing'; fraction: number };

interface WorkbookOutput {
  title: string;
  /** Takes the file's bytes, piece by piece. */
  append: (bytes: Uint8Array) => Promise<void>;
  /** Awaited between steps, so throwing from it stops the work. */
  onStep?: (step: WorkbookStep) => Promise<void>;
}

async function uncompressedBook(
  sheets: readonly Sheet[],
  { title, onStep }: WorkbookOutput,
): Promise<Uint8Array> {
  // The library is large, and is not loaded at start-up.
  const { utils, write } = await import('xlsx');
  const book = utils.book_new();
  const formats = new Set<string>();
  for (const [index, sheet] of sheets.entries()) {
    await onStep?.({
      stage: 'filling',
      sheet: sheet.name,
      fraction: (0.2 * index) / sheets.length,
    });
    const layout = layOutSheet(sheet);
    layout.formats.forEach((format) => formats.add(format));
    const end = { r: Math.max(0, layout.grid.length - 1), c: layout.widths.length - 1 };
    const ref = `A1:${utils.encode_cell(end)}`;
    const worksheet: WorkSheet = Object.assign(layout.grid, {
      '!ref': ref,
      '!cols': layout.widths.map((wch) => ({ wch })),
      '!autofilter': 'columns' in sheet ? { ref } : undefined,
    });
    utils.book_append_sheet(book, worksheet, sheet.name);
  }

  await onStep?.({ stage: 'writing', fraction: 0.2 });
  const SSF: Record<number, string> = { 0: 'General' };
  [...formats].forEach((format, index) => (SSF[FIRST_CUSTOM_FORMAT + index] = format));
  Object.assign(book, { SSF, Props: { Title: writable(title) } });
  // Where there is no Buffer this type gives a Uint8Array; `array` would go through a string.
  return write(book, { bookType: 'xlsx', type: 'buffer', bookSST: true }) as Uint8Array;
}

/** Writes an .xlsx file. Sheet names are at most 31 characters, without : \ / ? * [ ] or '. */
export async function writeWorkbook(
  sheets: readonly Sheet[],
  output: WorkbookOutput,
): Promise<void> {
  const book = await uncompressedBook(sheets, output);
  const packed: Uint8Array[] = [];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    packed.push(bytes);
  });
  const flush = async (): Promise<void> => {
    for (const bytes of packed.splice(0)) await output.append(bytes);
  };

  let done = 0;
  let reported = -Infinity;
  for (const [path, pieces] of dressHeaders(unzipSync(book), sheets)) {
    const entry = new ZipDeflate(path, { level: 1 });
    zip.add(entry);
    for (const piece of pieces) {
      for (let start = 0; start < piece.length; start += PACKING_STEP_BYTES) {
        if (done - reported >= PACKING_STEP_BYTES) {
          reported = done;
          await flush();
          await output.onStep?.({ stage: 'packing', fraction: 0.45 + (0.5 * done) / book.length });
        }
        const part = piece.subarray(start, start + PACKING_STEP_BYTES);
        entry.push(part);
        done += part.length;
      }
    }
    entry.push(new Uint8Array(0), true);
  }
  zip.end();
  await flush();
}
