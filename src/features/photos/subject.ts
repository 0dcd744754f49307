import { positionOf } from '@/core/geo/coordinates';
import type { Fix } from '@/core/geo/fixes';
import { treeName } from '@/core/i18n/names';
import type { Dictionary } from '@/core/i18n/translations/en';
import type { Sql } from '@/db/database';
import { readFieldPoint } from '@/db/fieldPoints';
import { readPlot } from '@/db/plots';
import { readProject } from '@/db/projects';
import { readTree } from '@/db/treeQueries';
import { NO_POSITION } from '@/model/fields';
import type { Photo, PhotoOwner } from '@/model/place';

export type PhotoPlace = Pick<Photo, 'lat' | 'lon' | 'accuracyM' | 'positionFrom'>;

/** What a photo is of. */
export interface Subject {
  owner: PhotoOwner;
  name: string;
  /** What a photo takes for want of a fix. */
  place: PhotoPlace;
}

const NOWHERE: PhotoPlace = { ...NO_POSITION, positionFrom: null };
/** A fix this rough comes from masts, and places a photo worse than its plot does. */
const ROUGH_FIX_M = 100;

function placeOf(
  record: Parameters<typeof positionOf>[0] | null,
  positionFrom: PhotoPlace['positionFrom'],
): PhotoPlace | null {
  const position = record && positionOf(record);
  return position && { ...position, positionFrom };
}

/** The project, plot, tree or point with this id, or null. */
export async function readSubject(
  sql: Sql,
  ownerId: string,
  t: Dictionary,
): Promise<Subject | null> {
  const subject = (
    ownerType: PhotoOwner['ownerType'],
    projectId: string,
    name: string,
    place: PhotoPlace | null,
  ): Subject => ({ owner: { projectId, ownerType, ownerId }, name, place: place ?? NOWHERE });

  const tree = await readTree(sql, ownerId);
  const plot = await readPlot(sql, tree?.plotId ?? ownerId);
  const plotPlace = placeOf(plot, 'plot');
  if (tree)
    return subject('tree', tree.projectId, treeName(tree, t), placeOf(tree, 'tree') ?? plotPlace);
  if (plot) return subject('plot', plot.projectId, t.terms.plotNamed(plot.code), plotPlace);
  const point = await readFieldPoint(sql, ownerId);
  if (point) return subject('point', point.projectId, point.label, placeOf(point, 'point'));
  const project = await readProject(sql, ownerId);
  return project && subject('project', project.id, project.name, null);
}

/** Where a photo of the subject is, if taken with this fix or none. */
export function placePhoto(fix: Fix | null, { place }: Pick<Subject, 'place'>): PhotoPlace {
  if (!fix) return place;
  const tooRough =
    place.lat !== null && fix.accuracyM > Math.max(ROUGH_FIX_M, place.accuracyM ?? 0);
  return tooRough ? place : { ...fix, positionFrom: 'gps' };
}
