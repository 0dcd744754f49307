import type { ReactNode } from 'react';

import { Notice } from '@/components/Notice';
import { dotted } from '@/core/i18n/names';
import { useLocale } from '@/core/i18n/useLocale';
import { followSpecies } from '@/db/projectSpecies';
import { following, lagsBehind } from '@/model/coefficients';
import type { Species } from '@/model/species';
import { confirm } from '@/stores/prompts';
import { useAttempt } from '@/workflows/useAttempt';
import { useDatabase } from '@/workflows/useDatabase';

import { useCurrentSpecies } from './useProjectSpecies';
import { writeValues } from './writeValues';

/** The question spells out the change for this many species. */
const MOST_LISTED = 10;

interface NewValuesNoticeProps {
  projectId: string;
  copies: readonly Species[];
}

/** Says so when a project's copies are not what the catalog has now, and offers to take that. */
export function NewValuesNotice({ projectId, copies }: NewValuesNoticeProps): ReactNode {
  const locale = useLocale();
  const { catalog } = locale.t;
  const db = useDatabase();
  const attempt = useAttempt();
  const currentOf = useCurrentSpecies(copies);
  const changes = copies.flatMap((copy) => {
    const current = currentOf(copy);
    return current && lagsBehind(copy, current) ? { copy, current } : [];
  });
  if (changes.length === 0) return null;

  const follow = async (): Promise<void> => {
    const written = (species: Species): string =>
      dotted(species.scientific, species.common, writeValues(species, locale));
    const listed = changes
      .slice(0, MOST_LISTED)
      .map(({ copy, current }) => `${written(copy)}\n→ ${written(following(copy, current))}`);
    const message = [
      catalog.takeNewMessage,
      ...listed,
      ...(changes.length > MOST_LISTED ? ['…'] : []),
    ].join('\n\n');
    if (
      !(await confirm({
        title: catalog.takeNewTitle,
        message,
        label: catalog.takeNew,
        kind: 'primary',
      }))
    )
      return;
    await followSpecies(
      db,
      [projectId],
      changes.map(({ current }) => current),
    );
  };
  return (
    <Notice
      text={catalog.keepsValues(changes.length)}
      action={{ label: catalog.takeNew, onPress: () => attempt(follow) }}
    />
  );
}
