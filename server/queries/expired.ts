import type { Sql } from '../database';

export async function deleteExpired(sql: Sql): Promise<void> {
  await sql.query('delete from mailed_codes where expires_at < now()');
  await sql.query('delete from authorization_codes where expires_at < now()');
  await sql.query('delete from sessions where expires_at < now()');
  await sql.query('delete from rate_limits where expire < $1', [Date.now()]);
}
