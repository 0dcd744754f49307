import { shareArea } from '@/model/areas';
import type { TreePlace } from '@/model/tree';

import type { Sql } from './database';
import { readPlot, type StoredPlot } from './plots';
import { readProject, type StoredProject } from './projects';
import { listUnits, readUnit, type StoredUnit } from './units';

/** A plot, or a census's cutting unit, with what it belongs to. */
export interface PlaceDetails extends TreePlace {
  project: StoredProject;
  unit: StoredUnit;
  unitAreaHa: number;
  plot: StoredPlot | null;
}

/** A plot's id is enough; a cutting unit has none. Null if trees cannot be recorded there. */
export async function readPlace(
  sql: Sql,
  ids: { unitId?: string; plotId?: string | null },
): Promise<PlaceDetails | null> {
  const plot = ids.plotId ? await readPlot(sql, ids.plotId) : null;
  const unit = await readUnit(sql, plot?.unitId ?? ids.unitId ?? '');
  const project = unit && (await readProject(sql, unit.projectId));
  if (!unit || !project || (project.method === 'plots' && !plot)) return null;
  const unitAreaHa =
    unit.areaHa ?? shareArea(project.areaHa, await listUnits(sql, project.id)).byUnit.get(unit.id)!;
  return {
    projectId: project.id,
    unitId: unit.id,
    plotId: plot?.id ?? null,
    project,
    unit,
    unitAreaHa,
    plot,
  };
}
