import { sum } from 'd3-array';

import type { Sheet } from '@/workflows/workbook/sheet';

import type { Source } from '../content/source';
import { auditWorkbook } from './auditWorkbook';
import { fullWorkbook, sheetsFor, type PlannedSheet, type SheetKey } from './fullWorkbook';

/** The sheets that grow with the number of trees. */
const PER_TREE: SheetKey[] = ['trees', 'taper', 'logs', 'checks'];

export interface WorkbookChoice {
  workbookKind: 'full' | 'audit';
  leftOutSheets: readonly string[];
}

/** A workbook whose size is known before its rows are worked out. It can be written once. */
export interface WorkbookPlan {
  sheets: Sheet[];
  cells: number;
  fileNote?: string;
}

const together = (planned: readonly PlannedSheet[]): WorkbookPlan => ({
  sheets: planned.map(({ sheet }) => sheet),
  cells: sum(planned, ({ cells }) => cells),
});

const chosenSheets = (source: Source, { leftOutSheets }: WorkbookChoice): SheetKey[] =>
  sheetsFor(source).filter((key) => !leftOutSheets.includes(key));

export const planWorkbook = (source: Source, choice: WorkbookChoice): WorkbookPlan =>
  choice.workbookKind === 'audit'
    ? { ...together(auditWorkbook(source)), fileNote: source.t.exporting.fileNotes.audit }
    : together(fullWorkbook(source, chosenSheets(source, choice)));

/** The workbook that goes with the trees as CSV: as much as fits in `mostCells`, if anything does. */
export function planSummary(
  source: Source,
  choice: WorkbookChoice,
  mostCells: number,
): WorkbookPlan | null {
  const { sheets, sheetsLeftOut } = source.t.workbook;
  const chosen = chosenSheets(source, choice);
  for (const dropped of [PER_TREE.slice(0, 1), PER_TREE]) {
    const names = dropped
      .filter((key) => key === 'trees' || chosen.includes(key))
      .map((key) => sheets[key]);
    const kept = chosen.filter((key) => !dropped.includes(key));
    const plan = together(fullWorkbook(source, kept, sheetsLeftOut(names.join(', '))));
    if (plan.cells <= mostCells) return plan;
  }
  return null;
}
