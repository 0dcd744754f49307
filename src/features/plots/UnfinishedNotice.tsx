import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/Notice';
import { useLocale } from '@/core/i18n/useLocale';
import { space } from '@/core/theme/tokens';
import { useWide } from '@/core/theme/useWide';
import { countUnfinished } from '@/db/treeQueries';
import type { TreePlace } from '@/model/tree';
import { useStored } from '@/workflows/useDatabase';

/** Points out a place's drafts and half-typed text, however far down its list they are. */
export function UnfinishedNotice({ place }: { place: TreePlace }): ReactNode {
  const { t } = useLocale();
  const { data } = useStored(['unfinished', place.unitId, place.plotId], (sql) =>
    countUnfinished(sql, place),
  );
  // On a desk, trees are typed on this very screen, and their table marks half-typed text itself.
  const kinds = useWide() ? (['draft'] as const) : (['draft', 'halfTyped'] as const);
  const sentences = kinds.flatMap((kind) =>
    data?.[kind] ? [t.results.attention[kind](data[kind])] : [],
  );
  if (sentences.length === 0) return null;
  return (
    <View style={styles.margin}>
      <Notice
        kind="warning"
        text={sentences.join(' ')}
        action={{
          label: t.common.show,
          onPress: () => router.push(`/project/${place.projectId}/attention`),
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ margin: { paddingHorizontal: space.lg, paddingTop: space.sm } });
