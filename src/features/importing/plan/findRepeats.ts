import { groups } from 'd3-array';

import type { Locale } from '@/core/i18n/locale';
import type { Tree } from '@/model/tree';

import type { ListedStem } from '../trees/treeList';
import type { PlacedUnit, Placement } from './placeTrees';

/** This many stems with the same diameters in the same order are no coincidence. */
const TELLING_RUN = 5;

type Sized = Pick<Tree, 'dbhCm'>;
const sizeKey = ({ dbhCm }: Sized): number => Math.round(100 * (dbhCm ?? 0));
const runKey = (stems: readonly Sized[]): string => stems.map(sizeKey).join();
const setKey = (stems: readonly Sized[]): string => stems.map(sizeKey).sort().join();

/** Those of the stems that belong to a run which the held trees have too. */
function inKnownRuns(stems: ListedStem[], held: readonly Tree[]): ListedStem[] {
  const length = Math.min(TELLING_RUN, stems.length, held.length);
  if (length === 0) return [];
  const known = new Set(held.map((_, at) => runKey(held.slice(at, at + length))));
  return stems
    .map((_, at) => stems.slice(at, at + length))
    .filter((run) => run.length === length && known.has(runKey(run)))
    .flat();
}

/**
 * The stems that the project seems to have already, each with the reason. They are told by their
 * numbers, by a run of diameters where they have none, or by a whole plot under another name.
 */
export function findRepeats(
  places: readonly Placement[],
  projectTrees: readonly Tree[],
  { t }: Locale,
): Map<ListedStem, string> {
  const words = t.importing.remarks;
  const repeats = new Map<ListedStem, string>();
  if (projectTrees.length === 0) return repeats;
  const heldPlaces = new Set(
    groups(projectTrees, ({ plotId, unitId }) => plotId ?? unitId).map(([, own]) => setKey(own)),
  );

  for (const { trees, held } of places) {
    const numbered = new Map(held.map((tree) => [`${tree.number} ${tree.stem}`, tree]));
    for (const { number, stems } of trees) {
      for (const stem of stems) {
        const namesake = numbered.get(`${number} ${stem.stem}`);
        if (!namesake) continue;
        const isSame = sizeKey(namesake) === sizeKey(stem);
        repeats.set(stem, isSame ? words.alreadyThere : words.numberThere(namesake.number));
      }
    }

    const all = trees.flatMap(({ stems }) => stems);
    const unnumbered = trees.flatMap(({ number, stems }) => (number === null ? stems : []));
    const isKnownPlace = all.length >= TELLING_RUN && heldPlaces.has(setKey(all));
    for (const stem of isKnownPlace ? all : inKnownRuns(unnumbered, held)) {
      repeats.set(stem, words.alreadyThere);
    }
  }
  return repeats;
}

/** The units without these stems, and without the plots and units that held nothing else. */
export function withoutStems(
  units: readonly PlacedUnit[],
  unwanted: ReadonlyMap<ListedStem, unknown>,
): PlacedUnit[] {
  const remainder = (place: Placement): Placement[] => {
    const trees = place.trees
      .map((tree) => ({ ...tree, stems: tree.stems.filter((stem) => !unwanted.has(stem)) }))
      .filter(({ stems }) => stems.length > 0);
    return trees.length === 0 && place.trees.length > 0 ? [] : [{ ...place, trees }];
  };
  return units
    .map((unit) => ({ ...unit, places: unit.places.flatMap(remainder) }))
    .filter(({ places }) => places.length > 0);
}
