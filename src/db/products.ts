import { eq } from 'drizzle-orm';

import { productSchema, type Product } from '@/model/product';

import type { Database, Sql } from './database';
import { markEdited } from './editProject';
import { columnsOf, insertRows } from './rows';
import { products, projectProducts, projects } from './schema';

/** The products in Settings, in cutting order. */
export const listProducts = (sql: Sql): PromiseLike<Product[]> =>
  sql.select().from(products).orderBy(products.priority);

export const listProjectProducts = (sql: Sql, projectId: string): PromiseLike<Product[]> =>
  sql
    .select(columnsOf(projectProducts, productSchema))
    .from(projectProducts)
    .where(eq(projectProducts.projectId, projectId))
    .orderBy(projectProducts.priority);

type Unranked = Omit<Product, 'priority'>;

/** Replaces the products in Settings with what `rearrange` makes of them, ranked in that order. */
export function editProducts(
  db: Database,
  rearrange: (list: Unranked[]) => Unranked[],
): Promise<void> {
  return db.write(async (sql) => {
    const next = rearrange(await listProducts(sql)).map((product, priority) => ({
      ...product,
      priority,
    }));
    await sql.delete(products);
    await insertRows(sql, products, next);
  });
}

const rulesOf = (list: readonly Product[]): string =>
  JSON.stringify(list.map(({ name, minSmallEndCm, lengthsM }) => [name, minSmallEndCm, lengthsM]));

/** The ids of the projects whose products differ from those in Settings. */
export async function projectsWithOtherProducts(sql: Sql): Promise<string[]> {
  const current = rulesOf(await listProducts(sql));
  const copies = await sql.select().from(projectProducts).orderBy(projectProducts.priority);
  const all = await sql.select({ id: projects.id }).from(projects);
  return all
    .map(({ id }) => id)
    .filter((id) => rulesOf(copies.filter(({ projectId }) => projectId === id)) !== current);
}

/** Gives these projects the products in Settings. */
export async function followProducts(db: Database, projectIds: readonly string[]): Promise<void> {
  await db.write(async (sql) => {
    const current = await listProducts(sql);
    for (const projectId of projectIds) {
      await sql.delete(projectProducts).where(eq(projectProducts.projectId, projectId));
      await insertRows(
        sql,
        projectProducts,
        current.map((product) => ({ ...product, projectId })),
      );
      await markEdited(db, sql, projectId);
    }
  });
}
