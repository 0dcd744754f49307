import { JwtService, type ExtraAccessTokenFieldArgs } from '@jmondi/oauth2-server';
import type { RequestHandler, Response } from 'express';
import * as v from 'valibot';

import type { Account } from '@/model/api';
import { idField } from '@/model/fields';

import type { Context } from '../context';
import { ApiError } from '../errors';
import { findAccount } from '../queries/accounts';
import { findSessionAccount } from '../queries/sessions';
import type { RateLimits } from '../rateLimits';
import { sessionIdOf } from '../secrets';

/** An access token names its session, so that it stops working the moment that ends. */
export class AccessTokens extends JwtService {
  extraTokenFields({ originatingAuthCodeId = '' }: ExtraAccessTokenFieldArgs): { sid: string } {
    return { sid: sessionIdOf(originatingAuthCodeId) };
  }
}

const claimsSchema = v.object({ sub: idField, sid: v.string(), exp: v.number() });

/** Lets a request through only with a live bearer token. `accountOf` then says whose it is. */
export function requireAccount({ pool, settings }: Context, limits: RateLimits): RequestHandler {
  const tokens = new AccessTokens(settings.TOKEN_SECRET);
  return async (request, response, next) => {
    const [, token = ''] = /^Bearer (.+)$/i.exec(request.get('Authorization') ?? '') ?? [];
    // An expired token opens nothing, but still tells a device that its backups are gone.
    const claims = await tokens
      .verify(token, { algorithms: ['HS256'], ignoreExpiration: true })
      .catch(() => null);
    if (!v.is(claimsSchema, claims)) throw new ApiError('signedOut', 'Send a valid access token');

    const account = await findSessionAccount(pool, claims.sid);
    if (!account && !(await findAccount(pool, claims.sub))) {
      throw new ApiError('accountDeleted', 'The account has been deleted');
    }
    if (!account || claims.exp * 1000 <= Date.now()) {
      throw new ApiError('signedOut', 'The access token has expired or was revoked');
    }
    await limits.callsByAccount.spend(account.id);
    response.locals.account = account;
    next();
  };
}

export const accountOf = (response: Response): Account => response.locals.account as Account;
