import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { documentServices } from '@/services/documents';
import { useExportOptions } from '@/stores/exportOptions';

import { syntheticProject } from '../../dev/samples/syntheticProject';
import { press, renderApp } from '../support/renderApp';
import { sampleProject } from './sample';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

/** The phone's print engine, whose PDF here holds whatever `contentsOf` makes of the HTML. */
const printing = (contentsOf) =>
  printToFileAsync.mockImplementation(async ({ html }) => {
    const file = new File(Paths.cache, 'printed.pdf');
    file.write(contentsOf(html));
    return { uri: file.uri, numberOfPages: 1 };
  });

const shared = () =>
  shareAsync.mock.calls.map(([uri, { mimeType }]) => ({ file: new File(uri), mimeType }));
const sharing = (count) => waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(count));

function openExports(data, capacity = {}) {
  const documentCapacity = { ...documentServices.documentCapacity, ...capacity };
  return renderApp(`/project/${data.project.id}?tab=export`, {
    projects: [data],
    services: { ...documentServices, documentCapacity },
  });
}

beforeEach(() => {
  shareAsync.mockClear();
  printing((html) => html);
  useExportOptions.setState(useExportOptions.getInitialState());
});

it('acceptance 10: the printed report goes to the share sheet with the project’s name and results', async () => {
  await openExports(sampleProject().data);
  await press('Export report');
  fireEvent.press(await screen.findByRole('radio', { name: 'A4' }));
  await press('Share PDF');
  await sharing(1);

  const [{ file, mimeType }] = shared();
  expect(mimeType).toBe('application/pdf');
  expect(file.name).toMatch(/^Test A \d{4}-\d\d-\d\d\.pdf$/);
  expect(await file.text()).toMatch(/<h1>Test A<\/h1>.*Volume \(m³\)<\/td><td>22\.62</s);
  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ width: 595, height: 842 }),
  );

  await documentServices.outbox.clear();
  expect(file.exists).toBe(false);
});

it('shares nothing when the print comes out blank', async () => {
  printing(() => '%PDF-1.4 %%EOF');
  await openExports(sampleProject().data);
  await press('Export report');
  await press('Share PDF');
  expect(await screen.findByText(/The report came out blank/)).toBeOnTheScreen();
  expect(shareAsync).not.toHaveBeenCalled();
});

it('offers the summary and a CSV, or fewer units, for a workbook that is too large', async () => {
  await openExports(syntheticProject({ trees: 400, plots: 10, species: 2 }), {
    workbookCells: 5000,
  });
  await press('Export workbook');
  await press('Share workbook');
  await screen.findByText(/the limit here is 5,000/);
  await press('Summary and trees as CSV');
  await sharing(2);
  expect(shared().map(({ file }) => file.extension)).toEqual(['.xlsx', '.csv']);
  expect((await shared()[1].file.text()).trim().split('\r\n')).toHaveLength(401);

  await press('Share workbook');
  const fewer = await screen.findByRole('button', { name: 'Choose fewer units' });
  await act(async () => fireEvent.press(fewer));
  expect(await screen.findByRole('checkbox', { name: /^Unit 2/ })).not.toBeChecked();
  await press('Share workbook');
  await sharing(3);
});

it('offers the trees as CSV in place of a tree list that is too long', async () => {
  await openExports(sampleProject().data, { listRows: 6 });
  await press('Export report');
  fireEvent.press(await screen.findByRole('checkbox', { name: /^Tree list/ }));
  await press('Share PDF');
  await press('Summary and trees as CSV');
  await sharing(2);
  expect(shared().map(({ mimeType }) => mimeType)).toEqual(['text/csv', 'application/pdf']);
});
