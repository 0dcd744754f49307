import { sort } from 'd3-array';

import type { Locale } from '@/core/i18n/locale';
import type { Database } from '@/db/database';
import { listOwnSpecies } from '@/db/ownSpecies';
import { readProjectData } from '@/db/projectData';
import { findProjectHolding } from '@/db/treeImport';
import { UNIT_TYPE } from '@/model/project';
import { loadCatalog } from '@/workflows/species/loadCatalog';

import { pastLimit } from '../files/refusals';
import { FILE_LIMITS } from '../files/sheet';
import type { Remark } from '../tables/listRows';
import { totalsOf, type SpeciesNames, type Totals, type TreeList } from '../trees/treeList';
import { findRepeats, withoutStems } from './findRepeats';
import { matchSpecies, type SpeciesMatch } from './matchSpecies';
import { placeTrees, unitsByPlot, type Destination, type PlacedUnit } from './placeTrees';

/** What the user asks for. Whatever is left out follows from the list and the project. */
export interface ImportRequest extends Partial<Pick<Destination, 'method' | 'unit'>> {
  list: TreeList;
  /** What the file or its sheet is called. */
  title: string;
  /** Left out for a new project. */
  projectId?: string;
  /** Adds even the stems that the project seems to have already. */
  addRepeats?: boolean;
}

/** What an import would do, short of what only the user knows. */
export interface ImportPlan extends Destination {
  request: ImportRequest;
  units: PlacedUnit[];
  species: Map<SpeciesNames, SpeciesMatch>;
  totals: Totals;
  /** The list's, and the repeats that are left out. */
  refused: Remark[];
  refusedBasalAreaM2: number;
  /** How many stems the project seems to have already. */
  repeats: number;
  /** The name of another project with just these trees. */
  twin: string | null;
}

export async function planImport(
  db: Database,
  request: ImportRequest,
  locale: Locale,
): Promise<ImportPlan> {
  const { list, projectId, addRepeats } = request;
  const listed = totalsOf(list.places);
  const [catalog, own, data, twin] = await Promise.all([
    loadCatalog(),
    db.read(listOwnSpecies),
    projectId ? db.read((sql) => readProjectData(sql, projectId)) : null,
    projectId ? null : db.read((sql) => findProjectHolding(sql, listed)),
  ]);

  const method = data?.project.method ?? request.method ?? (list.hasPlots ? 'plots' : 'census');
  const firstUnit = data?.units[0]?.name ?? locale.t.projects.firstUnit[UNIT_TYPE[method]];
  const { unit = unitsByPlot(list, data) ? null : firstUnit } = request;
  const destination = { data, method, unit, plot: request.title };
  const placed = placeTrees(list, destination);
  if (placed.length > FILE_LIMITS.units) throw pastLimit('units');

  const repeats = findRepeats(
    placed.flatMap(({ places }) => places),
    data?.trees ?? [],
    locale,
  );
  const leftOut = addRepeats ? new Map<never, never>() : repeats;
  const units = leftOut.size === 0 ? placed : withoutStems(placed, leftOut);
  const places = units.flatMap((one) => one.places);
  const totals = totalsOf(places);
  if (totals.stems + (data?.trees.length ?? 0) > FILE_LIMITS.stems) throw pastLimit('stems');

  const local = [...(data?.species ?? []), ...own];
  const known = { catalog, local, language: locale.language, newId: db.newId };
  const repeatedRows = [...leftOut].map(([{ row }, text]) => ({ row, text }));
  return {
    ...destination,
    request,
    units,
    species: matchSpecies(
      places.flatMap(({ trees }) => trees),
      known,
    ),
    totals,
    refused: sort([...list.refused, ...repeatedRows], ({ row }) => row),
    refusedBasalAreaM2: list.refusedBasalAreaM2 + listed.basalAreaM2 - totals.basalAreaM2,
    repeats: repeats.size,
    twin,
  };
}
