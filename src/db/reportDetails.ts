import { eq } from 'drizzle-orm';

import { reportDetailsSchema, type ReportDetails } from '@/model/project';

import type { Database, Sql } from './database';
import { editProject } from './editProject';
import { columnsOf } from './rows';
import { reportDetails } from './schema';

export async function readReportDetails(
  sql: Sql,
  projectId: string,
): Promise<ReportDetails | null> {
  const [details] = await sql
    .select(columnsOf(reportDetails, reportDetailsSchema))
    .from(reportDetails)
    .where(eq(reportDetails.projectId, projectId));
  return details ?? null;
}

export function saveReportDetails(
  db: Database,
  projectId: string,
  details: ReportDetails,
): Promise<void> {
  return editProject(db, projectId, async (sql) => {
    await sql
      .insert(reportDetails)
      .values({ ...details, projectId })
      .onConflictDoUpdate({ target: reportDetails.projectId, set: details });
  });
}
