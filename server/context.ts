import type { Pool } from 'pg';
import type { Logger } from 'pino';

import type { Mailer } from './mail/types';
import type { Settings } from './settings';

/** What an entry point hands to the server. */
export interface Context {
  settings: Settings;
  pool: Pool;
  mailer: Mailer;
  log: Logger;
}
