import type { Locale } from '@/core/i18n/locale';
import { dotted } from '@/core/i18n/names';
import { LIMITS, TEXT_LIMITS, type Range } from '@/model/limits';
import { QUALITY_CLASSES, type Tree } from '@/model/tree';
import { nameKey } from '@/workflows/species/spelling';

import type { Row } from '../files/sheet';
import { textIn, type Column } from '../tables/Column';
import { aboutCell, measureReader, type Measure } from '../tables/measureReader';
import { remembering } from '../tables/remembering';
import { marksEstimate } from './layOutHeights';
import { positionIn } from './positions';
import type { TreeLayout } from './treeLayout';
import type { StemDetails } from './treeList';
import { CELL_WORDS } from './treeWords';

/** Keeps a cell that cannot be stored in the tree's notes, and tells the user why if given a reason. */
type SetAside = (column: Column, reason?: string) => void;

function heightReader(
  measure: Measure | undefined,
  range: Range,
  locale: Locale,
): (row: Row, setAside: SetAside, remark: (text: string) => void) => number | null {
  if (!measure) return () => null;
  const { column } = measure;
  const read = measureReader(measure, { quantity: 'height', range }, locale);
  return (row, setAside, remark) => {
    const { value = null, error, outside } = read(row[column.index]);
    if (outside === 0) remark(aboutCell(column, 0, locale.t.importing.remarks.notMeasured, locale));
    else if (error) setAside(column, error);
    return value;
  };
}

/**
 * Returns what reads all that a tree can do without. A tree is not refused over one of these
 * cells, since leaving it out would lower its plot's basal area.
 */
export function detailReader(
  layout: TreeLayout,
  locale: Locale,
): (row: Row, remark: (text: string) => void) => StemDetails {
  const { t, format } = locale;
  const words = t.importing.remarks;
  const { status, position } = layout;
  const heightIn = heightReader(layout.height, LIMITS.heightM, locale);
  const merchHeightIn = heightReader(layout.merchHeight, LIMITS.merchHeightM, locale);
  const isMarked = remembering(marksEstimate);
  const qualityOf = remembering((text: string): Tree['quality'] => {
    const key = nameKey(text).replace(/ 0+$/, '');
    return QUALITY_CLASSES[CELL_WORDS.qualities.findIndex((pattern) => pattern.test(key))] ?? null;
  });

  return (row, remark) => {
    let notes = textIn(row, layout.notes);
    const setAside: SetAside = (column, reason) => {
      notes = dotted(notes, `${column.name}: ${textIn(row, column)}`);
      if (reason) remark(`${reason} ${words.keptInNotes}`);
    };
    const reject = (column: Column, problem: string): void =>
      setAside(column, aboutCell(column, row[column.index], problem, locale));

    const isEstimate = isMarked(textIn(row, layout.estimated));
    const heightM = isEstimate ? null : heightIn(row, setAside, remark);
    const merchHeightM = merchHeightIn(row, setAside, remark);
    const tooTall = heightM !== null && merchHeightM !== null && merchHeightM > heightM;
    if (tooTall) {
      reject(layout.merchHeight!.column, t.trees.aboveHeight(format.brief('height', heightM)));
    }

    const grade = textIn(row, layout.quality);
    const quality = qualityOf(grade);
    if (grade !== '' && quality === null) reject(layout.quality!, words.notAQuality);

    const located = position ? positionIn(row, position) : null;
    if (position && !located) {
      const [first, second] = [position.north, position.east].filter((one) => textIn(row, one));
      if (first && position.zone === 0) setAside(first);
      else if (first) reject(first, words.notAPosition);
      if (second) setAside(second);
    }

    if (notes.length > TEXT_LIMITS.notes) remark(words.notesCut(TEXT_LIMITS.notes));
    return {
      heightM,
      merchHeightM: tooTall ? null : merchHeightM,
      quality,
      dead: status?.dead.has(textIn(row, status.column)) ?? false,
      notes,
      lat: located?.lat ?? null,
      lon: located?.lon ?? null,
    };
  };
}
