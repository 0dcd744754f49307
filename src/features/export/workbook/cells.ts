import { withUnit } from '@/core/i18n/figures';
import type { Format } from '@/core/numbers/format';
import { decimalsFormat, type Cell, type Line, type TableSheet } from '@/workflows/workbook/sheet';

import type { Block } from '../content/blocks';
import { isFigure, type Figure, type Heading, type Table, type Value } from '../content/table';

/** A cell does not wrap, so prose is broken into lines of about this many characters. */
const LINE_OF_PROSE = /[^ \n].{0,89}(?= |$)|[^ \n]+/gm;

const numberFormat = ({ quantity, digits }: Omit<Figure, 'stored'>, format: Format): string =>
  decimalsFormat(digits ?? format.unit(quantity).digits);

export const headerOf = ({ title, quantity }: Heading, format: Format): string =>
  quantity ? withUnit(title, quantity, format) : title;

function cellOf(value: Value, format: Format): Cell {
  if (typeof value !== 'object' || value === null || value instanceof Date) return value;
  if (!isFigure(value)) return value.latin;
  return {
    value: format.toDisplay(value.quantity, value.stored),
    format: numberFormat(value, format),
  };
}

/** A table's rows in the reader's units, one at a time. */
export function* cellsOf(table: Table, format: Format): Generator<Cell[]> {
  const sizes = table.headings.map(({ quantity }) => (quantity ? format.unit(quantity).size : 1));
  const convert = (value: Value, column: number): Cell =>
    typeof value === 'number' ? value / sizes[column]! : cellOf(value, format);
  for (let index = 0; index < table.count; index++) yield table.rowAt(index).map(convert);
}

export const tableSheet = (name: string, table: Table, format: Format): TableSheet => ({
  name,
  columns: table.headings.map((heading) => ({
    header: headerOf(heading, format),
    format: heading.quantity && numberFormat({ ...heading, quantity: heading.quantity }, format),
  })),
  rows: cellsOf(table, format),
});

/** A table among other things on a page, where each cell carries its own format. */
export function tableLines({ columns, rows }: TableSheet): Line[] {
  const formatted = (cell: Cell, column: number): Cell => {
    const { format } = columns[column]!;
    if (typeof cell === 'number') return { value: cell, format };
    return cell && typeof cell === 'object' && 'value' in cell ? { format, ...cell } : cell;
  };
  return [
    { cells: columns.map(({ header }) => header), heading: true },
    ...Array.from(rows, (cells) => ({ cells: cells.map(formatted) })),
  ];
}

export const BLANK: Line = { cells: [] };
export const titleLine = (text: string): Line => ({ cells: [text], heading: true });
const proseLines = (text: string): Line[] =>
  (text.match(LINE_OF_PROSE) ?? []).map((line) => ({ cells: [line] }));

export function linesOf(blocks: readonly Block[], format: Format): Line[] {
  return blocks.flatMap((block): Line[] => {
    switch (block.kind) {
      case 'heading':
        return [BLANK, titleLine(block.text)];
      case 'formula':
        return [{ cells: [`      ${block.text}`] }];
      case 'list':
        return block.items.flatMap(proseLines);
      case 'facts':
        return block.facts.map(([label, value]) => ({
          cells: [
            isFigure(value) ? withUnit(label, value.quantity, format) : label,
            cellOf(value, format),
          ],
        }));
      case 'table':
        return [
          BLANK,
          ...(block.caption ? [titleLine(block.caption)] : []),
          ...tableLines(tableSheet('', block.table, format)),
        ];
      default:
        return proseLines(block.text);
    }
  });
}
