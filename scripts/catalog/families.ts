import { greatest, group, rollup } from 'd3-array';

import type { Sources } from './sources';
import { genusEntry, type Taxonomy } from './taxonomy';

const CONIFER_FAMILIES = [
  'Araucariaceae',
  'Cephalotaxaceae',
  'Cupressaceae',
  'Phyllocladaceae',
  'Pinaceae',
  'Podocarpaceae',
  'Sciadopityaceae',
  'Taxaceae',
];

export interface Family {
  /** Empty where no source gives the genus one. */
  name: string;
  conifer: boolean;
}

/** A genus has one family: that of the first source to give it any. */
export function families(sources: Sources, taxonomy: Taxonomy): (entry: string) => Family {
  const { densityV2, tallo, brazil, peru, densityV1 } = sources;
  const opinions = [densityV2, tallo, brazil, peru, densityV1].map((rows) =>
    rollup(
      rows,
      (own) =>
        greatest(
          group(own, (row) => row.family),
          ([, same]) => same.length,
        )?.[0],
      (row) => genusEntry(row.scientific || row.genus || ''),
    ),
  );
  const softwoods = taxonomy.byEntry(sources.fia.filter((row) => row.softwood_hardwood === 'S'));
  const softwoodGenera = new Set([...softwoods.keys()].map(genusEntry));
  return (entry) => {
    const genera = [entry, ...(taxonomy.synonyms.get(entry) ?? [])].map(genusEntry);
    const name =
      genera.flatMap((genus) => opinions.map((byGenus) => byGenus.get(genus))).find(Boolean) ?? '';
    const conifer = name ? CONIFER_FAMILIES.includes(name) : softwoodGenera.has(genusEntry(entry));
    return { name, conifer };
  };
}
