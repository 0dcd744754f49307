import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Delete from 'lucide-react-native/icons/delete';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import { Column, Inline } from '@/components/Flow';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useLocale } from '@/core/i18n/useLocale';
import { radius, space, TOUCH_TARGET } from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/usePalette';
import type { TreeFields } from '@/workflows/trees/treeFields';

import type { EntryCursor } from './EntryCursor';

const DIGIT_ROWS = ['123', '456', '789'];
const TALLEST_KEY = 62;

export function NumberPad({
  cursor,
  fields,
}: {
  cursor: EntryCursor;
  fields: TreeFields;
}): ReactElement {
  const { t, format } = useLocale();
  const palette = usePalette();
  const { height } = useWindowDimensions();
  const onDiameter = useStore(cursor.store, ({ field }) => field === 'dbhCm');
  const minHeight = Math.min(TALLEST_KEY, Math.max(TOUCH_TARGET, Math.round(height / 14)));
  const plain = [
    styles.key,
    { minHeight, backgroundColor: palette.card, borderColor: palette.fieldBorder },
  ];
  const tinted = [styles.key, { backgroundColor: palette.soft, borderColor: palette.fieldBorder }];
  const Arrow = onDiameter ? ArrowRight : ArrowLeft;
  const target = fields.label(onDiameter ? 'heightM' : 'dbhCm');

  return (
    <Inline gap="xs" role="group" aria-label={t.trees.numberPad} style={styles.pad}>
      <Column gap="xs" style={styles.digits}>
        {[...DIGIT_ROWS, `0${format.decimalMark}`].map((row) => (
          <Inline key={row} gap="xs">
            {[...row].map((character) => (
              <Touchable
                key={character}

                aria-label={character === format.decimalMark ? t.trees.decimalKey : undefined}
                onPress={() => cursor.press(character)}
                style={[plain, character === '0' && styles.zero]}
              >
                <Text variant="figure" maxFontSizeMultiplier={1.2}>
                  {character}
                </Text>
              </Touchable>
            ))}
          </Inline>
        ))}
      </Column>
      <Column gap="xs" grow>
        <Touchable aria-label={t.trees.eraseKey} onPress={() => cursor.press(null)} style={tinted}>
          <Delete size={26} color={palette.primary} />
        </Touchable>
        <Touchable
          aria-label={t.trees.goTo(target)}
          onPress={() => cursor.switchField()}
          style={tinted}
        >
          <Arrow size={26} color={palette.primary} />
          <Text
            variant="secondary"
            strong
            tone="primary"
            align="center"
            maxFontSizeMultiplier={1.2}
          >
            {target}
          </Text>
        </Touchable>
      </Column>
    </Inline>
  );
}

const styles = StyleSheet.create({
  pad: { alignItems: 'stretch' },
  digits: { flex: 3 },
  key: { flex: 1, alignItems: 'center', borderWidth: 1, borderRadius: radius.field },
  zero: { flexGrow: 2, flexBasis: space.sm },
});
