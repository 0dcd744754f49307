import * as v from 'valibot';

import {
  BUNDLE_LIMITS,
  bundleFrom,
  bundleJsonSchema,
  FORMAT_VERSION,
  TREE_FIELDS,
  type Bundle,
  type BundleJson,
} from './bundle';
import { findInconsistency, type BundleProblem } from './bundleChecks';

const SHOWN_CHARACTERS = 60;

/** All that every version of the format, present or future, has in common. */
const versioned = v.object({ formatVersion: v.pipe(v.number(), v.safeInteger(), v.minValue(1)) });
const list = v.custom<unknown[]>(Array.isArray);
const sized = v.object({ trees: v.object({ id: list }), photos: list });

export function findExcess(trees: number, photos: number): BundleProblem | null {
  if (trees > BUNDLE_LIMITS.trees) return { reason: 'tooManyTrees' };
  return photos > BUNDLE_LIMITS.photos ? { reason: 'tooManyPhotos' } : null;
}

/** What can be told without looking at each record. */
function findGrossProblem(json: unknown): BundleProblem | null {
  if (!v.is(versioned, json)) return { reason: 'foreign' };
  const version = json.formatVersion;
  if (version > FORMAT_VERSION) return { reason: 'newerVersion', version };
  return v.is(sized, json) ? findExcess(json.trees.id.length, json.photos.length) : null;
}

function problemOf(issue: v.GenericIssue): BundleProblem {
  const { type, input, received, requirement } = issue;
  const path = (issue.path ?? [])
    .map(({ key }) => (typeof key === 'number' ? `[${key}]` : `.${String(key)}`))
    .join('')
    .slice(1);
  if (input === undefined || type === 'non_empty') return { reason: 'missingValue', path };
  const value = (typeof input === 'string' ? input : received).slice(0, SHOWN_CHARACTERS);
  if (type !== 'min_value' && type !== 'max_value') return { reason: 'invalidValue', path, value };
  const reason = type === 'min_value' ? 'tooLow' : 'tooHigh';
  return { reason, path, value, bound: Number(requirement) };
}

function findShortColumn({ trees }: BundleJson): BundleProblem | null {
  const count = Math.max(...TREE_FIELDS.map((field) => trees[field].length));
  const short = TREE_FIELDS.find((field) => trees[field].length < count);
  return short ? { reason: 'missingValue', path: `trees.${short}[${trees[short].length}]` } : null;
}

type Decoded = { bundle: Bundle; problem?: undefined } | { problem: BundleProblem };

/** Reads a bundle's JSON text, or names the first thing wrong with it. */
export function decodeBundle(text: string): Decoded {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    return { problem: { reason: 'notJson' } };
  }
  const gross = findGrossProblem(json);
  if (gross) return { problem: gross };

  const parsed = v.safeParse(bundleJsonSchema, json, { abortEarly: true });
  if (!parsed.success) return { problem: problemOf(parsed.issues[0]) };
  const bundle = bundleFrom(parsed.output);
  const problem = findShortColumn(parsed.output) ?? findInconsistency(bundle);
  return problem ? { problem } : { bundle };
}
