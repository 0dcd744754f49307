import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useStore } from 'zustand';

import { Chip } from '@/components/Chip';
import { keepsFocus } from '@/components/fields/focus';
import { Inline } from '@/components/Flow';
import { useLocale } from '@/core/i18n/useLocale';
import { QUALITY_CLASSES } from '@/model/tree';

import type { EntryCursor } from './EntryCursor';
import type { TreeEditor } from './TreeEditor';

/** Quality, dead and "Add stem", each one tap away. */
export function MarkStrip({
  editor,
  cursor,
}: {
  editor: TreeEditor;
  cursor: EntryCursor;
}): ReactElement {
  const { t } = useLocale();
  const quality = useStore(editor.store, ({ tree }) => tree.quality);
  const dead = useStore(editor.store, ({ tree }) => tree.dead);
  return (
    <Inline {...keepsFocus}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
      >
        <Inline gap="xs">
          {QUALITY_CLASSES.map((grade) => (
            <Chip
              key={grade}
              label={t.trees.qualityShort(grade)}
              spoken={`${t.terms.quality} ${t.terms.qualities[grade]}`}
              selected={quality === grade}
              onPress={() => editor.change({ quality: quality === grade ? null : grade })}
            />
          ))}
          <Chip
            label={t.terms.dead}
            selected={dead}
            onPress={() => editor.change({ dead: !dead })}
          />
          <Chip
            icon={Plus}
            label={t.terms.stem}
            spoken={t.trees.addStem}
            onPress={() => void cursor.advance('stem')}
          />
        </Inline>
      </ScrollView>
    </Inline>
  );
}
