import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Column } from '@/components/Flow';
import { Notice } from '@/components/Notice';
import { coverageCaveats } from '@/core/i18n/caveats';
import { useLocale } from '@/core/i18n/useLocale';
import type { Results } from '@/forestry/results';
import { ATTENTION_KINDS, treesNeedingAttention } from '@/forestry/treeResults';

export function AttentionNotices({ results }: { results: Results }): ReactNode {
  const { t } = useLocale();
  const found = treesNeedingAttention(results);
  const kinds = ATTENTION_KINDS.filter((kind) => found[kind].length > 0);
  if (kinds.length === 0) return null;
  const show = (): void => router.push(`/project/${results.inventory.project.id}/attention`);
  return (
    <Column gap="sm">
      {kinds.map((kind) => (
        <Notice
          key={kind}
          kind="warning"
          text={t.results.attention[kind](found[kind].length)}
          action={{ label: t.common.show, onPress: show }}
        />
      ))}
    </Column>
  );
}

export function CoverageNotices({
  results,
  whole,
}: {
  results: Results;
  whole: boolean;
}): ReactNode {
  const caveats = coverageCaveats(results, useLocale(), { ofWholeProject: whole });
  if (caveats.length === 0) return null;
  return (
    <Column gap="sm">
      {caveats.map((text) => (
        <Notice key={text} text={text} />
      ))}
    </Column>
  );
}
