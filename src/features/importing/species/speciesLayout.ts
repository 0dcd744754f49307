import type { Locale } from '@/core/i18n/locale';
import type { SpeciesValues } from '@/model/coefficients';
import { LIMITS, within } from '@/model/limits';

import type { Sheet } from '../files/sheet';
import type { Table } from '../tables/chooseTable';
import type { Column } from '../tables/Column';
import { interpret, type ColumnChooser } from '../tables/ColumnChooser';
import { CONVERSIONS } from '../tables/fileUnits';
import type { ListKind } from '../tables/findHeader';
import { named, type Vocabulary } from '../tables/headers';
import type { Answers, Interpretation } from '../tables/Interview';
import type { Measure } from '../tables/measureReader';
import { layOutNames, NAME_WORDS, type NameLayout } from '../tables/speciesColumns';

const DENSITY = '(?:density|densidade?|dens)';
const taper = (number: number): RegExp[] => [
  named(`(?:(?:taper|kozak|ahusamiento|afilamento) )?b ${number}`),
];

const SPECIES_WORDS = {
  ...NAME_WORDS,
  speciesCode: [...NAME_WORDS.speciesCode, named('code|cod|codigo|clave|sigla|abbr\\w*|abrev\\w*')],
  family: [named('family(?: name)?|familia(?: botanica)?')],
  densityTm3: [
    named(`(?:basic )?(?:wood )?${DENSITY}(?: basica)?(?: (?:madera|madeira))?`, 'wd|wsg|wsd|db'),
    named('(?:basic |wood )?specific gravity|sg'),
    // Green and air-dry densities are far higher than the basic one, so these are asked about.
    new RegExp(`\\b${DENSITY}\\b|peso especifico`),
  ],
  bef: [named('bef|feb|(?:biomass )?expansion factor|fac?tor expans(?:ion|ao)(?: biomass?a)?')],
  formFactor: [named('form factor|fac?tor forma|ff|(?:coeficiente|factor) (?:morfico|forma)')],
  taperB1: taper(1),
  taperB2: taper(2),
  taperB3: taper(3),
} satisfies Vocabulary<string>;

export const SPECIES_LIST: ListKind = {
  vocabulary: SPECIES_WORDS,
  essential: ['species', 'commonName'],
  sheetName: ({ importing }) => importing.species,
};

export interface SpeciesLayout {
  table: Table;
  names: NameLayout;
  family: Column | undefined;
  values: Record<keyof SpeciesValues, Measure | undefined>;
}

/** No wood is as dense in one of these units as another is in the next, so the figures tell which. */
function layOutDensity(chooser: ColumnChooser): Measure | undefined {
  const { terms, importing: words } = chooser.locale.t;
  const [likeliest] = chooser.named(SPECIES_WORDS.densityTm3);
  const isUnsure = likeliest && !likeliest.isNamed(SPECIES_WORDS.densityTm3.slice(0, -1));
  const column = chooser.column(terms.density, likeliest, isUnsure && words.questions.density);
  if (!column) return undefined;
  const fitting = (['t/m³', 'g/cm³', 'lb/ft³', 'kg/m³'] as const).filter((unit) =>
    within(CONVERSIONS.density[unit](column.quantile(0.5)), LIMITS.densityTm3),
  );
  const { statedUnit } = column;
  return chooser.measure(column, CONVERSIONS.density, {
    guess: fitting[0] ?? 't/m³',
    doubtful: statedUnit ? !fitting.some((unit) => unit === statedUnit) : fitting[0] === 'lb/ft³',
  });
}

export function interpretSpeciesList(
  sheets: readonly Sheet[],
  answers: Answers,
  locale: Locale,
): Interpretation<SpeciesLayout> {
  const { terms, importing: words } = locale.t;
  return interpret(sheets, SPECIES_LIST, { answers, locale }, (chooser) => {
    const names = layOutNames(chooser, SPECIES_WORDS);
    if (!names.species && !names.genus && !names.commonName) return words.needsName;
    const ratio = (role: keyof SpeciesValues, label: string): Measure | undefined => {
      const column = chooser.column(label, chooser.named(SPECIES_WORDS[role])[0]);
      return column && { column };
    };
    return {
      table: chooser.table,
      names,
      family: chooser.column(words.roles.family, chooser.named(SPECIES_WORDS.family)[0]),
      values: {
        densityTm3: layOutDensity(chooser),
        bef: ratio('bef', terms.bef),
        formFactor: ratio('formFactor', terms.formFactor),
        taperB1: ratio('taperB1', 'B1'),
        taperB2: ratio('taperB2', 'B2'),
        taperB3: ratio('taperB3', 'B3'),
      },
    };
  });
}
