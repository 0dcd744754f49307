import {
  AuthorizationServer,
  DateInterval,
  OAuthException,
  type OAuthAuthCodeRepository,
  type OAuthClient,
  type OAuthTokenRepository,
} from '@jmondi/oauth2-server';

import { OAUTH } from '@/model/api';

import type { Sql } from '../database';
import { findAccount } from '../queries/accounts';
import {
  lockAuthorizationCode,
  spendAuthorizationCode,
  storeAuthorizationCode,
} from '../queries/authorizationCodes';
import {
  endSession,
  findSessionAccount,
  lockRefreshToken,
  retireEarlierTokens,
  storeRefreshToken,
} from '../queries/sessions';
import { randomSecret, secretForSession, sessionIdOf } from '../secrets';
import { redirectUris, type Settings } from '../settings';
import { AccessTokens } from './accessTokens';

const ACCESS_TOKEN_LIFE = new DateInterval('15m');
/** For the clocks of processes on different machines. */
const CLOCK_LEEWAY_SECONDS = 60;

function authorizationCodes(sql: Sql, client: OAuthClient): OAuthAuthCodeRepository {
  return {
    issueAuthCode: (_client, user, scopes) => ({
      code: secretForSession(randomSecret()),
      expiresAt: new Date(),
      client,
      user,
      scopes,
    }),
    persist: ({ code, user, redirectUri, codeChallenge }) =>
      storeAuthorizationCode(sql, code, {
        accountId: String(user!.id),
        redirectUri: redirectUri!,
        codeChallenge: codeChallenge!,
      }),
    async getByIdentifier(code) {
      const grant = await lockAuthorizationCode(sql, code);
      if (!grant) throw OAuthException.invalidGrant('Unknown authorization code');
      const user = { id: grant.accountId };
      return { ...grant, code, codeChallengeMethod: 'S256', client, user, scopes: [] };
    },
    isRevoked: async (code) => (await lockAuthorizationCode(sql, code))?.used ?? true,
    revoke: (code) => spendAuthorizationCode(sql, code),
  };
}

function tokens(sql: Sql, client: OAuthClient): OAuthTokenRepository {
  const blank = { accessToken: '', accessTokenExpiresAt: new Date(), client, scopes: [] };
  let presented: string | null = null;
  return {
    issueToken: (_client, _scopes, user) =>
      Promise.resolve({ ...blank, accessToken: randomSecret(), user }),
    // Access tokens are signed, not stored.
    persist: () => Promise.resolve(),
    async issueRefreshToken(token) {
      const refreshToken = secretForSession(sessionIdOf(token.originatingAuthCodeId!));
      await storeRefreshToken(sql, String(token.user!.id), refreshToken, presented);
      return { ...token, refreshToken };
    },
    async getByRefreshToken(refreshToken) {
      const sessionId = sessionIdOf(refreshToken);
      const live = await lockRefreshToken(sql, refreshToken);
      const user = live && (await findSessionAccount(sql, sessionId));
      if (!user) {
        // A retired token that comes back has been copied, and either holder may be the thief.
        await endSession(sql, refreshToken);
        throw OAuthException.invalidGrant('The refresh token has expired or was revoked');
      }
      presented = refreshToken;
      return { ...blank, refreshToken, user, originatingAuthCodeId: sessionId };
    },
    isRefreshTokenRevoked: ({ refreshToken }) => Promise.resolve(refreshToken !== presented),
    revoke: ({ refreshToken }) => retireEarlierTokens(sql, refreshToken!),
    revokeDescendantsOf: (code) => endSession(sql, code),
  };
}

/** OAuth for one request. The app is the only client, has no secret and must use PKCE. */
export function authorizationServer(sql: Sql, settings: Settings): AuthorizationServer {
  const client: OAuthClient = {
    id: OAUTH.clientId,
    name: 'Stemtally',
    redirectUris: redirectUris(settings),
    allowedGrants: ['authorization_code', 'refresh_token'],
    scopes: [],
  };
  const server = new AuthorizationServer(
    {
      getByIdentifier: (id) =>
        id === client.id ? Promise.resolve(client) : Promise.reject(OAuthException.invalidClient()),
      isClientValid: (grant) => Promise.resolve(client.allowedGrants.includes(grant)),
    },
    tokens(sql, client),
    { getAllByIdentifiers: () => Promise.resolve([]), finalize: () => Promise.resolve([]) },
    new AccessTokens(settings.TOKEN_SECRET),
    {
      useOpaqueAuthorizationCodes: true,
      useOpaqueRefreshTokens: true,
      notBeforeLeeway: CLOCK_LEEWAY_SECONDS,
    },
  );
  server.enableGrantType('refresh_token', ACCESS_TOKEN_LIFE);
  server.enableGrantType(
    {
      grant: 'authorization_code',
      authCodeRepository: authorizationCodes(sql, client),
      userRepository: { getUserByCredentials: (id) => findAccount(sql, String(id)) },
    },
    ACCESS_TOKEN_LIFE,
  );
  return server;
}
