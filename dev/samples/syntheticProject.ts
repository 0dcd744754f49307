import { randomLcg, randomLogNormal, randomNormal } from 'd3-random';

import type { Project } from '@/model/project';
import type { ProjectData } from '@/model/projectData';

import { ProjectBuilder } from './projectBuilder';

export interface Size {
  trees: number;
  /** Zero makes a census. */
  plots: number;
  units?: number;
  species?: number;
  /** The share of trees whose height was measured. */
  measuredHeights?: number;
  seed?: number;
  project?: Partial<Project>;
}

const tenths = (value: number): number => Math.round(value * 10) / 10;

/** A made-up mixed forest of any size. The same seed gives the same measurements. */
export function syntheticProject(size: Size): ProjectData {
  const { trees, plots, units = 5, species = 40, measuredHeights = 0.25, seed = 1 } = size;
  const random = randomLcg(seed);
  const diameter = randomLogNormal.source(random)(3.2, 0.4);
  const scatter = randomNormal.source(random)(1, 0.08);
  const unitHa = Math.max(20, Math.ceil(plots / units));
  const builder = new ProjectBuilder({
    name: `${trees} trees`,
    method: plots > 0 ? 'plots' : 'census',
    areaHa: units * unitHa,
    ...size.project,
  });
  builder.product('Sawlog', 20, [5, 4, 3]);
  builder.product('Pulpwood', 8, [2.4]);

  const kinds = Array.from({ length: species }, (_, index) =>
    builder.species(`Arbor species-${index + 1}`, {
      densityTm3: 0.35 + (index % 10) * 0.05,
      ...(index % 3 === 0 && { formFactor: 0.46, taperB1: 1.2, taperB2: -2.05, taperB3: 0.85 }),
    }),
  );
  const strata = Array.from({ length: units }, () => builder.unit({ areaHa: unitHa }));
  const places =
    plots > 0
      ? Array.from({ length: plots }, (_, i) =>
          builder.plot(strata[Math.floor((i * units) / plots)]!),
        )
      : strata;

  for (let i = 0; i < trees; i++) {
    const dbhCm = tenths(Math.min(250, Math.max(5, diameter())));
    const heightM = tenths(1.3 + (38 * dbhCm * scatter()) / (dbhCm + 24));
    builder.tree(places[Math.floor((i * places.length) / trees)]!, {
      speciesId: kinds[Math.floor(random() ** 2 * species)]!.id,
      dbhCm,
      heightM: random() < measuredHeights ? heightM : null,
      quality: random() < 0.7 ? 1 : 2,
      dead: random() < 0.03,
    });
  }
  return builder.data;
}
