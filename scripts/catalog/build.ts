/** Builds assets/catalog.json from the source tables: `npm run catalog:build -- DIR`. */
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { readCsv } from '../readCsv';
import { assembleCatalog } from './assemble';
import { runWithPath } from './command';
import { readSources } from './sources';

const ASSET = join(__dirname, '../../assets/catalog.json');

void runWithPath('catalog:build -- DIR', (folder) => {
  const asset = assembleCatalog(readSources(folder), readCsv(join(__dirname, 'mainSpecies.csv')));
  const text = JSON.stringify(asset);
  writeFileSync(ASSET, text);
  console.log(`Wrote ${Buffer.byteLength(text)} bytes to ${ASSET}`);
});
