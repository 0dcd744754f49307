import { router } from 'expo-router';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactElement, ReactNode } from 'react';

import { IconButton } from '@/components/Button';
import { LoadedScreen } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { UnderlinedTabs } from '@/components/UnderlinedTabs';
import { dotted } from '@/core/i18n/names';
import { useLocale } from '@/core/i18n/useLocale';
import { readProject, type StoredProject } from '@/db/projects';
import { useStored } from '@/workflows/useDatabase';

import { useProjectMenu } from './useProjectMenu';

const TABS = ['units', 'preSampling', 'results', 'export'] as const;

interface ProjectScreenProps {
  id: string;
  tab: string | undefined;
  pages: Record<(typeof TABS)[number], (project: StoredProject) => ReactNode>;
}

export function ProjectScreen({ id, tab, pages }: ProjectScreenProps): ReactElement {
  const { t, format } = useLocale();
  const query = useStored(['project', id], (sql) => readProject(sql, id));
  return (
    <LoadedScreen query={query}>
      {(project) => {
        // A census counts every tree, so it has no sample to size.
        const tabs = TABS.filter((key) => key !== 'preSampling' || project.method === 'plots');
        const current = tabs.find((key) => key === tab) ?? 'units';
        return (
          <Screen
            title={project.name}
            subtitle={dotted(
              format.brief('area', project.areaHa),
              t.terms.treeCount(project.treeCount),
            )}
            back="/"
            actions={<MenuButton project={project} />}
          >
            <UnderlinedTabs
              tabs={tabs.map((key) => ({ key, label: t.projects.tabs[key] }))}
              current={current}
              onSelect={(key) => router.setParams({ tab: key })}
            />
            {pages[current](project)}
          </Screen>
        );
      }}
    </LoadedScreen>
  );
}

function MenuButton({ project }: { project: StoredProject }): ReactElement {
  const { t } = useLocale();
  const menu = useProjectMenu(project, () => router.dismissTo('/'));
  return (
    <IconButton
      icon={EllipsisVertical}
      label={t.projects.actionsFor(project.name)}
      onPress={menu.open}
    />
  );
}
