import type { Account, BackupList, BackupVersion, Lineage, ProjectBackup } from '@/model/api';

/**
 * The signed-in account's storage on the server. A bundle travels as gzipped JSON. Each call is one
 * attempt, and rejects with a `BackupError`.
 */
export interface BackupApi {
  list: (signal?: AbortSignal) => Promise<BackupList>;
  putBundle: (
    projectId: string,
    lineage: Lineage,
    bundle: Uint8Array,
    signal?: AbortSignal,
  ) => Promise<ProjectBackup>;
  getBundle: (
    version: Pick<BackupVersion, 'id' | 'projectId'>,
    signal?: AbortSignal,
  ) => Promise<Uint8Array>;
  putPhoto: (photoId: string, jpeg: Uint8Array, signal?: AbortSignal) => Promise<void>;
  /** Null when the photo never reached the server. */
  getPhoto: (photoId: string, signal?: AbortSignal) => Promise<Uint8Array | null>;
  deleteAccount: () => Promise<void>;
}

export type SignedIn = Account & { serverUrl: string };

export interface Accounts {
  /** Who is signed in on this device. Needs no connection. */
  current: () => Promise<SignedIn | null>;
  /** Null when the user closes the sign-in page. */
  signIn: (serverUrl: string, language: string) => Promise<Account | null>;
  /** Takes effect at once. The server is told as soon as it can be reached. */
  signOut: () => Promise<void>;
  /** Tells the server of the sign-outs that it has not heard of. Never rejects. */
  sendSignOuts: () => Promise<void>;
  isServer: (url: string) => Promise<boolean>;
}

export interface Connection {
  isOnline: () => Promise<boolean>;
  /** Calls the listener now and on each change, until the returned function is called. */
  onChange: (listener: (online: boolean) => void) => () => void;
}

export interface BackupServices {
  backupApi: BackupApi;
  accounts: Accounts;
  connection: Connection;
  /** The server to use until the user names another. */
  defaultServerUrl: string | null;
}

/** Keeps one secret text on the device. */
export interface Vault {
  read: () => Promise<string | null>;
  write: (text: string) => Promise<void>;
}

/** What the sign-in page hands back, to be exchanged for tokens. */
export interface Grant {
  code: string;
  codeVerifier: string;
  redirectUri: string;
}

/** Shows the server's sign-in page. Null when the user closes it. */
export type Authorize = (serverUrl: string, language: string) => Promise<Grant | null>;
