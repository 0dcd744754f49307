import { useState } from 'react';

import type { Locale } from '@/core/i18n/locale';
import { useLocale } from '@/core/i18n/useLocale';
import { useServices } from '@/services/useServices';
import { loadCatalog } from '@/workflows/species/loadCatalog';
import { useTask, type Task } from '@/workflows/useTask';

import type { Spreadsheet } from '../files/readSheets';
import type { Sheet } from '../files/sheet';
import { openSpreadsheet } from '../openSpreadsheet';
import type { ListKind } from '../tables/findHeader';
import type { Answer, Answers, Interpretation } from '../tables/Interview';

/** A file that the user picked, and how it is read given their answers so far. */
export interface ListFile<Layout> extends Spreadsheet {
  name: string;
  interpretation: Interpretation<Layout>;
  /** The user has made some choice about it. */
  isAnswered: boolean;
  answer: (id: string, value: Answer) => void;
  close: () => void;
}

export function useListFile<Layout>(
  kind: ListKind,
  interpret: (sheets: Sheet[], answers: Answers, locale: Locale) => Interpretation<Layout>,
): { file: ListFile<Layout> | null; opening: Task; pick: () => void } {
  const locale = useLocale();
  const { picker } = useServices();
  const opening = useTask();
  const [file, setFile] = useState<ListFile<Layout> | null>(null);

  function show(spreadsheet: Spreadsheet & { name: string }, answers: Answers): void {
    setFile({
      ...spreadsheet,
      interpretation: interpret(spreadsheet.sheets, answers, locale),
      isAnswered: Object.keys(answers).length > 0,
      answer: (id, value) => show(spreadsheet, { ...answers, [id]: value }),
      close: () => setFile(null),
    });
  }

  const pick = (): void =>
    opening.start(async (report) => {
      // The preview will need it, and says so itself if it cannot be loaded.
      loadCatalog().catch(() => undefined);
      const picked = await picker.pick('spreadsheet');
      if (!picked) return;
      const label = locale.t.importing.reading;
      await report({ label, fraction: 0.1 });
      const spreadsheet = await openSpreadsheet(picked, kind);
      await report({ label, fraction: 0.8 });
      show({ ...spreadsheet, name: picked.name }, {});
    });
  return { file, opening, pick };
}
