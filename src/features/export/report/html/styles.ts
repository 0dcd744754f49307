import { LIGHT } from '@/core/theme/tokens';
import { PAGE_MARGINS, PAPERS, type Paper } from '@/services/documents/paper';

const LONGEST_FOOTER = 80;
/** These have digits of one width. Inter's tabular digits cannot be searched or copied in a PDF. */
const FONTS = '"Helvetica Neue", Arial, Roboto, sans-serif';
const { text, muted, primary, soft, warning, border, fieldBorder, card } = LIGHT;

/** With every character escaped, no name can end the string or the style sheet. */
function footerString(name: string): string {
  const letters = [...name];
  const shown =
    letters.length > LONGEST_FOOTER ? [...letters.slice(0, LONGEST_FOOTER), '…'] : letters;
  return `"${shown.map((letter) => `\\${letter.codePointAt(0)!.toString(16)} `).join('')}"`;
}

/** The empty box at the top keeps a browser from printing its own date and address. */
function pageRules(paper: Paper, footer: string): string {
  const { top, right, bottom, left } = PAGE_MARGINS;
  const margins = `${top}pt ${right}pt ${bottom}pt ${left}pt`;
  const small = `font: 7.5pt ${FONTS}; color: ${muted};`;
  return `
@page {
  size: ${paper};
  margin: ${margins};
  @top-left { content: ""; }
  @bottom-left { content: ${footerString(footer)}; ${small} }
  @bottom-right { content: counter(page) " / " counter(pages); white-space: nowrap; ${small} }
}
@page :first { @bottom-left { content: ""; } @bottom-right { content: ""; } }
@media screen {
  html { background: ${border}; }
  body { width: ${PAPERS[paper].width}pt; margin: 12pt auto; padding: ${margins}; background: ${card}; }
  main, .closing + section { margin-top: 48pt; }
}`;
}

const TEXT = `
* { box-sizing: border-box; margin: 0; }
body {
  font: 10pt/1.4 ${FONTS}; color: ${text}; overflow-wrap: break-word; text-rendering: geometricPrecision;
  -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none;
}
b, h1, h2, h3, th { font-weight: 600; }
section + section { margin-top: 26pt; }
main, .closing + section { margin-top: 0; break-before: page; }
section:not(.closing) + .closing { break-before: avoid; break-inside: avoid; }
h2 { margin-bottom: 10pt; padding-bottom: 4pt; border-bottom: 1.2pt solid; font-size: 15pt; color: ${primary}; }
h2 span { margin-right: 5pt; font-weight: 400; }
h3 { margin: 14pt 0 4pt; font-size: 10.5pt; color: ${primary}; }
h2, h3, caption { break-after: avoid; break-inside: avoid; }
.prose { margin: 4pt 0; white-space: pre-line; }
.note { margin: 4pt 0; font-size: 8pt; color: ${muted}; }
.note + .note { margin-top: -3pt; }
table + .note, figure + .note, .formula { break-before: avoid; }
.formula { padding: 1.5pt 10pt; border-left: 2pt solid ${border}; white-space: pre-wrap; }
ul { padding-left: 13pt; }
li { margin-bottom: 2pt; }
dl { columns: 2; column-gap: 24pt; break-inside: avoid; }
dl div { display: flex; justify-content: space-between; gap: 12pt; padding: 2.5pt 0; border-bottom: 0.5pt solid ${border}; break-inside: avoid; }
dt { color: ${muted}; }
dd { min-width: 0; text-align: right; }
figure { margin: 14pt 0 6pt; break-inside: avoid; }
figure svg { display: block; width: 100%; overflow: visible; }
caption, figcaption { padding-bottom: 5pt; font-size: 9.5pt; text-align: left; }`;

/** Only iOS knows the callout property, and its WebKit prints a table's header just once. */
const TABLES = `
table { width: 100%; margin: 12pt 0 4pt; border-spacing: 0; font-size: 9pt; line-height: 1.25; }
th, td { padding: 2.3pt 4pt; text-align: right; }
th { border-top: 1pt solid ${primary}; border-bottom: 0.5pt solid ${primary}; background: ${soft}; font-size: 0.92em; vertical-align: bottom; }
th small { display: block; font-size: 1em; font-weight: 400; color: ${muted}; }
td { border-bottom: 0.5pt solid ${border}; vertical-align: top; white-space: nowrap; }
.text { text-align: left; white-space: normal; }
:not(.text) + .text { padding-left: 10pt; }
.long { min-width: 6em; overflow-wrap: anywhere; }
.dense { font-size: 8.2pt; }
.dense th, .dense td { padding-right: 2pt; }
.total td { border-top: 0.5pt solid ${primary}; border-bottom: 1pt solid ${primary}; font-weight: 600; }
.total { break-before: avoid; }
tr, .whole { break-inside: avoid; }
.again { display: none; }
@supports (-webkit-touch-callout: none) { .again { display: table-row; } }`;

const PANELS = `
.pair { display: flex; justify-content: space-between; break-inside: avoid; }
.pair > * { width: 48.5%; }
.headlines > div { padding: 10pt 12pt; border: 0.75pt solid ${fieldBorder}; border-radius: 4pt; }
.label { color: ${muted}; }
.value { font-size: 21pt; font-weight: 600; line-height: 1.3; color: ${primary}; }
.detail + .detail { color: ${muted}; }
.verdict { margin-top: 10pt; padding: 6pt 10pt; border-left: 3pt solid ${primary}; background: ${soft}; font-weight: 600; }
.missed { border: 0.75pt solid ${warning}; border-left-width: 3pt; background: none; }
.photos figure { margin: 4pt 0; }
.photos img { display: block; width: 100%; height: 165pt; margin-bottom: 3pt; object-fit: contain; object-position: left; }
.photos .note { margin: 0; }
.rule { margin-top: 40pt; padding-top: 2pt; border-top: 0.75pt solid ${text}; font-size: 8pt; color: ${muted}; }`;

const COVER = `
.cover { display: flex; flex-direction: column; min-height: 640pt; }
.top { display: flex; flex: 1 0 200pt; align-items: flex-start; }
.top img { max-width: 150pt; max-height: 70pt; }
.rings { width: 190pt; height: 190pt; margin-left: auto; fill: none; stroke: ${primary}; }
.kind { font-size: 13pt; color: ${muted}; }
h1 { margin: 2pt 0 12pt; padding-bottom: 14pt; border-bottom: 2pt solid; font-size: 30pt; line-height: 1.15; color: ${primary}; }
.lengthy { font-size: 18pt; }
.cover dl { flex-grow: 1; columns: 1; margin-top: 8pt; font-size: 11pt; }
.cover dl div { justify-content: flex-start; border: 0; }
.cover dt { flex: 0 0 90pt; }
.cover dd { text-align: left; }
.cover h2 { margin-top: 28pt; border-bottom: 0.5pt solid ${border}; font-size: 10.5pt; }
.cover ol { columns: 2; margin-bottom: 24pt; padding-left: 20pt; }`;

export const reportStyles = (paper: Paper, footer: string): string =>
  TEXT + TABLES + PANELS + COVER + pageRules(paper, footer);
