import type { ErrorRequestHandler } from 'express';
import * as v from 'valibot';

import { API_ERRORS, type ApiErrorBody, type ApiErrorCode, type BackupVersion } from '@/model/api';

interface Details {
  latest?: BackupVersion;
  retryAfterSeconds?: number;
}

/** A request that is turned down. Nothing was changed. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly details: Details;

  constructor(code: ApiErrorCode, message: string, details: Details = {}) {
    super(message);
    this.code = code;
    this.details = details;
  }
}

/** Reads a part of a request, or refuses it by naming the field. */
export function readInput<Output>(
  schema: v.GenericSchema<unknown, Output>,
  input: unknown,
): Output {
  const result = v.safeParse(schema, input ?? {});
  if (result.success) return result.output;
  throw new ApiError('invalid', `Missing or malformed: ${v.getDotPath(result.issues[0])}`);
}

function asRefusal(error: unknown): ApiError | null {
  if (error instanceof ApiError) return error;
  // Express and its body parsers mark a client's mistakes with a status.
  const { status = 500 } = error as { status?: number };
  if (status === 413) return new ApiError('tooLarge', 'The request is over the size limit');
  if (status === 404) return new ApiError('notFound', 'There is no such file');
  return status < 500 ? new ApiError('invalid', 'The request could not be read') : null;
}

export const replyToError: ErrorRequestHandler = (error: unknown, request, response, _next) => {
  const refusal = asRefusal(error);
  if (!refusal) request.log.error({ err: error }, 'Request failed');
  if (response.headersSent) return void response.destroy();

  const { code, message, details } = refusal ?? new ApiError('fault', 'The server failed');
  if (API_ERRORS[code] === 401) response.set('WWW-Authenticate', 'Bearer');
  if (details.retryAfterSeconds) response.set('Retry-After', String(details.retryAfterSeconds));
  const body: ApiErrorBody = { error: code, message, latest: details.latest };
  response.status(API_ERRORS[code]).json(body);
};
