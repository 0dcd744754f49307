import { readFileSync } from 'node:fs';

import Papa from 'papaparse';

export type CsvRow = Partial<Record<string, string>>;

/** The rows of a tidy UTF-8 CSV file, keyed by its header. */
export const readCsv = (path: string): CsvRow[] =>
  Papa.parse<CsvRow>(readFileSync(path, 'utf8'), { header: true, skipEmptyLines: 'greedy' }).data;
