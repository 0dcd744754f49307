import type { RequestHandler } from 'express';
import { pino, type Logger, type SerializedRequest, type SerializedResponse } from 'pino';
import { pinoHttp } from 'pino-http';

/** The other fields of an error can quote a query's values or a request's body. */
const err = ({ message, code, stack }: NodeJS.ErrnoException): object => ({ message, code, stack });

export const createLog = (level: string): Logger =>
  pino({ level, timestamp: pino.stdTimeFunctions.isoTime, serializers: { err } });

/** One line for each request, without its query, headers or body: codes and tokens travel there. */
export const logRequests = (logger: Logger): RequestHandler =>
  pinoHttp({
    logger,
    serializers: {
      err,
      req: ({ id, method, url }: SerializedRequest) => ({ id, method, path: url.split('?')[0] }),
      res: ({ statusCode }: SerializedResponse) => ({ statusCode }),
    },
  });
