/** Reads a tree list as the app would, with its own guesses: `npm run import:preview -- FILE`. */
import { readFile, stat } from 'node:fs/promises';
import { basename, resolve } from 'node:path';

import { createLocale } from '@/core/i18n/locale';
import { dotted } from '@/core/i18n/names';
import { explainFailure, Refusal } from '@/core/Refusal';
import { openSpreadsheet } from '@/features/importing/openSpreadsheet';
import type { Decision } from '@/features/importing/tables/Interview';
import type { Remark } from '@/features/importing/tables/listRows';
import { readTreeList } from '@/features/importing/trees/readTreeList';
import { interpretTreeList } from '@/features/importing/trees/treeLayout';
import { totalsOf } from '@/features/importing/trees/treeList';
import { TREE_LIST } from '@/features/importing/trees/treeWords';

const locale = createLocale('en', 'metric');
const words = locale.t.importing;

function printDecision({ label, options, value, question }: Decision): void {
  const chosen = options.find((option) => option.value === value)?.label;
  if (question) console.log(`${label}: ${chosen}, a GUESS. The app would ask: ${question}`);
  else if (chosen !== words.none) console.log(`${label}: ${chosen}`);
}

function printRemarks(title: string, remarks: readonly Remark[]): void {
  if (remarks.length === 0) return;
  const lines = remarks.map(({ row, text }) => `  ${words.rowNamed(row)}: ${text}`);
  console.log(`\n${title}\n${lines.join('\n')}`);
}

async function preview(path: string): Promise<void> {
  const { size } = await stat(path);
  const file = { name: basename(path), size, read: () => readFile(path) };
  const { sheets } = await openSpreadsheet(file, TREE_LIST);
  const { decisions, unread, layout, problem } = interpretTreeList(sheets, {}, locale);
  decisions.forEach(printDecision);
  if (unread.length > 0) console.log(words.unread(dotted(...unread)));
  if (!layout) throw new Refusal('noLayout', () => problem);

  const list = readTreeList(layout, locale);
  if (list.plotSizeProblem) console.log(`\n${list.plotSizeProblem}`);
  printRemarks(words.passed, list.passed);
  printRemarks(words.changed, list.changed);
  printRemarks(`${words.refused} (${list.refusedBasalAreaM2.toFixed(6)} m²)`, list.refused);

  const { stems, basalAreaM2 } = totalsOf(list.places);
  const figures = { rows: list.rows, stems, refused: list.refused.length };
  console.log(`\n${JSON.stringify({ ...figures, basalAreaM2: Number(basalAreaM2.toFixed(6)) })}`);
}

const [path, ...others] = process.argv.slice(2);
if (path === undefined || others.length > 0) {
  console.error('Usage: npm run import:preview -- FILE');
  process.exitCode = 2;
} else {
  // npm runs scripts from the project's root, wherever it was called from.
  preview(resolve(process.env.INIT_CWD ?? '', path)).catch((error: unknown) => {
    console.error(explainFailure(error, locale));
    process.exitCode = 1;
  });
}
