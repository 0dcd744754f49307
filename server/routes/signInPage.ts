import { randomInt } from 'node:crypto';

import { isOAuthError, OAuthException, type AuthorizationRequest } from '@jmondi/oauth2-server';
import { requestFromExpress } from '@jmondi/oauth2-server/express';
import { Router, type ErrorRequestHandler, type Request, type Response } from 'express';
import * as v from 'valibot';

import { OAUTH } from '@/model/api';

import type { Context } from '../context';
import { ApiError, readInput } from '../errors';
import { findOrCreateAccount } from '../queries/accounts';
import {
  CODE_MINUTES,
  storeMailedCode,
  tryMailedCode,
  type MailedCode,
} from '../queries/mailedCodes';
import type { RateLimits } from '../rateLimits';
import { keyedDigest } from '../secrets';
import { redirectUris } from '../settings';
import { authorizationServer } from '../signIn/authorizationServer';
import { badLinkPage, codePage, emailPage } from '../signIn/pages';
import { textsFor } from '../signIn/texts';

const CODE_DIGITS = 8;

const formSchema = v.object({
  email: v.pipe(v.optional(v.string(), ''), v.trim(), v.toLowerCase()),
  code: v.optional(v.string()),
  resend: v.optional(v.string()),
});
const emailSchema = v.pipe(v.string(), v.maxLength(254), v.rfcEmail(), v.regex(/@.+\./));

/** One submission of the page, for an app's request that has been checked. */
interface Visit {
  request: Request;
  response: Response;
  authorization: AuthorizationRequest;
  email: string;
}

const showRefusal: ErrorRequestHandler = (error: unknown, request, response, next) => {
  const texts = textsFor(request);
  if (isOAuthError(error)) return void response.status(400).send(badLinkPage(texts));
  const wait = error instanceof ApiError && error.details.retryAfterSeconds;
  if (!wait) return next(error);
  const { email } = readInput(formSchema, request.body);
  response.status(429).set('Retry-After', String(wait));
  response.send(emailPage(texts, email, texts.tooMany(Math.ceil(wait / 60))));
};

/** OAuth's authorization endpoint: asks for an address, mails a code, and takes that code. */
export function signInPageRoutes({ pool, settings, mailer }: Context, limits: RateLimits): Router {
  const querySchema = v.object({
    // The library would let the port and the query differ.
    redirect_uri: v.picklist(redirectUris(settings)),
    code_challenge: v.pipe(v.string(), v.regex(/^[\w-]{43}$/)),
  });

  function readAuthorization(request: Request): Promise<AuthorizationRequest> {
    if (!v.safeParse(querySchema, request.query).success) {
      throw OAuthException.badRequest('Check redirect_uri and code_challenge');
    }
    const oauth = authorizationServer(pool, settings);
    return oauth.validateAuthorizationRequest(requestFromExpress(request));
  }

  const hashed = ({ authorization, email }: Visit, code: string): MailedCode => ({
    email,
    codeChallenge: authorization.codeChallenge!,
    codeHash: keyedDigest(settings.TOKEN_SECRET, `${email} ${code}`),
  });

  async function mailCode(visit: Visit): Promise<unknown> {
    const { request, response, email } = visit;
    const texts = textsFor(request);
    await limits.codesByIp.spend(request.ip);
    await limits.codesByEmail.spend(email);
    const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
    await storeMailedCode(pool, hashed(visit, code));
    try {
      const text = texts.mailText(code, CODE_MINUTES);
      await mailer.send({ to: email, subject: texts.mailSubject, text });
    } catch (err) {
      request.log.error({ err }, 'A sign-in code could not be mailed');
      return response.status(503).send(emailPage(texts, email, texts.mailFailed));
    }
    return response.send(codePage(texts, email));
  }

  async function takeCode(visit: Visit, typed: string): Promise<unknown> {
    const { request, response, authorization, email } = visit;
    const texts = textsFor(request);
    const refuse = (page: string): Response => response.status(400).send(page);
    const code = typed.replace(/\D/g, '');
    if (code.length !== CODE_DIGITS) {
      return refuse(codePage(texts, email, texts.badCode(CODE_DIGITS)));
    }
    const { right, triesLeft } = await tryMailedCode(pool, hashed(visit, code));
    if (!right && triesLeft > 0) return refuse(codePage(texts, email, texts.wrongCode(triesLeft)));
    if (!right) return refuse(emailPage(texts, email, texts.spentCode));

    authorization.user = await findOrCreateAccount(pool, email);
    authorization.isAuthorizationApproved = true;
    const oauth = authorizationServer(pool, settings);
    const { headers } = await oauth.completeAuthorizationRequest(authorization);
    return response.redirect(303, String(headers.location));
  }

  return Router()
    .get(OAUTH.authorizePath, async (request, response) => {
      await readAuthorization(request);
      response.send(emailPage(textsFor(request)));
    })
    .post(OAUTH.authorizePath, async (request, response) => {
      await limits.signInCallsByIp.spend(request.ip);
      const authorization = await readAuthorization(request);
      const { email, code, resend } = readInput(formSchema, request.body);
      if (!v.safeParse(emailSchema, email, { abortPipeEarly: true }).success) {
        const texts = textsFor(request);
        return response.status(400).send(emailPage(texts, email, texts.badEmail));
      }
      const visit = { request, response, authorization, email };
      return code === undefined || resend ? mailCode(visit) : takeCode(visit, code);
    })
    .use(OAUTH.authorizePath, showRefusal);
}
