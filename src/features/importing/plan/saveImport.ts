import { fsum, sum } from 'd3-array';

import type { Locale } from '@/core/i18n/locale';
import { describeRange } from '@/core/numbers/readNumber';
import { Refusal } from '@/core/Refusal';
import type { Database } from '@/db/database';
import { insertProject } from '@/db/projects';
import { storeAdditions, type Additions } from '@/db/treeImport';
import { PLANNED_PLOT } from '@/model/blank';
import { LIMITS, within } from '@/model/limits';
import {
  OFFERED_FORM_FACTOR,
  PROJECT_DEFAULTS,
  UNIT_TYPE,
  type Plot,
  type ProjectSettings,
} from '@/model/project';

import { pastLimit } from '../files/refusals';
import { FILE_LIMITS } from '../files/sheet';
import { fitArea } from './fitArea';
import { plotCodesOf, type PlacedUnit, type Placement } from './placeTrees';
import type { ImportPlan } from './planImport';
import { treeRecords, type RecordContext } from './treeRecords';

/** What the file lacks, as the user gave it. */
export interface ImportDetails extends Pick<ProjectSettings, 'name' | 'plotShape' | 'plotSizeM2'> {
  /** Of each new unit, by its name. */
  areasHa: ReadonlyMap<string, number>;
  /** How many plots a unit had in all, where the file leaves out empty ones. */
  plotCounts: ReadonlyMap<string, number>;
}

function unlistedPlots(unit: PlacedUnit, total: number, { t }: Locale): Placement[] {
  const taken = plotCodesOf(unit);
  const places: Placement[] = [];
  const empty = {
    trees: [],
    held: [],
    isEmpty: true,
    sizeM2: null,
    centre: null,
    existing: undefined,
  };
  for (let number = 1; taken.size + places.length < total; number++) {
    const plot = t.importing.emptyPlotCode(number);
    if (!taken.has(plot.toLowerCase())) places.push({ ...empty, plot });
  }
  return places;
}

/** The plot once the list's rows are in it. One whose rows were all refused stays planned. */
function visited(plot: Plot, { trees, held, isEmpty, centre }: Placement, now: string): Plot {
  const located = { ...plot, ...(plot.lat === null && centre) };
  if (trees.length === 0 && (!isEmpty || held.length > 0)) return located;
  return { ...located, isEmpty: trees.length === 0, measuredAt: plot.measuredAt ?? now };
}

function recordsOf(
  projectId: string,
  details: ImportDetails,
  context: RecordContext,
): Pick<Additions, 'units' | 'plots' | 'changedPlots' | 'trees'> {
  const { plan, locale, newId, now } = context;
  const added: ReturnType<typeof recordsOf> = { units: [], plots: [], changedPlots: [], trees: [] };
  const after = (kind: 'units' | 'plots'): number =>
    (plan.data?.[kind].at(-1)?.position ?? -1) + 1 + added[kind].length;

  function plotFor(place: Placement, unitId: string): string {
    const plot = place.existing ?? {
      ...PLANNED_PLOT,
      id: newId(),
      projectId,
      unitId,
      code: place.plot,
      shape: details.plotShape,
      sizeM2: place.sizeM2 ?? details.plotSizeM2,
      position: after('plots'),
    };
    added[place.existing ? 'changedPlots' : 'plots'].push(visited(plot, place, now));
    return plot.id;
  }

  for (const unit of plan.units) {
    const { name, existing } = unit;
    const unitId = existing?.id ?? newId();
    if (!existing) {
      const [areaHa, type] = [details.areasHa.get(name)!, UNIT_TYPE[plan.method]];
      added.units.push({ id: unitId, projectId, name, areaHa, type, position: after('units') });
    }
    const unlisted = unlistedPlots(unit, details.plotCounts.get(name) ?? 0, locale);
    for (const place of [...unit.places, ...unlisted]) {
      const plotId = plan.method === 'plots' ? plotFor(place, unitId) : null;
      for (const tree of treeRecords(place, { projectId, unitId, plotId }, context)) {
        added.trees.push(tree);
      }
    }
  }
  return added;
}

/** Carries out a plan in one transaction, and resolves to the project's id. */
export async function saveImport(
  db: Database,
  plan: ImportPlan,
  details: ImportDetails,
  { locale, onStep }: { locale: Locale; onStep: (fraction: number) => Promise<void> },
): Promise<string> {
  const { areasHa, plotCounts, ...settings } = details;
  const plots = sum(plan.units, (unit) => plotCounts.get(unit.name) ?? unit.places.length);
  if (plots > FILE_LIMITS.plots) throw pastLimit('plots');
  const areaHa = fitArea(plan, fsum(areasHa.values())).projectHa;
  if (!within(areaHa, LIMITS.areaHa)) {
    const limits = describeRange({ quantity: 'area', range: LIMITS.areaHa }, locale);
    throw new Refusal('totalArea', ({ t }) => `${t.projects.totalArea}: ${limits}`);
  }

  await onStep(0);
  const { stemMeasure, heightKind } = plan.request.list;
  const context = { plan, locale, newId: db.newId, now: new Date().toISOString() };
  const species = new Map([...plan.species.values()].map((one) => [one.species.id, one.species]));
  return db.write(async (sql) => {
    const projectId =
      plan.data?.project.id ??
      (await insertProject(db, sql, {
        ...PROJECT_DEFAULTS,
        ...settings,
        areaHa,
        method: plan.method,
        stemMeasure,
        heightKind,
        formFactor: OFFERED_FORM_FACTOR[heightKind],
      }));
    const records = recordsOf(projectId, details, context);
    await storeAdditions(
      db,
      sql,
      { ...records, projectId, areaHa, species: [...species.values()] },
      onStep,
    );
    return projectId;
  });
}
