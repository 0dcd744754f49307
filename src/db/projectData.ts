import { eq } from 'drizzle-orm';

import { fieldPointSchema, photoSchema } from '@/model/place';
import { plotSchema, projectSchema, unitSchema } from '@/model/project';
import type { ProjectData } from '@/model/projectData';
import { speciesSchema } from '@/model/species';

import type { Database, Sql } from './database';
import { listProjectProducts } from './products';
import { readReportDetails } from './reportDetails';
import { columnsOf, insertRows } from './rows';
import * as tables from './schema';
import { readProjectTrees } from './treeRows';

/** Everything in a project but its trees, which are the costly part. Null if it does not exist. */
async function readProjectOutline(
  sql: Sql,
  projectId: string,
): Promise<Omit<ProjectData, 'trees'> | null> {
  const { projects, units, plots, projectSpecies } = tables;
  const { taperPoints, pilotValues, fieldPoints, photos } = tables;
  const [project] = await sql
    .select(columnsOf(projects, projectSchema))
    .from(projects)
    .where(eq(projects.id, projectId));
  if (!project) return null;

  return {
    project,
    units: await sql
      .select(columnsOf(units, unitSchema))
      .from(units)
      .where(eq(units.projectId, projectId))
      .orderBy(units.position),
    plots: await sql
      .select(columnsOf(plots, plotSchema))
      .from(plots)
      .where(eq(plots.projectId, projectId))
      .orderBy(plots.position),
    taperPoints: await sql
      .select()
      .from(taperPoints)
      .where(eq(taperPoints.projectId, projectId))
      .orderBy(taperPoints.treeId, taperPoints.heightM),
    species: await sql
      .select(columnsOf(projectSpecies, speciesSchema))
      .from(projectSpecies)
      .where(eq(projectSpecies.projectId, projectId))
      .orderBy(projectSpecies.scientific),
    products: await listProjectProducts(sql, projectId),
    pilotValues: await sql
      .select()
      .from(pilotValues)
      .where(eq(pilotValues.projectId, projectId))
      .orderBy(pilotValues.position),
    points: await sql
      .select(columnsOf(fieldPoints, fieldPointSchema))
      .from(fieldPoints)
      .where(eq(fieldPoints.projectId, projectId))
      .orderBy(fieldPoints.createdAt),
    photos: await sql
      .select(columnsOf(photos, photoSchema))
      .from(photos)
      .where(eq(photos.projectId, projectId))
      .orderBy(photos.takenAt),
    reportDetails: await readReportDetails(sql, projectId),
  };
}

export async function readProjectData(sql: Sql, projectId: string): Promise<ProjectData | null> {
  const outline = await readProjectOutline(sql, projectId);
  return outline && { ...outline, trees: await readProjectTrees(sql, outline) };
}

/**
 * Inserts a whole project, as `local` with its photos `pending`, inside the caller's transaction.
 * `photoPaths` gives the stored file of each photo that has one, by photo id.
 */
export async function insertProjectData(
  db: Database,
  sql: Sql,
  data: ProjectData,
  photoPaths: ReadonlyMap<string, string> = new Map(),
): Promise<void> {
  const projectId = data.project.id;
  const owned = <Row>(row: Row): Row & { projectId: string } => ({ ...row, projectId });
  const stored = data.photos.map((photo) => ({
    ...photo,
    localPath: photoPaths.get(photo.id) ?? null,
  }));

  await insertRows(sql, tables.projects, [{ ...data.project, revision: db.newId() }]);
  await insertRows(sql, tables.projectSpecies, data.species.map(owned));
  await insertRows(sql, tables.projectProducts, data.products.map(owned));
  await insertRows(sql, tables.units, data.units);
  await insertRows(sql, tables.plots, data.plots);
  await insertRows(sql, tables.trees, data.trees);
  await insertRows(sql, tables.taperPoints, data.taperPoints);
  await insertRows(sql, tables.pilotValues, data.pilotValues);
  await insertRows(sql, tables.fieldPoints, data.points);
  await insertRows(sql, tables.photos, stored);
  if (data.reportDetails) await insertRows(sql, tables.reportDetails, [owned(data.reportDetails)]);
}
