import type { Dictionary } from '@/core/i18n/translations/en';
import type { Bundle } from '@/model/bundle';
import { TEXT_LIMITS } from '@/model/limits';

/** "North block (copy)", with the name shortened where that would be too long. */
export const copyName = (name: string, { projectFile: { copyOf } }: Dictionary): string =>
  copyOf(name.slice(0, TEXT_LIMITS.name - copyOf('').length));

/**
 * The same records, in the same order, as a project of its own that was never backed up. Only
 * catalog species keep their ids, since those are what tie them to the catalog.
 */
export function copyBundle(bundle: Bundle, name: string, newId: () => string): Bundle {
  const projectId = newId();
  const renamed = new Map([[bundle.project.id, projectId]]);
  const fresh = (id: string): string => renamed.get(id) ?? renamed.set(id, newId()).get(id)!;
  const owned = <Row extends { id: string }>(row: Row): Row => ({
    ...row,
    id: fresh(row.id),
    projectId,
  });
  const speciesIds = new Map(
    bundle.species.map(({ id, kind }) => [id, kind === 'field' ? newId() : id]),
  );
  return {
    project: { ...bundle.project, id: projectId, name },
    baseVersion: null,
    backupRecord: null,
    reportDetails: bundle.reportDetails,
    species: bundle.species.map((species) => ({ ...species, id: speciesIds.get(species.id)! })),
    products: bundle.products.map((product) => ({ ...product, id: newId() })),
    units: bundle.units.map(owned),
    plots: bundle.plots.map((plot) => ({ ...owned(plot), unitId: fresh(plot.unitId) })),
    trees: bundle.trees.map((tree) => ({
      ...owned(tree),
      unitId: fresh(tree.unitId),
      plotId: tree.plotId && fresh(tree.plotId),
      speciesId: speciesIds.get(tree.speciesId)!,
    })),
    taperPoints: bundle.taperPoints.map((point) => ({
      ...owned(point),
      treeId: fresh(point.treeId),
    })),
    pilotValues: bundle.pilotValues.map(owned),
    points: bundle.points.map(owned),
    photos: bundle.photos.map((photo) => ({ ...owned(photo), ownerId: fresh(photo.ownerId) })),
  };
}
