import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Replace from 'lucide-react-native/icons/replace';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { ListRow, RowGroup } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { Body, Footer, Screen } from '@/components/Screen';
import { SpeciesName } from '@/components/species/SpeciesName';
import { dotted } from '@/core/i18n/names';
import { useLocale } from '@/core/i18n/useLocale';
import { editProject } from '@/db/editProject';
import { dropUnusedCopy, saveCopy } from '@/db/projectSpecies';
import { hasOverride, withoutOverrides } from '@/model/coefficients';
import { confirm } from '@/stores/prompts';
import { goBack } from '@/workflows/navigation';
import { newFieldName } from '@/workflows/species/newSpecies';
import { useCatalog } from '@/workflows/species/useCatalog';
import { useAttempt } from '@/workflows/useAttempt';
import { useDatabase } from '@/workflows/useDatabase';
import { useDeletion } from '@/workflows/useDeletion';

import { FixedFactorNotice } from './FixedFactorNotice';
import { copyHref } from './links';
import { NewValuesNotice } from './NewValuesNotice';
import { SpeciesFigures } from './SpeciesFigures';
import { useCurrentSpecies, type OpenCopy } from './useProjectSpecies';

/** A species as one project holds it. */
export function CopyScreen({ project, species, trees, inUse }: OpenCopy): ReactElement {
  const { t } = useLocale();
  const words = t.catalog;
  const db = useDatabase();
  const attempt = useAttempt();
  const askToDelete = useDeletion();
  const catalog = useCatalog().data ?? null;
  const current = useCurrentSpecies([species])(species);
  const { id, kind, scientific } = species;
  const original = kind === 'field' ? newFieldName(catalog, id, scientific) : current;
  const back = `/project/${project.id}/species` as const;

  const undoOverrides = async (): Promise<void> => {
    const question = { title: words.undoTitle, message: words.takeNewMessage, label: words.undo };
    if (!original || !(await confirm({ ...question, kind: 'primary' }))) return;
    await saveCopy(db, project.id, withoutOverrides(species, original));
  };
  const remove = (): void =>
    askToDelete({
      title: t.common.deleteNamed(scientific),
      message: words.removeMessage,
      remove: () => editProject(db, project.id, (sql) => dropUnusedCopy(sql, project.id, id)),
      done: words.removed,
      after: () => goBack(back),
    });

  return (
    <Screen
      title={<SpeciesName variant="heading" species={species} />}
      subtitle={dotted(t.terms.treeCount(trees), project.name)}
      back={back}
    >
      <Body wide>
        {kind === 'field' && inUse && <Notice text={words.fieldNameNote} />}
        <NewValuesNotice projectId={project.id} copies={[species]} />
        <FixedFactorNotice project={project} />
        <RowGroup>
          <ListRow
            icon={Pencil}
            title={words.override}
            onPress={() => router.push(copyHref('/species-values', project.id, id))}
          />
          {original && hasOverride(species) && (
            <ListRow icon={Undo2} title={words.undo} onPress={() => attempt(undoOverrides)} />
          )}
        </RowGroup>
        <SpeciesFigures species={species} project={project} />
        {!inUse && kind !== 'unidentified' && (
          <Button kind="quietDanger" label={words.remove} onPress={remove} />
        )}
      </Body>
      {inUse && (
        <Footer>
          <Button
            icon={Replace}
            label={words.replace}
            onPress={() => router.push(copyHref('/replace-species', project.id, id))}
          />
        </Footer>
      )}
    </Screen>
  );
}
