import { shareArea } from '@/model/areas';
import { LIMITS } from '@/model/limits';
import type { Unit } from '@/model/project';

import type { ImportPlan } from './planImport';

interface FittedArea {
  projectHa: number;
  /** The unit in use that gives up area to the new ones, with what it keeps. */
  shrunk?: { unit: Unit; areaHa: number };
}

/** New units take the area that a project has left over. If that is too little, the project grows. */
export function fitArea({ data, units }: ImportPlan, addedHa: number): FittedArea {
  if (!data) return { projectHa: addedHa };
  const projectHa = data.project.areaHa;
  const { byUnit, unassignedHa } = shareArea(projectHa, data.units);
  const open = data.units.find(({ areaHa }) => areaHa === null);
  const keptHa = (open ? byUnit.get(open.id)! : unassignedHa) - addedHa;
  const inOpen = ({ unitId }: { unitId: string }): boolean => unitId === open?.id;
  const isUsed =
    open &&
    (data.plots.some(inOpen) ||
      data.trees.some(inOpen) ||
      units.some((one) => one.existing === open));

  if (!isUsed || addedHa === 0) return { projectHa: projectHa + Math.max(0, -keptHa) };
  if (keptHa < LIMITS.areaHa.min) return { projectHa: projectHa + addedHa };
  return { projectHa, shrunk: { unit: open, areaHa: keptHa } };
}
