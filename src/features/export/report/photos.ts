import { positionOf, writePosition } from '@/core/geo/coordinates';
import { dotted } from '@/core/i18n/names';
import type { PhotoFiles } from '@/services/field/types';
import type { ReportStep } from '@/workflows/useTask';

import { photoRows, subjectOf } from '../content/placeTables';
import type { Source } from '../content/source';
import type { ReportPhoto } from './report';

/** About 240 dots per inch at half a page's width. Full-size photos make a phone's print hang. */
const PHOTO_PX = 800;

export interface PhotoStore {
  files: Pick<PhotoFiles, 'inline'>;
  /** By photo id. */
  paths: ReadonlyMap<string, string>;
  limit: number;
}

/** The earliest photos that are on this device, downsized one at a time. */
export async function downsizePhotos(
  source: Source,
  { files, paths, limit }: PhotoStore,
  report: ReportStep,
): Promise<ReportPhoto[]> {
  const { t, format } = source;
  const rows = photoRows(source)
    .filter(({ photo }) => paths.has(photo.id))
    .slice(0, limit);
  const photos: ReportPhoto[] = [];
  for (const [index, row] of rows.entries()) {
    const label = t.exporting.steps.photo(index + 1, rows.length);
    await report({ label, fraction: 0.1 + (0.4 * index) / rows.length });
    const { photo } = row;
    const image = await files.inline(paths.get(photo.id)!, PHOTO_PX);
    const position = positionOf(photo);
    const borrowed =
      photo.positionFrom && photo.positionFrom !== 'gps' && t.report.positionOf[photo.positionFrom];
    const detail = dotted(
      format.dateTime(photo.takenAt),
      position && writePosition(position, format),
      borrowed,
    );
    if (image) photos.push({ image, title: subjectOf(row, source), detail });
  }
  return photos;
}
