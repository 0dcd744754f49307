import type { UseQueryResult } from '@tanstack/react-query';

import type { Sql } from '@/db/database';
import { readProjectData } from '@/db/projectData';
import { readProject } from '@/db/projects';
import { computeResults, type Results } from '@/forestry/results';
import type { ProjectData } from '@/model/projectData';

import { useStored } from './useDatabase';

export type ProjectResults = Results<ProjectData>;

let latest: { revision: string; results: ProjectResults } | null = null;

/** A project's results, worked out again only after it has been edited. Null if it does not exist. */
export async function readResults(sql: Sql, projectId: string): Promise<ProjectResults | null> {
  const project = await readProject(sql, projectId);
  if (!project) return null;
  if (latest?.revision !== project.revision) {
    latest = null;
    const data = await readProjectData(sql, projectId);
    latest = data && { revision: project.revision, results: computeResults(data) };
  }
  return latest && latest.results;
}

export const useResults = (
  projectId: string,
  enabled = true,
): UseQueryResult<ProjectResults | null> =>
  useStored(['results', projectId], (sql) => readResults(sql, projectId), { enabled });
