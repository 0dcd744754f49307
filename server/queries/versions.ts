import { KEPT_VERSIONS, type BackupVersion, type ProjectBackup } from '@/model/api';

import type { Sql } from '../database';

/** Two accounts may hold the same project id, so neither half names a project alone. */
export interface ProjectKey {
  accountId: string;
  projectId: string;
}

export type BundleFacts = Pick<BackupVersion, 'name' | 'treeCount' | 'formatVersion'> & {
  photoIds: string[];
};

/** The account's projects, or just one of them. Last backed up first. */
export async function listBackups(
  sql: Sql,
  accountId: string,
  projectId?: string,
): Promise<ProjectBackup[]> {
  const { rows } = await sql.query<ProjectBackup>(
    `select project_id as "projectId",
       json_agg(json_build_object(
         'id', id, 'projectId', project_id, 'name', name, 'treeCount', tree_count,
         'photoCount', cardinality(photo_ids), 'sizeBytes', octet_length(bundle),
         'uploadedAt', to_char(uploaded_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
         'formatVersion', format_version, 'passedOver', passed_over
       ) order by position desc) as versions,
       array(
         select distinct photo_id from versions naming, unnest(naming.photo_ids) photo_id
         where naming.account_id = $1 and naming.project_id = versions.project_id
           and not exists (select from photos where account_id = $1 and id = photo_id)
       ) as "missingPhotoIds"
     from versions where account_id = $1 and ($2::text is null or project_id = $2)
     group by project_id order by max(position) desc`,
    [accountId, projectId],
  );
  return rows;
}

/** The bundle of one version; by default, of the latest. */
export async function findBundle(
  sql: Sql,
  { accountId, projectId }: ProjectKey,
  versionId?: string,
): Promise<Buffer | undefined> {
  const { rows } = await sql.query<{ bundle: Buffer }>(
    `select bundle from versions
     where account_id = $1 and project_id = $2 and ($3::text is null or id = $3)
     order by position desc limit 1`,
    [accountId, projectId, versionId],
  );
  return rows[0]?.bundle;
}

export async function insertVersion(
  sql: Sql,
  { accountId, projectId }: ProjectKey,
  version: BundleFacts & { id: string; bundle: Buffer },
): Promise<void> {
  const { id, name, treeCount, photoIds, formatVersion, bundle } = version;
  await sql.query(
    `insert into versions
       (account_id, project_id, id, name, tree_count, photo_ids, format_version, bundle)
     values ($1, $2, $3, $4, $5, $6, $7, $8)`,
    [accountId, projectId, id, name, treeCount, photoIds, formatVersion, bundle],
  );
}

export async function markPassedOver(
  sql: Sql,
  { accountId, projectId }: ProjectKey,
  versionId: string,
): Promise<void> {
  await sql.query(
    'update versions set passed_over = true where account_id = $1 and project_id = $2 and id = $3',
    [accountId, projectId, versionId],
  );
}

export async function pruneVersions(sql: Sql, { accountId, projectId }: ProjectKey): Promise<void> {
  await sql.query(
    `delete from versions where account_id = $1 and project_id = $2 and not passed_over and id in (
       select id from versions where account_id = $1 and project_id = $2
       order by position desc offset $3)`,
    [accountId, projectId, KEPT_VERSIONS],
  );
}
