import type { Sql } from '../database';

export async function findPhoto(
  sql: Sql,
  accountId: string,
  photoId: string,
): Promise<Buffer | undefined> {
  const { rows } = await sql.query<{ jpeg: Buffer }>(
    'select jpeg from photos where account_id = $1 and id = $2',
    [accountId, photoId],
  );
  return rows[0]?.jpeg;
}

export async function insertPhoto(
  sql: Sql,
  accountId: string,
  photoId: string,
  jpeg: Buffer,
): Promise<void> {
  await sql.query('insert into photos (account_id, id, jpeg) values ($1, $2, $3)', [
    accountId,
    photoId,
    jpeg,
  ]);
}

/** Deletes the photos that no version names. A new one gets a day for its bundle to arrive. */
export async function prunePhotos(sql: Sql, accountId: string): Promise<void> {
  await sql.query(
    `delete from photos where account_id = $1 and id in (
       select id from photos where account_id = $1 and uploaded_at < now() - interval '1 day'
       except select unnest(photo_ids) from versions where account_id = $1)`,
    [accountId],
  );
}
