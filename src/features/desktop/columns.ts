import type { ViewStyle } from 'react-native';

import type { Locale } from '@/core/i18n/locale';
import { TOUCH_TARGET } from '@/core/theme/tokens';
import type { Project } from '@/model/project';
import type { TreeField, TreeFields } from '@/workflows/trees/treeFields';

export type ColumnKey = TreeField | 'species' | 'quality' | 'dead' | 'volume' | 'notes' | 'open';

export interface TreeColumn {
  key: ColumnKey;
  title: string;
  unit: string;
  /** Words stand at the left and take the spare width; figures stand at the right. */
  wordy: boolean;
  size: ViewStyle;
}

export function treeColumns(
  heightKind: Project['heightKind'],
  fields: TreeFields,
  { t, format }: Locale,
  fontScale: number,
): TreeColumn[] {
  const column = (key: ColumnKey, width: number, title: string, unit = ''): TreeColumn => {
    const wordy = key === 'species' || key === 'notes';
    return { key, title, unit, wordy, size: { width: width * fontScale, flexGrow: wordy ? 1 : 0 } };
  };
  const { columns: short } = t.desktop;
  const total = heightKind === 'total';
  return [
    column('number', 72, short.number),
    column('species', 156, t.terms.species),
    column('dbhCm', 64, fields.label('dbhCm'), fields.unit('dbhCm')),
    column('heightM', 64, total ? t.terms.height : short.merchantable, fields.unit('heightM')),
    ...(total ? [column('merchHeightM', 64, short.merchantable, fields.unit('merchHeightM'))] : []),
    column('quality', 48, short.quality, '1–3'),
    column('dead', 56, t.terms.dead),
    column('volume', 76, t.terms.measures.volume, format.unit('volume').symbol),
    column('notes', 76, t.terms.notes),
    column('open', TOUCH_TARGET, short.open),
  ];
}
