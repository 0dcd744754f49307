import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { listOwnSpecies } from '@/db/ownSpecies';
import { readTree } from '@/db/treeQueries';

import { ProjectBuilder } from '../../dev/samples/projectBuilder';
import { fill, press, renderApp } from '../support/renderApp';

test('the phone’s type-ahead reads the bundled catalog and names the tree', async () => {
  const builder = new ProjectBuilder();
  const tree = builder.tree(builder.plot(builder.unit()), { dbhCm: 30 });
  const { db } = await renderApp(`/tree/${tree.id}`, { projects: [builder.data] });
  await press('Find a species');
  const [, input] = await screen.findAllByLabelText('Find a species');
  fireEvent.changeText(input, 'mogno');
  await press(/^Swietenia macrophylla/);
  await waitFor(async () =>
    expect(await db.read((sql) => readTree(sql, tree.id))).toMatchObject({
      speciesId: 'swietenia-macrophylla',
      dbhCm: 30,
    }),
  );
});

test('a species that cannot be saved keeps what was typed', async () => {
  const { db, sqlite } = await renderApp('/species-form');
  await sqlite.runScript(
    "create trigger no_room before insert on own_species begin select raise(abort, 'database or disk is full'); end",
  );
  await fill('Scientific name', ' Inga nova ');
  await fill('Wood density (t/m³)', '0,62');
  await press('Add to my species');
  await screen.findByText(/storage is full/);

  await sqlite.runScript('drop trigger no_room');
  await press('Add to my species');
  await screen.findByText('Your value');
  expect(await db.read(listOwnSpecies)).toMatchObject([
    { scientific: 'Inga nova', family: 'Fabaceae', densityTm3: 0.62 },
  ]);
});
