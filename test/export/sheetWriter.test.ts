import ExcelJS from 'exceljs';
import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';

import { datedFileName, sendFile } from '@/workflows/outgoingFiles';
import { decimalsFormat } from '@/workflows/workbook/sheet';
import { writeWorkbook } from '@/workflows/workbook/writeWorkbook';

import { memoryOutbox } from '../support/doubles/documents';

async function written(sheets) {
  const pieces = [];
  await writeWorkbook(sheets, { title: 'T', append: async (bytes) => void pieces.push(bytes) });
  const bytes = Buffer.concat(pieces);
  return { bytes, book: await new ExcelJS.Workbook().xlsx.load(bytes) };
}

describe('the sheet writer', () => {
  const plots = {
    name: 'Plots',
    columns: [
      { header: 'Code' },
      { header: 'Volume (m³)', format: decimalsFormat(2) },
      { header: 'Date' },
    ],
    rows: [
      ['007', 1234567.123456789, new Date(2026, 2, 14, 9, 30)],
      ['=1+1', null, null],
    ],
  };

  it('gives a table a bold, frozen header with filters and fitted widths', async () => {
    const { book, bytes } = await written([plots]);
    const sheet = book.getWorksheet('Plots');
    expect(sheet.views[0]).toMatchObject({ state: 'frozen', ySplit: 1 });
    expect(sheet.autoFilter).toBe('A1:C3');
    expect(['A1', 'C1', 'A2'].map((at) => !!sheet.getCell(at).font?.bold)).toEqual([
      true,
      true,
      false,
    ]);
    expect(sheet.getColumn(2).width).toBeGreaterThan('1,234,567.12'.length);
    expect(strFromU8(unzipSync(bytes)['xl/workbook.xml'])).toContain('!$A$1:$C$3<');
  });

  it('keeps numbers whole, dates as dates and text as text', async () => {
    const sheet = (await written([plots])).book.getWorksheet('Plots');
    expect(sheet.getRow(2).values.slice(1)).toEqual([
      '007',
      1234567.123456789,
      new Date('2026-03-14T09:30Z'),
    ]);
    expect(sheet.getCell('B2').numFmt).toBe('#,##0.00');
    expect(sheet.getRow(3).values.slice(1)).toEqual(['=1+1']);
  });

  it('writes headings and formulas on a page', async () => {
    const lines = [
      { cells: ['Area', 4] },
      { cells: ['Doubled'], heading: true },
      { cells: [{ value: 8, formula: 'B1*2', format: '0.0' }] },
    ];
    const sheet = (await written([{ name: 'Page', lines }])).book.getWorksheet('Page');
    expect(['A1', 'A2'].map((at) => !!sheet.getCell(at).font?.bold)).toEqual([false, true]);
    expect(sheet.getCell('A3').value).toEqual({ formula: 'B1*2', result: 8 });
  });

  it('gives back any text and any number', async () => {
    const text = fc.oneof(
      fc.string({ unit: 'grapheme', minLength: 1 }),
      fc.constantFrom('<b>Ñandú & Co', ' a\nb ', '_x0041_', '$1', '</row>'),
    );
    const number = fc.double({ noNaN: true, noDefaultInfinity: true }).map((value) => value + 0);
    await fc.assert(
      fc.asyncProperty(fc.array(fc.tuple(text, number), { minLength: 1 }), async (rows) => {
        const columns = [{ header: 'Text' }, { header: 'Number' }];
        const sheet = (await written([{ name: 'S', columns, rows }])).book.getWorksheet('S');
        expect(rows.map((_, index) => sheet.getRow(index + 2).values.slice(1))).toEqual(rows);
      }),
      { seed: 4, numRuns: 20 },
    );
  });
});

describe('outgoing files', () => {
  const day = new Date(2026, 2, 14, 23, 30);

  it.each([
    ['Fazenda São João', 'Fazenda São João 2026-03-14.pdf'],
    ['<b>Ñandú & Co', 'b Ñandú & Co 2026-03-14.pdf'],
    ['../../lot 5/6: 50%?', 'lot 5 6 50 2026-03-14.pdf'],
    ['\u202e???', 'Stemtally 2026-03-14.pdf'],
  ])('names %s safely', (name, expected) => {
    expect(datedFileName(name, 'pdf', day)).toBe(expected);
  });

  it('keeps any name within what file systems take', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', maxLength: 200, size: 'max' }), (name) => {
        const made = datedFileName(name, 'xlsx', day, 'audit');
        expect(made).toMatch(/^[^\s./\\:*?"<>|][^./\\:*?"<>|]*\.xlsx$/);
        expect(Buffer.byteLength(made)).toBeLessThan(255);
      }),
      { seed: 4 },
    );
  });

  it('leaves nothing behind when writing fails', async () => {
    const outbox = memoryOutbox();
    const failing = () => Promise.reject(new Error('ENOSPC'));
    await expect(sendFile(outbox, { name: 'a', mimeType: 'b' }, failing)).rejects.toThrow('ENOSPC');
    expect(outbox).toMatchObject({ delivered: [], discarded: ['a'] });
  });
});
