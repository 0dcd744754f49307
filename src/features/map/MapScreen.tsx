import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactElement } from 'react';

import { Button, IconButton } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { useLocale } from '@/core/i18n/useLocale';
import { listMapFeatures } from '@/db/mapFeatures';
import { listProjects } from '@/db/projects';
import { choose } from '@/stores/prompts';
import { useStored } from '@/workflows/useDatabase';

import { ProjectMap } from './ProjectMap';

/** The map of the project named, or else of the one last worked on. */
export function MapScreen({ projectId }: { projectId: string | undefined }): ReactElement {
  const { t } = useLocale();
  const query = useStored(['map', projectId], async (sql) => {
    const projects = await listProjects(sql);
    const project = projects.find(({ id }) => id === projectId) ?? projects[0];
    return { projects, project, features: project ? await listMapFeatures(sql, project.id) : [] };
  });
  // Loads beside the data. With `lazy`, React would keep the spinner up for 300 ms at least.
  const drawing = useQuery({
    queryKey: ['mapCanvas'],
    queryFn: () => import('./canvas/MapCanvas'),
    networkMode: 'always',
    staleTime: 'static',
    gcTime: Infinity,
    retry: false,
  });
  const { projects = [], project } = query.data ?? {};

  async function chooseProject(): Promise<void> {
    const chosen = await choose({
      title: t.map.chooseProject,
      options: projects.map(({ id, name }) => ({
        key: id,
        label: name,
        selected: id === project?.id,
      })),
    });
    if (chosen) router.setParams({ project: chosen });
  }

  return (
    <Screen
      title={t.shell.tabs.map}
      subtitle={project?.name}
      actions={
        projects.length > 1 && (
          <IconButton
            icon={FolderOpen}
            label={t.map.chooseProject}
            onPress={() => void chooseProject()}
          />
        )
      }
    >
      <Loaded query={query}>
        {({ features }) =>
          project ? (
            <Loaded key={project.id} query={drawing}>
              {({ MapCanvas }) => (
                <ProjectMap projectId={project.id} features={features} MapCanvas={MapCanvas} />
              )}
            </Loaded>
          ) : (
            <EmptyState drawing="plot" title={t.map.emptyTitle} text={t.map.emptyText}>
              <Button label={t.common.toProjects} onPress={() => router.navigate('/')} />
            </EmptyState>
          )
        }
      </Loaded>
    </Screen>
  );
}
