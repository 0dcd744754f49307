import compression from 'compression';
import express, { type Express } from 'express';

import type { Context } from './context';
import { ApiError, replyToError } from './errors';
import { browserRules, neverCached } from './headers';
import { logRequests } from './log';
import { createRateLimits } from './rateLimits';
import { accountRoutes } from './routes/account';
import { backupRoutes } from './routes/backups';
import { photoRoutes } from './routes/photos';
import { signInPageRoutes } from './routes/signInPage';
import { tokenRoutes } from './routes/tokens';
import { redirectOrigins } from './settings';
import { requireAccount } from './signIn/accessTokens';
import { desktopFiles, signInPageFiles } from './staticFiles';

export function createApp(context: Context): Express {
  const { settings, pool, log } = context;
  const limits = createRateLimits(context);
  const app = express();
  app.set('trust proxy', settings.TRUSTED_PROXIES);
  app.set('etag', false);

  app.use(logRequests(log), browserRules(redirectOrigins(settings)), compression());
  app.use(desktopFiles(settings.WEB_ROOT));
  app.use('/oauth', signInPageFiles(), express.urlencoded({ limit: '8kb' }));

  app.use(neverCached);
  app.get('/health', async (_request, response) => {
    await pool.query('select');
    response.json({ service: 'stemtally' });
  });
  app.use(signInPageRoutes(context, limits), tokenRoutes(context, limits));

  app.use(['/backup', '/backups', '/photos', '/account'], requireAccount(context, limits));
  app.use(backupRoutes(context), photoRoutes(context), accountRoutes(context, limits));

  app.use(() => {
    throw new ApiError('notFound', 'There is no such call');
  });
  app.use(replyToError);
  return app;
}
