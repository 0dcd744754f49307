import { isOAuthError, type OAuthException } from '@jmondi/oauth2-server';
import { handleExpressError } from '@jmondi/oauth2-server/express';
import { Router } from 'express';
import * as v from 'valibot';

import { OAUTH } from '@/model/api';

import type { Context } from '../context';
import { transaction, type Sql } from '../database';
import { readInput } from '../errors';
import { endSession, findSessionAccount } from '../queries/sessions';
import type { RateLimits } from '../rateLimits';
import { sessionIdOf } from '../secrets';
import { authorizationServer } from '../signIn/authorizationServer';

const grantSchema = v.record(v.string(), v.string());
const revocationSchema = v.object({ token: v.string() });

export function tokenRoutes({ pool, settings }: Context, limits: RateLimits): Router {
  /** Returns a refusal in place of throwing it, so that a session which it ended stays ended. */
  async function grantTokens(sql: Sql, body: object): Promise<object | OAuthException> {
    try {
      const oauth = authorizationServer(sql, settings);
      const reply = await oauth.respondToAccessTokenRequest({ body, headers: {}, query: {} });
      const sessionId = sessionIdOf(String(reply.body.refresh_token));
      return { ...reply.body, account: await findSessionAccount(sql, sessionId) };
    } catch (error) {
      if (isOAuthError(error)) return error;
      throw error;
    }
  }

  return Router()
    .post(OAUTH.tokenPath, async (request, response) => {
      await limits.signInCallsByIp.spend(request.ip);
      const grant = readInput(grantSchema, request.body);
      const outcome = await transaction(pool, (sql) => grantTokens(sql, grant));
      if (isOAuthError(outcome)) handleExpressError(outcome, response);
      else response.json(outcome);
    })
    .post(OAUTH.revokePath, async (request, response) => {
      await limits.signInCallsByIp.spend(request.ip);
      await endSession(pool, readInput(revocationSchema, request.body).token);
      response.json({});
    });
}
