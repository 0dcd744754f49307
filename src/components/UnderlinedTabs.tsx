import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { READING_WIDTH, space } from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/usePalette';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface UnderlinedTabsProps<Key> {
  tabs: readonly { key: Key; label: string }[];
  current: Key;
  onSelect: (key: Key) => void;
}

export function UnderlinedTabs<Key extends string>({
  tabs,
  current,
  onSelect,
}: UnderlinedTabsProps<Key>): ReactElement {
  const { border, primary } = usePalette();
  return (
    <View style={[styles.bar, { borderColor: border }]}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.track}
      >
        <View role="tablist" style={styles.list}>
          {tabs.map(({ key, label }) => (
            <Touchable
              key={key}
              role="tab"
              aria-selected={key === current}
              onPress={() => onSelect(key)}
              style={[styles.tab, key === current && { borderColor: primary }]}
            >
              <Text variant="secondary" strong tone={key === current ? 'primary' : 'muted'}>
                {label}
              </Text>
            </Touchable>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: 1 },
  track: { flexGrow: 1 },
  list: { flexGrow: 1, flexDirection: 'row', maxWidth: READING_WIDTH },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
});
