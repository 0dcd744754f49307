import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { SpeciesChooser } from '@/components/species/SpeciesChooser';
import { dotted, speciesName } from '@/core/i18n/names';
import { useLocale } from '@/core/i18n/useLocale';
import { replaceSpecies } from '@/db/projectSpecies';
import type { Species } from '@/model/species';
import { confirm, inform, toast } from '@/stores/prompts';
import { goBack } from '@/workflows/navigation';
import { useAttempt } from '@/workflows/useAttempt';
import { useDatabase } from '@/workflows/useDatabase';

import { copyHref } from './links';
import type { OpenCopy } from './useProjectSpecies';

/** Moves all of a project's trees from one species to another. */
export function ReplaceScreen({ project, species, trees }: OpenCopy): ReactElement {
  const { t } = useLocale();
  const words = t.catalog;
  const db = useDatabase();
  const attempt = useAttempt();
  const from = speciesName(species, t);
  const count = t.terms.treeCount(trees);
  const replaceWith = async (next: Species): Promise<void> => {
    if (next.id === species.id) return inform(words.replace, words.sameSpecies);
    const message = words.replaceMessage(count, from, speciesName(next, t));
    if (
      !(await confirm({
        title: words.replaceTitle,
        message,
        label: words.replace,
        kind: 'primary',
      }))
    )
      return;
    await replaceSpecies(db, project.id, species.id, next);
    toast(words.replaced);
    router.dismissTo(`/project/${project.id}/species`);
  };
  return (
    <Screen
      title={words.replaceWith}
      subtitle={dotted(from, count)}
      onClose={() => goBack(copyHref('/project-species', project.id, species.id))}
    >
      <SpeciesChooser projectId={project.id} onPick={(next) => attempt(() => replaceWith(next))} />
    </Screen>
  );
}
