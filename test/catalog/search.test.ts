import { range } from 'd3-array';
import fc from 'fast-check';

import { createLocale } from '@/core/i18n/locale';
import { loadCatalog } from '@/workflows/species/loadCatalog';
import { speciesLookUp } from '@/workflows/species/lookUp';
import { newFieldName, newOwnSpecies } from '@/workflows/species/newSpecies';
import { SpeciesSearch } from '@/workflows/species/SpeciesSearch';

import { holds } from '../support/properties';

const NOBODY = { project: [], own: [], recent: [], favourites: [], inUse: [] };
let catalog;
beforeAll(async () => {
  catalog = await loadCatalog();
});

const searchFor = (personal = {}, from = catalog, language = 'en') =>
  new SpeciesSearch(from, { ...NOBODY, ...personal }, createLocale(language, 'metric'));
const hits = (found, most = Infinity) => range(Math.min(most, found.count)).map(found.at);
const names = (found, most) => hits(found, most).map(({ species }) => species.scientific);
const anySpecies = () => fc.nat(catalog.size - 1).map((entry) => catalog.speciesAt(entry, 'en'));

test.each([
  ['pin rad', 'Pinus radiata', 'Pinus radiata'],
  ['PINRAD', 'Pinus radiata', 'PINRAD'],
  ['teca', 'Tectona grandis', 'Teca'],
  ['ipe', 'Handroanthus serratifolius', 'Ipe'],
  ['IPÊ AMARELO', 'Handroanthus serratifolius', 'Ipê-amarelo'],
  ['mogno', 'Swietenia macrophylla', 'Mogno'],
  ['Tabebuia serratifolia', 'Handroanthus serratifolius', 'Tabebuia serratifolia'],
  ['eucaliptus grandis', 'Eucalyptus grandis', 'Eucalyptus grandis'],
  ['eucalipto grandis', 'Eucalyptus grandis', 'Eucalyptus grandis'],
  ['psme', 'Pseudotsuga menziesii', 'PSME'],
  ['weisstanne', 'Abies alba', expect.stringMatching(/^Wei(ß|ss)-?tanne$/i)],
  ['populus x canad', 'Populus × canadensis', 'Populus × canadensis'],
  ['inga', 'Inga sp.', 'Inga sp.'],
  ['Quercus spp.', 'Quercus sp.', 'Quercus sp.'],
  ['goupiaceae', 'Goupia glabra', 'Goupiaceae'],
])('“%s” finds %s first, and says by which name', (text, scientific, matched) => {
  expect(searchFor().find(text).at(0)).toMatchObject({
    species: { scientific },
    matched: { text: matched },
  });
});

test('each typed word needs a word of its own', () => {
  const found = names(searchFor().find('pinus p'));
  expect(found).toContain('Pinus patula');
  expect(found).not.toContain('Pinus taeda');
});

test('a typo is forgiven only when nothing matches, and only one', () => {
  const search = searchFor();
  expect(search.find('cedrela').approximate).toBe(false);
  expect(search.find('swietenja').approximate).toBe(true);
  expect(search.find('swjetenja').count).toBe(0);
  expect(search.find('swietenja macrofylla').count).toBe(0);
});

test('the order is project, recent, favourite, own, main timber, known trees, the rest', () => {
  const search = searchFor({
    project: [catalog.byId('pinus-cembra', 'en')],
    recent: ['pinus-mugo', 'gone'],
    favourites: ['pinus-edulis', 'pinus-cembra'],
    own: [newOwnSpecies(catalog, 'a', 'Pinus clone 7')],
  });
  const found = hits(search.find('pinus'));
  expect(found.slice(0, 4).map(({ species }) => species.id)).toEqual([
    'pinus-cembra',
    'pinus-mugo',
    'pinus-edulis',
    'a',
  ]);
  const tiers = found
    .slice(4)
    .map(({ species }) => catalog.entries.tier[catalog.entryOf(species.id)]);
  expect(tiers).toEqual([...tiers].sort());
  expect(new Set(tiers).size).toBe(3);
  expect(new Set(found.map(({ species }) => species.id)).size).toBe(found.length);
});

test('before any typing everything is listed, the likely ones first', () => {
  const found = searchFor({ recent: ['tectona-grandis'], inUse: ['inga-alba'] }).find('');
  expect(names(found, 4)).toEqual(['Tectona grandis', 'Inga alba', 'Unidentified', 'Abies alba']);
  expect(found.count).toBe(catalog.size + 1);
});

test('a project’s copy is found by all of the catalog’s names, and keeps its values', () => {
  const copy = { ...catalog.byId('tectona-grandis', 'en'), densityTm3: 0.71 };
  expect(
    searchFor({ project: [copy] })
      .find('teck')
      .at(0).species,
  ).toBe(copy);
});

test('filters narrow the list, alone and together', () => {
  const search = searchFor({
    own: [newOwnSpecies(catalog, 'a', 'Pinus clone 7'), newOwnSpecies(catalog, 'b', 'Inga nova')],
    favourites: ['picea-abies', 'dinizia-excelsa'],
    inUse: ['b', 'tectona-grandis'],
  });
  const listed = (filter) => names(search.find('', filter));
  expect(listed({ only: 'own' })).toEqual(['Pinus clone 7', 'Inga nova']);
  expect(listed({ only: 'own', group: 'conifer' })).toEqual(['Pinus clone 7']);
  expect(listed({ only: 'inUse' })).toEqual(['Inga nova', 'Tectona grandis']);
  expect(listed({ only: 'favourites', region: 'europe' })).toEqual(['Picea abies']);
  const european = listed({ region: 'europe', group: 'broadleaf' });
  expect(
    ['Fagus sylvatica', 'Picea abies', 'Dinizia excelsa'].filter((name) => european.includes(name)),
  ).toEqual(['Fagus sylvatica']);
});

test('without the catalog, project and own species are still found', () => {
  const project = [catalog.byId('tectona-grandis', 'es'), newFieldName(null, 'f', 'Corteza roja')];
  const search = searchFor(
    { project, own: [{ ...newOwnSpecies(null, 'a', 'Дуб'), code: 'D7' }] },
    null,
    'es',
  );
  expect(
    ['teca', 'cortesa', 'дуб', 'd7', 'sin ident'].map((text) => search.find(text).at(0).species.id),
  ).toEqual(['tectona-grandis', 'f', 'a', 'a', 'unidentified']);
  expect([search.has(' corteza  ROJA'), search.has('corteza')]).toEqual([true, false]);
});

test('any species is found by its name', () => {
  const search = searchFor();
  holds(
    fc.property(anySpecies(), ({ scientific }) => {
      expect(names(search.find(scientific.toUpperCase()))).toContain(scientific);
    }),
  );
});

test('any species is found despite one typo, unless that spells something else', () => {
  const search = searchFor();
  const typos = [
    (rest) => `q${rest}`,
    (rest) => rest.slice(1),
    (rest) => `q${rest.slice(1)}`,
    (rest) => rest[1] + rest[0] + rest.slice(2),
  ];
  const longNamed = anySpecies().filter(({ id }) => /^[a-z]{6}/.test(id));
  holds(
    fc.property(longNamed, fc.nat(4), fc.constantFrom(...typos), ({ scientific }, at, typo) => {
      const found = search.find(scientific.slice(0, at) + typo(scientific.slice(at)));
      fc.pre(found.approximate);
      expect(names(found)).toContain(scientific);
    }),
  );
});

test('any text at all gives hits that can be shown', () => {
  const search = searchFor();
  const texts = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string(),
    fc.constantFrom('a '.repeat(5000), '__proto__', '.*'),
  );
  holds(
    fc.property(texts, (text) => names(search.find(text), 3).every(Boolean)),
    60,
  );
});

describe('looking up a whole name', () => {
  test.each([
    ['pinus  RADIATA D.Don', 'pinus-radiata', 'scientific'],
    ['Pinus nigra subsp. salzmannii', 'pinus-nigra', 'scientific'],
    ['Populus x canadensis Moench', 'populus-canadensis', 'scientific'],
    ['Quercus spp.', 'quercus-sp', 'scientific'],
    ['Tabebuia serratifolia (Vahl) G.Nicholson', 'handroanthus-serratifolius', 'synonym'],
    ['PINRAD', 'pinus-radiata', 'code'],
    ['PSME', 'pseudotsuga-menziesii', 'code'],
    ['Douglas-fir', 'pseudotsuga-menziesii', 'common'],
  ])('“%s” is %s', (name, id, by) => {
    expect(speciesLookUp(catalog, [], 'en')(name)).toMatchObject({ species: { id }, by });
  });

  test.each([
    '',
    'Cedro',
    'Mora',
    '202',
    'Pinus inventa',
    'Inga sp. 2',
    'Eucalyptus grandis x camaldulensis',
  ])('“%s” is not taken for any one species', (name) => {
    expect(speciesLookUp(catalog, [], 'en')(name).species).toBeNull();
  });

  test('the user’s own species come before the catalog’s', () => {
    const own = { ...newOwnSpecies(catalog, 'a', 'Pinus radiata'), code: '28' };
    const lookUp = speciesLookUp(catalog, [own], 'en');
    for (const name of ['Pinus radiata D.Don', '28', 'Monterey pine'])
      expect(lookUp(name).species).toBe(own);
  });
});
