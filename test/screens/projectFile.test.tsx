import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { unzipSync } from 'fflate';

import { listProjects } from '@/db/projects';
import { picker } from '@/services/transfer/picker';

import { projectFileOf } from '../../dev/samples/projectFileOf';
import { fullProject } from '../projectFile/fullProject';
import { pickedFile, pickerOf } from '../support/doubles/transfer';
import { press, renderApp } from '../support/renderApp';

jest.mock('expo-document-picker');

const { bundle, pictures } = fullProject();

test('a file from the phone’s picker is imported, and shared again with or without photos', async () => {
  const cached = new File(Paths.cache, 'received.stemtally');
  cached.write(new Uint8Array(await projectFileOf(bundle, pictures)));
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: cached.name, uri: cached.uri }],
  });
  const { services } = await renderApp('/import-project', { services: { picker } });
  const { delivered } = services.outbox;
  await press('Choose file');
  fireEvent.press(await screen.findByRole('tab', { name: 'Export' }));
  await press('Export project file');
  await waitFor(() => expect(delivered).toHaveLength(1));
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Include photos', disabled: false }));
  await press('Export project file');
  await waitFor(() => expect(delivered).toHaveLength(2));

  const [whole, light] = delivered.map(({ bytes }) => Object.values(unzipSync(bytes)));
  expect(delivered[0].name).toMatch(/^Talhão São João [\d-]+\.stemtally$/);
  expect(whole.slice(1)).toEqual([...pictures.values()]);
  expect(light).toEqual([whole[0]]);
});

describe('a file of a project that is here, edited later but short of a tree', () => {
  async function openClash() {
    const project = { ...bundle.project, updatedAt: '2026-12-01T10:00:00.000Z' };
    const file = await projectFileOf(
      { ...bundle, project, trees: [bundle.trees[0], bundle.trees[2]] },
      pictures,
    );
    const services = { picker: pickerOf(pickedFile('a.stemtally', file)) };
    const { db } = await renderApp('/import-project', { projects: [bundle], services });
    await press('Choose file');
    expect(await screen.findByLabelText('On this device')).toHaveTextContent(/2 treesEdited Nov/);
    expect(screen.getByLabelText('In the file')).toHaveTextContent(/Edited later.*1 treeEdited/);
    return async () =>
      (await db.read(listProjects)).map(({ name, treeCount }) => [name, treeCount]);
  }

  test('Cancel changes nothing', async () => {
    const projects = await openClash();
    await press('Cancel');
    await screen.findByText('Create project');
    expect(await projects()).toEqual([['Talhão São João', 2]]);
  });

  test('Keep both adds a copy', async () => {
    const projects = await openClash();
    await press('Keep both');
    await screen.findByText('Add plot');
    expect(await projects()).toEqual([
      ['Talhão São João (copy)', 1],
      ['Talhão São João', 2],
    ]);
  });

  test('Replace first says what would be lost', async () => {
    const projects = await openClash();
    await press('Replace');
    await screen.findByText(/has older values for, 1 tree on this device/);
    expect(await projects()).toEqual([['Talhão São João', 2]]);
    fireEvent.press(screen.getAllByRole('button', { name: 'Replace' }).at(-1));
    await screen.findByText('Add plot');
    expect(await projects()).toEqual([['Talhão São João', 1]]);
  });
});
