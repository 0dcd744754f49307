import type { Plot, Unit } from '@/model/project';
import type { Species } from '@/model/species';
import type { Tree } from '@/model/tree';

import type { HeightCurve } from './heightCurves';
import type { Results } from './results';
import { LIVE } from './stems';
import { basalArea, formFactorFor, treeStock, type Stock } from './tree';

export interface TreeResult {
  tree: Tree;
  unit: Unit;
  plot: Plot | null;
  species: Species;
  /** Measured or estimated. */
  heightM: number | null;
  /** The curve that the height was estimated from; null for a measured one. */
  curve: HeightCurve | null;
  /** A live tree with neither a measured height nor a curve. */
  needsHeight: boolean;
  formFactor: number;
  /** Null for drafts and dead trees, which are in no figure; `stock` also without a height. */
  basalArea: number | null;
  stock: Stock | null;
}

/** The indexes, in `inventory.trees`, of the trees in the results' units. Drafts are among them. */
export function treeIndexes({ inventory, units, stems }: Results): number[] {
  const selected = new Set(units.map(({ unit }) => unit.id));
  const included = inventory.units.map(({ id }) => selected.has(id));
  const indexes: number[] = [];
  for (const { start, end, unit } of stems.runs) {
    if (included[unit]) for (let i = start; i < end; i++) indexes.push(i);
  }
  return indexes;
}

export function treeResultAt(results: Results, index: number): TreeResult {
  const { inventory, stems, curves } = results;
  const { project } = inventory;
  const tree = inventory.trees[index]!;
  const species = inventory.species[stems.species[index]!]!;
  const live = stems.status[index] === LIVE;
  const dbhCm = stems.dbhCm[index]!;
  const heightM = tree.heightM ?? (results.stems.heightM[index] || null);
  return {
    tree,
    unit: inventory.units[stems.unitOfPlace[stems.place[index]!]!]!,
    plot: tree.plotId === null ? null : inventory.plots[stems.place[index]!]!,
    species,
    heightM,
    curve: curves.usedFor(index),
    needsHeight: live && heightM === null,
    formFactor: formFactorFor(project, species).value,
    basalArea: live ? basalArea(dbhCm) : null,
    stock: live && heightM !== null ? treeStock(dbhCm, heightM, species, project) : null,
  };
}

export const ATTENTION_KINDS = ['draft', 'halfTyped', 'needsHeight'] as const;
export type Attention = (typeof ATTENTION_KINDS)[number];

/** The indexes of the trees that someone should go back to, by reason. */
export function treesNeedingAttention(results: Results): Record<Attention, number[]> {
  const found: Record<Attention, number[]> = { needsHeight: [], draft: [], halfTyped: [] };
  for (const index of treeIndexes(results)) {
    const { dbhCm, draft, dead } = results.inventory.trees[index]!;
    if (dbhCm === null) found.draft.push(index);
    else if (draft !== null) found.halfTyped.push(index);
    if (dbhCm !== null && !dead && results.stems.heightM[index] === 0)
      found.needsHeight.push(index);
  }
  return found;
}
