import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { listTrees, readTree } from '@/db/treeQueries';

import { ProjectBuilder } from '../../dev/samples/projectBuilder';
import { fill, press, renderApp } from '../support/renderApp';

async function openSecondTree(values = {}) {
  const builder = new ProjectBuilder();
  const plot = builder.plot(builder.unit());
  builder.tree(plot, { dbhCm: 25, speciesId: builder.species('Tectona grandis').id });
  const tree = builder.tree(plot, {
    dbhCm: 30,
    heightM: 20,
    speciesId: builder.species('Pinus radiata').id,
    ...values,
  });
  const app = await renderApp(`/tree/${tree.id}`, { projects: [builder.data] });
  await screen.findByText('Tree 2');
  return { ...app, stored: () => app.db.read((sql) => readTree(sql, tree.id)) };
}

test('the pad records a tree, and Next tree keeps the species', async () => {
  const { stored, services } = await openSecondTree();
  for (const key of ['4', '1', 'Decimal point', '5', 'Next tree']) await press(key);
  await screen.findByText('Tree 3');
  expect(await stored()).toMatchObject({ dbhCm: 41.5, heightM: 20, draft: null });
  expect(screen.getByRole('checkbox', { name: 'Pinus radiata' })).toBeChecked();
  expect(screen.getByRole('checkbox', { name: 'Tectona grandis' })).not.toBeChecked();
  expect(services.haptics.accepted).toHaveBeenCalledTimes(1);
});

test('a failed write is shown, keeps what was typed, and can be tried again', async () => {
  const { stored, sqlite } = await openSecondTree();
  await sqlite.runScript(
    "create trigger no_room before update on trees begin select raise(abort, 'database or disk is full'); end",
  );
  await fill('DBH (cm)', '33');
  await press('Next tree');
  await screen.findByText(/^Not saved\. The device’s storage is full/);
  expect(await screen.findByDisplayValue('33')).toBeOnTheScreen();
  expect(screen.getByText('Tree 2')).toBeOnTheScreen();
  expect((await stored()).dbhCm).toBe(30);

  await sqlite.runScript('drop trigger no_room');
  await press('Try again');
  await waitFor(() => expect(screen.queryByText(/^Not saved/)).toBeNull());
  expect((await stored()).dbhCm).toBe(33);
});

test.each([
  ['DBH (cm)', '30cm', /^That is not a number\./],
  ['Height (m)', '1', /^Must be from 1\.3 to 90\sm\./],
  ['Height (m)', '10', /^Cannot be below the merchantable height, 12\sm\./],
  ['Merchantable height (m)', '21', /^Cannot be above the total height, 20\sm\./],
  ['Tree number', '1', /^There is already a tree 1 here\./],
])('%s refuses %s', async (label, text, message) => {
  const { stored } = await openSecondTree({ merchHeightM: 12 });
  await fill(label, text);
  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(await stored()).toMatchObject({ number: 2, dbhCm: 30, heightM: 20, merchHeightM: 12 });
});

test('an odd height warns without blocking', async () => {
  const { stored } = await openSecondTree();
  await fill('Height (m)', '2');
  expect(await screen.findByText(/^Unusually short/)).toBeOnTheScreen();
  await press('Next tree');
  await screen.findByText('Tree 3');
  expect((await stored()).heightM).toBe(2);
});

test('text half-typed in inches is not taken for centimetres', async () => {
  const { stored } = await openSecondTree({ draft: { dbhCm: { text: '12', unit: 'in' } } });
  await press('Next tree');
  expect(await screen.findByText(/^That is not a number/)).toBeOnTheScreen();
  expect((await stored()).dbhCm).toBe(30);
});

test('digits typed straight after Add stem go to the new stem', async () => {
  const { db, stored } = await openSecondTree();
  for (const name of ['3', '1', 'Add stem', '2', '5'])
    fireEvent.press(screen.getByRole('button', { name }));
  await screen.findByText('Tree 2, stem 2');
  await press('Next tree');
  await screen.findByText('Tree 3');
  const first = await stored();
  expect(await db.read((sql) => listTrees(sql, first, 9, 2))).toMatchObject([
    { stem: 2, dbhCm: 25, draft: null },
    { stem: 1, dbhCm: 31, draft: null },
  ]);
});
