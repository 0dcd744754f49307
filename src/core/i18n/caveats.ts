import type { Results, UnitResult } from '@/forestry/results';
import { sumOf } from '@/forestry/statistics';

import type { Locale } from './locale';

const namesOf = (units: readonly UnitResult[]): string =>
  units.map(({ unit }) => unit.name).join(', ');

/** Sentences on what the figures leave out: units with one plot or none, planned plots, area. */
export function coverageCaveats(
  { units, overall, inventory }: Results,
  { t, format }: Locale,
  { ofWholeProject = true } = {},
): string[] {
  const single = units.filter(({ summary }) => summary?.plotCount === 1);
  const unmeasured = units.filter(({ summary }) => !summary);
  const planned = sumOf(units, ({ summary, plannedPlots }) => (summary ? plannedPlots : 0));
  const covered = format.brief('area', overall?.areaHa ?? 0);
  const whole = format.brief('area', inventory.project.areaHa);
  return [
    ...(single.length > 0 ? [t.results.needsAnotherPlot(namesOf(single))] : []),
    ...(ofWholeProject && covered !== whole ? [t.results.covers(covered, whole)] : []),
    ...(unmeasured.length > 0 ? [t.results.leftOut(namesOf(unmeasured))] : []),
    ...(planned > 0 ? [t.results.plannedLeftOut(planned)] : []),
  ];
}
