/** Gathers the device's SQL migrations into one JSON file, which Metro, jest and Node all import. */
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const folder = 'src/db/migrations';
const scripts = readdirSync(folder)
  .filter((name) => name.endsWith('.sql'))
  .sort()
  .map((name) => readFileSync(join(folder, name), 'utf8'));

writeFileSync(join(folder, 'bundle.json'), `${JSON.stringify(scripts, null, 2)}\n`);
