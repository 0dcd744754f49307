import { eq } from 'drizzle-orm';

import type { FieldPoint } from '@/model/place';

import type { Database, Sql } from './database';
import { editProject } from './editProject';
import { fieldPoints } from './schema';

/** Oldest first. */
export const listFieldPoints = (sql: Sql, projectId: string): PromiseLike<FieldPoint[]> =>
  sql
    .select()
    .from(fieldPoints)
    .where(eq(fieldPoints.projectId, projectId))
    .orderBy(fieldPoints.createdAt);

export async function readFieldPoint(sql: Sql, id: string): Promise<FieldPoint | null> {
  const [point] = await sql.select().from(fieldPoints).where(eq(fieldPoints.id, id));
  return point ?? null;
}

/** Adds the point, or changes its label and position. */
export async function saveFieldPoint(
  db: Database,
  point: Omit<FieldPoint, 'createdAt'>,
): Promise<void> {
  const { label, lat, lon, accuracyM } = point;
  await editProject(db, point.projectId, (sql) =>
    sql
      .insert(fieldPoints)
      .values({ ...point, createdAt: new Date().toISOString() })
      .onConflictDoUpdate({ target: fieldPoints.id, set: { label, lat, lon, accuracyM } }),
  );
}

export async function deleteFieldPoint(db: Database, { id, projectId }: FieldPoint): Promise<void> {
  await editProject(db, projectId, (sql) => sql.delete(fieldPoints).where(eq(fieldPoints.id, id)));
}
