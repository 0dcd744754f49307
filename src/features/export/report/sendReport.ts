import { Refusal } from '@/core/Refusal';
import type { Locale } from '@/core/i18n/locale';
import type { Paper } from '@/services/documents/paper';
import type { Printer, PrintJob, Printout } from '@/services/documents/types';
import { datedFileName } from '@/workflows/outgoingFiles';
import type { ReportStep } from '@/workflows/useTask';

import type { Source } from '../content/source';
import { buildReport, type SectionKey } from './buildReport';
import { reportHtml } from './html/reportHtml';
import { downsizePhotos, type PhotoStore } from './photos';

const TICK_MS = 250;
const PATIENCE = { ms: 45_000, msPerMegabyte: 15_000 };

export interface ReportOrder {
  sections: readonly SectionKey[];
  paper: Paper;
  longestList: number;
  photos: PhotoStore;
}

export async function composeReport(
  source: Source,
  order: ReportOrder,
  report: ReportStep,
): Promise<PrintJob> {
  const { sections, paper, longestList } = order;
  const photos = sections.includes('photos')
    ? await downsizePhotos(source, order.photos, report)
    : [];
  await report({ label: source.t.exporting.steps.layout, fraction: 0.5 });
  return {
    html: reportHtml(buildReport(source, sections, { photos, longestList }), paper, source),
    paper,
    fileName: datedFileName(source.project.name, 'pdf', source.date),
  };
}

const tick = (): Promise<undefined> =>
  new Promise((resolve) => setTimeout(() => resolve(undefined), TICK_MS));

/** Counts ticks and not the clock, so time that the app spends in the background is no hang. */
async function awaitPages(
  printing: Promise<Printout | null>,
  patienceMs: number,
  { t }: Locale,
  report: ReportStep,
): Promise<Printout> {
  const { steps, printBlank, printHung } = t.exporting;
  for (let waited = 0; waited < patienceMs; waited += TICK_MS) {
    await report({ label: steps.printing, fraction: 0.6 + 0.4 * Math.sqrt(waited / patienceMs) });
    const printout = await Promise.race([printing, tick()]);
    if (printout === null) throw new Refusal('printBlank', () => printBlank);
    if (!printout) continue;
    await report({ label: steps.ready, fraction: 1 });
    return printout;
  }
  throw new Refusal('printHung', () => printHung);
}

/** Prints and hands over the pages. Any that arrive after a cancel or a hang are thrown away. */
export async function printReport(
  job: PrintJob,
  printer: Printer,
  locale: Locale,
  report: ReportStep,
): Promise<void> {
  const printing = printer.print(job);
  const settled = printing.catch(() => null);
  const patienceMs = PATIENCE.ms + (PATIENCE.msPerMegabyte * job.html.length) / 1e6;
  const printout = await awaitPages(printing, patienceMs, locale, report).catch(
    (error: unknown) => {
      void settled.then((late) => late?.discard());
      throw error;
    },
  );
  await printout.deliver();
}
