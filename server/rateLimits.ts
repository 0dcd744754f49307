import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import type { Context } from './context';
import { ApiError } from './errors';
import { keyedDigest } from './secrets';

interface RateLimit {
  /** Counts one use, and throws once there have been too many. */
  spend: (who: string | undefined) => Promise<void>;
  forget: (who: string) => Promise<unknown>;
}

export type RateLimits = Record<
  'codesByEmail' | 'codesByIp' | 'signInCallsByIp' | 'callsByAccount',
  RateLimit
>;

const MINUTE = 60;
const HOUR = 3600;

/** The counts are kept in PostgreSQL, so that all processes share them. */
export function createRateLimits({ pool, settings }: Context): RateLimits {
  const keyOf = (who = ''): string => keyedDigest(settings.TOKEN_SECRET, who).toString('hex');

  function limit(keyPrefix: string, points: number, duration: number): RateLimit {
    const limiter = new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix,
      points,
      duration,
    });
    return {
      forget: (who) => limiter.delete(keyOf(who)),
      async spend(who) {
        await limiter.consume(keyOf(who)).catch((outcome: unknown) => {
          if (!(outcome instanceof RateLimiterRes)) throw outcome;
          const retryAfterSeconds = Math.max(1, Math.ceil(outcome.msBeforeNext / 1000));
          throw new ApiError('tooMany', 'Too many requests', { retryAfterSeconds });
        });
      },
    };
  }

  return {
    codesByEmail: limit('codes-by-email', 10, HOUR),
    codesByIp: limit('codes-by-ip', settings.CODES_PER_IP, HOUR),
    signInCallsByIp: limit('calls-by-ip', 10 * settings.CODES_PER_IP, MINUTE),
    callsByAccount: limit('calls-by-account', 6000, MINUTE),
  };
}
