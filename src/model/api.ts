import * as v from 'valibot';

import { idField, nameField, orderField, timeField } from './fields';

/** What the server answers itself. Every other path is a screen of the desktop companion. */
export const SERVER_PATHS = /^\/(oauth|backups?|photos|account|health)(\/|\?|$)/;

export const OAUTH = {
  clientId: 'stemtally',
  authorizePath: '/oauth/authorize',
  tokenPath: '/oauth/token',
  revokePath: '/oauth/revoke',
  /** The app's route that the sign-in page returns to. */
  returnRoute: 'signed-in',
} as const;

/** How many of a project's versions the server keeps, beside those that were passed over. */
export const KEPT_VERSIONS = 10;

export const photoRemotePath = (photoId: string): string => `/photos/${photoId}`;

export const healthSchema = v.object({ service: v.literal('stemtally') });

export const accountSchema = v.object({ id: idField, email: v.string() });
export type Account = v.InferOutput<typeof accountSchema>;

/** OAuth's token reply, which here also says who signed in. */
export const tokensSchema = v.object({
  access_token: v.string(),
  refresh_token: v.string(),
  account: accountSchema,
});

/** The query of an upload: its place in the project's history. */
export const lineageSchema = v.object({
  /** The device names the new version, so that sending it twice stores it once. */
  version: idField,
  /** The version that the device's copy descends from. */
  base: v.optional(idField),
  /** The latest version, when the user chose to back up on top of it. */
  over: v.optional(idField),
});
export type Lineage = v.InferOutput<typeof lineageSchema>;

const versionSchema = v.object({
  id: idField,
  projectId: idField,
  name: nameField,
  treeCount: orderField,
  photoCount: orderField,
  uploadedAt: timeField,
  sizeBytes: orderField,
  formatVersion: orderField,
  /** A later version was put on top of it without including it, so it is never pruned. */
  passedOver: v.boolean(),
});
export type BackupVersion = v.InferOutput<typeof versionSchema>;

/** What the server holds of one project. */
export const projectBackupSchema = v.object({
  projectId: idField,
  /** Latest first. */
  versions: v.tupleWithRest([versionSchema], versionSchema),
  /** Photos that a version names and whose files have not arrived. */
  missingPhotoIds: v.array(idField),
});
export type ProjectBackup = v.InferOutput<typeof projectBackupSchema>;

export const backupListSchema = v.object({
  projects: v.array(projectBackupSchema),
  usedBytes: orderField,
  quotaBytes: orderField,
});
export type BackupList = v.InferOutput<typeof backupListSchema>;

/** Every way in which the API refuses, with its HTTP status. */
export const API_ERRORS = {
  invalid: 400,
  signedOut: 401,
  accountDeleted: 401,
  notFound: 404,
  newerFormat: 409,
  conflict: 412,
  tooLarge: 413,
  tooMany: 429,
  fault: 500,
  quota: 507,
} as const;
export type ApiErrorCode = keyof typeof API_ERRORS;

export const apiErrorSchema = v.object({
  error: v.picklist(Object.keys(API_ERRORS) as ApiErrorCode[]),
  message: v.string(),
  /** With `conflict`: the version that the upload was not based on. */
  latest: v.optional(versionSchema),
});
export type ApiErrorBody = v.InferOutput<typeof apiErrorSchema>;
