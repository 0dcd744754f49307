import { act, fireEvent, screen } from '@testing-library/react-native';

import { listProjects } from '@/db/projects';

import { asBrazilianCsv, asWorkbook } from '../../dev/samples/tallyFile';
import { pickedFile, pickerOf } from '../support/doubles/transfer';
import { fill, press, renderApp } from '../support/renderApp';

const ROWS = [
  ['Talhão', 'Parcela', 'Espécie', 'DAP'],
  ['São João', 1, 'Pau-sem-nome', 30.5],
];

// Hermes has neither, so the libraries take the paths that they take on a phone.
beforeAll(async () => {
  const nodeBuffer = Buffer;
  Object.assign(globalThis, { DecompressionStream: undefined, Buffer: undefined });
  await import('@/features/importing/files/readSheets');
  globalThis.Buffer = nodeBuffer;
});

test.each([
  ['Latin-1 text', 'tally.csv', asBrazilianCsv(ROWS)],
  ['UTF-16 text', 'tally.txt', Buffer.from(`\ufeff${ROWS.join('\n')}`, 'utf16le')],
  ['a workbook', 'tally.xlsx', asWorkbook({ Dados: ROWS })],
])('%s is imported, and a failed save loses nothing that was typed', async (_, name, bytes) => {
  const picker = pickerOf(pickedFile(name, bytes));
  const { db, sqlite } = await renderApp('/import-trees', { services: { picker } });
  const choose = await screen.findByRole('button', { name: 'Choose file' });
  await act(async () => fireEvent.press(choose));
  await press('See the preview');
  await screen.findByText('Field name');
  await press('Continue');
  fireEvent.press(await screen.findByRole('radio', { name: 'No plot is missing' }));
  await fill('Plot size (m²)', '400');
  await fill('Area of São João (ha)', '12,5');

  await sqlite.runScript(
    "create trigger no_room before insert on trees begin select raise(abort, 'database or disk is full'); end",
  );
  await press('Import 1 tree');
  await screen.findByText(/storage is full/);
  expect(await db.read(listProjects)).toEqual([]);

  await sqlite.runScript('drop trigger no_room');
  await press('Import 1 tree');
  await screen.findByRole('heading', { name: 'tally' });
  expect(await db.read(listProjects)).toMatchObject([
    { name: 'tally', areaHa: 12.5, treeCount: 1 },
  ]);
});
