import { group, groups } from 'd3-array';

import type { Plot, Project, Unit } from '@/model/project';
import type { ProjectData } from '@/model/projectData';
import type { Tree } from '@/model/tree';

import type { ListedPlace, ListedTree, TreeList } from '../trees/treeList';

/** The trees bound for one plot, or in a census for one unit. */
export interface Placement extends Omit<ListedPlace, 'unit'> {
  /** The project's plot with that code, if it has one. */
  existing: Plot | undefined;
  /** The trees that are there already. */
  held: readonly Tree[];
}

export interface PlacedUnit {
  name: string;
  existing: Unit | undefined;
  /** As the file gives it. */
  areaHa: number | null;
  places: Placement[];
  /** The codes of the plots that it has already. */
  heldCodes: string[];
}

/** The codes of a unit's plots in the project and in the file, in lower case. */
export const plotCodesOf = ({ heldCodes, places }: PlacedUnit): Set<string> =>
  new Set([...heldCodes, ...places.map(({ plot }) => lower(plot))]);

export interface Destination {
  /** Null for a new project. */
  data: ProjectData | null;
  method: Project['method'];
  /** The unit for a list that names none. Null sends each plot to the one that has its code. */
  unit: string | null;
  /** The plot for a list that names none. */
  plot: string;
}

const lower = (name: string): string => name.toLowerCase();

/** The unit of each of a list's plots, if the project has every one of their codes exactly once. */
export function unitsByPlot(list: TreeList, data: ProjectData | null): Map<string, string> | null {
  const coded = group(data?.plots ?? [], ({ code }) => lower(code));
  const names = new Map(data?.units.map(({ id, name }) => [id, name]));
  const found = new Map<string, string>();
  for (const { plot } of list.places) {
    const [only, other] = coded.get(lower(plot)) ?? [];
    if (!only || other) return null;
    found.set(plot, names.get(only.unitId)!);
  }
  return found;
}

/** In a census a tree's number no longer tells it from those of other plots. */
const outOfPlot = ({ plot, trees }: ListedPlace): ListedTree[] =>
  plot === ''
    ? trees
    : trees.map((tree) => ({ ...tree, number: null, label: `${plot}/${tree.label}` }));

const wholeUnit = (places: ListedPlace[]): Omit<ListedPlace, 'unit'> => ({
  plot: '',
  trees: places.flatMap(outOfPlot),
  isEmpty: false,
  sizeM2: null,
  centre: null,
});

/** Matches a list's units and plots to the project's, by name. */
export function placeTrees(
  list: TreeList,
  { data, method, ...fallback }: Destination,
): PlacedUnit[] {
  const byPlot = unitsByPlot(list, data);
  const plotsOf = group(data?.plots ?? [], ({ unitId }) => unitId);
  const treesAt = group(data?.trees ?? [], ({ plotId, unitId }) => plotId ?? unitId);
  const unitName = ({ unit, plot }: ListedPlace): string =>
    unit || (fallback.unit ?? byPlot?.get(plot) ?? '');

  return groups(list.places, unitName).map(([name, listed]) => {
    const unit = data?.units.find((other) => lower(other.name) === lower(name));
    const plots = new Map(plotsOf.get(unit?.id ?? '')?.map((plot) => [lower(plot.code), plot]));
    const places =
      method === 'census'
        ? [{ ...wholeUnit(listed), existing: undefined, held: treesAt.get(unit?.id ?? '') ?? [] }]
        : listed.map((place) => {
            const plot = place.plot || fallback.plot;
            const existing = plots.get(lower(plot));
            return { ...place, plot, existing, held: treesAt.get(existing?.id ?? '') ?? [] };
          });
    return {
      name,
      existing: unit,
      areaHa: list.units.get(listed[0]!.unit) ?? null,
      places,
      heldCodes: [...plots.keys()],
    };
  });
}
