/** Writes cedar-creek.stemtally beside this file: `npm run sample`. */
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { loadCatalog } from '@/workflows/species/loadCatalog';
import { speciesLookUp } from '@/workflows/species/lookUp';

import { Profile } from '../browser/chromium';
import { cedarCreek } from './cedarCreek';
import { projectFileOf } from './projectFileOf';
import { PICTURE, standPicture } from './standPicture';

async function main(): Promise<void> {
  const lookUp = speciesLookUp(await loadCatalog(), [], 'en');
  const data = cedarCreek((name) => {
    const { species } = lookUp(name);
    if (!species) throw new Error(`The catalog lacks ${name}`);
    return species;
  });

  const pictures = new Map<string, Uint8Array>();
  const profile = new Profile();
  try {
    const page = await profile.start({ viewport: PICTURE });
    for (const [index, { id }] of data.photos.entries()) {
      await page.setContent(`<body style="margin:0">${standPicture(index)}`);
      pictures.set(id, await page.screenshot({ type: 'jpeg', quality: 75 }));
    }
  } finally {
    await profile.remove();
  }
  writeFileSync(join(__dirname, 'cedar-creek.stemtally'), await projectFileOf(data, pictures));
}

void main();
