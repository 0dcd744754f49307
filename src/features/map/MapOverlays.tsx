import Plus from 'lucide-react-native/icons/plus';
import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Inline } from '@/components/Flow';
import { Text } from '@/components/Text';
import type { Viewport } from '@/core/geo/mercator';
import { scaleBar } from '@/core/geo/scale';
import { useLocale } from '@/core/i18n/useLocale';
import { radius, space } from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/usePalette';
import type { FeatureKind, MapFeature } from '@/db/mapFeatures';
import { useMapSource } from '@/stores/map';

import { KindSymbol } from './PinMark';

const SCALE_PX = 120;
const KINDS: FeatureKind[] = ['measuredPlot', 'plannedPlot', 'tree', 'point', 'photo'];

/** The scale, the cross at the centre and, if `credited`, the tiles' attribution. */
export function MapNotes({
  viewport,
  credited,
}: {
  viewport: Viewport;
  credited: boolean;
}): ReactElement {
  const { t, format } = useLocale();
  const { card, text, fieldBorder } = usePalette();
  const attribution = useMapSource((source) => source.attribution);
  const { px, label } = scaleBar(viewport, SCALE_PX, format);
  return (
    <View style={styles.notes}>
      <Plus size={14} color={fieldBorder} />
      <View
        accessible
        role="img"
        aria-label={t.map.scale(label)}
        style={[styles.scale, { backgroundColor: card }]}
      >
        <Text variant="caption" numeric>
          {label}
        </Text>
        <View style={[styles.bar, { width: px, borderColor: text }]} />
      </View>
      {credited && attribution !== '' && (
        <Text variant="caption" style={[styles.credit, { backgroundColor: card }]}>
          {attribution}
        </Text>
      )}
    </View>
  );
}

/** Icon buttons down the map's right edge, in a second column where it is too low for them. */
export function Controls({ children }: { children: ReactNode }): ReactElement {
  const { card, fieldBorder } = usePalette();
  const face = [styles.control, { backgroundColor: card, borderColor: fieldBorder }];
  return (
    <View style={styles.controls}>
      {Children.map(children, (control) => control && <View style={face}>{control}</View>)}
    </View>
  );
}

/** The symbols that this map has, or how to get some. */
export function Legend({ features }: { features: MapFeature[] }): ReactElement {
  const { map } = useLocale().t;
  if (features.length === 0) return <Text variant="secondary">{map.nothingLocated}</Text>;
  const present = new Set(features.map(({ kind }) => kind));
  return (
    <Inline wrap gap="md" style={styles.legend}>
      {KINDS.filter((kind) => present.has(kind)).map((kind) => (
        <Inline key={kind} gap="xs">
          <KindSymbol kind={kind} size={18} />
          <Text variant="caption">{map.legend[kind]}</Text>
        </Inline>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  notes: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  // At the top, since the phone's own map has its maker's name at the bottom.
  scale: {
    position: 'absolute',
    top: space.sm,
    left: space.sm,
    padding: space.xs,
    borderRadius: 4,
  },
  bar: { height: 6, borderWidth: 2, borderTopWidth: 0 },
  credit: {
    position: 'absolute',
    bottom: 0,
    left: 0,
    maxWidth: '100%',
    paddingHorizontal: space.xs,
  },
  controls: {
    position: 'absolute',
    inset: space.sm,
    gap: space.xs,
    flexWrap: 'wrap-reverse',
    alignContent: 'flex-start',
    pointerEvents: 'box-none',
  },
  control: { borderWidth: 1, borderRadius: radius.field },
  legend: { rowGap: space.xs, justifyContent: 'center' },
});
