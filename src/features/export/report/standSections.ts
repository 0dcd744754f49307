import { sort, sum } from 'd3-array';

import { diameterChart } from '@/core/charts/diameterChart';
import { heightChart } from '@/core/charts/heightChart';
import { rankChart } from '@/core/charts/rankChart';
import { digitsFor, MEASURE_QUANTITY, withUnit, type Basis } from '@/core/i18n/figures';
import { isLatinName, speciesName } from '@/core/i18n/names';
import {
  standByDiameter,
  standBySpeciesAndDiameter,
  type DiameterClass,
  type StandRow,
} from '@/forestry/standTables';
import { MEASURES } from '@/forestry/summary';
import type { Amounts } from '@/forestry/tally';

import { captioned, note, present } from '../content/blocks';
import { nameOf } from '../content/columns';
import type { Source } from '../content/source';
import { classColumn, importanceColumns, standColumns } from '../content/standTables';
import { figure, tableOf, type Column } from '../content/table';
import { chart, CHART_WIDTH, type ReportBlock } from './report';
import { withheldNote } from './resultSections';

const CHARTED_SPECIES = 10;
const SPECIES_ACROSS = 5;
const CHART_SIZE = { width: CHART_WIDTH, height: 280 };

/** A census is sold by the tree, and a species' figures per hectare are too small to read. */
const basisOf = ({ sampled }: Source): Basis => (sampled ? 'perHa' : 'total');

/** A class, or with no limits all of them. */
type ClassRow = StandRow & Partial<DiameterClass>;

/** The summary's figures, as the last row of a table of species or classes. */
function wholeStand({ results }: Source): StandRow {
  const overall = results.overall!;
  const amounts = (basis: Basis): Amounts =>
    Object.fromEntries(
      ([...MEASURES, 'deadTrees'] as const).map((measure) => [
        measure,
        overall[measure]?.[basis] ?? null,
      ]),
    ) as Amounts;
  return {
    stems: overall.liveStems,
    places: overall.plotCount,
    perHa: amounts('perHa'),
    total: amounts('total'),
  };
}

function speciesChart({ t, format, species, results }: Source): ReportBlock | false {
  if (!results.overall?.volume) return false;
  const ranked = sort(species, ({ total }) => -total.volume!).map((row) => ({
    name: speciesName(row.species, t),
    italic: isLatinName(row.species),
    value: format.toDisplay('volumePerArea', row.perHa.volume!),
  }));
  if (ranked.length > CHARTED_SPECIES + 1) {
    const value = sum(ranked.splice(CHARTED_SPECIES), (row) => row.value);
    ranked.push({ name: t.report.otherSpecies, italic: false, value });
  }
  const title = withUnit(t.terms.measures.volume, 'volumePerArea', format);
  return chart(
    t.report.captions.speciesChart,
    rankChart(ranked, { width: CHART_WIDTH, title, as: 'bars' }, format),
  );
}

export function speciesSection(source: Source): ReportBlock[] {
  const { t } = source;
  const basis = basisOf(source);
  const shares = { density: 100, dominance: 100, frequency: 100, importance: 300 };
  const rows = [
    ...sort(source.species, ({ importance }) => -importance),
    { ...wholeStand(source), ...shares, species: null },
  ];
  const table = tableOf(rows, {
    species: [
      t.terms.species,
      ({ species }) => (species ? nameOf(species, source) : t.terms.total),
    ],
    common: rows.some(({ species }) => species?.common) && [
      t.workbook.commonName,
      ({ species }) => species?.common ?? '',
    ],
    ...standColumns(source),
    ...importanceColumns(source),
  }).only([
    ...(['species', 'common', `${basis}.trees`, `${basis}.basalArea`, 'total.volume'] as const),
    ...(['density', 'dominance', 'frequency', 'importance'] as const),
  ]);
  return present<ReportBlock>(
    speciesChart(source),
    captioned(t.report.captions.species, table, true),
    withheldNote(source),
  );
}

/** Diameter classes down the page, and the species with most basal area across it. */
function speciesMatrices(source: Source, classes: readonly ClassRow[]): ReportBlock[] {
  const { t, format, results, classWidthCm } = source;
  const cells = standBySpeciesAndDiameter(results, classWidthCm);
  const leading = source.species.slice(0, SPECIES_ACROSS).map(({ species }) => species);
  const basis = basisOf(source);

  return present<'trees' | 'volume'>('trees', results.overall?.volume && 'volume').map(
    (measure) => {
      const quantity = MEASURE_QUANTITY[measure][basis];
      const digits = digitsFor(quantity, classes.at(-1)![basis][measure]!, format);
      const column = (title: string, own: typeof cells): Column<ClassRow> => [
        title,
        ({ fromCm }) => {
          const inClass = own.filter((cell) => fromCm === undefined || cell.fromCm === fromCm);
          return inClass.length > 0
            ? figure(
                quantity,
                sum(inClass, (cell) => cell[basis][measure]),
                digits,
              )
            : '';
        },
      ];
      const others = cells.filter(({ species }) => !leading.includes(species));
      const columns = present<Column<ClassRow>>(
        classColumn(source),
        ...leading.map((one) =>
          column(
            speciesName(one, t),
            cells.filter(({ species }) => species === one),
          ),
        ),
        others.length > 0 && column(t.report.otherSpecies, others),
        column(t.terms.total, cells),
      );
      const table = tableOf(classes, Object.fromEntries(columns.entries()));
      leading.forEach((one, index) => (table.headings[index + 1]!.italic = isLatinName(one)));
      return captioned(
        t.report.captions.matrix(withUnit(t.terms.measures[measure], quantity, format)),
        table,
        true,
      );
    },
  );
}

function measuredHeightChart(source: Source): ReportBlock | false {
  const { t, project, results } = source;
  const { dbhCm, heightM, measured } = results.stems;
  const trees = source.trees
    .filter((index) => measured[index] === 1)
    .map((index) => ({ dbhCm: dbhCm[index]!, heightM: heightM[index]! }));
  const curve = results.curves.project;
  const heightTitle = project.heightKind === 'total' ? t.terms.height : t.terms.merchHeight;
  const caption = t.report.captions[curve ? 'heightCurve' : 'heightChart'];
  return (
    trees.length > 0 &&
    chart(caption, heightChart({ trees, curve, heightTitle }, CHART_SIZE, source))
  );
}

export function standSection(source: Source): ReportBlock[] {
  const { t, results, classWidthCm, sampled } = source;
  const classes = standByDiameter(results, classWidthCm);
  const rows: ClassRow[] = [...classes, wholeStand(source)];
  const table = tableOf(rows, { class: classColumn(source), ...standColumns(source) }).only([
    'class',
    sampled && 'stems',
    ...(['perHa.trees', 'perHa.basalArea', 'perHa.volume'] as const),
    ...(['total.trees', 'total.basalArea', 'total.volume'] as const),
  ]);
  return present<ReportBlock>(
    chart(t.report.captions.diameterChart, diameterChart(classes, CHART_SIZE, source)),
    captioned(t.report.captions.classes, table, true),
    note(t.report.classNote),
    withheldNote(source),
    ...(source.species.length > 1 ? speciesMatrices(source, rows) : []),
    measuredHeightChart(source),
  );
}
