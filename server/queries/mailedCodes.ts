import type { Sql } from '../database';

export const CODE_MINUTES = 10;
const CODE_TRIES = 5;

export interface MailedCode {
  email: string;
  codeChallenge: string;
  codeHash: Buffer;
}

/** Replaces the code that this sign-in window asked for before. */
export async function storeMailedCode(sql: Sql, code: MailedCode): Promise<void> {
  await sql.query(
    `insert into mailed_codes (email, code_challenge, code_hash, expires_at)
     values ($1, $2, $3, now() + make_interval(mins => $4))
     on conflict (email, code_challenge) do update
       set code_hash = excluded.code_hash, expires_at = excluded.expires_at, tries = 0`,
    [code.email, code.codeChallenge, code.codeHash, CODE_MINUTES],
  );
}

/** Uses up one try, and all of them if the code is right. One statement, so guesses cannot race. */
export async function tryMailedCode(
  sql: Sql,
  code: MailedCode,
): Promise<{ right: boolean; triesLeft: number }> {
  const { rows } = await sql.query<{ right: boolean; triesLeft: number }>(
    `update mailed_codes set tries = case when code_hash = $3 then $4 else tries + 1 end
     where email = $1 and code_challenge = $2 and tries < $4 and expires_at > now()
     returning code_hash = $3 as "right", $4 - tries as "triesLeft"`,
    [code.email, code.codeChallenge, code.codeHash, CODE_TRIES],
  );
  return rows[0] ?? { right: false, triesLeft: 0 };
}
