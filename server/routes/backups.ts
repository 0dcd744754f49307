import { Router, type Request, type Response } from 'express';
import * as v from 'valibot';

import { lineageSchema, type BackupList } from '@/model/api';
import { idField } from '@/model/fields';

import type { Context } from '../context';
import { ApiError, readInput } from '../errors';
import { readUsedBytes } from '../queries/accounts';
import { findBundle, listBackups, type ProjectKey } from '../queries/versions';
import { readUpload } from '../readUpload';
import { accountOf } from '../signIn/accessTokens';
import { storeVersion } from '../uploads';

const pathSchema = v.object({ projectId: idField });
const choiceSchema = v.object({ version: v.optional(idField) });

const projectKey = (request: Request, response: Response): ProjectKey => ({
  accountId: accountOf(response).id,
  projectId: readInput(pathSchema, request.params).projectId,
});

export function backupRoutes(context: Context): Router {
  const { pool, settings } = context;
  return Router()
    .get('/backups', async (_request, response) => {
      const { id } = accountOf(response);
      response.json({
        projects: await listBackups(pool, id),
        usedBytes: await readUsedBytes(pool, id),
        quotaBytes: settings.QUOTA_MB * 1e6,
      } satisfies BackupList);
    })
    .get('/backup/:projectId', async (request, response) => {
      const { version } = readInput(choiceSchema, request.query);
      const bundle = await findBundle(pool, projectKey(request, response), version);
      if (!bundle) throw new ApiError('notFound', 'There is no such backup');
      response.type('application/gzip').send(bundle);
    })
    .post('/backup/:projectId', async (request, response) => {
      const key = projectKey(request, response);
      const lineage = readInput(lineageSchema, request.query);
      response.json(await storeVersion(context, key, lineage, await readUpload(request, response)));
    });
}
