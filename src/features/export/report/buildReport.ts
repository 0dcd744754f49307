import { note, paragraph, present } from '../content/blocks';
import { detailFacts, selectionOf } from '../content/overview';
import { photoRows } from '../content/placeTables';
import { hasProducts } from '../content/products';
import type { Source } from '../content/source';
import { methodSection } from './methodSection';
import {
  checkSection,
  mapMarkers,
  mapSection,
  plotListSection,
  signatureSection,
  treeListSection,
} from './recordSections';
import type { Report, ReportBlock, ReportPhoto } from './report';
import {
  carbonSection,
  productSection,
  samplingSection,
  summarySection,
  unitSection,
} from './resultSections';
import { speciesSection, standSection } from './standSections';

interface Extras {
  photos: ReportPhoto[];
  /** A longer list of plots or trees is replaced by a line that says so. */
  longestList: number;
}

interface Part {
  build: (source: Source, extras: Extras) => ReportBlock[];
  /** Whether it has anything to say. */
  applies: (source: Source) => unknown;
}

const always = (): boolean => true;
const isMeasured = ({ results }: Source): boolean => results.overall !== null;
const hasSample = (source: Source): boolean =>
  source.sampled && (isMeasured(source) || source.results.inventory.pilotValues.length > 0);
const isStocked = ({ species }: Source): boolean => species.length > 0;

const list = (records: 'plots' | 'trees', build: (source: Source) => ReportBlock[]): Part => ({
  applies: (source) => source[records].length,
  build(source, { longestList }) {
    const { length } = source[records];
    return length > longestList ? [paragraph(source.t.report.listTooLong(length))] : build(source);
  },
});

function photoSection(source: Source, { photos }: Extras): ReportBlock[] {
  const all = photoRows(source).length;
  return present<ReportBlock>(
    photos.length < all && note(source.t.report.photosShown(photos.length, all)),
    { kind: 'photos', photos },
  );
}

/** The sections that follow the summary. The long lists come after the signatures, as appendices. */
const PARTS = {
  units: { build: unitSection, applies: isMeasured },
  sampling: { build: samplingSection, applies: hasSample },
  species: { build: speciesSection, applies: isStocked },
  stand: { build: standSection, applies: isStocked },
  products: { build: productSection, applies: hasProducts },
  carbon: { build: carbonSection, applies: isMeasured },
  map: { build: mapSection, applies: (source) => mapMarkers(source).length },
  checks: { build: checkSection, applies: isMeasured },
  methods: { build: methodSection, applies: always },
  signatures: { build: signatureSection, applies: always },
  plots: list('plots', plotListSection),
  photos: { build: photoSection, applies: (source) => photoRows(source).length },
  trees: list('trees', treeListSection),
} satisfies Record<string, Part>;

export type SectionKey = keyof typeof PARTS;

export const sectionsFor = (source: Source): SectionKey[] =>
  (Object.keys(PARTS) as SectionKey[]).filter((key) => PARTS[key].applies(source));

/** The cover, the summary and these of `sectionsFor(source)`. */
export function buildReport(source: Source, keys: readonly SectionKey[], extras: Extras): Report {
  const { t, project, results, date } = source;
  const sections = keys.map((key) => ({
    title: t.report.sections[key],
    blocks: PARTS[key].build(source, extras),
    endsPage: key === 'signatures',
  }));
  return {
    title: t.report.title,
    projectName: project.name,
    selection: selectionOf(source),
    logo: results.inventory.reportDetails?.logo ?? null,
    facts: [...detailFacts(source), [t.workbook.date, date]],
    sections: [
      { title: t.workbook.sheets.summary, blocks: summarySection(source), endsPage: true },
      ...sections,
    ],
  };
}
