import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';

import pLimit from 'p-limit';

import { BUNDLE_LIMITS, FORMAT_VERSION } from '@/model/bundle';
import type { BundleProblem } from '@/model/bundleChecks';
import { decodeBundle } from '@/model/decodeBundle';

import { ApiError } from './errors';
import type { BundleFacts } from './queries/versions';

/** Parsed, `{},` takes twenty times its length. A project at its limits stays well under these. */
const MOST_MARKS = { '{': 3_000_000, '[': 1_000_000, ',': 25_000_000 };

/** An unpacked bundle takes many times the memory of its upload. */
const oneAtATime = pLimit(1);

function occursMoreThan(bytes: Buffer, mark: string, times: number): boolean {
  const wanted = mark.charCodeAt(0);
  let left = times;
  for (let at = 0; left >= 0 && left < bytes.length - at; at++) if (bytes[at] === wanted) left--;
  return left < 0;
}

async function unpack(packed: Buffer): Promise<string> {
  const json = await promisify(gunzip)(packed, { maxOutputLength: BUNDLE_LIMITS.jsonBytes }).catch(
    (error: unknown) => {
      throw error instanceof RangeError
        ? new ApiError('tooLarge', `A bundle unpacks to at most ${BUNDLE_LIMITS.jsonBytes} bytes`)
        : new ApiError('invalid', 'The bundle is not a whole gzip file');
    },
  );
  if (Object.entries(MOST_MARKS).some(([mark, most]) => occursMoreThan(json, mark, most))) {
    throw new ApiError('tooLarge', 'The bundle holds too many values');
  }
  return new TextDecoder().decode(json);
}

function refusalFor(problem: BundleProblem): ApiError {
  if (problem.reason === 'newerVersion') {
    return new ApiError('newerFormat', `This server reads formats up to ${FORMAT_VERSION}`);
  }
  const code = problem.reason.startsWith('tooMany') ? 'tooLarge' : 'invalid';
  return new ApiError(code, problem.reason + ('path' in problem ? ` at ${problem.path}` : ''));
}

/** Checks an upload as the app will on restoring it, and returns what the list of backups shows. */
export const inspectBundle = (packed: Buffer, projectId: string): Promise<BundleFacts> =>
  oneAtATime(async () => {
    const decoded = decodeBundle(await unpack(packed));
    if (decoded.problem) throw refusalFor(decoded.problem);
    const { project, trees, photos } = decoded.bundle;
    if (project.id !== projectId) throw new ApiError('invalid', 'The bundle is of another project');
    return {
      // PostgreSQL's text cannot hold this one character.
      name: project.name.replaceAll('\0', ' '),
      treeCount: trees.filter(({ dbhCm }) => dbhCm !== null).length,
      photoIds: photos.map(({ id }) => id),
      formatVersion: FORMAT_VERSION,
    };
  });
