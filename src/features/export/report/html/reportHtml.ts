import { range } from 'd3-array';
import { curveBasisClosed, lineRadial } from 'd3-shape';

import type { Locale } from '@/core/i18n/locale';
import type { Paper } from '@/services/documents/paper';

import type { Report } from '../report';
import { blockSetter, factsHtml } from './blockHtml';
import { element, type Markup } from './markup';
import { reportStyles } from './styles';

const RINGS = 15;

/** One year of a stem in cross-section: rings narrow with age, and none is quite round. */
function growthRing(year: number): Markup {
  const size = 94 * (year / RINGS) ** 0.8 - Math.sin(2 * year);
  const outline = range(0, 2 * Math.PI - 0.1, Math.PI / 12).map((angle): [number, number] => [
    angle,
    size * (1 + 0.03 * Math.sin(3 * angle + year / 8) + 0.018 * Math.sin(5 * angle)),
  ]);
  const d = lineRadial().curve(curveBasisClosed)(outline)!;
  return element('path', { d, 'stroke-width': year < RINGS ? 0.5 : 1.8 });
}

function cover(report: Report, { t, format }: Locale): Markup {
  const { title, projectName, selection, logo, facts, sections } = report;
  return element('header', { class: 'cover' }, [
    element('div', { class: 'top' }, [
      logo && element('img', { src: logo, alt: t.exporting.logo }),
      element(
        'svg',
        { class: 'rings', viewBox: '-100 -100 200 200', 'aria-hidden': 'true' },
        range(1, RINGS + 1).map(growthRing),
      ),
    ]),
    element('p', { class: 'kind' }, title),
    element('h1', projectName.length > 60 ? { class: 'lengthy' } : null, projectName),
    selection && element('p', null, selection),
    factsHtml(facts, format),
    element('h2', null, t.report.contents),
    element(
      'ol',
      null,
      sections.map((section) => element('li', null, section.title)),
    ),
    element('p', { class: 'note' }, t.report.madeWith),
  ]);
}

/** The report as one page of HTML that needs no script, font or file beside it. */
export function reportHtml(report: Report, paper: Paper, locale: Locale): string {
  const setBlock = blockSetter(locale);
  const sections = report.sections.map(({ title, blocks, endsPage }, index) =>
    element('section', { class: endsPage && 'closing' }, [
      element('h2', null, [element('span', null, String(index + 1)), ` ${title}`]),
      ...blocks.map(setBlock),
    ]),
  );
  const page = element('html', { lang: locale.format.locale }, [
    element('head', null, [
      element('meta', { charset: 'utf-8' }),
      element('title', null, `${report.projectName} – ${report.title}`),
      element('style', null, { html: reportStyles(paper, report.projectName) }),
    ]),
    element('body', null, [cover(report, locale), element('main', null, sections)]),
  ]);
  return `<!doctype html>${page.html}`;
}
