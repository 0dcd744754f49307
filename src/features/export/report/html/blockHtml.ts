import { range } from 'd3-array';

import type { Locale } from '@/core/i18n/locale';
import type { Format } from '@/core/numbers/format';

import type { Fact } from '../../content/blocks';
import type { ReportBlock, ReportPhoto } from '../report';
import { writeFact, writeTable } from '../writeValues';
import { element, type Markup } from './markup';
import { drawingSvg } from './svg';
import { tableHtml, writtenHtml } from './tableHtml';

const line = (look: string, text: string): Markup => element('p', { class: look }, text);

export const factsHtml = (facts: readonly Fact[], format: Format): Markup =>
  element(
    'dl',
    null,
    facts.map(([label, value]) =>
      element('div', null, [
        element('dt', null, label),
        element('dd', null, writtenHtml(writeFact(value, format))),
      ]),
    ),
  );

function formulaHtml(text: string): Markup {
  const [base, exponent] = text.split('^');
  return element('p', { class: 'formula' }, [base, exponent && element('sup', null, exponent)]);
}

/** Two to a row, and a row is never split between pages. */
function photosHtml(photos: readonly ReportPhoto[]): Markup {
  const figures = photos.map(({ image, title, detail }) =>
    element('figure', null, [
      element('img', { src: image, alt: title }),
      element('figcaption', null, [element('b', null, title), line('note', detail)]),
    ]),
  );
  return element(
    'div',
    null,
    range(0, figures.length, 2).map((first) =>
      element('div', { class: 'pair photos' }, figures.slice(first, first + 2)),
    ),
  );
}

/** Returns what sets a report's blocks in HTML, numbering its tables and figures as they come. */
export function blockSetter({ t, format }: Locale): (block: ReportBlock) => Markup {
  let tables = 0;
  let figures = 0;
  const numbered = (name: string, number: string, caption: string): Markup =>
    element(name, null, [element('b', null, `${number}.`), ` ${caption}`]);

  return (block) => {
    switch (block.kind) {
      case 'heading':
        return element('h3', null, block.text);
      case 'text':
      case 'note':
        return line(block.kind === 'note' ? 'note' : 'prose', block.text);
      case 'formula':
        return formulaHtml(block.text);
      case 'verdict':
        return line(block.met ? 'verdict' : 'verdict missed', block.text);
      case 'list':
        return element(
          'ul',
          null,
          block.items.map((item) => element('li', null, item)),
        );
      case 'facts':
        return factsHtml(block.facts, format);
      case 'table': {
        const caption = block.caption
          ? numbered('caption', t.report.tableNumber(++tables), block.caption)
          : null;
        return tableHtml(writeTable(block.table, format), caption, block.endsInTotal);
      }
      case 'chart':
        return element('figure', null, [
          numbered('figcaption', t.report.figureNumber(++figures), block.caption),
          drawingSvg(block.drawing, block.caption),
        ]);
      case 'headlines':
        return element(
          'div',
          { class: 'pair headlines' },
          block.figures.map(({ label, value, notes }) =>
            element('div', null, [
              line('label', label),
              line('value', value),
              ...notes.map((text) => line('detail', text)),
            ]),
          ),
        );
      case 'photos':
        return photosHtml(block.photos);
      case 'signatures':
        return element(
          'div',
          { class: 'pair signatures' },
          block.signers.map(({ role, names }) =>
            element('div', null, [
              line('rule', block.dateLabel),
              line('rule', role),
              ...names.map((name) => line('name', name)),
            ]),
          ),
        );
    }
  };
}
