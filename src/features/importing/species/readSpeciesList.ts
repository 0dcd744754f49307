import type { Locale } from '@/core/i18n/locale';
import type { Reading } from '@/core/numbers/readNumber';
import { withValues, type SpeciesValues } from '@/model/coefficients';
import { TEXT_LIMITS } from '@/model/limits';
import type { Species } from '@/model/species';
import type { Catalog } from '@/workflows/species/Catalog';
import { speciesLookUp } from '@/workflows/species/lookUp';
import { newOwnSpecies } from '@/workflows/species/newSpecies';
import { taperProblem, VALUE_RULES } from '@/workflows/species/speciesRules';
import { nameKey } from '@/workflows/species/spelling';

import type { Row } from '../files/sheet';
import { inAnyLanguage } from '../tables/headers';
import { labelIn, textIn } from '../tables/Column';
import { eachListRow, spillsOver, type Remark } from '../tables/listRows';
import { measureReader } from '../tables/measureReader';
import { speciesIn } from '../tables/speciesColumns';
import type { SpeciesLayout } from './speciesLayout';

export interface SpeciesList {
  added: Species[];
  /** Own species of the same name, with the list's values. */
  updated: Species[];
  unchanged: Species[];
  refused: Remark[];
  passed: Remark[];
}

interface KnownSpecies {
  catalog: Catalog;
  own: readonly Species[];
  newId: () => string;
}

const NAMES = ['scientific', 'common', 'family', 'code'] as const;
const VALUES = Object.keys(VALUE_RULES) as (keyof SpeciesValues)[];
/** Written for a value that a species is to go without, since a blank cell changes nothing. */
const GOES_WITHOUT = inAnyLanguage(({ importing }) => nameKey(importing.notSet));
/** A density that has been to other units and back differs by about this much. */
const ROUNDING = 1e-12;

/** "Pinus radiata D. Don", but not a variety, a cultivar, a cross or a numbered clone. */
const WITH_AUTHOR =
  /^(\p{Lu}\p{Ll}+ (?:[x×] ?)?[\p{Ll}-]{3,}) (?!.*(?:\b(?:var|subsp|ssp|cv|[Cc]lone?|x)\b|[\d×'‘"“]))(?:\(.+\).+|\p{Lu}.*\..*|\p{Lu}\p{Ll}+(?: (?:ex|&) .+)?)$/u;

function valueReader(
  layout: SpeciesLayout,
  locale: Locale,
): (row: Row, before: Species) => Reading<Partial<SpeciesValues>> {
  const readers = VALUES.flatMap((key) => {
    const measure = layout.values[key];
    return measure
      ? { key, ...measure, read: measureReader(measure, VALUE_RULES[key], locale) }
      : [];
  });
  return (row, before) => {
    const values: Partial<Record<keyof SpeciesValues, number | null>> = {};
    for (const { key, column, read } of readers) {
      const { value, error } = read(row[column.index]);
      const isUnset =
        error &&
        'optional' in VALUE_RULES[key] &&
        GOES_WITHOUT.includes(nameKey(textIn(row, column)));
      if (isUnset) values[key] = null;
      else if (error !== undefined) return { error };
      else if (value !== null && !(Math.abs(value - (before[key] ?? NaN)) < ROUNDING))
        values[key] = value;
    }
    return { value: values as Partial<SpeciesValues> };
  };
}

/** What a list would make of the user's own species. New ones start from the catalog's values. */
export function readSpeciesList(
  layout: SpeciesLayout,
  { catalog, own, newId }: KnownSpecies,
  locale: Locale,
): SpeciesList {
  const words = locale.t.importing.remarks;
  const { species: nameColumn, genus, commonName, speciesCode } = layout.names;
  const lookUp = speciesLookUp(catalog, [], locale.language);
  const readValues = valueReader(layout, locale);
  const ownByName = new Map(own.map((species) => [nameKey(species.scientific), species]));
  const rowNaming = new Map<string, number>();

  function fresh(name: string, isScientific: boolean): Species {
    const { species, by } = lookUp(name);
    const isKnown = isScientific && species && (by === 'scientific' || by === 'synonym');
    if (isKnown)
      return { ...species, id: newId(), kind: 'own', scientific: name, common: '', code: '' };
    return newOwnSpecies(isScientific ? catalog : null, newId(), name);
  }

  function speciesOf(row: Row, number: number): Reading<Species> {
    if (spillsOver(row, layout.table)) return { error: words.spillsOver };
    const scientific = speciesIn(row, layout.names);
    const written = scientific || textIn(row, commonName);
    const name = ownByName.has(nameKey(written))
      ? written
      : scientific.replace(WITH_AUTHOR, '$1') || written;
    const key = nameKey(name);
    if (key === '') return { error: words.noValue((nameColumn ?? genus ?? commonName)!.name) };
    if (rowNaming.has(key)) return { error: words.sameSpecies(rowNaming.get(key)!) };

    const before = ownByName.get(key) ?? fresh(name, scientific !== '');
    const { value: values, error } = readValues(row, before);
    if (!values) return { error };
    const species = {
      ...withValues(before, values, 'user'),
      common: textIn(row, commonName) || before.common,
      family: textIn(row, layout.family) || before.family,
      code: labelIn(row, speciesCode) || before.code,
    };
    const tooLong = NAMES.some((field) => species[field].length > TEXT_LIMITS.name);
    const isNewTaper = species.origins.taper !== before.origins.taper;
    const problem = tooLong
      ? words.nameTooLong(TEXT_LIMITS.name)
      : isNewTaper && taperProblem(species, locale);
    if (problem) return { error: problem };
    rowNaming.set(key, number);
    return { value: species };
  }

  const list: SpeciesList = { added: [], updated: [], unchanged: [], refused: [], passed: [] };
  const signs = { telling: [nameColumn], footnote: /^[`#*(]|:/ };
  list.passed = eachListRow(layout.table, signs, locale, (row, number) => {
    const { value: species, error } = speciesOf(row, number);
    if (!species) return void list.refused.push({ row: number, text: error });
    const before = ownByName.get(nameKey(species.scientific));
    const isSame = [...NAMES, ...VALUES].every((field) => species[field] === before?.[field]);
    list[before ? (isSame ? 'unchanged' : 'updated') : 'added'].push(species);
  });
  return list;
}
