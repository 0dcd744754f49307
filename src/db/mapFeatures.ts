import type { LatLon } from '@/core/geo/coordinates';

import type { Sql } from './database';

export type FeatureKind = 'plannedPlot' | 'measuredPlot' | 'point' | 'tree' | 'photo';

export interface MapFeature extends LatLon {
  kind: FeatureKind;
  id: string;
  /** A plot's code, a point's label, a tree's number ("12", or "12.2" for a fork), a photo's time. */
  label: string;
}

// Everything crosses from SQLite as one text, which is several times faster than as rows. JSON's
// 15 digits are far finer than a map can show.
const FEATURES = `
  select json_group_array(json_object('kind', kind, 'id', id, 'label', label, 'lat', lat, 'lon', lon))
  from (
    select iif(tree_count > 0 or is_empty, 'measuredPlot', 'plannedPlot') kind, id, code label, lat, lon
      from plots where project_id = ?1
    union all select 'point', id, label, lat, lon from field_points where project_id = ?1
    union all select 'tree', id, number || iif(stem > 1, '.' || stem, ''), lat, lon
      from trees where project_id = ?1 and lat is not null
    union all select 'photo', id, taken_at, lat, lon from photos where project_id = ?1
  ) where lat is not null and lon is not null`;

/** All that has a position in a project. */
export async function listMapFeatures(sql: Sql, projectId: string): Promise<MapFeature[]> {
  const [[json]] = (await sql.raw(FEATURES, [projectId])) as [[string]];
  return JSON.parse(json) as MapFeature[];
}
