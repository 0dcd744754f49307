import { strToU8 } from 'fflate';
import Papa from 'papaparse';

import type { Outbox } from '@/services/documents/types';
import { datedFileName, sendFile } from '@/workflows/outgoingFiles';
import type { ReportStep } from '@/workflows/useTask';
import type { Cell } from '@/workflows/workbook/sheet';

import type { Source } from '../content/source';
import { treeTable } from '../content/treeTables';
import { cellsOf, headerOf } from './cells';

const ROWS_PER_PIECE = 2000;
/** Text that a spreadsheet would run as a formula gets an apostrophe. A negative number is none. */
const RUNNABLE = /^(?!-\d+([.,]\d+)?(e-\d+)?$)[=+\-@\t\r]/;

/** Streams the Trees sheet as a CSV file that the reader's Excel opens with a double click. */
export function sendTreesCsv(source: Source, outbox: Outbox, report: ReportStep): Promise<void> {
  const { t, format, project, date } = source;
  const table = treeTable(source);
  const delimiter = format.decimalMark === ',' ? ';' : ',';
  const local = (cell: Cell): Cell =>
    typeof cell === 'number' ? String(cell).replace('.', format.decimalMark) : cell;
  const name = datedFileName(project.name, 'csv', date, t.exporting.fileNotes.trees);

  return sendFile(outbox, { name, mimeType: 'text/csv' }, async (append) => {
    const rows: Cell[][] = [table.headings.map((heading) => headerOf(heading, format))];
    let written = 0;
    const flush = async (): Promise<void> => {
      await report({ label: t.exporting.steps.trees, fraction: written / (table.count + 1) });
      written += rows.length;
      const text = Papa.unparse(rows.splice(0), { delimiter, escapeFormulae: RUNNABLE });
      await append(strToU8(`${text}\r\n`));
    };
    await append(strToU8(Papa.BYTE_ORDER_MARK));
    for (const cells of cellsOf(table, format)) {
      if (rows.length === ROWS_PER_PIECE) await flush();
      rows.push(cells.map(local));
    }
    await flush();
  });
}
