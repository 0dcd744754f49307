import { Refusal } from '@/core/Refusal';
import type { ApiErrorBody, ApiErrorCode, BackupVersion } from '@/model/api';

/** `offline`: the device has no network. `unreachable`: it has, but the server did not answer. */
type BackupErrorCode = ApiErrorCode | 'offline' | 'unreachable';

export class BackupError extends Refusal {
  readonly code: BackupErrorCode;
  /** With `conflict`: the version that the upload was not based on. */
  readonly latest: BackupVersion | undefined;

  constructor(code: BackupErrorCode, { message = code, latest }: Partial<ApiErrorBody> = {}) {
    super(message, ({ t }) =>
      code === 'invalid' ? t.backup.errors.invalid(message) : t.backup.errors[code],
    );
    this.code = code;
    this.latest = latest;
  }
}

export const failedWith = (error: unknown, ...codes: BackupErrorCode[]): boolean =>
  error instanceof BackupError && codes.includes(error.code);

/** Whether the same request may well succeed later. */
export const isPassing = (error: unknown): boolean =>
  failedWith(error, 'offline', 'unreachable', 'tooMany', 'fault');
