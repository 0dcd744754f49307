/** A device without a browser: it fills in the real sign-in page over HTTP. */
import { createHash, randomBytes } from 'node:crypto';

import { OAUTH } from '@/model/api';
import { httpBackupServices } from '@/services/backup/httpBackupServices';
import type { Grant, Vault } from '@/services/backup/types';

import type { ScratchServer } from './scratchServer';

type Server = Pick<ScratchServer, 'url' | 'inbox'>;

export interface SignInWindow extends Omit<Grant, 'code'> {
  address: string;
  submit: (fields: Record<string, string>) => Promise<Response>;
}

/** The sign-in page as a phone opens it. `changes` alters the app's request. */
export function signInWindow(url: string, changes: Record<string, string> = {}): SignInWindow {
  const codeVerifier = randomBytes(32).toString('hex');
  const redirectUri = `stemtally://${OAUTH.returnRoute}`;
  const query = new URLSearchParams({
    response_type: 'code',
    client_id: OAUTH.clientId,
    redirect_uri: redirectUri,
    code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
    code_challenge_method: 'S256',
    ...changes,
  });
  const address = `${url}${OAUTH.authorizePath}?${query}`;
  return {
    address,
    codeVerifier,
    redirectUri,
    submit: (fields) =>
      fetch(address, { method: 'POST', body: new URLSearchParams(fields), redirect: 'manual' }),
  };
}

/** Asks for a code, reads it from the inbox and types it in. */
export async function authorize({ url, inbox }: Server, email: string): Promise<Grant> {
  const { submit, codeVerifier, redirectUri } = signInWindow(url);
  await submit({ email });
  const { headers } = await submit({ email, code: inbox.codeFor(email) });
  const code = new URL(headers.get('Location')!).searchParams.get('code')!;
  return { code, codeVerifier, redirectUri };
}

export function memoryVault(): Vault {
  let kept: string | null = null;
  return {
    read: () => Promise.resolve(kept),
    write: (text) => Promise.resolve(void (kept = text)),
  };
}

/** The app's own client, signed in. */
export async function signedInDevice(
  server: Server,
  email: string,
  vault: Vault = memoryVault(),
): Promise<ReturnType<typeof httpBackupServices>> {
  const device = httpBackupServices(vault, () => authorize(server, email));
  await device.accounts.signIn(server.url, 'en');
  return device;
}
