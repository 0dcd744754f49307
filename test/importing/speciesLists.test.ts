import { randomUUID } from 'node:crypto';

import { createLocale } from '@/core/i18n/locale';
import { openSpreadsheet } from '@/features/importing/openSpreadsheet';
import { exportSpecies } from '@/features/importing/species/exportSpecies';
import { readSpeciesList } from '@/features/importing/species/readSpeciesList';
import { interpretSpeciesList, SPECIES_LIST } from '@/features/importing/species/speciesLayout';
import { loadCatalog } from '@/workflows/species/loadCatalog';

import { ProjectBuilder } from '../../dev/samples/projectBuilder';
import { memoryOutbox } from '../support/doubles/documents';
import { english, fileOf, valuesOf } from './support';

async function readSpecies(contents, own = []) {
  const { sheets } = await openSpreadsheet(fileOf(contents), SPECIES_LIST);
  const { layout, decisions } = interpretSpeciesList(sheets, {}, english);
  const known = { catalog: await loadCatalog(), own, newId: randomUUID };
  const asked = decisions.filter(({ question }) => question).map(({ label }) => label);
  return { ...readSpeciesList(layout, known, english), asked };
}

test('a list’s values are the user’s own, and what it leaves out comes from the catalog', async () => {
  const { added } = await readSpecies(
    'Nome científico;Nome popular;Código;Densidade básica;FF\nPinus taeda L.;Pinus;PT;425;0,48\nPinus radiata;;;;\nInga nova;;;;\n;Mora;;;',
  );
  const catalog = await loadCatalog();
  expect(added).toMatchObject([
    {
      kind: 'own',
      scientific: 'Pinus taeda',
      common: 'Pinus',
      code: 'PT',
      family: 'Pinaceae',
      densityTm3: 0.425,
      formFactor: 0.48,
    },
    { densityTm3: catalog.byId('pinus-radiata', 'en').densityTm3 },
    { densityTm3: catalog.byId('inga-sp', 'en').densityTm3 },
    { scientific: 'Mora', densityTm3: 0.5 },
  ]);
  expect(added.map(({ origins }) => origins.density.level)).toEqual([
    'user',
    'species',
    'genus',
    'default',
  ]);
});

test('an author is dropped from a name, but not a variety, cross or clone', async () => {
  const kept = [
    'Pinus caribaea var. hondurensis',
    'Eucalyptus grandis x E. urophylla',
    'Eucalyptus urograndis GG100',
  ];
  const { added } = await readSpecies(
    ['Species', 'Picea abies (L.) H. Karst.', 'Pinus caribaea Morelet', ...kept].join('\n'),
  );
  expect(valuesOf(added, 'scientific')).toEqual(['Picea abies', 'Pinus caribaea', ...kept]);
});

test('a density that may not be the basic one is asked about', async () => {
  expect((await readSpecies('Species,Green density\nA b,900')).asked).toEqual(['Wood density']);
});

test('an own species of the same name is updated, and a blank cell changes nothing', async () => {
  const builder = new ProjectBuilder();
  const own = [
    builder.species('Inga nova', { formFactor: 0.6, code: 'IN' }),
    builder.species('Inga vetus'),
  ];
  const list = await readSpecies(
    'Species,Code,Density,Form factor\ninga NOVA,,0.7,\nInga vetus,,0.5,',
    own,
  );
  expect(list).toMatchObject({
    added: [],
    updated: [
      { id: own[0].id, scientific: 'Inga nova', code: 'IN', densityTm3: 0.7, formFactor: 0.6 },
    ],
    unchanged: [own[1]],
  });
});

test('rows that cannot be taken are listed with their reasons', async () => {
  const { added, refused } = await readSpecies(
    'Species,Density (t/m³),B1,B2,B3\nA a,0.5,,,\nA a,0.6,,,\nB b,510,,,\n,0.4,,,\nC c,0.5,1.1,,',
  );
  expect(added).toHaveLength(1);
  expect(refused).toEqual([
    { row: 3, text: 'Row 2 has this species already.' },
    { row: 4, text: expect.stringMatching(/“510”: Must be from 0.05 to 1.5/) },
    { row: 5, text: 'No value in “Species”.' },
    { row: 6, text: expect.stringMatching(/all three/) },
  ]);
});

test.each([
  ['en', 'us'],
  ['es', 'metric'],
  ['pt', 'metric'],
])(
  'own species exported in %s and %s units import again as they were',
  async (language, system) => {
    const builder = new ProjectBuilder();
    const taper = { taperB1: 1.2, taperB2: -2.05, taperB3: 0.85 };
    const own = [
      builder.species('Inga nova', {
        common: '=Ingá',
        family: 'Fabaceae',
        code: '007',
        densityTm3: 0.617,
        formFactor: 0.46,
        ...taper,
      }),
      builder.species('Pinus radiata', { family: 'Pinaceae', bef: 1.25 }),
    ];
    const outbox = memoryOutbox();
    await exportSpecies(outbox, own, createLocale(language, system));
    const [{ bytes }] = outbox.delivered;

    expect(await readSpecies(bytes, own)).toMatchObject({ unchanged: own, refused: [], asked: [] });
    expect((await readSpecies(bytes)).added).toMatchObject(
      own.map(({ id, origins, ...rest }) => rest),
    );
  },
);
