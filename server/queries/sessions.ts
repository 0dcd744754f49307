import type { Account } from '@/model/api';

import type { Sql } from '../database';
import { digest, sessionIdOf } from '../secrets';

/** Counted from a device's last refresh. */
const SESSION_DAYS = 180;

export async function findSessionAccount(
  sql: Sql,
  sessionId: string,
): Promise<Account | undefined> {
  const { rows } = await sql.query<Account>(
    `select accounts.id, email from sessions join accounts on accounts.id = account_id
     where sessions.id = $1 and expires_at > now()`,
    [sessionId],
  );
  return rows[0];
}

/** Starts the token's session, or prolongs it. `parent` is the token that was exchanged for it. */
export async function storeRefreshToken(
  sql: Sql,
  accountId: string,
  token: string,
  parent: string | null,
): Promise<void> {
  await sql.query(
    `insert into sessions (id, account_id, expires_at)
     values ($1, $2, now() + make_interval(days => $3))
     on conflict (id) do update set expires_at = excluded.expires_at`,
    [sessionIdOf(token), accountId, SESSION_DAYS],
  );
  await sql.query(
    'insert into refresh_tokens (token_hash, session_id, parent_hash) values ($1, $2, $3)',
    [digest(token), sessionIdOf(token), parent === null ? null : digest(parent)],
  );
}

/** Whether the token is still good. Its session stays locked until the transaction ends. */
export async function lockRefreshToken(sql: Sql, token: string): Promise<boolean> {
  await sql.query('select from sessions where id = $1 for update', [sessionIdOf(token)]);
  const { rows } = await sql.query('select from refresh_tokens where token_hash = $1', [
    digest(token),
  ]);
  return rows.length > 0;
}

/**
 * A device that presents a token has received it, so the session's earlier tokens can go. The token
 * itself lasts until a successor is presented, because the reply that carries one may be lost.
 */
export async function retireEarlierTokens(sql: Sql, token: string): Promise<void> {
  await sql.query(
    `delete from refresh_tokens
     where session_id = $1 and token_hash <> $2 and parent_hash is distinct from $2`,
    [sessionIdOf(token), digest(token)],
  );
}

/** Ends the session that an authorization code or a refresh token belongs to. */
export async function endSession(sql: Sql, secret: string): Promise<void> {
  await sql.query('delete from sessions where id = $1', [sessionIdOf(secret)]);
}
