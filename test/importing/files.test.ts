import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import ExcelJS from 'exceljs';
import fc from 'fast-check';
import { zipSync } from 'fflate';
import Papa from 'papaparse';

import { openSpreadsheet } from '@/features/importing/openSpreadsheet';
import { TREE_LIST } from '@/features/importing/trees/treeWords';

import { asWorkbook } from '../../dev/samples/tallyFile';
import { holds } from '../support/properties';
import { read, refusalOf, valuesOf } from './support';

const ENCODINGS = [
  (text) => Buffer.from(text),
  (text) => Buffer.from(`\ufeff${text}`),
  (text) => Buffer.from(text, 'latin1'),
  (text) => Buffer.from(`\ufeff${text}`, 'utf16le'),
  (text) => Buffer.from(`\ufeff${text}`, 'utf16le').swap16(),
];

const tree = fc.record({
  name: fc.constantFrom('Maçaranduba', 'Ipê', 'Ñire', 'Pinus radiata, D. Don'),
  dbhCm: fc.integer({ min: 1000, max: 300_000 }).map((thousandths) => thousandths / 1000),
  heightM: fc.option(fc.integer({ min: 13, max: 900 }).map((tenths) => tenths / 10)),
});
const saving = fc.record({
  delimiter: fc.constantFrom(',', ';', '\t', ', '),
  newline: fc.constantFrom('\n', '\r\n', '\r'),
  quotes: fc.boolean(),
  mark: fc.constantFrom('.', ','),
  encode: fc.constantFrom(...ENCODINGS),
  titles: fc.subarray([['Inventário, São João; maio, 2026'], [], ['Equipe', 'Norte']]),
  gap: fc.constantFrom([], [[]], [['  ']], [['', '', '', '']]),
  spell: fc.constantFrom(String, (title) => ` ${title.toUpperCase()} `),
});

test('however a list is saved, it gives the same trees', () =>
  holds(
    fc.asyncProperty(fc.array(tree, { minLength: 1 }), saving, async (trees, saved) => {
      const written = (value) => String(value ?? '').replace('.', saved.mark);
      const rows = [
        ...saved.titles,
        ['Árvore', 'Espécie', 'DAP (cm)', 'Altura total (m)'].map(saved.spell),
        ...trees.flatMap(({ name, dbhCm, heightM }, index) => [
          [index + 1, name, written(dbhCm), written(heightM)],
          ...saved.gap,
        ]),
      ];
      const quotes = saved.quotes || saved.delimiter === ', ';
      const list = await read(saved.encode(Papa.unparse(rows, { ...saved, quotes })));
      expect(list).toMatchObject({ rows: trees.length, refused: [], changed: [], asked: [] });
      expect(list.stems).toMatchObject(
        trees.map(({ name, ...sizes }, index) => ({ ...sizes, names: [name], number: index + 1 })),
      );
    }),
    300,
  ));

test('any text is read or refused with a reason', () =>
  holds(
    fc.asyncProperty(fc.string({ unit: fc.constantFrom(...'012,;.+e-"\n\t aM') }), async (text) => {
      const outcome = await refusalOf(`plot,tree,stem,count,dbh,height,status,x,y\n${text}`);
      expect(outcome ?? '').not.toMatch(/Something went wrong/);
    }),
  ));

test('a workbook’s list is found on any sheet, under a two-row header, beside merged cells', async () => {
  const book = new ExcelJS.Workbook();
  book.addWorksheet('Parcelas').addRows([
    ['Parcela', 'DAP medio'],
    [1, 22],
  ]);
  const sheet = book.addWorksheet('Pies');
  sheet.addRows([
    ['Inventario 2026'],
    [],
    ['Parcela', 'Nº', 'Diámetro (cm)', 'Altura (m)'],
    [null, null, null, 'Total', 'Comercial'],
    ['A', 1, { formula: '61/2', result: 30.5 }, 20, 12],
    [null, 2, '22,5', 18],
    ['B', 1, new Date('2026-05-12'), 9],
    ['B', 2, { error: '#DIV/0!' }],
    ['Total', null, 53],
  ]);
  ['A3:A4', 'B3:B4', 'C3:C4', 'D3:E3', 'A5:A6'].forEach((cells) => sheet.mergeCells(cells));

  const list = await read(await book.xlsx.writeBuffer());
  expect(valuesOf(list.stems, 'row', 'plot', 'dbhCm', 'heightM', 'merchHeightM')).toEqual([
    [5, 'A', 30.5, 20, 12],
    [6, 'A', 22.5, 18, null],
  ]);
  expect(list.refused).toEqual([
    { row: 7, text: 'Diámetro (cm) “2026-05-12”: That is not a number.' },
    { row: 8, text: 'Diámetro (cm) “#DIV/0!”: That is not a number.' },
  ]);
  expect(list).toMatchObject({ rows: 4, asked: [], passed: [{ row: 9 }] });
});

test('of several sheets with trees, the user picks one', async () => {
  const book = asWorkbook({ P1: [['DAP'], [10], [11]], P2: [['DAP'], [20]] });
  expect((await read(book)).asked).toEqual(['Sheet']);
  expect(valuesOf((await read(book, { Sheet: 'P2' })).stems, 'dbhCm')).toEqual([20]);
});

test('a list with no header, or one in another language, is read once its column is chosen', async () => {
  expect(await refusalOf('Baum;BHD\n1;30,5')).toMatch(/No column of diameters or girths/);
  const german = await read('Baum;BHD\n1;30,5\n2;20', { 'DBH or girth': 'B: BHD' });
  const bare = await read('1;30,5\n2;20', { 'DBH or girth': 'B' });
  for (const { stems, asked } of [german, bare]) {
    expect(valuesOf(stems, 'dbhCm')).toEqual([30.5, 20]);
    expect(asked).toContain('Stems are measured by');
  }
});

test.each([
  ['an empty file', '\n\n', /file is empty/],
  ['a header alone', 'plot,dbh\n', /no rows below the header/],
  [
    'a picture',
    Array.from({ length: 900 }, (_, at) => (at * 37) % 256),
    /not an .xlsx workbook or a CSV/,
  ],
  ['an .xls file', [0xd0, 0xcf, 0x11, 0xe0, 0xa1], /old .xls workbook/],
  ['half a workbook', asWorkbook({ A: [['dbh'], [20]] }).subarray(0, 900), /damaged/],
  ['some other zip file', zipSync({ 'a.txt': new Uint8Array(9) }), /not an .xlsx workbook/],
  ['a quote left open', 'dbh,notes\n20,ok\n30,"leaning\n40,ok', /Row 3 has a stray quotation/],
  [
    'too many columns',
    `dbh${',a'.repeat(1000)}\n20${',1'.repeat(1000)}`,
    /more than 1,000 columns/,
  ],
  ['one row too many', `plot,dbh\n${'1,20\n'.repeat(200_001)}`, /more than 200,000 rows/],
  ['far too many rows', `plot,dbh\n${'1,20\n'.repeat(2_000_000)}`, /more than 200,000 rows/],
  ['too many trees', `dbh,count\n${'20,9000\n30,8000\n'.repeat(30)}`, /more than 500,000 trees/],
])('%s is refused with its cause', async (_, contents, message) => {
  expect(await refusalOf(contents)).toMatch(message);
});

test('a file over 50 MB, or one that unpacks past 300 MB, is refused unread', async () => {
  const huge = { name: 'huge.csv', size: 50 * 1024 * 1024 + 1, read: jest.fn() };
  await expect(openSpreadsheet(huge, TREE_LIST)).rejects.toThrow('megabytes');
  expect(huge.read).not.toHaveBeenCalled();

  const book = Buffer.from(zipSync({ 'xl/worksheets/sheet1.xml': randomBytes(500_000) }));
  const declaredSize = book.lastIndexOf('PK\x01\x02') + 24;
  book.writeUInt32LE(400 * 1024 * 1024, declaredSize);
  expect(await refusalOf(book)).toMatch(/unpacks to more than 300 MB/);
});

test('npm run import:preview ends with the counts and the basal area', () => {
  const folder = mkdtempSync(join(tmpdir(), 'stemtally-list-'));
  const path = join(folder, 'my tally.csv');
  writeFileSync(path, 'Parcela;DAP\n1;20+10\n1;0,5\n2;\n');
  const output = execFileSync('npm', ['run', 'import:preview', '--', path], { encoding: 'utf8' });
  rmSync(folder, { recursive: true });
  expect(output).toContain('Row 3: DAP “0,5”: Must be from 1 to 300');
  // π/4 · (0.2² + 0.1²)
  expect(output.trim().split('\n').pop()).toBe(
    '{"rows":3,"stems":2,"refused":1,"basalAreaM2":0.03927}',
  );
});
