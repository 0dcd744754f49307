import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import TreePine from 'lucide-react-native/icons/tree-pine';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { useLocale } from '@/core/i18n/useLocale';
import { radius, space } from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/usePalette';
import type { FeatureKind } from '@/db/mapFeatures';

import type { Pin } from './pins';

/** Each kind differs in shape or sign as well as in colour. */
const LOOKS = {
  measuredPlot: { Icon: Check, fill: 'primary', ink: 'onPrimary', round: true },
  plannedPlot: { Icon: null, fill: 'card', ink: 'primary', round: true },
  tree: { Icon: TreePine, fill: 'soft', ink: 'primary', round: true },
  point: { Icon: Flag, fill: 'warning', ink: 'onPrimary', round: false },
  photo: { Icon: Camera, fill: 'card', ink: 'text', round: false },
} as const;

export function KindSymbol({ kind, size }: { kind: FeatureKind; size: number }): ReactElement {
  const palette = usePalette();
  const { Icon, fill, ink, round } = LOOKS[kind];
  const look = {
    width: size,
    height: size,
    borderRadius: size / (round ? 2 : 4),
    borderColor: palette[ink],
    backgroundColor: palette[fill],
  };
  return (
    <View style={[styles.centred, Icon ? styles.outlined : styles.dashed, look]}>
      {Icon && <Icon size={0.6 * size} strokeWidth={2.4} color={palette[ink]} />}
    </View>
  );
}

/** What a pin looks like on any of the maps. The spot that it marks is its middle. */
export function PinMark({
  lead,
  places,
  photos,
}: Pick<Pin, 'lead' | 'places' | 'photos'>): ReactElement {
  const { format } = useLocale();
  const { card, soft, primary } = usePalette();
  const caption = places === 1 ? lead.label : places === 0 && photos > 1 && format.number(photos);
  return (
    <View aria-hidden collapsable={false} style={[styles.centred, styles.frame]}>
      {places > 1 ? (
        <View
          style={[styles.centred, styles.count, { backgroundColor: soft, borderColor: primary }]}
        >
          <Text variant="secondary" strong numeric tone="primary" maxFontSizeMultiplier={1.3}>
            {format.number(places)}
          </Text>
        </View>
      ) : (
        <KindSymbol kind={lead.kind} size={28} />
      )}
      {places > 0 && photos > 0 && (
        <View style={styles.badge}>
          <KindSymbol kind="photo" size={18} />
        </View>
      )}
      {caption !== false && (
        <Text
          variant="caption"
          strong
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={[styles.caption, { backgroundColor: card }]}
        >
          {caption}
        </Text>
      )}
    </View>
  );
}

/** Drawn beneath the pins. Its ring is wider than one, so it still shows on the plot being measured. */
export function HereMark(): ReactElement {
  const { danger, card } = usePalette();
  return (
    <View collapsable={false} style={[styles.centred, styles.here, { borderColor: danger }]}>
      <View style={[styles.dot, { backgroundColor: danger, borderColor: card }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  frame: { width: 96, height: 72, pointerEvents: 'none' },
  outlined: { borderWidth: 1 },
  dashed: { borderWidth: 2, borderStyle: 'dashed' },
  count: {
    minWidth: 34,
    height: 34,
    paddingHorizontal: space.xs,
    borderWidth: 2,
    borderRadius: radius.field,
  },
  badge: { position: 'absolute', top: 10, right: 21 },
  caption: {
    position: 'absolute',
    top: 51,
    maxWidth: 80,
    paddingHorizontal: space.xs,
    borderRadius: 4,
  },
  here: { width: 46, height: 46, borderRadius: 23, borderWidth: 2, pointerEvents: 'none' },
  dot: { width: 16, height: 16, borderRadius: 8, borderWidth: 2 },
});
