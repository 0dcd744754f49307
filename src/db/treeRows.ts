import type { ProjectData } from '@/model/projectData';
import type { Tree, TreeDraft } from '@/model/tree';

import type { Sql } from './database';

// Each value that crosses from SQLite has a price, so a plot's trees cross as one JSON text.
// SQLite's JSON rounds fractions, but any double from 0.25 to 512 times 2⁵⁴ is a 64-bit integer,
// which it writes exactly. Coordinates can be smaller, so they come by a query of their own.
const SCALE = 2 ** 54;
const scaled = (column: string): string => `cast(${column} * (1 << 54) as integer)`;
const unscaled = (value: number | null): number | null => (value === null ? null : value / SCALE);

const TREES_BY_PLOT = `
  select plot_id, json_group_array(json_array(id, number, stem, species_id,
    ${scaled('dbh_cm')}, ${scaled('height_m')}, ${scaled('merch_height_m')},
    quality, dead, notes, draft, updated_at, iif(lat is null, null, rowid)))
  from trees where unit_id = ? group by plot_id`;

const POSITIONS = `
  select rowid, lat, lon, accuracy_m from trees indexed by trees_located
  where project_id = ? and lat is not null`;

type Packed = [
  id: string,
  number: number,
  stem: number,
  speciesId: string,
  dbhCm: number | null,
  heightM: number | null,
  merchHeightM: number | null,
  quality: Tree['quality'],
  dead: number,
  notes: string,
  draft: string | null,
  updatedAt: string,
  locatedRow: number | null,
];
type Located = [row: number, lat: number, lon: number, accuracyM: number | null];

/** All of a project's trees, drafts too, in the order of units, plots, numbers and stems. */
export async function readProjectTrees(
  sql: Sql,
  { project, units, plots, species }: Pick<ProjectData, 'project' | 'units' | 'plots' | 'species'>,
): Promise<Tree[]> {
  // Trees share one string per species, which saves memory and makes look-ups quick.
  const speciesIds = new Map(species.map(({ id }) => [id, id]));
  const located = (await sql.raw(POSITIONS, [project.id])) as Located[];
  const positions = new Map(located.map((position) => [position[0], position]));

  const unpack = (packed: Packed, unitId: string, plotId: string | null): Tree => {
    const position = packed[12] === null ? undefined : positions.get(packed[12]);
    return {
      id: packed[0],
      projectId: project.id,
      unitId,
      plotId,
      number: packed[1],
      stem: packed[2],
      speciesId: speciesIds.get(packed[3])!,
      dbhCm: unscaled(packed[4]),
      heightM: unscaled(packed[5]),
      merchHeightM: unscaled(packed[6]),
      quality: packed[7],
      dead: packed[8] === 1,
      notes: packed[9],
      lat: position ? position[1] : null,
      lon: position ? position[2] : null,
      accuracyM: position ? position[3] : null,
      draft: packed[10] === null ? null : (JSON.parse(packed[10]) as TreeDraft),
      updatedAt: packed[11],
    };
  };

  const plotOrder = new Map<string | null, number>(plots.map(({ id }, index) => [id, index]));
  const all: Tree[] = [];
  for (const unit of units) {
    const places = (await sql.raw(TREES_BY_PLOT, [unit.id])) as [string | null, string][];
    places.sort(([a], [b]) => (plotOrder.get(a) ?? 0) - (plotOrder.get(b) ?? 0));
    for (const [plotId, json] of places) {
      const rows = (JSON.parse(json) as Packed[]).sort((a, b) => a[1] - b[1] || a[2] - b[2]);
      rows.forEach((packed) => all.push(unpack(packed, unit.id, plotId)));
    }
  }
  return all;
}
