import { textIn, type Column } from '../tables/Column';
import type { ColumnChooser } from '../tables/ColumnChooser';
import { CONVERSIONS } from '../tables/fileUnits';
import type { Measure } from '../tables/measureReader';
import { TREE_WORDS } from './treeWords';

export interface PlaceLayout {
  unit: Column | undefined;
  plot: Column | undefined;
  /** What plot codes start again within. It becomes part of each code. */
  plotGroup: Column | undefined;
  unitArea: Measure | undefined;
  plotSize: Measure | undefined;
}

function countDistinct({ table }: ColumnChooser, columns: (Column | undefined)[]): number {
  const filled = table.rows.filter((row) => columns.every((one) => !one || textIn(row, one)));
  return new Set(filled.map((row) => columns.map((one) => textIn(row, one)).join('\n'))).size;
}

function layOutPlotSize(chooser: ColumnChooser, inUsUnits: boolean): Measure | undefined {
  const { plotSize, expansion, unitArea } = TREE_WORDS;
  const guess =
    chooser.numeric([...plotSize, ...expansion])[0] ??
    chooser.named(unitArea.slice(1)).find((one) => one.statedUnit === 'm²' && one.quantile(0) > 10);
  const column = chooser.column(chooser.locale.t.importing.roles.plotSize, guess);
  if (!column) return undefined;

  const large = inUsUnits ? 'ac' : 'ha';
  if (column.isNamed(expansion)) {
    const { ha, ac } = CONVERSIONS.plotArea;
    const perArea = { ha: (trees: number) => ha(1 / trees), ac: (trees: number) => ac(1 / trees) };
    return chooser.measure(column, perArea, { guess: large, doubtful: false });
  }
  const small = inUsUnits ? 'ft²' : 'm²';
  return chooser.measure(column, CONVERSIONS.plotArea, {
    guess: column.quantile(0.5) > 2 ? small : large,
    doubtful: inUsUnits && !column.statedUnit,
  });
}

export function layOutPlaces(chooser: ColumnChooser, inUsUnits: boolean): PlaceLayout {
  const { terms, importing: words } = chooser.locale.t;
  const unit = chooser.column(
    words.roles.unit,
    chooser.named(TREE_WORDS.unit).find(({ cells }) => !(cells[0] instanceof Date)),
  );
  const plot = chooser.column(terms.plot, chooser.named(TREE_WORDS.plot)[0]);

  // Taking two plots numbered 1 for the same plot would double its figures.
  const splitting = chooser
    .named(plot ? TREE_WORDS.plotGroup : [])
    .find(
      (one) => countDistinct(chooser, [unit, plot, one]) > countDistinct(chooser, [unit, plot]),
    );
  const plotGroup =
    plot &&
    chooser.column(
      words.roles.plotGroup,
      splitting,
      splitting && words.questions.plotGroup(splitting.name),
    );
  const plotSize = plot && layOutPlotSize(chooser, inUsUnits);

  const likelyArea = chooser
    .named(TREE_WORDS.unitArea)
    .find(
      (one) =>
        one.isNumeric && countDistinct(chooser, [unit, one]) <= countDistinct(chooser, [unit]),
    );
  const isBare = likelyArea?.isNamed(TREE_WORDS.unitArea.slice(1));
  const area = chooser.column(words.roles.unitArea, likelyArea, isBare && words.questions.unitArea);
  const areaUnit = { guess: inUsUnits ? 'ac' : 'ha', doubtful: false } as const;
  const unitArea = area && chooser.measure(area, CONVERSIONS.area, areaUnit);
  return { unit, plot, plotGroup, plotSize, unitArea };
}
