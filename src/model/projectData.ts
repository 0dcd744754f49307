import type { FieldPoint, Photo } from './place';
import type { Product } from './product';
import type { PilotValue, Plot, Project, ReportDetails, Unit } from './project';
import type { Species } from './species';
import type { TaperPoint, Tree } from './tree';

/** Everything recorded in one project, with its own copies of species values and products. */
export interface ProjectData {
  project: Project;
  units: Unit[];
  plots: Plot[];
  trees: Tree[];
  taperPoints: TaperPoint[];
  species: Species[];
  products: Product[];
  pilotValues: PilotValue[];
  points: FieldPoint[];
  photos: Photo[];
  reportDetails: ReportDetails | null;
}
