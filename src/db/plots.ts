import { and, eq, ne } from 'drizzle-orm';

import { Refusal } from '@/core/Refusal';
import { PLANNED_PLOT } from '@/model/blank';
import { nextName, sameName } from '@/model/naming';
import type { Plot, Project } from '@/model/project';

import { editLayout } from './areaRules';
import type { Database, Sql } from './database';
import { editProject } from './editProject';
import { plots } from './schema';

export type StoredPlot = typeof plots.$inferSelect;
export type PlotLine = Pick<
  StoredPlot,
  'id' | 'unitId' | 'code' | 'sizeM2' | 'isPilot' | 'isEmpty' | 'position' | 'treeCount'
>;
type PlotKey = Pick<Plot, 'id' | 'projectId'>;

export function listPlots(sql: Sql, projectId: string): PromiseLike<PlotLine[]> {
  const { id, unitId, code, sizeM2, isPilot, isEmpty, position, treeCount } = plots;
  return sql
    .select({ id, unitId, code, sizeM2, isPilot, isEmpty, position, treeCount })
    .from(plots)
    .where(eq(plots.projectId, projectId))
    .orderBy(position);
}

export async function readPlot(sql: Sql, id: string): Promise<StoredPlot | null> {
  const [plot] = await sql.select().from(plots).where(eq(plots.id, id));
  return plot ?? null;
}

/** Adds a planned plot of the project's shape and size, with the next code. Resolves to its id. */
export function addPlot(
  db: Database,
  project: Pick<Project, 'id' | 'plotShape' | 'plotSizeM2'>,
  unitId: string,
): Promise<string> {
  return editLayout(db, project.id, async (sql) => {
    const others = await listPlots(sql, project.id);
    const id = db.newId();
    await sql.insert(plots).values({
      ...PLANNED_PLOT,
      id,
      projectId: project.id,
      unitId,
      code: nextName(
        others.map(({ code }) => code),
        'P1',
      ),
      shape: project.plotShape,
      sizeM2: project.plotSizeM2,
      position: (others[others.length - 1]?.position ?? -1) + 1,
    });
    return id;
  });
}

/** A change of `unitId` takes the plot's trees along. */
export function updatePlot(
  db: Database,
  { id, projectId }: PlotKey,
  changes: Partial<Omit<Plot, keyof PlotKey | 'position'>>,
): Promise<void> {
  return editLayout(db, projectId, async (sql) => {
    const [plot] = await sql.update(plots).set(changes).where(eq(plots.id, id)).returning();
    if (!plot || (changes.code === undefined && changes.unitId === undefined)) return;
    const neighbours = await sql
      .select({ code: plots.code })
      .from(plots)
      .where(and(eq(plots.unitId, plot.unitId), ne(plots.id, id)));
    if (neighbours.some(({ code }) => sameName(code, plot.code))) {
      throw new Refusal('plotCodeTaken', ({ t }) => t.projects.refusals.plotCodeTaken(plot.code));
    }
  });
}

/** "No trees here": the plot was visited, and counts as zero. */
export const markPlotEmpty = (db: Database, plot: PlotKey, isEmpty: boolean): Promise<void> =>
  updatePlot(db, plot, { isEmpty, measuredAt: isEmpty ? new Date().toISOString() : null });

export async function deletePlot(db: Database, { id, projectId }: PlotKey): Promise<void> {
  await editProject(db, projectId, (sql) => sql.delete(plots).where(eq(plots.id, id)));
}
