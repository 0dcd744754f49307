import type { Locale } from '@/core/i18n/locale';
import type { Database } from '@/db/database';
import { followSpecies, listCopies } from '@/db/projectSpecies';
import { lagsBehind } from '@/model/coefficients';
import type { Species } from '@/model/species';

import { askWhoFollows } from '../askWhoFollows';

/** After own species were saved, asks which of the projects that now differ take the new values. */
export async function offerNewValues(
  db: Database,
  saved: readonly Species[],
  locale: Locale,
): Promise<void> {
  const byId = new Map(saved.map((species) => [species.id, species]));
  const differing = (await db.read(listCopies))
    .filter(({ species }) => lagsBehind(species, byId.get(species.id) ?? species))
    .map(({ projectId }) => projectId);
  await followSpecies(db, await askWhoFollows(db, [...new Set(differing)], locale), saved);
}
