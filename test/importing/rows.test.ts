import fc from 'fast-check';

import { holds } from '../support/properties';
import { read, valuesOf } from './support';

test('“12,5+8,5” is two stems, and a stem too thin is listed without costing the others', async () => {
  const list = await read('Árvore;DAP\n7;12,5+8,5 + 0,5');
  expect(valuesOf(list.stems, 'number', 'stem', 'dbhCm')).toEqual([
    [7, 1, 12.5],
    [7, 2, 8.5],
  ]);
  expect(list.refused).toEqual([{ row: 2, text: 'DAP “0,5”: Must be from 1 to 300\u00a0cm.' }]);
});

test.each([
  ['a stem column', 'Árvore;Fuste;Espécie;DAP\n1;1;Ipê;20\n1;2;Ipê;20\n2;1;Ipê;30'],
  ['a repeated number', 'Árvore;Espécie;DAP\n1;Ipê;20\n1;Ipê;10\n2;Ipê;30'],
  ['a blank number', 'Árvore;Espécie;DAP\n1;Ipê;20\n;;10\n2;Ipê;30'],
])('forks given by %s share their tree’s number and species', async (_, csv) => {
  expect(valuesOf((await read(csv)).stems, 'number', 'stem', 'names')).toEqual([
    [1, 1, ['Ipê']],
    [1, 2, ['Ipê']],
    [2, 1, ['Ipê']],
  ]);
});

test('a numbered row typed twice is refused, but equal unnumbered trees and twin stems are not', async () => {
  expect((await read('Tree,DAP\n1,20\n2,30\n1,20')).refused).toEqual([
    { row: 4, text: 'Repeats row 2.' },
  ]);
  expect((await read('Tree,DAP\nOak,20\nOak,20')).stems).toHaveLength(2);
  expect((await read('Tree,DAP\n1,20\n1,9\n2,30\n2,8\n3,12\n3,12')).stems).toHaveLength(6);
});

test('a plot is empty when it has no live tree, not when its trees cannot be read', async () => {
  const list = await read(
    'Plot,Tree,Species,DAP\n1,1,,\n2,,no trees,0\n3,1,Oak,abc\n4,1,Dead,\n5,1,Oak,20\n5,2,,',
  );
  expect(valuesOf(list.places, 'isEmpty')).toEqual([true, true, false, true, false]);
  expect(valuesOf(list.refused, 'row')).toEqual([4, 5, 7]);
});

test('a plot named once holds the rows below it, but a gap in a full column is refused', async () => {
  const once = await read('Plot,DAP\nA,20\n,21\nB,22\n,23');
  expect(valuesOf(once.stems, 'plot')).toEqual(['A', 'A', 'B', 'B']);
  const gap = await read('Plot,DAP\nA,20\nA,21\n,22\na,23');
  expect(valuesOf(gap.stems, 'plot')).toEqual(['A', 'A', 'A']);
  expect(gap.refused).toEqual([{ row: 4, text: 'No value in “Plot”.' }]);
});

test('totals, footnotes and a repeated header are listed, and are neither trees nor plots', async () => {
  const list = await read(
    'Parcela;DAP\nMedia;20\nMedia;30\nTotal parcela;50\nParcela;DAP\nAlta;40\nPromedio;30\nFuente: equipo norte;',
  );
  expect(valuesOf(list.places, 'plot')).toEqual(['Media', 'Alta']);
  expect(valuesOf(list.passed, 'row')).toEqual([4, 5, 7, 8]);
  expect(list).toMatchObject({ rows: 3, refused: [] });
});

test('a row split by an unquoted decimal comma is refused, not read askew', async () => {
  const list = await read('Plot,DAP,Ht\n1,22,15,\n1,12,5,10');
  expect(valuesOf(list.stems, 'dbhCm')).toEqual([22]);
  expect(list.refused).toEqual([
    { row: 3, text: expect.stringMatching(/more cells than the header/) },
  ]);
});

test('a tally’s counts are asked about, and make that many trees', async () => {
  const list = await read('Diámetro;Nº pies\n10;3\n15;1\n20;0');
  expect(valuesOf(list.stems, 'dbhCm')).toEqual([10, 10, 10, 15]);
  expect(list.asked).toEqual(['Trees to a row']);
  expect((await read('N;DAP\n1;10\n2;15\n3;20')).stems).toHaveLength(3);
});

test('a tree keeps in its notes what cannot be stored, and the row is listed', async () => {
  const list = await read(
    'DAP;HT m;HC m;QF;Lat;Lon;Obs\n30;250;;4;;;torta\n30;10;12;II;95;10;\n30;0;;;;;\n30;20;9;;;;',
  );
  expect(valuesOf(list.stems, 'heightM', 'merchHeightM', 'quality', 'notes')).toEqual([
    [null, null, null, 'torta · HT m: 250 · QF: 4'],
    [10, null, 2, 'HC m: 12 · Lat: 95 · Lon: 10'],
    [null, null, null, ''],
    [20, 9, null, ''],
  ]);
  expect(valuesOf(list.changed, 'row')).toEqual([2, 2, 3, 3, 4]);
});

test('every stem in a list is taken or listed, whatever stands beside it', () => {
  const row = fc.tuple(
    fc.constantFrom('1', '2', 'b', ''),
    fc.constantFrom('1', '2', '2a', '0', ''),
    fc.constantFrom('1', '2', '999', ''),
    fc.constantFrom('Oak', 'Ash', ''),
    fc.array(fc.constantFrom('20', '8,5', '0,2', '900', 'x'), { minLength: 1, maxLength: 3 }),
  );
  return holds(
    fc.asyncProperty(fc.array(row, { maxLength: 15 }), async (rows) => {
      const lines = rows.map((cells) => [...cells.slice(0, 4), cells[4].join('+')].join(';'));
      const list = await read(
        ['Plot;Tree;Stem;Species;DBH cm', '9;1;1;Elm;30', ...lines].join('\n'),
      );
      const accounted = valuesOf([...list.stems, ...list.refused], 'row').sort((a, b) => a - b);
      expect(accounted).toEqual([2, ...rows.flatMap((cells, at) => cells[4].map(() => at + 3))]);

      const numbered = list.stems.filter(({ number }) => number !== null);
      expect(new Set(valuesOf(numbered, 'plot', 'number', 'stem').map(String)).size).toBe(
        numbered.length,
      );
      expect(Math.max(...valuesOf(list.stems, 'stem'))).toBeLessThanOrEqual(999);
    }),
  );
});
