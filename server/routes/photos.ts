import { Router } from 'express';
import * as v from 'valibot';

import { photoRemotePath } from '@/model/api';
import { idField } from '@/model/fields';

import type { Context } from '../context';
import { ApiError, readInput } from '../errors';
import { findPhoto } from '../queries/photos';
import { readUpload } from '../readUpload';
import { accountOf } from '../signIn/accessTokens';
import { storePhoto } from '../uploads';

const pathSchema = v.object({ photoId: idField });
const JPEG_START = 'ffd8ff';

export const photoRoutes = (context: Context): Router =>
  Router()
    .get('/photos/:photoId', async (request, response) => {
      const { photoId } = readInput(pathSchema, request.params);
      const jpeg = await findPhoto(context.pool, accountOf(response).id, photoId);
      if (!jpeg) throw new ApiError('notFound', 'There is no such photo');
      response.type('image/jpeg').send(jpeg);
    })
    .put('/photos/:photoId', async (request, response) => {
      const { photoId } = readInput(pathSchema, request.params);
      const jpeg = await readUpload(request, response);
      if (jpeg.toString('hex', 0, 3) !== JPEG_START) throw new ApiError('invalid', 'Send a JPEG');
      await storePhoto(context, accountOf(response).id, photoId, jpeg);
      response.json({ remotePath: photoRemotePath(photoId) });
    });
