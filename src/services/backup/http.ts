import * as v from 'valibot';

import { apiErrorSchema } from '@/model/api';

import { readBody } from '../readBody';
import { BackupError } from './BackupError';

export interface Call {
  method?: 'POST' | 'PUT' | 'DELETE';
  headers?: Record<string, string>;
  body?: Uint8Array | string;
  signal?: AbortSignal;
}

export interface Reply {
  status: number;
  bytes: Uint8Array;
}

const PATIENCE_MS = 30_000;
/** 5 kB a second, a poor 2G link. */
const SLOWEST_BYTES_PER_MS = 5;

/** One request and its whole reply, in a time that grows with their sizes. */
export async function send(url: string, { signal, body, ...call }: Call = {}): Promise<Reply> {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  const allow = (bytes = 0) => setTimeout(abort, PATIENCE_MS + bytes / SLOWEST_BYTES_PER_MS);
  let deadline = allow(body?.length);
  if (signal?.aborted) abort();
  signal?.addEventListener('abort', abort);
  try {
    const response = await fetch(url, {
      ...call,
      body: body as BodyInit,
      signal: controller.signal,
    });
    clearTimeout(deadline);
    deadline = allow(Number(response.headers.get('Content-Length')));
    return { status: response.status, bytes: await readBody(response) };
  } catch {
    throw new BackupError('unreachable');
  } finally {
    clearTimeout(deadline);
    signal?.removeEventListener('abort', abort);
  }
}

export const postForm = (url: string, fields: Record<string, string>): Promise<Reply> =>
  send(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
    body: new URLSearchParams(fields).toString(),
  });

function parse<Output>(schema: v.GenericSchema<unknown, Output>, bytes: Uint8Array): Output | null {
  const text = new TextDecoder().decode(bytes);
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), text);
  return result.success ? result.output : null;
}

/** The body of a reply that reports success. A failure in words not our server's is a proxy's. */
export function bytesOf({ status, bytes }: Reply): Uint8Array {
  if (status < 300) return bytes;
  const refusal = parse(apiErrorSchema, bytes);
  if (refusal) throw new BackupError(refusal.error, refusal);
  throw new BackupError(status === 413 ? 'tooLarge' : 'unreachable');
}

/** A success in another shape is no success: a hotel's Wi-Fi answers 200 to anything. */
export function jsonOf<Output>(schema: v.GenericSchema<unknown, Output>, reply: Reply): Output {
  const json = parse(schema, bytesOf(reply));
  if (json === null) throw new BackupError('unreachable');
  return json;
}
