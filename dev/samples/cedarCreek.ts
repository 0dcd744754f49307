/** The sample project: a made-up cruise of a made-up tract in the Oregon Coast Range. */
import { randomLcg, randomLogNormal, randomNormal } from 'd3-random';

import type { Photo } from '@/model/place';
import type { Plot } from '@/model/project';
import type { ProjectData } from '@/model/projectData';
import type { Species } from '@/model/species';
import type { Tree } from '@/model/tree';

import { ProjectBuilder } from './projectBuilder';

/** A species' share of the stems, its median DBH (cm) and the height (m) that it tends to. */
type Stocking = [scientific: string, share: number, dbhCm: number, topM: number];

const STRATA: {
  name: string;
  areaHa: number;
  columns: number[];
  stems: number;
  mix: Stocking[];
}[] = [
  {
    name: 'Upper slope',
    areaHa: 31,
    columns: [0, 1, 2],
    stems: 20,
    mix: [
      ['Pseudotsuga menziesii', 0.72, 41, 46],
      ['Tsuga heterophylla', 0.22, 29, 41],
      ['Thuja plicata', 0.06, 33, 36],
    ],
  },
  {
    name: 'Creek bottom',
    areaHa: 17,
    columns: [3, 4],
    stems: 23,
    mix: [
      ['Alnus rubra', 0.5, 28, 33],
      ['Thuja plicata', 0.24, 39, 38],
      ['Acer macrophyllum', 0.14, 31, 31],
      ['Tsuga heterophylla', 0.12, 27, 40],
    ],
  },
];
const GRID_ROWS = 4;
const FIRST_MORNING = Date.parse('2026-09-14T15:30:00Z');
const HOUR = 3_600_000;

const rounded = (value: number, digits: number): number => Number(value.toFixed(digits));

/** Plots stand about 155 m apart, and five are measured a day. */
const gridPoint = (column: number, row: number): { lat: number; lon: number } => ({
  lat: rounded(44.412 + 0.0014 * row + 0.0002 * column, 6),
  lon: rounded(-123.684 + 0.00195 * column - 0.0003 * row, 6),
});
const visitTime = (position: number): string =>
  new Date(
    FIRST_MORNING + (24 * Math.floor(position / 5) + 1.5 * (position % 5)) * HOUR,
  ).toISOString();

export function cedarCreek(catalogSpecies: (scientific: string) => Species): ProjectData {
  const random = randomLcg(7);
  const scatter = randomNormal.source(random)(0, 1);
  const builder = new ProjectBuilder({
    name: 'Cedar Creek (sample)',
    areaHa: 48,
    targetErrorPct: 12,
    createdAt: visitTime(0),
    updatedAt: visitTime(19),
  });
  const { data } = builder;
  const projectId = data.project.id;

  function addTree(plot: Plot, mix: Stocking[], withHeight: boolean): Tree {
    let draw = random();
    const [name, , median, topM] = mix.find(([, share]) => (draw -= share) < 0) ?? mix[0]!;
    const dbhCm = rounded(
      Math.max(10, randomLogNormal.source(random)(Math.log(median), 0.27)()),
      1,
    );
    const heightM = 1.3 + topM * (1 - Math.exp(-0.033 * dbhCm)) ** 1.1 * (1 + 0.06 * scatter());
    const dead = !withHeight && random() < 0.06;
    const grade = random();
    return builder.tree(plot, {
      speciesId: builder.species(name, catalogSpecies(name)).id,
      dbhCm,
      heightM: withHeight ? rounded(heightM, 1) : null,
      quality: dead ? null : grade < 0.62 ? 1 : grade < 0.92 ? 2 : 3,
      dead,
      notes: !dead && grade > 0.97 ? 'Butt rot' : '',
      updatedAt: plot.measuredAt!,
    });
  }

  function addPhoto(
    ownerType: Photo['ownerType'],
    ownerId: string,
    { lat, lon, accuracyM, position }: Plot,
  ): void {
    const fix = { lat, lon, accuracyM, positionFrom: 'gps', takenAt: visitTime(position) } as const;
    data.photos.push({ id: builder.newId(), projectId, ownerType, ownerId, ...fix });
  }

  for (const { name, areaHa, columns, stems, mix } of STRATA) {
    const unit = builder.unit({ name, areaHa });
    for (let spot = 0; spot < columns.length * GRID_ROWS; spot++) {
      const plot = builder.plot(unit, {
        ...gridPoint(columns[Math.floor(spot / GRID_ROWS)]!, spot % GRID_ROWS),
        accuracyM: rounded(3 + 5 * random(), 1),
        slopeDeg: Math.round(4 + 18 * random()),
        isPilot: spot < GRID_ROWS,
        measuredAt: visitTime(data.plots.length),
      });
      const length = Math.round(stems + 3 * scatter());
      const [tree] = Array.from({ length }, (_, index) => addTree(plot, mix, index % 3 === 0));
      if (spot === 1) addPhoto('plot', plot.id, plot);
      if (spot !== 6 || !tree) continue;
      addPhoto('tree', tree.id, plot);
      const [dbhCm, topM] = [tree.dbhCm!, tree.heightM!];
      const heights = [0.3, 2.5, 5, 10, 15, 20, 25].filter((heightM) => heightM < topM - 2);
      builder.taper(
        tree,
        heights.map((at) => [at, rounded(dbhCm * ((topM - at) / (topM - 1.3)) ** 0.7, 1)]),
      );
    }
  }

  builder.product('Export sawlog', 30, [12.2, 10.4, 8]);
  builder.product('Domestic sawlog', 15, [9.8, 7.3, 4.9]);
  builder.product('Pulpwood', 8, [3.7]);
  const points = {
    'Locked gate': gridPoint(-0.6, 0.4),
    Landing: gridPoint(1.5, 3.5),
    Culvert: gridPoint(3.5, -0.5),
  };
  for (const [label, position] of Object.entries(points)) {
    data.points.push({
      id: builder.newId(),
      projectId,
      label,
      ...position,
      accuracyM: 4,
      createdAt: visitTime(0),
    });
  }
  data.reportDetails = {
    client: 'A sample landowner',
    location: 'Coast Range, Oregon',
    author: 'A sample cruiser',
    organisation: '',
    remarks: 'The tract, its trees and its pictures are made up.',
    logo: null,
  };
  return data;
}
