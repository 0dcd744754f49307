import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { Column } from '@/components/Flow';
import { Loaded } from '@/components/Loaded';
import { LongList } from '@/components/LongList';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { TreeRow } from '@/components/TreeRow';
import { useLocale } from '@/core/i18n/useLocale';
import { space } from '@/core/theme/tokens';
import type { Results } from '@/forestry/results';
import {
  ATTENTION_KINDS,
  treeResultAt,
  treesNeedingAttention,
  type Attention,
} from '@/forestry/treeResults';
import { useResults } from '@/workflows/results';

/** The project's drafts, half-typed trees and trees that need a height. */
export function AttentionScreen({ projectId }: { projectId: string }): ReactElement {
  const { t } = useLocale();
  const query = useResults(projectId);
  return (
    <Screen title={t.results.attentionTitle} back={`/project/${projectId}`}>
      <Loaded query={query}>{(results) => <AttentionList results={results} />}</Loaded>
    </Screen>
  );
}

function AttentionList({ results }: { results: Results }): ReactElement {
  const { t } = useLocale();
  const found = treesNeedingAttention(results);
  const lines = ATTENTION_KINDS.flatMap((kind): (Attention | number)[] =>
    found[kind].length > 0 ? [kind, ...found[kind]] : [],
  );
  if (lines.length === 0)
    return (
      <EmptyState
        drawing="tape"
        title={t.results.allFinishedTitle}
        text={t.results.allFinishedText}
      />
    );
  return (
    <LongList
      data={lines}
      extraData={results}
      getItemType={(line) => typeof line}
      renderItem={({ item }) => {
        if (typeof item === 'string') {
          return (
            <Column gap="xs" style={styles.heading}>
              <Text role="heading" aria-level={2} strong>
                {t.results.attention[item](found[item].length)}
              </Text>
              <Text variant="secondary" tone="muted">
                {t.results.remedy[item]}
              </Text>
            </Column>
          );
        }
        const { tree, species, plot, unit } = treeResultAt(results, item);
        return (
          <TreeRow
            tree={tree}
            species={species}
            project={results.inventory.project}
            prefix={plot ? t.terms.plotNamed(plot.code) : unit.name}
            onPress={() => router.push(`/tree/${tree.id}`)}
          />
        );
      }}
    />
  );
}

const styles = StyleSheet.create({ heading: { padding: space.lg } });
