import type { Species } from '@/model/species';

import type { Catalog } from './Catalog';
import { TIERS } from './catalogFormat';
import { BEST_SCORE, type Matches, type Term } from './matchNames';
import { nameAt, type Name } from './nameIndex';
import { entryTest, type SpeciesFilter } from './speciesFilter';

/** Fewer letters would bring in whole families while a genus is being typed. */
const SHORTEST_FAMILY = 4;
const TIER_COUNT = Object.keys(TIERS).length;
/** Neither counts for more than any name. */
const CODE_SCORE = 1;
const FAMILY_SCORE = 0.5;

/** The catalog entries that match: by a name in the index, or else by six-letter code or by family. */
export class CatalogMatches {
  private readonly catalog: Catalog;
  private readonly matches: Matches;
  private readonly coded: Set<number>;
  /** For each family, whether it matches. Null if none does. */
  private readonly families: boolean[] | null;
  private readonly taken: Uint8Array;

  constructor(catalog: Catalog, matches: Matches, readings: readonly Term[][]) {
    this.catalog = catalog;
    this.matches = matches;
    this.taken = new Uint8Array(catalog.size);

    const word = readings.find((terms) => terms.length === 1)?.[0] ?? [];
    const typed = word.length === 1 ? word[0]! : '';
    this.coded = new Set(
      catalog.entriesCoded(typed).filter((entry) => matches.scores[entry] === 0),
    );
    for (const entry of this.coded) {
      matches.found.push(entry);
      matches.scores[entry] = CODE_SCORE;
    }
    const genus = typed === '' ? null : catalog.entryOf(`${typed}-sp`);
    if (genus !== null) {
      matches.scores[genus] = BEST_SCORE;
      matches.names[genus] = catalog.firstNames[genus]!;
    }

    const beginnings = word
      .filter(({ length }) => length >= SHORTEST_FAMILY)
      .map((prefix) => prefix.charAt(0).toUpperCase() + prefix.slice(1));
    const families = catalog.tables.families.map(({ name }) =>
      beginnings.some((prefix) => name.startsWith(prefix)),
    );
    this.families = families.includes(true) ? families : null;
  }

  /** Leaves an entry out of `ranked`, and gives its score. */
  take(entry: number): number {
    this.taken[entry] = 1;
    return this.matches.scores[entry] || (this.inFamily(entry) ? FAMILY_SCORE : 0);
  }

  /** By tier, then by score, then by name; those that match only by family come last. */
  ranked(filter: SpeciesFilter): number[] {
    const { catalog, families, taken } = this;
    const { tier, family } = catalog.entries;
    const { found, scores } = this.matches;
    const relatives = [];
    for (let entry = 0; families && entry < family.length; entry++) {
      if (families[family[entry]!] && scores[entry] === 0) relatives.push(entry);
    }

    const passes = entryTest(catalog, filter);
    const piles = Array.from({ length: TIER_COUNT * (BEST_SCORE + 1) }, (): number[] => []);
    found.concat(relatives).forEach((entry) => {
      if (taken[entry] || (passes && !passes(entry))) return;
      const score = scores[entry]!;
      const pile =
        score > 0
          ? (tier[entry]! + 1) * BEST_SCORE - score
          : TIER_COUNT * BEST_SCORE + tier[entry]!;
      piles[pile]!.push(entry);
    });
    return ([] as number[]).concat(...piles);
  }

  nameOf(entry: number, { code, family }: Species): Name | null {
    const name = this.matches.names[entry]!;
    if (name >= 0) return nameAt(this.catalog.index, name);
    if (this.coded.has(entry)) return { kind: 'code', text: code };
    return this.inFamily(entry) ? { kind: 'family', text: family } : null;
  }

  private inFamily(entry: number): boolean {
    return this.families?.[this.catalog.entries.family[entry]!] ?? false;
  }
}
