import { eq } from 'drizzle-orm';

import type { PilotValue } from '@/model/project';

import type { Database } from './database';
import { editProject } from './editProject';
import { pilotValues } from './schema';

export async function addPilotValue(
  db: Database,
  projectId: string,
  volumeM3Ha: number,
): Promise<void> {
  await editProject(db, projectId, (sql) =>
    sql.raw(
      `insert into pilot_values (id, project_id, volume_m3_ha, position)
       select ?1, ?2, ?3, coalesce(max(position) + 1, 0) from pilot_values where project_id = ?2`,
      [db.newId(), projectId, volumeM3Ha],
    ),
  );
}

export async function deletePilotValue(db: Database, { id, projectId }: PilotValue): Promise<void> {
  await editProject(db, projectId, (sql) => sql.delete(pilotValues).where(eq(pilotValues.id, id)));
}
