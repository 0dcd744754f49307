import { createLocale } from '@/core/i18n/locale';
import { explainFailure } from '@/core/Refusal';
import { readProjectData } from '@/db/projectData';
import { openSpreadsheet } from '@/features/importing/openSpreadsheet';
import { planImport } from '@/features/importing/plan/planImport';
import { saveImport } from '@/features/importing/plan/saveImport';
import { readTreeList } from '@/features/importing/trees/readTreeList';
import { interpretTreeList } from '@/features/importing/trees/treeLayout';
import { TREE_LIST } from '@/features/importing/trees/treeWords';

export const english = createLocale('en', 'metric');

export function fileOf(contents, name = 'tally.csv') {
  const bytes = new Uint8Array(Buffer.from(contents));
  return { name, size: bytes.length, read: async () => bytes };
}

/** Reads a tree list. `replies` gives the option to pick for each choice, by their labels. */
export async function read(contents, replies = {}, locale = english) {
  const { sheets } = await openSpreadsheet(fileOf(contents), TREE_LIST);
  const answers = {};
  for (const [label, reply] of Object.entries(replies)) {
    const { decisions } = interpretTreeList(sheets, answers, locale);
    const { id, options } = decisions.find((one) => one.label === label);
    answers[id] = options.find((option) => option.label === reply).value;
  }
  const { decisions, layout, problem, unread } = interpretTreeList(sheets, answers, locale);
  if (!layout) return { problem };
  const list = readTreeList(layout, locale);
  const stems = list.places.flatMap(({ unit, plot, trees }) =>
    trees.flatMap(({ stems: own, ...tree }) =>
      own.map(({ details, ...stem }) => ({ unit, plot, ...tree, ...stem, ...details })),
    ),
  );
  const asked = decisions.filter(({ question }) => question).map(({ label }) => label);
  return { ...list, list, stems, asked, unread };
}

/** What the user is told about a file that cannot be imported. */
export const refusalOf = (contents) =>
  read(contents).then(
    ({ problem }) => problem,
    (error) => explainFailure(error, english),
  );

/** Takes a list all the way into the database. New units get 10 ha, and plots 400 m². */
export async function importInto(
  db,
  contents,
  { details, onStep = async () => {}, ...request } = {},
) {
  const { list } = await read(contents);
  const plan = await planImport(db, { list, title: 'tally', ...request }, english);
  const fresh = plan.units.filter(({ existing }) => !existing);
  const given = {
    name: 'Tally',
    plotShape: 'square',
    plotSizeM2: 400,
    areasHa: new Map(fresh.map(({ name }) => [name, 10])),
    plotCounts: new Map(),
    ...details,
  };
  const id = await saveImport(db, plan, given, { locale: english, onStep });
  return { plan, ...(await db.read((sql) => readProjectData(sql, id))) };
}

export const valuesOf = (records, ...keys) =>
  records.map((record) => (keys.length === 1 ? record[keys[0]] : keys.map((key) => record[key])));
