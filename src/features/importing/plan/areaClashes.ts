import type { Locale } from '@/core/i18n/locale';
import { shareArea } from '@/model/areas';

import type { ImportPlan } from './planImport';

/** Areas that were rounded, or converted from acres, differ by less than this share. */
const TOLERANCE = 0.001;
const MOST_NAMED = 5;

/** Names the units and plots that the project has already, with another area than the file gives. */
export function describeAreaClashes(
  { units, data }: ImportPlan,
  { t, format }: Locale,
): string | null {
  if (!data) return null;
  const keptAreas = shareArea(data.project.areaHa, data.units).byUnit;
  const clashes: string[] = [];
  const compare = (
    name: string,
    quantity: 'area' | 'plotArea',
    listed?: number | null,
    kept?: number,
  ): void => {
    if (!listed || kept === undefined || Math.abs(listed - kept) <= TOLERANCE * kept) return;
    clashes.push(
      t.importing.areaClash(name, format.brief(quantity, listed), format.brief(quantity, kept)),
    );
  };
  for (const unit of units) {
    compare(unit.name, 'area', unit.areaHa, unit.existing && keptAreas.get(unit.existing.id));
    for (const { plot, sizeM2, existing } of unit.places)
      compare(t.terms.plotNamed(plot), 'plotArea', sizeM2, existing?.sizeM2);
  }
  if (clashes.length === 0) return null;
  return [t.importing.areaClashes(clashes.length), ...clashes.slice(0, MOST_NAMED)].join('\n');
}
