import type { Locale } from '@/core/i18n/locale';
import { Refusal } from '@/core/Refusal';
import { findAreaProblem, type AreaProblem } from '@/model/areas';

import type { Database, Sql } from './database';
import { editProject } from './editProject';

export function explainAreaProblem(problem: AreaProblem, { t, format }: Locale): string {
  const area = (hectares: number): string => format.brief('area', hectares, 4);
  const { refusals } = t.projects;
  switch (problem.reason) {
    case 'unitsExceedProject':
      return refusals.unitsExceedProject(area(problem.unitsHa), area(problem.projectHa));
    case 'plotsExceedUnit':
      return refusals.plotsExceedUnit(problem.unit, area(problem.plotsHa), area(problem.unitHa));
    default:
      return refusals[problem.reason](problem.unit);
  }
}

/** Refuses, and so rolls back, a transaction that leaves the project's areas impossible. */
export async function checkAreas(sql: Sql, projectId: string): Promise<void> {
  const rows = (await sql.raw(
    `select u.id, u.name, u.area_ha, p.area_ha,
       (select total(size_m2) from plots where unit_id = u.id),
       exists (select 1 from trees where unit_id = u.id)
     from units u join projects p on p.id = u.project_id
     where p.id = ? order by u.position`,
    [projectId],
  )) as [string, string, number | null, number, number, number][];
  const problem = findAreaProblem(
    rows[0]?.[3] ?? 0,
    rows.map(([id, name, areaHa, , plotsM2, trees]) => ({
      id,
      name,
      areaHa,
      plotsM2,
      hasTrees: trees === 1,
    })),
  );
  if (problem) throw new Refusal(problem.reason, (locale) => explainAreaProblem(problem, locale));
}

/** `editProject` for changes to the areas of the project, its units or its plots. */
export function editLayout<T>(
  db: Database,
  projectId: string,
  work: (sql: Sql) => PromiseLike<T>,
): Promise<T> {
  return editProject(db, projectId, async (sql) => {
    const result = await work(sql);
    await checkAreas(sql, projectId);
    return result;
  });
}
