import type { Account } from '@/model/api';

import type { Sql } from '../database';

export async function findOrCreateAccount(sql: Sql, email: string): Promise<Account> {
  const { rows } = await sql.query<Account>(
    `insert into accounts (email) values ($1)
     on conflict (email) do update set email = excluded.email
     returning id, email`,
    [email],
  );
  return rows[0]!;
}

export async function findAccount(sql: Sql, id: string): Promise<Account | undefined> {
  const { rows } = await sql.query<Account>('select id, email from accounts where id = $1', [id]);
  return rows[0];
}

/** Makes the account's other uploads, and its deletion, wait for this transaction. False if gone. */
export async function lockAccount(sql: Sql, id: string): Promise<boolean> {
  const { rows } = await sql.query('select from accounts where id = $1 for no key update', [id]);
  return rows.length > 0;
}

export async function readUsedBytes(sql: Sql, accountId: string): Promise<number> {
  const { rows } = await sql.query<{ used: string }>(
    `select (select coalesce(sum(octet_length(bundle)), 0) from versions where account_id = $1)
          + (select coalesce(sum(octet_length(jpeg)), 0) from photos where account_id = $1) as used`,
    [accountId],
  );
  return Number(rows[0]!.used);
}

/** Sessions, versions and photos go with it, by their foreign keys. */
export async function deleteAccount(sql: Sql, { id, email }: Account): Promise<void> {
  await sql.query('delete from mailed_codes where email = $1', [email]);
  await sql.query('delete from accounts where id = $1', [id]);
}
