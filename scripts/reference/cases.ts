import { basename, join } from 'node:path';

import { sumOf } from '@/forestry/statistics';
import type { Plot, Project, Unit } from '@/model/project';
import type { ProjectData } from '@/model/projectData';
import type { Tree } from '@/model/tree';

import { ProjectBuilder } from '../../dev/samples/projectBuilder';
import { readCsv } from '../readCsv';

const numberOrNull = (cell: string | undefined): number | null =>
  !cell?.trim() || cell === 'NA' ? null : Number(cell);

/** A reference inventory as a project, with the constants that its answers assume. */
export function loadInventoryCase(folder: string, method: Project['method']): ProjectData {
  const unitRows = readCsv(join(folder, 'units.csv'));
  const areaHa = sumOf(unitRows, (row) => Number(row.area_ha));
  const builder = new ProjectBuilder({ name: basename(folder), method, areaHa });
  const units = new Map<string | undefined, Unit>(
    unitRows.map((row) => [
      row.unit,
      builder.unit({ name: row.unit, areaHa: Number(row.area_ha) }),
    ]),
  );

  const plots = new Map<string, Plot>();
  for (const row of method === 'plots' ? readCsv(join(folder, 'plots.csv')) : []) {
    const unit = units.get(row.unit);
    if (!unit) throw new Error(`plots.csv names the unknown unit ${row.unit}`);
    const values = { code: row.plot, sizeM2: Number(row.size_m2), isEmpty: true };
    plots.set(`${row.unit}/${row.plot}`, builder.plot(unit, values));
  }

  for (const row of readCsv(join(folder, 'trees.csv'))) {
    const plot = plots.get(`${row.unit}/${row.plot}`);
    const place = method === 'plots' ? plot : units.get(row.unit);
    if (!place) throw new Error(`trees.csv names the unknown place ${row.unit}/${row.plot}`);
    const { dbhCm } = builder.tree(place, {
      number: Number(row.tree),
      stem: numberOrNull(row.stem) ?? 1,
      speciesId: builder.species(row.species ?? '').id,
      dbhCm: numberOrNull(row.dbh_cm),
      heightM: numberOrNull(row.height_m),
      dead: row.status?.toLowerCase() === 'dead',
    });
    if (plot && dbhCm !== null) plot.isEmpty = false;
  }
  return builder.data;
}

/** A set of felled stems as a census. Each tree's notes hold its name in the file. */
export function loadTaperCase(folder: string): ProjectData {
  const builder = new ProjectBuilder({ name: basename(folder), method: 'census' });
  const unit = builder.unit();
  const trees = new Map<string | undefined, Tree>();
  for (const row of readCsv(join(folder, 'taper.csv'))) {
    const values = { notes: row.tree, dbhCm: Number(row.dbh_cm), heightM: Number(row.height_m) };
    const tree = trees.get(row.tree) ?? builder.tree(unit, values);
    trees.set(row.tree, tree);
    builder.taper(tree, [[Number(row.at_height_m), Number(row.diameter_cm)]]);
  }
  return builder.data;
}
