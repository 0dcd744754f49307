import { createHash, createHmac, randomBytes } from 'node:crypto';

export const randomSecret = (): string => randomBytes(24).toString('base64url');

/** For secrets that are too long to guess. */
export const digest = (secret: string): Buffer => createHash('sha256').update(secret).digest();

/** For what could be guessed from a plain hash: a mailed code, an email or IP address. */
export const keyedDigest = (key: string, text: string): Buffer =>
  createHmac('sha256', key).update(`stored:${text}`).digest();

/** Authorization codes and refresh tokens begin with the id of their session. */
export const secretForSession = (sessionId: string): string => `${sessionId}.${randomSecret()}`;

export const sessionIdOf = (secret: string): string => /^[\w-]*/.exec(secret)![0];
