import type { Sql } from '@/db/database';
import { listProjectProducts } from '@/db/products';
import { readProject } from '@/db/projects';
import { readProjectSpecies } from '@/db/projectSpecies';
import { listTaperPoints } from '@/db/taperPoints';
import { readTree } from '@/db/treeQueries';
import type { Product } from '@/model/product';
import type { Project } from '@/model/project';
import type { Species } from '@/model/species';
import type { TaperPoint, Tree } from '@/model/tree';

/** All that a tree's profile and logs depend on. */
export interface Stem {
  tree: Tree;
  project: Project;
  species: Species;
  points: TaperPoint[];
  products: Product[];
}

export async function readStem(sql: Sql, treeId: string): Promise<Stem | null> {
  const tree = await readTree(sql, treeId);
  const project = tree && (await readProject(sql, tree.projectId));
  if (!tree || !project) return null;
  const species = (await readProjectSpecies(sql, project.id, [tree.speciesId])).get(
    tree.speciesId,
  )!;
  const points = await listTaperPoints(sql, treeId);
  return { tree, project, species, points, products: await listProjectProducts(sql, project.id) };
}
