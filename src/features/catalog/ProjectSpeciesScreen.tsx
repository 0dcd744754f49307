import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { Loaded } from '@/components/Loaded';
import { Footer, Screen } from '@/components/Screen';
import { FoundSpecies } from '@/components/species/FoundSpecies';
import { SpeciesQuery } from '@/components/species/SpeciesQuery';
import { SpeciesRow } from '@/components/species/SpeciesRow';
import { Text } from '@/components/Text';
import { useLocale } from '@/core/i18n/useLocale';
import { useSpeciesSearch } from '@/workflows/species/useSpeciesSearch';

import { CopyBadges } from './CopyBadges';
import { copyHref } from './links';
import { NewValuesNotice } from './NewValuesNotice';
import { useCurrentSpecies, useProjectSpecies, type ProjectSpecies } from './useProjectSpecies';
import { writeValues } from './writeValues';

/** A shorter list is in view without searching. */
const SEARCH_FROM = 8;
const OF_THE_PROJECT = { only: 'project' } as const;

/** A project's species with their tree counts. */
export function ProjectSpeciesScreen({ projectId }: { projectId: string }): ReactElement {
  const { t } = useLocale();
  const query = useProjectSpecies(projectId);
  return (
    <Screen
      title={t.projects.species}
      subtitle={query.data?.project.name}
      back={`/project/${projectId}`}
    >
      <Loaded query={query}>{(data) => <SpeciesList {...data} />}</Loaded>
    </Screen>
  );
}

function SpeciesList({ project, list }: ProjectSpecies): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const [text, setText] = useState('');
  const searching = useSpeciesSearch(text, { projectId: project.id, filter: OF_THE_PROJECT });
  const copies = list.map(({ species }) => species);
  const counts = new Map(list.map(({ species, trees }) => [species.id, trees]));
  const currentOf = useCurrentSpecies(copies);
  return (
    <>
      {(list.length >= SEARCH_FROM || text !== '') && (
        <SpeciesQuery value={text} onChange={setText} />
      )}
      <FoundSpecies
        searching={searching}
        advice={t.catalog.notInProject}
        above={<NewValuesNotice projectId={project.id} copies={copies} />}
      >
        {({ species, matched }) => (
          <SpeciesRow
            species={species}
            matched={matched}
            note={writeValues(species, locale)}
            marks={<CopyBadges copy={species} current={currentOf(species)} />}
            value={t.terms.treeCount(counts.get(species.id) ?? 0)}
            onPress={() => router.push(copyHref('/project-species', project.id, species.id))}
          />
        )}
      </FoundSpecies>
      <Footer>
        <Text variant="secondary" tone="muted" align="center">
          {t.catalog.projectListHint}
        </Text>
      </Footer>
    </>
  );
}
