import { createLocale } from '@/core/i18n/locale';
import { readTreeLines } from '@/db/treeWindow';
import { TableEditor } from '@/features/desktop/TableEditor';
import { treeFields } from '@/workflows/trees/treeFields';

import { databaseWith } from '../../dev/memorySqlite';
import { ProjectBuilder } from '../../dev/samples/projectBuilder';

async function tableOfTwo(units = 'metric') {
  const builder = new ProjectBuilder();
  const plot = builder.plot(builder.unit());
  const [place] = [30, 40].map((dbhCm) => builder.tree(plot, { dbhCm }));
  const db = await databaseWith([builder.data]);
  const locale = createLocale('en', units);
  const read = () => db.read((sql) => readTreeLines(sql, place, 0, 2));
  return {
    db,
    editor: new TableEditor(db, locale, treeFields(builder.data.project, locale)),
    lines: await read(),
    stored: async (field) => (await read()).map(({ tree }) => tree[field]),
  };
}

test('inches are stored as centimetres, and a cell that is only passed keeps its exact value', async () => {
  const { editor, lines, stored } = await tableOfTwo('us');
  editor.type(lines[0], 'dbhCm', '10');
  lines.forEach((line) => editor.accept(line, 'dbhCm'));
  await editor.release();
  expect(await stored('dbhCm')).toEqual([25.4, 40]);
});

test('two trees cannot be given one number in quick succession', async () => {
  const { editor, lines, stored } = await tableOfTwo();
  const answers = lines.map((line) => {
    editor.type(line, 'number', '7');
    return editor.accept(line, 'number');
  });
  expect(await Promise.all(answers)).toEqual([true, false]);
  await editor.release();
  expect(await stored('number')).toEqual([2, 7]);
});

test('edits that could not be written are reported, kept and written later', async () => {
  const { db, editor, lines, stored } = await tableOfTwo();
  const fullDisk = jest.spyOn(db, 'write').mockRejectedValue(new Error('database or disk is full'));
  for (const line of lines) {
    editor.type(line, 'dbhCm', '55');
    editor.acceptTyped();
  }
  expect(await editor.release()).toBe(false);
  expect(editor.store.getState().failure).toMatch(/storage is full/);

  fullDisk.mockRestore();
  expect(await editor.save()).toBe(true);
  expect(await stored('dbhCm')).toEqual([55, 55]);
  expect(editor.store.getState().failure).toBeNull();
});
