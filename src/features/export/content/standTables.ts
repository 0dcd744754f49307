import { writeClass } from '@/core/i18n/figures';
import { describeOrigin } from '@/core/i18n/origins';
import {
  standBySpeciesAndDiameter,
  type DiameterClass,
  type SpeciesRow,
  type StandRow,
} from '@/forestry/standTables';
import { formFactorFor } from '@/forestry/tree';
import type { Origin, Species } from '@/model/species';

import { amountColumns, COEFFICIENT_DIGITS, nameOf, type MainMeasure } from './columns';
import type { Source } from './source';
import { tableOf, type Column, type Columns, type Table } from './table';

export const standColumns = (
  source: Source,
): Columns<StandRow, 'stems' | `${'perHa' | 'total'}.${MainMeasure}`> => ({
  stems: [source.t.workbook.liveStems, ({ stems }) => stems, 'count'],
  ...amountColumns('perHa', source),
  ...amountColumns('total', source),
});

type Share = 'density' | 'dominance' | 'frequency' | 'importance';

export const importanceColumns = ({ t }: Source): Columns<Pick<SpeciesRow, Share>, Share> => ({
  density: [t.workbook.relativeDensity, ({ density }) => density, 'percent'],
  dominance: [t.workbook.relativeDominance, ({ dominance }) => dominance, 'percent'],
  frequency: [t.workbook.relativeFrequency, ({ frequency }) => frequency, 'percent'],
  importance: [t.workbook.importance, ({ importance }) => importance, 'ratio', 1],
});

/** Each species of live trees, with its figures, its coefficients and where they came from. */
export function speciesTable(source: Source): Table {
  const { project } = source;
  const { terms, workbook } = source.t;
  const ratio = (
    title: string,
    valueOf: (species: Species) => number | null,
  ): Column<SpeciesRow> => [title, ({ species }) => valueOf(species), 'ratio', COEFFICIENT_DIGITS];
  const origin = (
    name: string,
    describe: (species: Species) => string | null,
  ): Column<SpeciesRow> => [workbook.sourceOf(name), ({ species }) => describe(species)];
  // The screens say "Your value", which a client would take to mean theirs.
  const cited = (one: Origin | null): string | null =>
    one && (one.level === 'user' ? workbook.ownValue : describeOrigin(one, source));

  return tableOf(source.species, {
    species: [terms.species, ({ species }) => nameOf(species, source)],
    common: [workbook.commonName, ({ species }) => species.common],
    family: [workbook.family, ({ species }) => species.family],
    code: [workbook.code, ({ species }) => species.code],
    woodDensity: [terms.density, ({ species }) => species.densityTm3, 'density'],
    bef: ratio(workbook.bef, ({ bef }) => bef),
    formFactor: ratio(terms.formFactor, (species) => formFactorFor(project, species).value),
    b1: ratio('B1', ({ taperB1 }) => taperB1),
    b2: ratio('B2', ({ taperB2 }) => taperB2),
    b3: ratio('B3', ({ taperB3 }) => taperB3),
    ...standColumns(source),
    ...importanceColumns(source),
    densityOrigin: origin(terms.density, ({ origins }) => cited(origins.density)),
    befOrigin: origin(workbook.bef, ({ origins }) => cited(origins.bef)),
    formOrigin: origin(terms.formFactor, (species) =>
      formFactorFor(project, species).from === 'project'
        ? terms.projectSetting
        : cited(species.origins.formFactor),
    ),
    taperOrigin: origin('B1–B3', ({ origins }) => cited(origins.taper)),
  });
}

export const classColumn = ({ t, format }: Source): Column<Partial<DiameterClass>> => [
  t.workbook.diameterClass,
  ({ fromCm, toCm }) =>
    fromCm === undefined || toCm === undefined
      ? t.terms.total
      : writeClass({ fromCm, toCm }, format),
  'diameter',
];

/** One row for each species in each diameter class. */
export function standTable(source: Source): Table {
  const { t, results, classWidthCm } = source;
  return tableOf(standBySpeciesAndDiameter(results, classWidthCm), {
    species: [t.terms.species, ({ species }) => nameOf(species, source)],
    class: classColumn(source),
    from: [t.workbook.classFrom, ({ fromCm }) => fromCm, 'diameter'],
    below: [t.workbook.classBelow, ({ toCm }) => toCm, 'diameter'],
    ...standColumns(source),
  });
}
