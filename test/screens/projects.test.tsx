import { fireEvent, screen } from '@testing-library/react-native';

import { listTaperPoints } from '@/db/taperPoints';

import { ProjectBuilder } from '../../dev/samples/projectBuilder';
import { fill, renderApp } from '../support/renderApp';

test.each([
  [0.5, ['0.7', '0.5']],
  [0.7, ['0.7', '0.7']],
])(
  'a form factor of %d goes through merchantable heights and back as %j',
  async (formFactor, shown) => {
    const builder = new ProjectBuilder({ formFactor });
    await renderApp(`/project-form?id=${builder.unit().projectId}`, { projects: [builder.data] });
    for (const [index, name] of ['Merchantable only', 'Total'].entries()) {
      fireEvent.press(await screen.findByRole('radio', { name }));
      expect(screen.getByLabelText('Form factor')).toHaveDisplayValue(shown[index]);
    }
  },
);

test('a project that measures girths takes its taper points as girths', async () => {
  const builder = new ProjectBuilder({ stemMeasure: 'girth' });
  const tree = builder.tree(builder.plot(builder.unit()), { dbhCm: 30, heightM: 20 });
  const { db } = await renderApp(`/taper/${tree.id}`, { projects: [builder.data] });
  await fill('Height of the new point (m)', '8');
  await fill('Girth of the new point (cm)', '62.832');
  await screen.findByLabelText('Girth of point 1 (cm)');
  expect((await db.read((sql) => listTaperPoints(sql, tree.id)))[0].diameterCm).toBeCloseTo(20, 3);
});

test('Results says what it leaves out', async () => {
  const builder = new ProjectBuilder();
  const unit = builder.unit({ name: 'Ridge', areaHa: 6 });
  builder.unit({ name: 'Valley' });
  builder.tree(builder.plot(unit), { dbhCm: 30, heightM: 20 });
  builder.plot(unit);
  await renderApp(`/project/${unit.projectId}?tab=results`, { projects: [builder.data] });
  for (const caveat of [
    /another plot in: Ridge/,
    /cover 6\sha of the project’s 10\sha/,
    /nothing measured yet: Valley/,
    /^1 planned plot is left out/,
  ]) {
    expect(await screen.findByText(caveat)).toBeOnTheScreen();
  }
});
