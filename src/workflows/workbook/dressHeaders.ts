import { strFromU8, strToU8, type Unzipped } from 'fflate';

import type { Sheet } from './sheet';

/** A table's header lies within this many bytes of its file's start. */
const HEAD_BYTES = 65_536;
const FROZEN_ROW = '<pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>';

/** Edits the start of a file and leaves the rest uncopied. Latin-1 keeps every byte as it is. */
function edit(bytes: Uint8Array, change: (xml: string) => string, end = Infinity): Uint8Array[] {
  return [strToU8(change(strFromU8(bytes.subarray(0, end), true)), true), bytes.subarray(end)];
}

const embolden = (xml: string, isHeading: (row: number) => boolean, style: number): string =>
  xml.replace(/<c r="[A-Z]+(\d+)"(?= t="s")/g, (opening, row: string) =>
    isHeading(Number(row) - 1) ? `${opening} s="${style}"` : opening,
  );

function dressSheet(bytes: Uint8Array, sheet: Sheet, boldStyle: number): Uint8Array[] {
  if ('lines' in sheet) {
    return edit(bytes, (xml) => embolden(xml, (row) => !!sheet.lines[row]?.heading, boldStyle));
  }
  const freeze = (xml: string): string =>
    xml.replace(/(<sheetView [^>]*)\/>/, `$1>${FROZEN_ROW}</sheetView>`);
  return edit(bytes, (xml) => freeze(embolden(xml, (row) => row === 0, boldStyle)), HEAD_BYTES);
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
          const bold =
            '<xf numFmtId="0" fontId="1" fillId="0" borderId="0" xfId="0" applyFont="1"/>';
          return `<cellXfs count="${boldStyle + 1}">${styles}${bold}`;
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
