/** What a project file is called, where things stand in it, and how large it may be. */
import { Refusal } from '@/core/Refusal';

export const FILE_EXTENSION = 'stemtally';
/** Anything more exact makes some apps rename the file to .zip. */
export const FILE_TYPE = 'application/octet-stream';

export const BUNDLE_ENTRY = 'project.json';
export const photoEntry = (photoId: string): string => `photos/${photoId}.jpg`;

const MOST_FILE_GB = 2;
const MOST_PHOTO_MB = 50;

export function checkFileSize(bytes: number): void {
  if (bytes <= MOST_FILE_GB * 2 ** 30) return;
  throw new Refusal('fileTooLarge', ({ t }) => t.projectFile.problems.fileTooLarge(MOST_FILE_GB));
}

export function checkPhotoSize(bytes: number): void {
  if (bytes <= MOST_PHOTO_MB * 2 ** 20) return;
  throw new Refusal('photoTooLarge', ({ t }) =>
    t.projectFile.problems.photoTooLarge(MOST_PHOTO_MB),
  );
}

/** Gives a photo's JPEG, or null where the source does not have it. */
export type PhotoSource = (photoId: string) => Promise<Uint8Array | null>;
