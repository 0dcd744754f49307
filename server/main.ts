/** The production entry point: `npm start`. */
import { createPool } from './database';
import { createLog } from './log';
import { smtpMailer } from './mail/smtpMailer';
import { loadEnvironment, readSettingsWithMail } from './settings';
import { startServer } from './start';

const log = createLog('info');

async function serve(): Promise<void> {
  const settings = readSettingsWithMail(loadEnvironment());
  log.level = settings.LOG_LEVEL;
  const stop = await startServer({
    settings,
    log,
    pool: createPool(settings.DATABASE_URL, log),
    mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
  });
  await new Promise((signalled) => process.on('SIGTERM', signalled).on('SIGINT', signalled));
  await stop();
}

serve().catch((err: unknown) => {
  log.fatal({ err }, 'The server cannot run');
  process.exit(1);
});
