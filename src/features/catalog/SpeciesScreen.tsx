import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { LoadedScreen } from '@/components/Loaded';
import { Body, Footer, Screen } from '@/components/Screen';
import { SpeciesName } from '@/components/species/SpeciesName';
import { dotted } from '@/core/i18n/names';
import { useLocale } from '@/core/i18n/useLocale';
import { checkUnused, deleteOwnSpecies } from '@/db/ownSpecies';
import type { Species } from '@/model/species';
import { goBack } from '@/workflows/navigation';
import type { SpeciesFacts } from '@/workflows/species/Catalog';
import { useCatalog } from '@/workflows/species/useCatalog';
import { useAttempt } from '@/workflows/useAttempt';
import { useDatabase } from '@/workflows/useDatabase';
import { useDeletion } from '@/workflows/useDeletion';

import { FavouriteButton } from './FavouriteButton';
import { SpeciesFigures } from './SpeciesFigures';
import { SpeciesNames } from './SpeciesNames';
import { useSpecies } from './useSpecies';
import { UsingProjects } from './UsingProjects';

export function SpeciesScreen({ id }: { id: string }): ReactElement {
  const query = useSpecies(id);
  const facts = useCatalog().data?.factsOf(id) ?? null;
  return (
    <LoadedScreen query={query}>
      {(species) => <SpeciesPage species={species} facts={facts} />}
    </LoadedScreen>
  );
}

function SpeciesPage({
  species,
  facts,
}: {
  species: Species;
  facts: SpeciesFacts | null;
}): ReactElement {
  const { t } = useLocale();
  const db = useDatabase();
  const attempt = useAttempt();
  const askToDelete = useDeletion();
  const { id, kind } = species;
  const remove = async (): Promise<void> => {
    await db.read((sql) => checkUnused(sql, id));
    askToDelete({
      title: t.common.deleteNamed(species.scientific),
      message: t.catalog.deleteMessage,
      remove: () => deleteOwnSpecies(db, id),
      done: t.catalog.deleted,
      after: () => goBack('/catalog'),
    });
  };
  const own = kind === 'own';
  return (
    <Screen
      title={<SpeciesName variant="heading" species={species} />}
      subtitle={dotted(species.common, t.catalog.kinds[kind])}
      back="/catalog"
      actions={<FavouriteButton species={species} />}
    >
      <Body wide>
        <SpeciesFigures species={species} />
        <SpeciesNames species={species} facts={facts} />
        <UsingProjects species={species} />
        {own && (
          <Button kind="quietDanger" label={t.catalog.delete} onPress={() => attempt(remove)} />
        )}
      </Body>
      {kind !== 'unidentified' && (
        <Footer>
          <Button
            icon={own ? Pencil : Copy}
            label={own ? t.catalog.edit : t.catalog.copy}
            onPress={() => router.push({ pathname: '/species-form', params: { id } })}
          />
        </Footer>
      )}
    </Screen>
  );
}
