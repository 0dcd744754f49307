import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Section } from '@/components/Card';
import { ListRow, RowGroup } from '@/components/ListRow';
import { useLocale } from '@/core/i18n/useLocale';
import type { Sql } from '@/db/database';
import { countTreesBySpecies, listCopies, type SpeciesCopy } from '@/db/projectSpecies';
import type { Species } from '@/model/species';
import { useStored } from '@/workflows/useDatabase';

import { CopyBadges } from './CopyBadges';
import { copyHref } from './links';

async function readUses(sql: Sql, speciesId: string): Promise<(SpeciesCopy & { trees: number })[]> {
  const uses = [];
  for (const copy of await listCopies(sql, speciesId)) {
    const trees = (await countTreesBySpecies(sql, copy.projectId)).get(speciesId);
    if (trees !== undefined) uses.push({ ...copy, trees });
  }
  return uses;
}

/** The projects that have trees of a species. */
export function UsingProjects({ species }: { species: Species }): ReactNode {
  const { t } = useLocale();
  const { data: uses } = useStored(['speciesUses', species.id], (sql) => readUses(sql, species.id));
  if (!uses) return null;
  return (
    <Section title={t.catalog.usedIn} note={uses.length === 0 ? t.catalog.unused : undefined}>
      {uses.length > 0 && (
        <RowGroup>
          {uses.map(({ projectId, projectName, species: copy, trees }) => (
            <ListRow
              key={projectId}
              title={projectName}
              marks={<CopyBadges copy={copy} current={species} />}
              value={t.terms.treeCount(trees)}
              onPress={() => router.push(copyHref('/project-species', projectId, copy.id))}
            />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
