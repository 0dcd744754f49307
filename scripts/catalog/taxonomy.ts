import { group, sort } from 'd3-array';

import { nameKey, NO_EPITHET } from '@/workflows/species/spelling';

import type { CsvRow } from '../readCsv';
import type { Sources } from './sources';

const BINOMIAL = /^([A-Z][a-z-]+)(?: ([x×] |×)?([a-z][a-z-]+)(?: [x×] ([a-z-]+))?)?/;
/** What the sources write where they do not know the genus. */
const NO_GENUS = ['Tree', 'Family', 'Unknown', 'Unidentified'];

/** A source's name as the catalog spells it: a species or "Genus sp.", without author or variety. */
function tidyName(written = ''): string | null {
  const plain = written.normalize('NFD').replace(/\p{M}/gu, '');
  const [, genus, hybrid, epithet = 'sp', otherParent] = BINOMIAL.exec(plain) ?? [];
  if (!genus || NO_GENUS.includes(genus)) return null;
  if (NO_EPITHET.test(epithet)) return `${genus} sp.`;
  return [genus, hybrid && '×', epithet, otherParent && `× ${otherParent}`]
    .filter(Boolean)
    .join(' ');
}

export const genusEntry = (name: string): string => `${name.split(' ')[0]} sp.`;
export const isGenus = (name: string): boolean => name.endsWith(' sp.');

/** An epithet without its ending and vowels, which vary with the genus and the speller. */
const epithetStem = (name: string): string =>
  nameKey(name)
    .replace(/^\S+ /, '')
    .replace(/(us|um|is|os)$|[aeiouy]/g, '');

/** A cross's trade name ("Eucalyptus urograndis") and its parents swapped, as synonym rows. */
function namesOfCross({ scientific = '', note = '' }: CsvRow): CsvRow[] {
  const tradeName = /named (.+) in the article/.exec(note)?.[1];
  const names = tradeName ? [tradeName, scientific.replace(/(\S+) × (\S+)/, '$2 × $1')] : [];
  return names.map((synonym) => ({ synonym, scientific, ambiguous: 'no' }));
}

/** Which species there are, and which of them each source's name means. */
export class Taxonomy {
  /** Species and "Genus sp." entries, by `nameKey`. */
  private readonly entries = new Map<string, string>();
  private readonly acceptedKeys = new Map<string, string>();
  /** Other names that lead to an entry, varieties among them. */
  readonly synonyms: Map<string, string[]>;

  constructor(sources: Sources) {
    const current = [
      sources.fia,
      sources.densityV2,
      sources.brazil,
      sources.peru,
      sources.tallo,
    ].flat();
    const inUse = new Set(current.map(({ scientific }) => nameKey(tidyName(scientific) ?? '')));
    // The flora also lists later homonyms as synonyms: its "Pinus resinosa" is not red pine. So a
    // name that another current list uses is merged only where the epithet shows it to be the same.
    const merged = [...sources.synonyms, ...sources.publishedForms.flatMap(namesOfCross)].filter(
      ({ ambiguous, synonym = '', scientific = '' }) =>
        ambiguous === 'no' &&
        (!inUse.has(nameKey(synonym)) ||
          epithetStem(synonym) === epithetStem(tidyName(scientific) ?? '')),
    );
    for (const { synonym = '', scientific } of merged) {
      const accepted = nameKey(tidyName(scientific) ?? synonym);
      if (accepted !== nameKey(synonym)) this.acceptedKeys.set(nameKey(synonym), accepted);
    }

    const listed = [...current, ...sources.densityV1, ...sources.publishedForms, ...merged];
    for (const name of listed.flatMap(({ scientific }) => tidyName(scientific) ?? [])) {
      if (!this.acceptedKeys.has(nameKey(name)) && !this.entries.has(nameKey(name))) {
        this.entries.set(nameKey(name), name);
      }
      this.entries.set(nameKey(genusEntry(name)), genusEntry(name));
    }

    const varieties = current.filter(({ scientific = '' }) =>
      / (\S+) (var|subsp)\. (?!\1$)/.test(scientific),
    );
    const otherNames = [...merged.map(({ synonym }) => ({ scientific: synonym })), ...varieties];
    this.synonyms = new Map(
      [...this.byEntry(otherNames)].map(([entry, rows]) => [
        entry,
        rows.map((row) => row.scientific!),
      ]),
    );
  }

  get names(): string[] {
    return [...this.entries.values()];
  }

  entryFor(written: string | undefined): string | undefined {
    const key = nameKey(tidyName(written) ?? '');
    return this.entries.get(this.acceptedKeys.get(key) ?? key);
  }

  /** A source's rows under the entry that each is about, those under its accepted name first. */
  byEntry(rows: readonly CsvRow[]): Map<string, CsvRow[]> {
    const grouped = new Map<string, CsvRow[]>();
    for (const [entry, own] of group(rows, (row) => this.entryFor(row.scientific || row.genus))) {
      if (entry)
        grouped.set(
          entry,
          sort(own, (row) => row.scientific !== entry),
        );
    }
    return grouped;
  }
}
