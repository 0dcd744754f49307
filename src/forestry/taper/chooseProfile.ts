import type { Project } from '@/model/project';
import type { Species } from '@/model/species';

import { formFactorFor } from '../tree';
import { FormFactorProfile } from './formFactorProfile';
import { MeasuredProfile, type StemPoint } from './measuredProfile';
import type { StemProfile } from './profile';
import { quadratic, QuadraticProfile, type Quadratic } from './quadraticProfile';

type Shape = Pick<Species, 'formFactor' | 'taperB1' | 'taperB2' | 'taperB3'>;

function speciesModel({ taperB1, taperB2, taperB3 }: Shape): Quadratic | null {
  if (taperB1 === null || taperB2 === null || taperB3 === null) return null;
  return quadratic(taperB1, taperB2, taperB3);
}

/** Returns what gives a species' trees their profile: measured, the species' model or the form factor's. */
export function profilerFor(
  project: Pick<Project, 'formFactor' | 'fixedFormFactor' | 'heightKind'>,
  species: Shape,
): (dbhCm: number, heightM: number, points?: readonly StemPoint[]) => StemProfile {
  const formFactor = formFactorFor(project, species).value;
  const endsInTip = project.heightKind === 'total';
  const model = endsInTip ? speciesModel(species) : quadratic(1, -2 * (1 - formFactor), 0);
  return (dbhCm, heightM, points) => {
    if (points?.length) return new MeasuredProfile(dbhCm, heightM, points, endsInTip);
    if (model) return new QuadraticProfile(endsInTip ? 'species' : 'bole', dbhCm, heightM, model);
    return new FormFactorProfile(dbhCm, heightM, formFactor);
  };
}
