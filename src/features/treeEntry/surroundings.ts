import * as v from 'valibot';

import type { Sql } from '@/db/database';
import { readPlace, type PlaceDetails } from '@/db/places';
import { readProjectSpecies } from '@/db/projectSpecies';
import {
  listTrees,
  readHighestTaperPoint,
  readLastWorkedPlace,
  readNeighbour,
  readTree,
} from '@/db/treeQueries';
import { blankTree } from '@/model/blank';
import { idField } from '@/model/fields';
import { UNIDENTIFIED, type Species } from '@/model/species';
import type { Tree } from '@/model/tree';

const TREES_LOOKED_BACK = 60;
export const RECENT_SPECIES = 8;

export interface NamedTree {
  tree: Tree;
  species: Species;
}

/** What Tree entry needs to know besides the tree itself. */
export interface Surroundings {
  before: NamedTree | null;
  after: NamedTree | null;
  /** The highest number among the place's other trees. */
  highestNumber: number;
  /** The highest stem stored under this tree's number. */
  highestStem: number;
  highestTaperM: number | null;
}

export async function readSurroundings(sql: Sql, tree: Tree): Promise<Surroundings> {
  const neighbour = async (side: 'before' | 'after'): Promise<NamedTree | null> => {
    const found = await readNeighbour(sql, tree, side);
    if (!found) return null;
    const species = await readProjectSpecies(sql, tree.projectId, [found.speciesId]);
    return { tree: found, species: species.get(found.speciesId)! };
  };
  const highest = (await listTrees(sql, tree, 2)).find(({ id }) => id !== tree.id);
  return {
    before: await neighbour('before'),
    after: await neighbour('after'),
    highestNumber: highest?.number ?? 0,
    highestStem: (await listTrees(sql, tree, 1, tree.number))[0]?.stem ?? 1,
    highestTaperM: await readHighestTaperPoint(sql, tree.id),
  };
}

/** A tree that is not stored yet also names its place. */
export type TreeAddress = { id: string; unit?: string; plot?: string };

export interface Opening extends NamedTree {
  stored: boolean;
  place: PlaceDetails;
  recent: Species[];
  surroundings: Surroundings;
}

export async function readOpening(
  sql: Sql,
  { id, unit, plot }: TreeAddress,
): Promise<Opening | null> {
  const existing = await readTree(sql, id);
  const place = await readPlace(sql, existing ?? { unitId: unit, plotId: plot });
  if (!place || !v.is(idField, id)) return null;

  const here = await listTrees(sql, place, TREES_LOOKED_BACK);
  // A fresh plot most likely holds what the last one did.
  const elsewhere = here.length > 0 ? null : await readLastWorkedPlace(sql, place.projectId);
  const lately = elsewhere ? await listTrees(sql, elsewhere, TREES_LOOKED_BACK) : here;
  const tree =
    existing ??
    blankTree(place, {
      id,
      number: (here[0]?.number ?? 0) + 1,
      stem: 1,
      speciesId: lately[0]?.speciesId ?? UNIDENTIFIED.id,
      updatedAt: new Date().toISOString(),
    });

  const ids = [...new Set([tree, ...lately].map(({ speciesId }) => speciesId))].slice(
    0,
    RECENT_SPECIES,
  );
  const known = await readProjectSpecies(sql, place.projectId, ids);
  const recent = ids.map((speciesId) => known.get(speciesId) ?? UNIDENTIFIED);
  const surroundings = await readSurroundings(sql, tree);
  return { tree, species: recent[0]!, stored: existing !== null, place, recent, surroundings };
}
