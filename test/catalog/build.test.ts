import { range } from 'd3-array';

import { Catalog } from '@/workflows/species/Catalog';

import { assembleCatalog } from '../../scripts/catalog/assemble';

const table = (header, ...lines) =>
  lines.flat().map((line) => {
    const cells = line.split('|');
    return Object.fromEntries(
      header.split('|').map((column, place) => [column, cells[place] ?? '']),
    );
  });

/** Made-up species, one for each rule. */
const SOURCES = {
  densityV2: table(
    'level|family|genus|scientific|density_t_m3',
    'family|Fabaceae|||0.7',
    'genus|Fabaceae|Alfa||0.65',
    'species|Fabaceae|Alfa|Alfa prima|0.6',
    'species|Fabaceae|Vetus|Vetus primus|0.9',
    'species|Pinaceae|Conus|Conus altus|0.44',
    'species|Pinaceae|Conus|Conus ruber|0.3',
  ),
  densityV1: table(
    'family|scientific|density_t_m3|region',
    'Fabaceae|Alfa secunda|0.4|Mexico',
    'Fabaceae|Alfa secunda|0.6|India',
  ),
  fia: table(
    'spcd|plants_symbol|scientific|wood_sg_green|wood_sg_is_species_value',
    '100|COAL|Conus altus|0.4|yes',
    '7000|ALTE|Alfa tertia|0.52|no',
    '7001|ORSO|Orbus solus|0.52|no',
  ),
  brazil: table('scientific|family', 'Beta unica var. minor|Fabaceae'),
  peru: [],
  tallo: [],
  synonyms: table(
    'synonym|scientific|ambiguous',
    'Vetus primus|Alfa prima|no',
    'Conus ruber|Conus altus|no',
    'Alfa dubia|Alfa prima|yes',
  ),
  commonNames: table(
    'scientific|language|name|source|n_agreeing',
    'Alfa prima|pt|pau-rei|col|1',
    'Alfa prima|pt|ipe|flora_brasil|1',
    'Vetus primus|pt|ipê|col|1',
  ),
  weighedTrees: table(
    'dataset|scientific|dbh_cm|stem_kg|aboveground_kg',
    range(21).map((step) => `baad|Alfa prima|20|100|${110 + step}`),
    range(30).map(() => 'baad|Alfa prima|6|100|300'),
    'enfor|Conus altus|20|100|115',
  ),
  nationalBefs: table(
    'country|scientific|condition|bef',
    'Japan|Alfa secunda|age < 20|1.9',
    'Japan|Alfa secunda|age >21|1.4',
  ),
  derivedForms: table(
    'scientific|source|bark|suspect|n_trees|form_factor|b1|b2|b3|curve_form_factor',
    'Conus altus|eq_nsvb|outside|no||0.49|1.2|-1.9|0.7|0.483',
    'Conus altus|stem_volumes:legacy|outside|no|40|0.47',
    'Conus spp.|eq_nsvb|outside|no||0.45',
    'Alfa prima|eq_nsvb|inside|no||0.4',
    'Alfa secunda|eq_nsvb|outside|yes||0.2',
    'Alfa tertia|eq_spain_ifn3_volume|outside|no||0.35',
  ),
  publishedForms: [],
};

const catalog = new Catalog(assembleCatalog(SOURCES, []));
const species = (id) => catalog.byId(id, 'pt');

test.each([
  ['conus-altus', 0.4, { level: 'species', sources: ['fia'], derived: false }],
  ['alfa-prima', 0.6, { level: 'species', sources: ['gwdd2'], derived: false }],
  ['alfa-secunda', 0.5, { level: 'species', sampleSize: 2, derived: true }],
  ['alfa-tertia', 0.65, { level: 'genus' }],
  ['alfa-sp', 0.65, { level: 'genus' }],
  ['conus-sp', 0.35, { level: 'genus', sampleSize: 2, derived: true }],
  ['beta-unica', 0.7, { level: 'family' }],
  ['orbus-solus', 0.45, { level: 'overall', sampleSize: 4 }],
])('the density of %s is %d', (id, densityTm3, density) => {
  expect(species(id)).toMatchObject({ densityTm3, origins: { density } });
});

test.each([
  ['alfa-prima', 1.2, { level: 'species', sampleSize: 21, derived: true }],
  ['alfa-secunda', 1.4, { level: 'species', sources: ['japan2008'], derived: false }],
  ['alfa-tertia', 1.2, { level: 'genus' }],
  ['beta-unica', 1.2, { level: 'group', sources: ['baad'] }],
  ['conus-altus', 1.15, { level: 'group', sources: ['enfor'] }],
])('the BEF of %s is %d', (id, bef, origin) => {
  expect(species(id)).toMatchObject({ bef, origins: { bef: origin } });
});

test('form comes only from sound whole-stem figures over bark, and is not inherited', () => {
  expect(species('conus-altus')).toMatchObject({
    formFactor: 0.47,
    taperB2: -1.9,
    origins: { formFactor: { sampleSize: 40 }, taper: { sources: ['nsvb'] } },
  });
  expect(species('conus-sp').formFactor).toBe(0.45);
  for (const id of ['conus-ruber', 'alfa-prima', 'alfa-secunda', 'alfa-tertia'])
    expect(species(id).formFactor).toBeNull();
});

test('a synonym is merged with its names, but a homonym in use stays a species', () => {
  expect(species('vetus-primus')).toBeNull();
  expect(catalog.factsOf('alfa-prima').names.map(({ text }) => text)).toEqual([
    'Alfa prima',
    'Ipê',
    'Pau-rei',
    'Vetus primus',
  ]);
  expect(species('conus-ruber').densityTm3).toBe(0.3);
});

test('regions and the group come from the sources', () => {
  expect(catalog.factsOf('alfa-secunda')).toMatchObject({
    conifer: false,
    regions: ['centralAmerica', 'asia'],
  });
  expect(catalog.factsOf('conus-altus')).toMatchObject({
    conifer: true,
    regions: ['northAmerica'],
  });
});

test('a preferred name has to be one of the sourced ones', () => {
  const preferring = (pt) =>
    new Catalog(assembleCatalog(SOURCES, [{ scientific: 'Alfa prima', pt }]));
  expect(preferring('Pau-rei').byId('alfa-prima', 'pt').common).toBe('Pau-rei');
  expect(() => preferring('Mogno')).toThrow('No source gives the name “Mogno”');
});

test('a rebuild gives the same bytes, and a new species changes no other', () => {
  expect(JSON.stringify(assembleCatalog(SOURCES, []))).toBe(
    JSON.stringify(assembleCatalog(SOURCES, [])),
  );
  const grown = new Catalog(
    assembleCatalog({ ...SOURCES, tallo: [{ scientific: 'Aaronia nova' }] }, []),
  );
  expect(grown.size).toBe(catalog.size + 2);
  expect(grown.byId('alfa-prima', 'pt')).toEqual(species('alfa-prima'));
});
