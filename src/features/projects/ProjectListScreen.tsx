import { router } from 'expo-router';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Loaded } from '@/components/Loaded';
import { LongList } from '@/components/LongList';
import { Footer, Screen } from '@/components/Screen';
import { useLocale } from '@/core/i18n/useLocale';
import { space } from '@/core/theme/tokens';
import { useWide } from '@/core/theme/useWide';
import { listProjects, type StoredProject } from '@/db/projects';
import { choose } from '@/stores/prompts';
import { useStored } from '@/workflows/useDatabase';

import { ProjectCard } from './ProjectCard';

export function ProjectListScreen({
  badge,
}: {
  badge: (project: StoredProject) => ReactNode;
}): ReactElement {
  const { projects: words } = useLocale().t;
  const columns = useWide() ? 2 : 1;
  const projects = useStored(['projects'], (sql) => listProjects(sql));

  const chooseImport = async (): Promise<void> => {
    const route = await choose({
      title: words.import,
      options: [
        { key: '/import-project', label: words.importProject },
        { key: '/import-trees', label: words.importTrees },
      ],
    });
    if (route) router.push(route);
  };

  return (
    <Screen
      title={words.title}
      actions={
        <Button
          kind="quiet"
          icon={FolderInput}
          label={words.import}
          onPress={() => void chooseImport()}
        />
      }
    >
      <Loaded query={projects}>
        {(list) =>
          list.length === 0 ? (
            <EmptyState drawing="forest" title={words.emptyTitle} text={words.emptyText} />
          ) : (
            <LongList
              key={columns}
              data={list}
              numColumns={columns}
              keyExtractor={({ id }) => id}
              contentContainerStyle={styles.list}
              renderItem={({ item }) => <ProjectCard project={item} badge={badge(item)} />}
            />
          )
        }
      </Loaded>
      <Footer>
        <Button icon={Plus} label={words.create} onPress={() => router.push('/project-form')} />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { padding: space.sm } });
