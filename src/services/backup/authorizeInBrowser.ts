import { AuthRequest, makeRedirectUri } from 'expo-auth-session';

import { Refusal } from '@/core/Refusal';
import { OAUTH } from '@/model/api';

import type { Authorize } from './types';

/** The system's sign-in browser on a phone, and a popup on the desktop. */
export const authorizeInBrowser: Authorize = async (serverUrl, language) => {
  const redirectUri = makeRedirectUri({ scheme: 'stemtally', path: OAUTH.returnRoute });
  const request = new AuthRequest({
    clientId: OAUTH.clientId,
    redirectUri,
    extraParams: { ui_locales: language },
  });
  const result = await request
    // The page keeps no cookies, so iOS need not ask to share Safari's.
    .promptAsync(
      { authorizationEndpoint: serverUrl + OAUTH.authorizePath },
      { preferEphemeralSession: true },
    )
    .catch((error: Error & { code?: string }) => {
      if (error.code !== 'ERR_WEB_BROWSER_BLOCKED') throw error;
      throw new Refusal('popupBlocked', ({ t }) => t.backup.errors.popupBlocked);
    });
  if (result.type === 'error') throw new Error(result.error?.message);
  const code = result.type === 'success' && result.params.code;
  return code ? { code, codeVerifier: request.codeVerifier!, redirectUri } : null;
};
