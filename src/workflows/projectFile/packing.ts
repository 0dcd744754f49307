import type { Locale } from '@/core/i18n/locale';
import { Refusal } from '@/core/Refusal';
import { explainAreaProblem } from '@/db/areaRules';
import { computeResults } from '@/forestry/results';
import { treeBucker } from '@/forestry/taper/productResults';
import { BUNDLE_LIMITS, encodeBundle, type Bundle, type BundleLog } from '@/model/bundle';
import type { BundleProblem } from '@/model/bundleChecks';
import { decodeBundle, findExcess } from '@/model/decodeBundle';
import type { ProjectData } from '@/model/projectData';

function explain(problem: BundleProblem, locale: Locale): string {
  const { problems } = locale.t.projectFile;
  switch (problem.reason) {
    case 'notJson':
    case 'foreign':
      return problems[problem.reason];
    case 'newerVersion':
      return problems.newerVersion(problem.version);
    case 'tooManyTrees':
      return problems.tooManyTrees(BUNDLE_LIMITS.trees);
    case 'tooManyPhotos':
      return problems.tooManyPhotos(BUNDLE_LIMITS.photos);
    case 'missingValue':
      return problems.missingValue(problem.path);
    case 'tooLow':
    case 'tooHigh':
      return problems[problem.reason](problem.path, problem.value, problem.bound);
    case 'areas':
      return problems.areas(explainAreaProblem(problem.problem, locale));
    default:
      return problems[problem.reason](problem.path, problem.value);
  }
}

export const refusalFor = (problem: BundleProblem): Refusal =>
  new Refusal(problem.reason, (locale) => explain(problem, locale));

export function checkJsonSize(bytes: number): void {
  if (bytes <= BUNDLE_LIMITS.jsonBytes) return;
  throw new Refusal('recordsTooLarge', ({ t }) =>
    t.projectFile.problems.recordsTooLarge(BUNDLE_LIMITS.jsonBytes / 1e6),
  );
}

/** The logs of the trees that have taper points. */
function measuredLogs(data: ProjectData): BundleLog[] {
  const measured = new Set(data.taperPoints.map(({ treeId }) => treeId));
  if (measured.size === 0) return [];
  const buckTree = treeBucker(computeResults(data));
  return data.trees.flatMap(({ id: treeId }, index) => {
    const logs = (measured.has(treeId) && buckTree(index)?.logs) || [];
    return logs.map(({ product, ...sizes }, position) => ({
      id: `${treeId}/${position + 1}`,
      treeId,
      productId: product.id,
      ...sizes,
    }));
  });
}

/** The bundle as UTF-8 JSON. One that could not be read back is refused. */
export function packBundle(bundle: Bundle): Uint8Array {
  const excess = findExcess(bundle.trees.length, bundle.photos.length);
  if (excess) throw refusalFor(excess);
  const bytes = new TextEncoder().encode(encodeBundle(bundle, measuredLogs(bundle)));
  checkJsonSize(bytes.length);
  return bytes;
}

/** Reads a bundle's JSON text, or refuses it with the cause. */
export function unpackBundle(text: string): Bundle {
  const decoded = decodeBundle(text);
  if (decoded.problem) throw refusalFor(decoded.problem);
  return decoded.bundle;
}
