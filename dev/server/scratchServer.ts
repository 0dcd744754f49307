import { randomBytes } from 'node:crypto';

import getPort from 'get-port';

import { startInbox, type Inbox } from './inbox';
import { createDatabaseIfMissing, databaseUrl, dropDatabase, runSql } from './postgres';
import { ServerProcess } from './ServerProcess';

export interface ScratchServer {
  /** Of the API, and of the web build in dist/web. */
  url: string;
  databaseUrl: string;
  inbox: Inbox;
  process: ServerProcess;
  /** Starts one more process on the same database. */
  addProcess: () => Promise<ServerProcess>;
  sql: (text: string, values?: unknown[]) => Promise<Record<string, unknown>[]>;
  /** Ends its processes and drops its database. */
  remove: () => Promise<void>;
}

interface Options {
  settings?: Record<string, string>;
  /** One of `ENTRIES`. */
  entry?: string[];
  /** SQL to run in the empty database, such as a dump. */
  contents?: string;
}

const freePort = async (): Promise<string> => String(await getPort({ host: '127.0.0.1' }));

/** The real server on a loopback port, with a new database and an inbox of its own. */
export async function startScratchServer(options: Options = {}): Promise<ScratchServer> {
  const database = `stemtally_scratch_${randomBytes(8).toString('hex')}`;
  await createDatabaseIfMissing(database);
  const inbox = await startInbox();
  const port = await freePort();
  const settings = {
    DATABASE_URL: databaseUrl(database),
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    TOKEN_SECRET: randomBytes(32).toString('hex'),
    SMTP_URL: inbox.url,
    MAIL_FROM: 'Stemtally <sign-in@stemtally.test>',
    WEB_ROOT: 'dist/web',
    ...options.settings,
  };
  const first = new ServerProcess({ ...settings, PORT: port }, options.entry);
  const processes = [first];

  const server: ScratchServer = {
    url: first.url,
    databaseUrl: settings.DATABASE_URL,
    inbox,
    process: first,
    sql: (text, values) => runSql(database, text, values),
    async addProcess() {
      const added = new ServerProcess({ ...settings, PORT: await freePort() }, options.entry);
      processes.push(added);
      await added.start();
      return added;
    },
    async remove() {
      await Promise.all(processes.map((one) => one.stop()));
      await inbox.stop();
      await dropDatabase(database);
    },
  };
  try {
    if (options.contents) await server.sql(options.contents);
    await first.start();
    return server;
  } catch (error) {
    await server.remove();
    throw error;
  }
}
