import { eq } from 'drizzle-orm';

import { Refusal } from '@/core/Refusal';
import type { TaperPoint } from '@/model/tree';

import type { Database, Sql } from './database';
import { editProject } from './editProject';
import { taperPoints } from './schema';
import { readTree } from './treeQueries';

/** Heights closer than a millimetre are the same, whichever units they were typed in. */
const SAME_HEIGHT_M = 0.001;

/** From the ground up. */
export const listTaperPoints = (sql: Sql, treeId: string): PromiseLike<TaperPoint[]> =>
  sql.select().from(taperPoints).where(eq(taperPoints.treeId, treeId)).orderBy(taperPoints.heightM);

/** Adds the point or changes it, unless its height is taken or above the tree. */
export function saveTaperPoint(db: Database, point: TaperPoint): Promise<void> {
  const { id, treeId, heightM, diameterCm } = point;
  return editProject(db, point.projectId, async (sql) => {
    const treeHeightM = (await readTree(sql, treeId))?.heightM ?? Infinity;
    if (heightM > treeHeightM) {
      throw new Refusal('aboveTree', ({ t, format }) =>
        t.taper.aboveTree(format.brief('length', treeHeightM)),
      );
    }
    const others = await listTaperPoints(sql, treeId);
    if (
      others.some((other) => other.id !== id && Math.abs(other.heightM - heightM) < SAME_HEIGHT_M)
    ) {
      throw new Refusal('repeatedHeight', ({ t, format }) =>
        t.taper.repeatedHeight(format.brief('length', heightM)),
      );
    }
    await sql
      .insert(taperPoints)
      .values(point)
      .onConflictDoUpdate({ target: taperPoints.id, set: { heightM, diameterCm } });
  });
}

export async function deleteTaperPoint(db: Database, { id, projectId }: TaperPoint): Promise<void> {
  await editProject(db, projectId, (sql) => sql.delete(taperPoints).where(eq(taperPoints.id, id)));
}
