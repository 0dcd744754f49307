import type { Drawing } from '@/core/charts/drawing';

import type { Block, Fact } from '../content/blocks';

export interface ReportPhoto {
  /** A data URI. */
  image: string;
  title: string;
  detail: string;
}

export type ReportBlock =
  | Block
  | { kind: 'headlines'; figures: { label: string; value: string; notes: string[] }[] }
  | { kind: 'verdict'; text: string; met: boolean }
  | { kind: 'chart'; caption: string; drawing: Drawing }
  | { kind: 'photos'; photos: ReportPhoto[] }
  | { kind: 'signatures'; dateLabel: string; signers: { role: string; names: string[] }[] };

export interface ReportSection {
  title: string;
  blocks: ReportBlock[];
  /** What follows it starts a new page. */
  endsPage: boolean;
}

/** What the report says, apart from how it is set on paper. */
export interface Report {
  title: string;
  projectName: string;
  /** Which units it covers, unless it covers all. */
  selection: string | null;
  logo: string | null;
  facts: Fact[];
  sections: ReportSection[];
}

/** Charts are drawn this wide and scaled to the page, which sets their labels at about 8 points. */
export const CHART_WIDTH = 760;

export const chart = (caption: string, drawing: Drawing): ReportBlock => ({
  kind: 'chart',
  caption,
  drawing,
});
