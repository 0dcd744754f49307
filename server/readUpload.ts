import { promisify } from 'node:util';

import express, { type Request, type Response } from 'express';

import { ApiError } from './errors';
import { accountOf } from './signIn/accessTokens';

/** Of a packed bundle or a photo. */
const MOST_BYTES = 64_000_000;
/** What one account's unfinished uploads may take of this process's memory. */
const MOST_BYTES_AT_ONCE = 3 * MOST_BYTES;

const parse = promisify(express.raw({ type: () => true, inflate: false, limit: MOST_BYTES }));
const arriving = new Set<{ accountId: string; bytes: number }>();

/** The request's whole body. One that declares too large a size is refused unread. */
export async function readUpload(request: Request, response: Response): Promise<Buffer> {
  const bytes = Number(request.get('Content-Length') ?? MOST_BYTES);
  if (bytes > MOST_BYTES)
    throw new ApiError('tooLarge', `An upload has ${MOST_BYTES} bytes at most`);

  const upload = { accountId: accountOf(response).id, bytes };
  const others = [...arriving].filter(({ accountId }) => accountId === upload.accountId);
  if (others.reduce((sum, other) => sum + other.bytes, bytes) > MOST_BYTES_AT_ONCE) {
    throw new ApiError('tooMany', 'Too many uploads at once', { retryAfterSeconds: 10 });
  }
  arriving.add(upload);
  await parse(request, response).finally(() => arriving.delete(upload));
  return (request.body as Buffer | undefined) ?? Buffer.alloc(0);
}
