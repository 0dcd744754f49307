import { fsum } from 'd3-array';

import type { LatLon } from '@/core/geo/coordinates';
import { basalArea } from '@/forestry/tree';
import type { Project } from '@/model/project';
import type { Tree } from '@/model/tree';

import type { Remark } from '../tables/listRows';

/** What a row says about each of its stems. `heightM` is of the list's `heightKind`. */
export type StemDetails = Pick<
  Tree,
  'heightM' | 'merchHeightM' | 'quality' | 'dead' | 'notes' | 'lat' | 'lon'
>;

export interface ListedStem {
  row: number;
  stem: number;
  dbhCm: number;
  details: StemDetails;
}

/** The names that a row gives its species, the most telling first. Like rows share one array. */
export type SpeciesNames = readonly string[];

export interface ListedTree {
  /** What the file calls it: "12", "A-0127", or nothing. */
  label: string;
  /** Null where the label is no number, or an earlier tree of the same plot has it. */
  number: number | null;
  names: SpeciesNames;
  stems: ListedStem[];
}

/** A plot, or a whole unit in a list without plots. A name is empty if the list has no such column. */
export interface ListedPlace {
  unit: string;
  plot: string;
  trees: ListedTree[];
  /** No live tree stands in it, as opposed to none that could be read. */
  isEmpty: boolean;
  sizeM2: number | null;
  centre: LatLon | null;
}

export interface TreeList extends Pick<Project, 'stemMeasure' | 'heightKind'> {
  places: ListedPlace[];
  /** Each unit's name, with the area that the file gives it. */
  units: Map<string, number | null>;
  hasPlots: boolean;
  hasHeights: boolean;
  /** Why the file's plot sizes cannot be used, if they cannot. */
  plotSizeProblem: string | null;
  /** Below the header, without blank rows and those `passed` over. */
  rows: number;
  /** Rows, or single stems of a row, that cannot be taken. */
  refused: Remark[];
  /** Of those among them whose size could be read. */
  refusedBasalAreaM2: number;
  /** Rows that are taken, though not quite as they stand. */
  changed: Remark[];
  /** Totals and repeated headers. */
  passed: Remark[];
}

export interface Totals {
  stems: number;
  deadStems: number;
  /** Of all stems, live and dead. */
  basalAreaM2: number;
  dbhSumCm: number;
}

export function totalsOf(places: readonly { trees: ListedTree[] }[]): Totals {
  const stems = places.flatMap(({ trees }) => trees.flatMap((tree) => tree.stems));
  return {
    stems: stems.length,
    deadStems: stems.filter(({ details }) => details.dead).length,
    basalAreaM2: fsum(stems, ({ dbhCm }) => basalArea(dbhCm)),
    dbhSumCm: fsum(stems, ({ dbhCm }) => dbhCm),
  };
}
