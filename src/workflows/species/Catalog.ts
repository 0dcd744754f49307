import { bisector, range } from 'd3-array';

import type { Language } from '@/core/i18n/locale';
import type { Species } from '@/model/species';

import {
  regionBit,
  REGIONS,
  unpackIndex,
  unpackLists,
  type CatalogAsset,
  type CatalogTables,
  type EntryColumns,
  type Region,
} from './catalogFormat';
import { nameAt, namesKeyed, type Name, type NameIndex } from './nameIndex';
import { builtInId, shortCode } from './spelling';

/** What the catalog knows of a species beyond what a project keeps. */
export interface SpeciesFacts {
  names: Name[];
  conifer: boolean;
  regions: Region[];
}

/** The built-in species. An entry is a place in its columns, and becomes an object only when asked. */
export class Catalog {
  readonly index: NameIndex;
  readonly entries: EntryColumns;
  readonly tables: CatalogTables;
  readonly size: number;
  /** Where each entry's names start in the index, and last where they all end. */
  readonly firstNames: Int32Array;
  private readonly entriesById = new Map<string, number | null>();

  constructor({ index, entries, tables }: CatalogAsset) {
    this.index = unpackIndex(index);
    this.entries = unpackLists(entries);
    this.tables = tables;
    this.size = this.entries.tier.length;
    const { owners } = this.index;
    const firstNames = new Int32Array(this.size + 1).fill(owners.length);
    for (let name = owners.length - 1; name >= 0; name--) firstNames[owners[name]!] = name;
    this.firstNames = firstNames;
  }

  entryOf(id: string): number | null {
    let entry = this.entriesById.get(id);
    if (entry === undefined) {
      const place = this.firstFrom(id);
      entry = place < this.size && builtInId(this.scientificAt(place)) === id ? place : null;
      this.entriesById.set(id, entry);
    }
    return entry;
  }

  /** The entries that have a name of one of these kinds with this `nameKey`. */
  entriesNamed(key: string, kinds: readonly Name['kind'][]): number[] {
    return namesKeyed(this.index, key)
      .filter((name) => kinds.includes(nameAt(this.index, name).kind))
      .map((name) => this.index.owners[name]!);
  }

  /** The entries whose six-letter code this is, in lower case. Codes are not unique. */
  entriesCoded(code: string): number[] {
    if (!/^[a-z]{6}$/.test(code)) return [];
    const genus = code.slice(0, 3);
    const epithet = ` ${code.slice(3)}`;
    return range(this.firstFrom(genus), this.firstFrom(`${genus}~`)).filter((entry) => {
      const scientific = this.scientificAt(entry);
      return scientific.includes(epithet) && shortCode(scientific) === code.toUpperCase();
    });
  }

  byId(id: string, language: Language): Species | null {
    const entry = this.entryOf(id);
    return entry === null ? null : this.speciesAt(entry, language);
  }

  /** Its common name is the preferred one in that language, or empty. */
  speciesAt(entry: number, language: Language): Species {
    const { entries, tables } = this;
    const names = this.namesAt(entry);
    const scientific = names[0]!.text;
    const { origins, ...stem } = tables.stems[entries.stem[entry]!]!;
    return {
      id: builtInId(scientific),
      kind: 'builtIn',
      scientific,
      common: names.find(({ kind }) => kind === language)?.text ?? '',
      family: tables.families[entries.family[entry]!]!.name,
      code: shortCode(scientific),
      densityTm3: entries.densityTm3[entry]!,
      ...stem,
      origins: { density: tables.densityOrigins[entries.densityOrigin[entry]!]!, ...origins },
    };
  }

  factsOf(id: string): SpeciesFacts | null {
    const entry = this.entryOf(id);
    if (entry === null) return null;
    return {
      names: this.namesAt(entry),
      conifer: this.tables.families[this.entries.family[entry]!]!.conifer,
      regions: REGIONS.filter((region) => this.entries.regions[entry]! & regionBit(region)),
    };
  }

  private scientificAt(entry: number): string {
    return this.index.names[this.firstNames[entry]!]!;
  }

  /** The first entry whose id does not sort before this one. */
  private firstFrom(id: string): number {
    const byId = bisector((name: number) => builtInId(this.index.names[name]!));
    return byId.left(this.firstNames, id, 0, this.size);
  }

  private namesAt(entry: number): Name[] {
    const places = range(this.firstNames[entry]!, this.firstNames[entry + 1]!);
    return places.map((name) => nameAt(this.index, name));
  }
}
