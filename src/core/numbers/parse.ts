export type DecimalMark = '.' | ',';

const WRITTEN: Record<DecimalMark, RegExp> = {
  '.': /^[+-]?(?:(?:\d+|[1-9]\d{0,2}([,\s'’])\d{3}(?:\1\d{3})*)(?:\.\d*)?|\.\d+)$/,
  ',': /^[+-]?(?:(?:\d+|[1-9]\d{0,2}([.\s'’])\d{3}(?:\1\d{3})*)(?:,\d*)?|,\d+)$/,
};
const GROUPING: Record<DecimalMark, RegExp> = { '.': /[,\s'’]/g, ',': /[.\s'’]/g };

/** The number that the text spells with this decimal mark, thousands grouped or not; else null. */
export function parseWithMark(text: string, mark: DecimalMark): number | null {
  const written = text.trim().replace('−', '-');
  if (!WRITTEN[mark].test(written)) return null;
  return Number(written.replace(GROUPING[mark], '').replace(',', '.'));
}

/** Every number that the text could mean, lowest first: none, one, or two for text like "1,250". */
export function readingsOf(text: string): number[] {
  const point = parseWithMark(text, '.');
  const comma = parseWithMark(text, ',');
  if (point === null) return comma === null ? [] : [comma];
  if (comma === null || comma === point) return [point];
  return Math.abs(point) < Math.abs(comma) ? [point, comma] : [comma, point];
}
