import type { Unit } from './project';

export const M2_PER_HA = 10_000;
/** Areas typed in acres, or added up from many parts, differ from their total by rounding alone. */
const TOLERANCE = 1e-9;

type UnitArea = Pick<Unit, 'id' | 'areaHa'>;

export interface AreaShares {
  /** Each unit's area, with the open unit covering what the others leave. */
  byUnit: Map<string, number>;
  unassignedHa: number;
}

const assignedArea = (units: readonly UnitArea[]): number =>
  units.reduce((sum, unit) => sum + (unit.areaHa ?? 0), 0);

export function shareArea(projectAreaHa: number, units: readonly UnitArea[]): AreaShares {
  const difference = projectAreaHa - assignedArea(units);
  const left = difference > projectAreaHa * TOLERANCE ? difference : 0;
  const open = units.find((unit) => unit.areaHa === null);
  return {
    byUnit: new Map(units.map((unit) => [unit.id, unit.areaHa ?? (unit === open ? left : 0)])),
    unassignedHa: open ? 0 : left,
  };
}

export interface UnitLoad extends Pick<Unit, 'id' | 'name' | 'areaHa'> {
  /** The area of all its plots, planned ones too. */
  plotsM2: number;
  hasTrees: boolean;
}

export type AreaProblem =
  | { reason: 'unitsExceedProject'; unitsHa: number; projectHa: number }
  | { reason: 'secondOpenUnit'; unit: string }
  | { reason: 'unitWithoutArea'; unit: string }
  | { reason: 'plotsExceedUnit'; unit: string; plotsHa: number; unitHa: number };

/** The first reason why these areas cannot describe a real forest, or null. */
export function findAreaProblem(projectHa: number, units: readonly UnitLoad[]): AreaProblem | null {
  const unitsHa = assignedArea(units);
  if (unitsHa > projectHa * (1 + TOLERANCE)) {
    return { reason: 'unitsExceedProject', unitsHa, projectHa };
  }
  const [open, secondOpen] = units.filter((unit) => unit.areaHa === null);
  if (open && secondOpen) return { reason: 'secondOpenUnit', unit: open.name };

  const { byUnit } = shareArea(projectHa, units);
  for (const { id, name, plotsM2, hasTrees } of units) {
    const unitHa = byUnit.get(id) ?? 0;
    const plotsHa = plotsM2 / M2_PER_HA;
    if (unitHa === 0 && (hasTrees || plotsHa > 0)) return { reason: 'unitWithoutArea', unit: name };
    if (plotsHa > unitHa * (1 + TOLERANCE)) {
      return { reason: 'plotsExceedUnit', unit: name, plotsHa, unitHa };
    }
  }
  return null;
}
