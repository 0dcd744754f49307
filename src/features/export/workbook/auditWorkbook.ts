import { withUnit } from '@/core/i18n/figures';
import { MEASURES } from '@/forestry/summary';
import { decimalsFormat, type Line, type RichCell } from '@/workflows/workbook/sheet';

import { heading, note, present } from '../content/blocks';
import { estimateTable, measureRows } from '../content/estimateTable';
import { caveatBlocks } from '../content/overview';
import { plotTable } from '../content/placeTables';
import type { Source } from '../content/source';
import { without } from '../content/table';
import { fullTreeTable } from '../content/treeTables';
import { partsOf, unitRows, unitTable } from '../content/unitTables';
import {
  cuttingUnitFormulas,
  plotFormulas,
  settingFormulas,
  stratumFormulas,
  totalFormulas,
  treeFormulas,
  type Audit,
  type Setting,
} from './auditFormulas';
import { BLANK, linesOf, tableLines, titleLine } from './cells';
import { FormulaSheet, type Formulas } from './FormulaSheet';
import { cellCount, type PlannedSheet } from './fullWorkbook';

/** The summary has the project's name, the date and a blank line above its single values. */
const FIRST_SETTING_ROW = 4;

type SettingRow = [
  key: Setting,
  label: string,
  value: RichCell['value'] | undefined,
  digits?: number,
];

function settingRows({ t, format, project, sampled, results: { overall } }: Source): SettingRow[] {
  const error = overall?.trees.error;
  const ofSample: SettingRow[] = [
    ['confidence', withUnit(t.terms.confidence, 'percent', format), 100 * project.confidence],
    ['df', t.workbook.degreesOfFreedom, error?.df],
    ['t', t.workbook.studentT, error?.t, 3],
    ['target', withUnit(t.terms.targetError, 'percent', format), project.targetErrorPct],
    ['met', t.workbook.targetMet, overall?.targetMet],
  ];
  return [
    ['carbonFraction', t.terms.carbonFraction, project.carbonFraction],
    [
      'area',
      withUnit(t.report.coveredArea, 'area', format),
      overall && format.toDisplay('area', overall.areaHa),
      2,
    ],
    ...(sampled ? ofSample : []),
  ];
}

function layOut(source: Source, settings: readonly SettingRow[]): Audit {
  const { sheets } = source.t.workbook;
  const { overall } = source.results;
  const trees = without(fullTreeTable(source), [
    'plotSize',
    'girth',
    'expansion',
    'lat',
    'lon',
    'accuracy',
    'notes',
  ]);
  const plots = without(
    plotTable(
      source,
      source.plots.filter(({ perHa }) => perHa),
    ),
    ['pilot', 'shape', 'slope', 'lat', 'lon', 'accuracy', 'date', 'dead', 'estimated'],
  );
  const units = unitTable(source, unitRows(source)).only([
    ...(['unit', 'area', 'plots', 'sampledArea', 'live', 'missing', 't'] as const),
    ...partsOf(['perHa', 'sd', 'se', 'error', 'total', 'totalError']),
    'unitKey',
  ]);
  const totals = estimateTable(source, overall ? measureRows(overall, MEASURES, source) : []).only([
    'name',
    'perHa',
    'se',
    'error',
    'total',
    'totalError',
    'errorPct',
  ]);
  return {
    source,
    trees: new FormulaSheet(sheets.trees, trees),
    plots: new FormulaSheet(sheets.plots, plots),
    units: new FormulaSheet(sheets.units, units),
    totals: new FormulaSheet(sheets.summary, totals, FIRST_SETTING_ROW + settings.length + 2),
    setting: (key) =>
      `'${sheets.summary}'!$B$${FIRST_SETTING_ROW + settings.findIndex((row) => row[0] === key)}`,
  };
}

function summaryLines(audit: Audit, settings: readonly SettingRow[]): Line[] {
  const { source, totals } = audit;
  const { t, format } = source;
  const formulas = source.results.overall ? settingFormulas(audit, MEASURES.indexOf('volume')) : {};
  const notes = [
    heading(t.exporting.kinds.audit),
    ...Object.values(t.workbook.auditNotes).map(note),
  ];
  return [
    titleLine(source.project.name),
    { cells: [t.workbook.date, source.date] },
    BLANK,
    ...settings.map(([key, label, value = null, digits]) => ({
      cells: [
        label,
        { value, formula: formulas[key], format: digits ? decimalsFormat(digits) : undefined },
      ],
    })),
    BLANK,
    ...tableLines(totals.withFormulas((row) => totalFormulas(audit, MEASURES[row]!), format)),
    ...linesOf([...caveatBlocks(source), ...notes], format),
  ];
}

/** Summary, Units, Plots and Trees as formulas, with the engine's figures as their cached values. */
export function auditWorkbook(source: Source): PlannedSheet[] {
  const { format, results, sampled } = source;
  const settings = settingRows(source);
  const audit = layOut(source, settings);
  const planned = <Key extends string>(
    sheet: FormulaSheet<Key>,
    formulas: Formulas<Key>,
    hasFigures: (row: number) => unknown = () => true,
  ): PlannedSheet => ({
    sheet: sheet.withFormulas((row) => (hasFigures(row) ? formulas : {}), format),
    cells: cellCount(sheet.table),
  });
  const unitFormulas = sampled ? stratumFormulas(audit) : cuttingUnitFormulas(audit);
  return present<PlannedSheet>(
    {
      sheet: { name: audit.totals.name, lines: summaryLines(audit, settings) },
      cells: cellCount(audit.totals.table),
    },
    planned(audit.units, unitFormulas, (row) => results.units[row]!.summary),
    sampled && planned(audit.plots, plotFormulas(audit)),
    planned(audit.trees, treeFormulas(audit)),
  );
}
