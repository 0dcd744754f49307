import { randomUUID } from 'node:crypto';

import { blankTree, PLANNED_PLOT } from '@/model/blank';
import type { Product } from '@/model/product';
import { PROJECT_DEFAULTS, UNIT_TYPE, type Plot, type Project, type Unit } from '@/model/project';
import type { ProjectData } from '@/model/projectData';
import { UNIDENTIFIED, unsourced, type Species } from '@/model/species';
import type { Tree } from '@/model/tree';

const RECORDED_AT = '2026-11-16T14:30:00.000Z';

/** Node joins a uuid from twenty pieces and keeps them all. Ids read from storage are one piece. */
const flatUuid = (): string => Buffer.from(randomUUID()).toString();

/** Puts a project together in memory, for samples, tests, benchmarks and the reference check. */
export class ProjectBuilder {
  readonly data: ProjectData;
  readonly newId: () => string;
  private readonly lastNumbers = new Map<string, number>();

  constructor(settings: Partial<Project> = {}, newId: () => string = flatUuid) {
    this.newId = newId;
    const times = { createdAt: RECORDED_AT, updatedAt: RECORDED_AT };
    this.data = {
      project: {
        id: newId(),
        name: 'Test A',
        areaHa: 10,
        ...PROJECT_DEFAULTS,
        ...times,
        ...settings,
      },
      units: [],
      plots: [],
      trees: [],
      taperPoints: [],
      species: [UNIDENTIFIED],
      products: [],
      pilotValues: [],
      points: [],
      photos: [],
      reportDetails: null,
    };
  }

  private owned(): { id: string; projectId: string } {
    return { id: this.newId(), projectId: this.data.project.id };
  }

  unit(values: Partial<Unit> = {}): Unit {
    const { project, units } = this.data;
    const position = units.length;
    const type = UNIT_TYPE[project.method];
    const name = `Unit ${position + 1}`;
    return added(units, { ...this.owned(), name, areaHa: null, type, position, ...values });
  }

  plot(unit: Unit, values: Partial<Plot> = {}): Plot {
    const { project, plots } = this.data;
    return added(plots, {
      id: this.newId(),
      projectId: project.id,
      ...PLANNED_PLOT,
      unitId: unit.id,
      code: `P${plots.length + 1}`,
      shape: project.plotShape,
      sizeM2: project.plotSizeM2,
      position: plots.length,
      ...values,
    });
  }

  /** Adds a tree to a plot, or in a census to a unit. */
  tree(place: Plot | Unit, values: Partial<Tree> = {}): Tree {
    const plot = 'unitId' in place ? place : null;
    const number = values.number ?? (this.lastNumbers.get(place.id) ?? 0) + 1;
    this.lastNumbers.set(place.id, number);
    if (plot) plot.measuredAt ??= RECORDED_AT;
    const tree = blankTree(
      { projectId: place.projectId, unitId: plot?.unitId ?? place.id, plotId: plot?.id ?? null },
      { id: this.newId(), number, stem: 1, speciesId: UNIDENTIFIED.id, updatedAt: RECORDED_AT },
    );
    return added(this.data.trees, Object.assign(tree, values));
  }

  /** Adds pairs of height (m) and diameter (cm) to a tree. */
  taper(tree: Tree, pairs: readonly (readonly [number, number])[]): void {
    for (const [heightM, diameterCm] of pairs) {
      this.data.taperPoints.push({ ...this.owned(), treeId: tree.id, heightM, diameterCm });
    }
  }

  /** Finds or adds an own species, by default with density 0.5 and BEF 1.3. */
  species(scientific: string, values: Partial<Species> = {}): Species {
    const known = this.data.species.find((species) => species.scientific === scientific);
    if (known) return known;
    const typed = unsourced('user');
    const origins = {
      density: typed,
      bef: typed,
      formFactor: values.formFactor ? typed : null,
      taper: values.taperB1 ? typed : null,
    };
    const own = { id: this.newId(), kind: 'own', scientific, origins } as const;
    return added(this.data.species, { ...UNIDENTIFIED, ...own, ...values });
  }

  product(name: string, minSmallEndCm: number, lengthsM: number[]): Product {
    const { products } = this.data;
    const priority = products.length;
    return added(products, { id: this.newId(), name, minSmallEndCm, lengthsM, priority });
  }

  pilotValue(volumeM3Ha: number): void {
    const { pilotValues } = this.data;
    pilotValues.push({ ...this.owned(), volumeM3Ha, position: pilotValues.length });
  }
}

function added<Item>(list: Item[], item: NoInfer<Item>): Item {
  list.push(item);
  return item;
}
