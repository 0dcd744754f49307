import type { Product } from '@/model/product';
import type { TaperPoint } from '@/model/tree';

import { combineUnits, estimateUnit, type Estimate } from '../estimates';
import type { Results, UnitResult } from '../results';
import { LIVE, type Stems } from '../stems';
import { buckerFor, type BuckedStem } from './bucking';
import { profilerFor } from './chooseProfile';

/** Returns what bucks the tree at an index; null for a draft, a dead tree or one with no height. */
export function treeBucker(results: Results): (index: number) => BuckedStem | null {
  const { inventory, stems } = results;
  const { project, trees } = inventory;
  const buck = buckerFor(inventory.products);
  const profilers = inventory.species.map((species) => profilerFor(project, species));
  const pointsByTree = new Map<string, TaperPoint[]>();
  for (const point of inventory.taperPoints) {
    pointsByTree.set(point.treeId, [...(pointsByTree.get(point.treeId) ?? []), point]);
  }
  return (index) => {
    if (stems.status[index] !== LIVE || stems.heightM[index] === 0) return null;
    const tree = trees[index]!;
    const points = pointsByTree.size > 0 ? pointsByTree.get(tree.id) : undefined;
    const profiler = profilers[stems.species[index]!]!;
    return buck(profiler(stems.dbhCm[index]!, stems.heightM[index]!, points), tree.merchHeightM);
  };
}

/** Cubic metres in each place: one array per product, then one for waste. */
function cutVolumes(results: Results): Float64Array[] {
  const { inventory, stems } = results;
  const column = (): Float64Array => new Float64Array(stems.placeCount);
  const byProduct = new Map(inventory.products.map((product) => [product, column()]));
  const waste = column();
  const buckTree = treeBucker(results);
  for (let i = 0; i < stems.count; i++) {
    const stem = buckTree(i);
    if (!stem) continue;
    const place = stems.place[i]!;
    for (const log of stem.logs) byProduct.get(log.product)![place]! += log.volumeM3;
    waste[place]! += stem.wasteM3;
  }
  return [...byProduct.values(), waste];
}

export interface ProductRow {
  /** Null on the last row, which is the waste. */
  product: Product | null;
  volume: Estimate;
}

// Bucking is the costly part, and is the same for every selection of units.
const alreadyCut = new WeakMap<Stems, Float64Array[]>();

/** Volume by product over the given units. Null if they have no data, or a tree needs a height. */
export function productResults(
  results: Results,
  units: readonly UnitResult[] = results.units,
): ProductRow[] | null {
  const { project, products } = results.inventory;
  const measured = units.filter(({ summary }) => summary);
  if (measured.length === 0 || measured.some(({ summary }) => !summary?.volume)) return null;

  const volumes = alreadyCut.get(results.stems) ?? cutVolumes(results);
  alreadyCut.set(results.stems, volumes);
  return volumes.map((byPlace, index) => ({
    product: products[index] ?? null,
    volume: combineUnits(
      project,
      measured.map((unit) => estimateUnit(project, unit, (place) => byPlace[place]!)),
    ),
  }));
}
