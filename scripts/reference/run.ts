/** Runs the app's engine over inventories whose answers were computed elsewhere. */
import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

import { compareCase, compareRequiredPlots, type Comparison } from './compare';

const TOLERANCE = 1e-9;

/** Relative, or absolute where the answer is zero. */
function difference({ ours, theirs }: Comparison): number {
  if (ours === null || theirs === null) return ours === theirs ? 0 : Infinity;
  const gap = Math.abs(ours - theirs) / (Math.abs(theirs) || 1);
  return Number.isNaN(gap) ? Infinity : gap;
}

function check(name: string, compare: () => Comparison[]): boolean {
  try {
    const figures = compare();
    const worst = figures.reduce((a, b) => (difference(b) > difference(a) ? b : a));
    const passed = difference(worst) <= TOLERANCE;
    const detail = passed ? '' : `  ${worst.what}: ${worst.ours} against ${worst.theirs}`;
    console.log(
      `${passed ? 'ok  ' : 'FAIL'}  ${name.padEnd(26)}${String(figures.length).padStart(5)} figures` +
        `  worst difference ${difference(worst).toExponential(1)}${detail}`,
    );
    return passed;
  } catch (error) {
    console.log(`FAIL  ${name.padEnd(26)}${String(error)}`);
    return false;
  }
}

const folder = process.argv[2] ?? '';
const cases = join(folder, 'cases');
if (!folder || !existsSync(cases)) {
  console.error('Usage: npm run reference -- DIR, where DIR/cases holds one folder per inventory.');
  process.exit(2);
}

const outcomes = readdirSync(cases, { withFileTypes: true })
  .filter((entry) => !entry.isFile())
  .map(({ name }) => check(name, () => compareCase(join(cases, name))));
const table = join(folder, 'required-plots.csv');
if (existsSync(table))
  outcomes.push(check('required-plots.csv', () => compareRequiredPlots(table)));

const failed = outcomes.filter((passed) => !passed).length;
console.log(`reference: ${outcomes.length - failed} passed, ${failed} failed`);
process.exit(failed > 0 || outcomes.length === 0 ? 1 : 0);
