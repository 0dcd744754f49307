import { M2_PER_HA } from '@/model/areas';
import type { Project } from '@/model/project';
import type { Species } from '@/model/species';

export const BREAST_HEIGHT_M = 1.3;
export const CO2_PER_CARBON = 44 / 12;
/** Height over DBH, m/cm. A tree outside this range is worth a second look. */
export const USUAL_SLENDERNESS = { min: 0.3, max: 2.5 } as const;

const M2_PER_SQUARED_CM = Math.PI / 40_000;

/** The cross-section, m², of a stem this many centimetres across. */
export const basalArea = (diameterCm: number): number =>
  M2_PER_SQUARED_CM * diameterCm * diameterCm;

export const diameterOfBasalArea = (m2: number): number => Math.sqrt(m2 / M2_PER_SQUARED_CM);

/** How many trees per hectare one tree of a plot stands for. */
export const expansionFactor = (plotSizeM2: number): number => M2_PER_HA / plotSizeM2;

type FormRules = Pick<Project, 'formFactor' | 'fixedFormFactor' | 'heightKind'>;

/** The form factor that applies to a species in a project, and whose it is. */
export function formFactorFor(
  project: FormRules,
  { formFactor }: Pick<Species, 'formFactor'>,
): { value: number; from: 'species' | 'project' } {
  return formFactor === null || project.fixedFormFactor || project.heightKind === 'merchantable'
    ? { value: project.formFactor, from: 'project' }
    : { value: formFactor, from: 'species' };
}

export const stemVolume = (basalAreaM2: number, heightM: number, formFactor: number): number =>
  basalAreaM2 * heightM * formFactor;

/** Dry above-ground tonnes in one cubic metre of stem. */
export const biomassPerVolume = (species: Pick<Species, 'densityTm3' | 'bef'>): number =>
  species.densityTm3 * species.bef;

/** Cubic metres, and the tonnes that follow from them. */
export interface Stock {
  volume: number;
  biomass: number;
  carbon: number;
  co2e: number;
}

export function stockOf(volume: number, biomass: number, carbonFraction: number): Stock {
  const carbon = biomass * carbonFraction;
  return { volume, biomass, carbon, co2e: carbon * CO2_PER_CARBON };
}

export function treeStock(
  dbhCm: number,
  heightM: number,
  species: Pick<Species, 'formFactor' | 'densityTm3' | 'bef'>,
  project: FormRules & Pick<Project, 'carbonFraction'>,
): Stock {
  const volume = stemVolume(basalArea(dbhCm), heightM, formFactorFor(project, species).value);
  return stockOf(volume, volume * biomassPerVolume(species), project.carbonFraction);
}

/** Whether a measured total height is unusual for its DBH. Merchantable heights never are. */
export function oddSlenderness(
  { dbhCm, heightM }: { dbhCm: number | null; heightM: number | null },
  heightKind: Project['heightKind'],
): 'short' | 'tall' | null {
  if (dbhCm === null || heightM === null || heightKind === 'merchantable') return null;
  const ratio = heightM / dbhCm;
  if (ratio < USUAL_SLENDERNESS.min) return 'short';
  return ratio > USUAL_SLENDERNESS.max ? 'tall' : null;
}
