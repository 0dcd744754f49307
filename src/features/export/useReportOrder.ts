import { readPhotoPaths } from '@/db/bundles';
import type { Paper } from '@/services/documents/paper';
import type { PrintJob } from '@/services/documents/types';
import { useServices } from '@/services/useServices';
import { useExportOptions } from '@/stores/exportOptions';
import { useDatabase } from '@/workflows/useDatabase';
import type { ReportStep } from '@/workflows/useTask';

import type { Source } from './content/source';
import { sectionsFor, type SectionKey } from './report/buildReport';
import { composeReport } from './report/sendReport';

const LETTER_REGIONS = /-(US|CA|MX|CL|CO|CR|GT|NI|PA|PH|PR|SV|VE|BZ)$/;

interface OrderedReport {
  /** The sections that this project has, and those of them that are ticked. */
  offered: SectionKey[];
  sections: SectionKey[];
  paper: Paper;
  compose: (report: ReportStep) => Promise<PrintJob>;
}

/** The report that the remembered options ask for. */
export function useReportOrder(source: Source): OrderedReport {
  const db = useDatabase();
  const { photoFiles, documentCapacity } = useServices();
  const options = useExportOptions();
  const offered = sectionsFor(source);
  const sections = offered.filter((key) => !options.leftOutSections.includes(key));
  const paper = options.paper ?? (LETTER_REGIONS.test(source.format.locale) ? 'letter' : 'a4');

  async function compose(report: ReportStep): Promise<PrintJob> {
    const paths = await db.read((sql) => readPhotoPaths(sql, source.project.id));
    const photos = { files: photoFiles, paths, limit: documentCapacity.photos };
    return composeReport(
      source,
      { sections, paper, photos, longestList: documentCapacity.listRows },
      report,
    );
  }
  return { offered, sections, paper, compose };
}
