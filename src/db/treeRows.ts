import type { ProjectData } from '@/model/projectData';
import type { Tree, TreeDraft } from '@/model/tree';

import type { Sql } from './database';

type Real = number | null;
type Row = [
  packed: string,
  dbhCm: Real,
  heightM: Real,
  merchHeightM: Real,
  lat: Real,
  lon: Real,
  accuracyM: Real,
];
type Packed = [
  id: string,
  plotId: string | null,
  number: number,
  stem: number,
  speciesId: string,
  quality: Tree['quality'],
  dead: number,
  notes: string,
  draft: string | null,
  updatedAt: string,
];

// Each value that crosses from SQLite has a price, so texts and whole numbers cross as one JSON
// array. Measurements stay columns of their own, since SQLite's JSON would round them.
const TREES_OF_UNIT = `
  select json_array(id, plot_id, number, stem, species_id, quality, dead, notes, draft, updated_at),
    dbh_cm, height_m, merch_height_m, lat, lon, accuracy_m
  from trees where unit_id = ? order by plot_id, number, stem`;

/** All of a project's trees, drafts too, in the order of units, plots, numbers and stems. */
export async function readProjectTrees(
  sql: Sql,
  { units, plots, species }: Pick<ProjectData, 'units' | 'plots' | 'species'>,
): Promise<Tree[]> {
  // Trees share one string per plot and species, which saves memory and makes look-ups quick.
  const shared = new Map<string | null, string>([...plots, ...species].map(({ id }) => [id, id]));
  const all: Tree[] = [];
  for (const { id: unitId, projectId } of units) {
    const byPlot = new Map<string | null, Tree[]>([[null, []]]);
    for (const plot of plots) if (plot.unitId === unitId) byPlot.set(plot.id, []);

    for (const row of (await sql.raw(TREES_OF_UNIT, [unitId])) as Row[]) {
      const packed = JSON.parse(row[0]) as Packed;
      const plotId = shared.get(packed[1]) ?? null;
      byPlot.get(plotId)!.push({
        id: packed[0],
        projectId,
        unitId,
        plotId,
        number: packed[2],
        stem: packed[3],
        speciesId: shared.get(packed[4])!,
        dbhCm: row[1],
        heightM: row[2],
        merchHeightM: row[3],
        quality: packed[5],
        dead: packed[6] === 1,
        notes: packed[7],
        lat: row[4],
        lon: row[5],
        accuracyM: row[6],
        draft: packed[8] === null ? null : (JSON.parse(packed[8]) as TreeDraft),
        updatedAt: packed[9],
      });
    }
    for (const trees of byPlot.values()) for (const tree of trees) all.push(tree);
  }
  return all;
}
