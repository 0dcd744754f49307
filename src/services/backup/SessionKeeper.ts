import * as v from 'valibot';

import { OAUTH, tokensSchema, type Account } from '@/model/api';

import { BackupError, failedWith } from './BackupError';
import { bytesOf, jsonOf, postForm, send, type Call, type Reply } from './http';
import type { Grant, SignedIn, Vault } from './types';

/** Tokens are only ever sent to the server that issued them. */
interface Session extends v.InferOutput<typeof tokensSchema> {
  serverUrl: string;
}

interface Kept {
  session: Session | null;
  /** Signed out here, and not yet revoked on the server. */
  ended: Pick<Session, 'serverUrl' | 'refresh_token'>[];
}

const askForTokens = (serverUrl: string, grant: Record<string, string>): Promise<Reply> =>
  postForm(serverUrl + OAUTH.tokenPath, { client_id: OAUTH.clientId, ...grant });

/** Holds this device's tokens in the vault, sends them with each call and renews them. */
export class SessionKeeper {
  private readonly vault: Vault;
  private changing: Promise<unknown> = Promise.resolve();
  private renewing: Promise<void> | null = null;

  constructor(vault: Vault) {
    this.vault = vault;
  }

  async account(): Promise<SignedIn | null> {
    const { session } = await this.read();
    return session && { ...session.account, serverUrl: session.serverUrl };
  }

  async start(serverUrl: string, { code, codeVerifier, redirectUri }: Grant): Promise<Account> {
    const reply = await askForTokens(serverUrl, {
      grant_type: 'authorization_code',
      code,
      code_verifier: codeVerifier,
      redirect_uri: redirectUri,
    });
    if (reply.status === 400) throw new BackupError('signedOut');
    const session = { ...jsonOf(tokensSchema, reply), serverUrl };
    await this.change(() => ({ session }));
    return session.account;
  }

  end(): Promise<void> {
    return this.change(({ session, ended }) => {
      if (!session) return {};
      const { serverUrl, refresh_token } = session;
      return { session: null, ended: [...ended, { serverUrl, refresh_token }] };
    });
  }

  async revokeEnded(): Promise<void> {
    const revocations = (await this.read()).ended.map(async (one) => {
      const token = one.refresh_token;
      jsonOf(v.object({}), await postForm(one.serverUrl + OAUTH.revokePath, { token }));
      await this.change(({ ended }) => ({
        ended: ended.filter((other) => other.refresh_token !== token),
      }));
    });
    await Promise.allSettled(revocations);
  }

  /** A successful reply from the API. The server, not the device's clock, says when to renew. */
  async call(path: string, call: Call, mayRenew = true): Promise<Reply> {
    const { session } = await this.read();
    if (!session) throw new BackupError('signedOut');
    const headers = { ...call.headers, Authorization: `Bearer ${session.access_token}` };
    const reply = await send(session.serverUrl + path, { ...call, headers });
    try {
      bytesOf(reply);
      return reply;
    } catch (error) {
      if (!mayRenew || !failedWith(error, 'signedOut')) throw error;
    }
    this.renewing ??= this.renew(session).finally(() => (this.renewing = null));
    await this.renewing;
    return this.call(path, call, false);
  }

  private async renew({ serverUrl, refresh_token }: Session): Promise<void> {
    // Another call may have renewed them by now, or the user may have signed out.
    const stillHeld = ({ session }: Kept): boolean => session?.refresh_token === refresh_token;
    if (!stillHeld(await this.read())) return;
    const reply = await askForTokens(serverUrl, { grant_type: 'refresh_token', refresh_token });
    const session = reply.status === 400 ? null : { ...jsonOf(tokensSchema, reply), serverUrl };
    await this.change((kept) => (stillHeld(kept) ? { session } : {}));
  }

  private async read(): Promise<Kept> {
    const text = await this.vault.read();
    return text === null ? { session: null, ended: [] } : (JSON.parse(text) as Kept);
  }

  private change(changes: (kept: Kept) => Partial<Kept>): Promise<void> {
    const changed = this.changing.then(async () => {
      const kept = await this.read();
      await this.vault.write(JSON.stringify({ ...kept, ...changes(kept) }));
    });
    this.changing = changed.catch(() => undefined);
    return changed;
  }
}
