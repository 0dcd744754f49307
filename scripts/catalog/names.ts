import { greatest, groups, sort, sum } from 'd3-array';

import { NAME_LANGUAGES, type Name, type NameLanguage } from '@/workflows/species/nameIndex';
import { nameKey } from '@/workflows/species/spelling';

import type { CsvRow } from '../readCsv';
import type { Sources } from './sources';
import type { Taxonomy } from './taxonomy';

/** Lists that mix in other languages or have lost their accents. */
const DOUBTFUL_LISTS = ['fia_islands', 'flora_brasil', 'chile_spplist'];

interface Mention {
  text: string;
  weight: number;
}

function mentionsIn({ name = '', source = '', n_agreeing: agreeing = '1' }: CsvRow): Mention[] {
  const weight = DOUBTFUL_LISTS.includes(source) ? 0.5 : Number(agreeing);
  return (source === 'chile_spplist' ? name.replace(/nh/g, 'ñ').replace(/^Nh/, 'Ñ') : name)
    .replace(/\s*\(.*?\)/g, '')
    .split(/[,;/]/)
    .map((text) => text.trim())
    .filter((text) => nameKey(text) !== '')
    .map((text) => ({ text: text.charAt(0).toUpperCase() + text.slice(1), weight }));
}

const accentsIn = (text: string): number => text.normalize('NFD').length - text.length;

/** Each name once, in its fullest spelling: the chosen one, then those that most sources give. */
function commonNames(rows: CsvRow[], chosen: string | undefined): string[] {
  const byKey = groups(rows.flatMap(mentionsIn), ({ text }) => nameKey(text));
  const others = sort(
    byKey.filter(([key]) => key !== nameKey(chosen ?? '')),
    ([, mentions]) => -sum(mentions, ({ weight }) => weight),
  ).map(([, mentions]) => greatest(mentions, ({ text }) => accentsIn(text))!.text);
  if (chosen && others.length === byKey.length)
    throw new Error(`No source gives the name “${chosen}”`);
  return chosen ? [chosen, ...others] : others;
}

/** Every name of an entry, its scientific one first. */
export function names(
  sources: Sources,
  taxonomy: Taxonomy,
  preferred: Map<string, CsvRow[]>,
): (entry: string) => Name[] {
  const ofSpecies = new Set(sources.fia.map((row) => row.common_name));
  const ofGenera = sources.fia
    .filter(({ species }) => species === 'spp.')
    .map(({ scientific, common_name: name }) => ({
      scientific,
      name: name?.replace(' spp.', ''),
      language: 'en',
    }))
    .filter(
      ({ scientific = '', name = '' }) =>
        !nameKey(scientific).startsWith(nameKey(name)) && !ofSpecies.has(name),
    );
  const common = taxonomy.byEntry([...sources.commonNames, ...ofGenera]);
  const fia = taxonomy.byEntry(sources.fia);

  return (entry) => {
    const synonyms = taxonomy.synonyms.get(entry) ?? [];
    const latin = new Set(
      [entry, entry.split(' ')[0], ...synonyms].map((name) => name?.toLowerCase()),
    );
    const named = (kind: Name['kind'], texts: (string | undefined)[]): Name[] =>
      [...new Set(texts)].flatMap((text) => (text ? [{ text, kind }] : []));
    const inLanguage = (language: NameLanguage): Name[] => {
      const chosen = preferred.get(entry)?.[0]?.[language];
      const rows = (common.get(entry) ?? []).filter((row) => row.language === language);
      const vernacular = (name: string): boolean =>
        name === chosen || !latin.has(name.toLowerCase().replace('-', ' '));
      return named(language, commonNames(rows, chosen).filter(vernacular));
    };
    return [
      ...named('scientific', [entry]),
      ...NAME_LANGUAGES.flatMap(inLanguage),
      ...named(
        'synonym',
        synonyms.filter((synonym) => nameKey(synonym) !== nameKey(entry)),
      ),
      ...named(
        'code',
        (fia.get(entry) ?? []).flatMap((row) => [row.plants_symbol, row.spcd]),
      ),
    ];
  };
}
