import type { Locale } from '@/core/i18n/locale';
import { speciesName } from '@/core/i18n/names';
import { TEXT_LIMITS } from '@/model/limits';
import { UNIDENTIFIED, type Species } from '@/model/species';

import type { Catalog } from './Catalog';
import { CatalogMatches } from './CatalogMatches';
import { matchNames, noMatches, type Matches, type Term } from './matchNames';
import { indexNames, nameAt, namesKeyed, type Name, type NameIndex } from './nameIndex';
import { personalTest, type PersonalSpecies, type SpeciesFilter } from './speciesFilter';
import { builtInId, nameKey, wordsOf } from './spelling';
import { readingsWithATypo } from './typos';

/** Further typed words are ignored. */
const MOST_WORDS = 8;

export interface Hit {
  species: Species;
  /** The name that matched. Null before any typing. */
  matched: Name | null;
}

/** Hits in order, each made only when it is asked for. */
export interface Found {
  count: number;
  at: (place: number) => Hit;
  /** No name matched as typed, so these are the closest. */
  approximate: boolean;
}

interface Ranked {
  species: Species;
  rank: number;
  /** Its place in the catalog, whose names it is then found by. */
  entry: number | null;
}

/** The one search of the Catalog tab and the type-ahead. Without a catalog it finds personal species. */
export class SpeciesSearch {
  private readonly catalog: Catalog | null;
  private readonly personal: PersonalSpecies;
  private readonly language: Locale['language'];
  private readonly ranked: Ranked[];
  private readonly index: NameIndex;

  constructor(catalog: Catalog | null, personal: PersonalSpecies, { language, t }: Locale) {
    this.catalog = catalog;
    this.personal = personal;
    this.language = language;
    this.ranked = this.rankPersonal();
    this.index = indexNames(
      this.ranked.map(({ species }) => [
        { kind: 'scientific', text: speciesName(species, t) },
        { kind: language, text: species.common },
        { kind: 'code', text: species.code },
        { kind: 'family', text: species.family },
      ]),
    );
  }

  find(text: string, filter: SpeciesFilter = {}): Found {
    // A last "x" is a hybrid's sign, whose epithet is still to come.
    const typed = text
      .slice(0, TEXT_LIMITS.name)
      .replace(/ x\s*$/i, '')
      .replace(/ spp\b/i, ' sp');
    const words = wordsOf(typed).slice(0, MOST_WORDS);
    const asTyped = [words.map((word) => [word])];
    const exact = this.collect(asTyped, filter, false);
    if (exact.count > 0) return exact;

    const vocabulary = [this.index.words, this.catalog?.index.words ?? []];
    const mended = readingsWithATypo(vocabulary, words);
    const close = this.collect(mended, filter, false);
    return {
      ...(close.count > 0 ? close : this.collect([...asTyped, ...mended], filter, true)),
      approximate: true,
    };
  }

  /** Whether a species goes by just this name already. */
  has(name: string): boolean {
    const own = namesKeyed(this.index, nameKey(name)).map((place) => nameAt(this.index, place));
    return own.some(({ kind }) => kind === 'scientific') || this.entryOf(builtInId(name)) !== null;
  }

  private entryOf(id: string): number | null {
    return this.catalog?.entryOf(id) ?? null;
  }

  private rankPersonal(): Ranked[] {
    const { project, recent, favourites, own, inUse } = this.personal;
    const local = new Map([UNIDENTIFIED, ...own].map((species) => [species.id, species]));
    const withIds = (ids: readonly string[]): Species[] =>
      ids.flatMap((id) => local.get(id) ?? this.catalog?.byId(id, this.language) ?? []);
    const ranked = new Map<string, Ranked>();
    [project, withIds(recent), withIds(favourites), own, withIds(inUse), [UNIDENTIFIED]].forEach(
      (list, rank) => {
        for (const species of list.filter(({ id }) => !ranked.has(id))) {
          const entry = species.kind === 'builtIn' ? this.entryOf(species.id) : null;
          ranked.set(species.id, { species, rank, entry });
        }
      },
    );
    return [...ranked.values()];
  }

  private collect(readings: Term[][], filter: SpeciesFilter, acrossNames: boolean): Found {
    const { catalog, language } = this;
    const match = (index: NameIndex): Matches => {
      const matches = noMatches(index);
      for (const terms of readings) matchNames(index, terms, { language, acrossNames }, matches);
      return matches;
    };
    const local = match(this.index);
    const builtIn = catalog && new CatalogMatches(catalog, match(catalog.index), readings);

    const passes = personalTest(catalog, this.personal, filter);
    const personal: (Ranked & { place: number; score: number })[] = [];
    this.ranked.forEach(({ species, rank, entry }, place) => {
      const score = builtIn && entry !== null ? builtIn.take(entry) : local.scores[place]!;
      if (score > 0 && passes(species, entry))
        personal.push({ species, rank, entry, place, score });
    });
    personal.sort((a, b) => a.rank - b.rank || b.score - a.score || a.place - b.place);
    const entries = builtIn && !filter.only ? builtIn.ranked(filter) : [];

    return {
      count: personal.length + entries.length,
      approximate: false,
      at: (place) => {
        const own = personal[place];
        const entry = own ? own.entry : entries[place - personal.length]!;
        if (entry === null) {
          const name = local.names[own!.place]!;
          return { species: own!.species, matched: name < 0 ? null : nameAt(this.index, name) };
        }
        const species = own?.species ?? catalog!.speciesAt(entry, language);
        return { species, matched: builtIn!.nameOf(entry, species) };
      },
    };
  }
}
