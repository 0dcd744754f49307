import { range } from 'd3-array';
import { randomInt, randomLcg } from 'd3-random';
import { utils, write } from 'xlsx';

type Rows = (string | number)[][];

const SPECIES = [
  ['Maçaranduba', 'Manilkara huberi'],
  ['Tauari', 'Couratari guianensis Aubl.'],
  ['Jatobá', 'Hymenaea courbaril'],
  ['Cupiúba', 'Goupia glabra'],
  ...range(1, 200).map((number) => ['Ingá', `Inga sp. ${number}`]),
];
const TALLY_UNITS = 12;

/** A made-up logging census as a Brazilian crew would keep it, under its header. */
export function tallyRows(trees: number, seed: number): Rows {
  const between = randomInt.source(randomLcg(seed));
  const header =
    'num_arvore ut area_ut flona upa nome_popular nome_cientifico cap altura_comercial qf volume categoria lat lon';
  const rows = range(trees).map((index) => [
    index + 1,
    1 + Math.floor((TALLY_UNITS * index) / trees),
    98.5,
    'São João',
    4,
    ...SPECIES[between(SPECIES.length)()]!,
    between(126, 400)(),
    between(14, 28)(),
    between(1, 4)(),
    between(1e8, 2e9)() / 1e8,
    'Explorar',
    -between(1.7e9, 1.8e9)() / 1e9,
    -between(51.6e9, 51.7e9)() / 1e9,
  ]);
  return [header.split(' '), ...rows];
}

/** As Excel saves CSV in Brazil: Latin-1, semicolons and decimal commas. */
export function asBrazilianCsv(rows: Rows): Buffer {
  const written = (cell: string | number): string =>
    typeof cell === 'number' ? String(cell).replace('.', ',') : cell;
  return Buffer.from(rows.map((row) => row.map(written).join(';')).join('\r\n'), 'latin1');
}

export function asWorkbook(sheets: Record<string, Rows>): Buffer {
  const book = utils.book_new();
  for (const [name, rows] of Object.entries(sheets)) {
    utils.book_append_sheet(book, utils.aoa_to_sheet(rows, { dense: true } as object), name);
  }
  return write(book, { type: 'buffer', bookSST: true, compression: true }) as Buffer;
}
