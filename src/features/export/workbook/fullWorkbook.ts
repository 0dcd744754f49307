import { MEASURES } from '@/forestry/summary';
import type { Sheet } from '@/workflows/workbook/sheet';

import { captioned, note, present, type Block } from '../content/blocks';
import { checkTable } from '../content/checks';
import { methodBlocks } from '../content/methods';
import {
  caveatBlocks,
  confidenceOf,
  detailFacts,
  remarkBlocks,
  resultBlocks,
  surveyBlocks,
  verdictOf,
} from '../content/overview';
import { photoTable, plotTable, pointTable } from '../content/placeTables';
import { hasProducts, productTotals, unitProductTable } from '../content/products';
import { preSamplingBlocks, statisticsTable } from '../content/sampling';
import type { Source } from '../content/source';
import { speciesTable, standTable } from '../content/standTables';
import { without, type Table } from '../content/table';
import { logTable, taperTable, treeTable } from '../content/treeTables';
import { partsOf, unitRows, unitTable } from '../content/unitTables';
import { linesOf, tableSheet, titleLine } from './cells';

/** A sheet whose rows are not worked out yet, and its rows times its columns. */
export interface PlannedSheet {
  sheet: Sheet;
  cells: number;
}

export const cellCount = ({ count, headings }: Table): number => (count + 1) * headings.length;

const units = (source: Source): Table =>
  unitTable(source, unitRows(source)).only([
    ...(['unit', 'area', 'plots', 'planned', 'sampledArea', 'live', 'dead'] as const),
    ...(['estimated', 'missing', 'meanDbh', 'meanHeight', 'errorPct'] as const),
    ...partsOf(['perHa', 'error', 'total', 'totalError']),
    'deadPerHa',
  ]);

const sampling = (source: Source): Block[] => [
  captioned(
    source.t.report.sections.sampling,
    without(statisticsTable(source, MEASURES), ['mean']),
  ),
  note(source.t.results.errorNote(confidenceOf(source))),
  note(source.t.report.abbreviations),
  ...preSamplingBlocks(source),
];

interface Part {
  build: (source: Source) => Table | Block[];
  /** Whether the project has such a sheet. By default every one does. */
  applies?: (source: Source) => boolean;
}

const isSampled = ({ sampled }: Source): boolean => sampled;
const has =
  (records: 'taperPoints' | 'points' | 'photos') =>
  ({ results }: Source): boolean =>
    results.inventory[records].length > 0;

/** The sheets that follow the summary, in order. */
const PARTS = {
  units: { build: units },
  plots: {
    build: (source) => without(plotTable(source), ['unitKey', 'placeKey']),
    applies: isSampled,
  },
  trees: { build: treeTable },
  species: { build: speciesTable },
  stand: { build: standTable },
  sampling: { build: sampling, applies: isSampled },
  products: { build: unitProductTable, applies: hasProducts },
  taper: { build: taperTable, applies: has('taperPoints') },
  logs: { build: logTable, applies: has('taperPoints') },
  points: { build: pointTable, applies: has('points') },
  photos: { build: photoTable, applies: has('photos') },
  checks: { build: checkTable },
  methods: { build: methodBlocks },
} satisfies Record<string, Part>;

export type SheetKey = keyof typeof PARTS;

export const sheetsFor = (source: Source): SheetKey[] =>
  (Object.entries(PARTS) as [SheetKey, Part][]).flatMap(([key, { applies }]) =>
    applies?.(source) === false ? [] : [key],
  );

function summary(source: Source, remark: string | undefined): Block[] {
  const verdict = verdictOf(source);
  return present<Block>(
    { kind: 'facts', facts: [...detailFacts(source), [source.t.workbook.date, source.date]] },
    ...resultBlocks(source),
    verdict && note(verdict),
    ...caveatBlocks(source),
    remark && note(remark),
    ...surveyBlocks(source),
  );
}

/** The summary and these sheets, as plain values. `remark` is a further line for the summary. */
export function fullWorkbook(
  source: Source,
  keys: readonly SheetKey[],
  remark?: string,
): PlannedSheet[] {
  const { t, format, project } = source;
  const page = (name: string, title: string, blocks: Block[]): PlannedSheet => {
    const lines = [titleLine(title), ...linesOf(blocks, format)];
    return { sheet: { name, lines }, cells: lines.flatMap(({ cells }) => cells).length };
  };
  return [
    page(t.workbook.sheets.summary, project.name, [
      ...summary(source, remark),
      ...(keys.includes('products') ? productTotals(source) : []),
      ...remarkBlocks(source),
    ]),
    ...keys.map((key) => {
      const name = t.workbook.sheets[key];
      const content = PARTS[key].build(source);
      if (Array.isArray(content)) return page(name, name, content);
      return { sheet: tableSheet(name, content, format), cells: cellCount(content) };
    }),
  ];
}
