import { sort } from 'd3-array';

import type { Locale } from '@/core/i18n/locale';
import { plotResults, type PlotResult } from '@/forestry/plotResults';
import { selectUnits, type Results } from '@/forestry/results';
import { standBySpecies, type SpeciesRow } from '@/forestry/standTables';
import { treeIndexes, treesNeedingAttention, type Attention } from '@/forestry/treeResults';
import type { Project } from '@/model/project';
import type { ProjectData } from '@/model/projectData';

export interface Scope {
  leftOutUnits: readonly string[];
  classWidthCm: number;
  date: Date;
}

/** What one workbook or report is written from: the results of the chosen units, in one locale. */
export interface Source extends Locale, Omit<Scope, 'leftOutUnits'> {
  project: Project;
  /** Whether the figures are estimates from plots, as opposed to a full count. */
  sampled: boolean;
  results: Results<ProjectData>;
  /** The same as `results` unless units were left out. */
  whole: Results<ProjectData>;
  /** Indexes into the inventory's trees. */
  trees: number[];
  unfinished: Record<Attention, number[]>;
  plots: PlotResult[];
  species: SpeciesRow[];
}

export function sourceOf(
  whole: Results<ProjectData>,
  locale: Locale,
  { leftOutUnits, ...scope }: Scope,
): Source {
  const { project, units } = whole.inventory;
  const included = units.map(({ id }) => id).filter((id) => !leftOutUnits.includes(id));
  const results = selectUnits(whole, included);
  return {
    ...locale,
    ...scope,
    project,
    sampled: project.method === 'plots',
    results,
    whole,
    trees: treeIndexes(results),
    unfinished: treesNeedingAttention(results),
    plots: sort(
      plotResults(results),
      ({ unit }) => unit.position,
      ({ plot }) => plot.position,
    ),
    species: standBySpecies(results),
  };
}
