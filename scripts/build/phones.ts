/** Bundles the JavaScript for Android and iOS, which catches imports that only the web accepts. */
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { runExpo } from './expo';

const OUTPUT = 'dist/phones';

function checkOnlyShippedCode(): void {
  const maps = readdirSync(OUTPUT, { recursive: true, encoding: 'utf8' }).filter((name) =>
    name.endsWith('.map'),
  );
  const sources = maps.flatMap(
    (name) =>
      (JSON.parse(readFileSync(join(OUTPUT, name), 'utf8')) as { sources: string[] }).sources,
  );
  if (!sources.includes('/app/_layout.tsx')) throw new Error('The source maps do not list the app');
  const strays = sources.filter((source) => /^\/(dev|test|scripts|server)\//.test(source));
  if (strays.length > 0) throw new Error(`The bundles hold ${strays.join(', ')}`);
}

// The Hermes compiler ships for x64 Linux, not for Arm.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
const platforms = ['--platform', 'android', '--platform', 'ios'];

void runExpo(['export', ...platforms, '--source-maps', '--output-dir', OUTPUT, ...bytecode]).then(
  checkOnlyShippedCode,
);
