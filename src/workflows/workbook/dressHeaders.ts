import { strFromU8, strToU8, type Unzipped } from 'fflate';

import { columnLetters, type Sheet } from './sheet';

/** A table's header lies within this many bytes of its file's start. */
const HEAD_BYTES = 65_536;
const FROZEN_ROW = '<pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>';
const BOLD = 'numFmtId="0" fontId="1" fillId="0" borderId="0" xfId="0" applyFont="1"';
const HEADER_STYLES = [
  `<xf ${BOLD}/>`,
  `<xf ${BOLD} applyAlignment="1"><alignment horizontal="right"/></xf>`,
];

/** Edits the start of a file and leaves the rest uncopied. Latin-1 keeps every byte as it is. */
function edit(bytes: Uint8Array, change: (xml: string) => string, end = Infinity): Uint8Array[] {
  return [strToU8(change(strFromU8(bytes.subarray(0, end), true)), true), bytes.subarray(end)];
}

/** Gives text cells the style, if any, that `styleOf` has for their row and column. */
const styled = (xml: string, styleOf: (row: number, column: string) => number | false): string =>
  xml.replace(/<c r="([A-Z]+)(\d+)"(?= t="s")/g, (opening, column: string, row: string) => {
    const style = styleOf(Number(row) - 1, column);
    return style === false ? opening : `${opening} s="${style}"`;
  });

/** `bold` is the number of the first of `HEADER_STYLES`. */
function dressSheet(bytes: Uint8Array, sheet: Sheet, bold: number): Uint8Array[] {
  if ('columns' in sheet) {
    const freeze = (xml: string): string =>
      xml.replace(/(<sheetView [^>]*)\/>/, `$1>${FROZEN_ROW}</sheetView>`);
    return edit(bytes, (xml) => freeze(styled(xml, (row) => row === 0 && bold)), HEAD_BYTES);
  }
  const aboveFigure = (row: number, column: string): boolean | undefined =>
    sheet.lines[row + 1]?.cells.some(
      (cell, index) => columnLetters(index) === column && typeof cell !== 'string',
    );
  const styleOf = (row: number, column: string): number | false =>
    Boolean(sheet.lines[row]?.heading) && (aboveFigure(row, column) ? bold + 1 : bold);
  return edit(bytes, (xml) => styled(xml, styleOf));
}

/** Adds the bold and frozen headers that xlsx cannot write. Gives each file as pieces, in order. */
export function dressHeaders(files: Unzipped, sheets: readonly Sheet[]): Map<string, Uint8Array[]> {
  const dressed = new Map(
    Object.entries(files).map(([path, bytes]): [string, Uint8Array[]] => [path, [bytes]]),
  );
  const rewrite = (path: string, change: (xml: string) => string): void =>
    void dressed.set(path, edit(files[path]!, change));

  let boldStyle = 0;
  rewrite('xl/styles.xml', (xml) =>
    xml
      .replace(/<fonts count="1"><font>(.*?<\/font>)/, '<fonts count="2"><font>$1<font><b/>$1')
      .replace(
        /<cellXfs count="(\d+)">(.*?)(?=<\/cellXfs>)/,
        (_, count: string, styles: string) => {
          boldStyle = Number(count);
          return `<cellXfs count="${boldStyle + HEADER_STYLES.length}">${styles}${HEADER_STYLES.join('')}`;
        },
      ),
  );
  // xlsx names each header's filter by a relative range, which would move with the selected cell.
  rewrite('xl/workbook.xml', (xml) =>
    xml.replace(/!A1:([A-Z]+)(\d+)(?=<\/definedName>)/g, '!$$A$$1:$$$1$$$2'),
  );
  sheets.forEach((sheet, index) => {
    const path = `xl/worksheets/sheet${index + 1}.xml`;
    dressed.set(path, dressSheet(files[path]!, sheet, boldStyle));
  });
  return dressed;
}
