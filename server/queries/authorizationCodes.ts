import type { Sql } from '../database';
import { digest } from '../secrets';

interface Grant {
  accountId: string;
  redirectUri: string;
  codeChallenge: string;
}
type StoredGrant = Grant & { used: boolean; expiresAt: Date };

export async function storeAuthorizationCode(sql: Sql, code: string, grant: Grant): Promise<void> {
  await sql.query(
    `insert into authorization_codes (code_hash, account_id, redirect_uri, code_challenge, expires_at)
     values ($1, $2, $3, $4, now() + interval '5 minutes')`,
    [digest(code), grant.accountId, grant.redirectUri, grant.codeChallenge],
  );
}

/** Holds the row until the transaction ends, so that two exchanges of one code take turns. */
export async function lockAuthorizationCode(
  sql: Sql,
  code: string,
): Promise<StoredGrant | undefined> {
  const { rows } = await sql.query<StoredGrant>(
    `select account_id as "accountId", redirect_uri as "redirectUri",
       code_challenge as "codeChallenge", used, expires_at as "expiresAt"
     from authorization_codes where code_hash = $1 for update`,
    [digest(code)],
  );
  return rows[0];
}

export async function spendAuthorizationCode(sql: Sql, code: string): Promise<void> {
  await sql.query('update authorization_codes set used = true where code_hash = $1', [
    digest(code),
  ]);
}
