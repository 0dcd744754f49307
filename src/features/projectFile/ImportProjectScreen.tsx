import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Badge } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { Column, Inline } from '@/components/Flow';
import { TaskControls } from '@/components/Progress';
import { Body, Footer, Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useLocale } from '@/core/i18n/useLocale';
import { goBack } from '@/workflows/navigation';

import { editedAfter, useProjectImport, type Clash, type Version } from './useProjectImport';

export function ImportProjectScreen(): ReactElement {
  const { t } = useLocale();
  const words = t.projectFile;
  const { task, clash, choose } = useProjectImport();
  const close = (): void => goBack('/');
  return (
    <Screen title={t.projects.importProject} onClose={close}>
      {clash ? (
        <Comparison {...clash} />
      ) : (
        <EmptyState drawing="forest" title={words.chooseTitle} text={words.chooseText} />
      )}
      <Footer>
        <TaskControls task={task}>
          {clash ? (
            <>
              <Inline wrap>
                <Button grow kind="danger" label={words.replace} onPress={clash.replace} />
                <Button grow label={words.keepBoth} onPress={clash.keepBoth} />
              </Inline>
              <Button kind="quiet" label={t.common.cancel} onPress={close} />
            </>
          ) : (
            <Button icon={FolderOpen} label={words.choose} onPress={choose} />
          )}
        </TaskControls>
      </Footer>
    </Screen>
  );
}

function Comparison({ onDevice, inFile }: Clash): ReactElement {
  const words = useLocale().t.projectFile;
  return (
    <Body>
      <Column>
        <Text role="heading" aria-level={2} variant="heading">
          {words.existsTitle}
        </Text>
        <VersionCard where={words.onDevice} version={onDevice} other={inFile} />
        <VersionCard where={words.inFile} version={inFile} other={onDevice} />
        <Text variant="secondary" tone="muted">
          {words.existsText}
        </Text>
      </Column>
    </Body>
  );
}

interface VersionCardProps {
  where: string;
  version: Version;
  other: Version;
}

function VersionCard({ where, version, other }: VersionCardProps): ReactElement {
  const { t, format } = useLocale();
  return (
    <Card role="group" aria-label={where}>
      <Column gap="none">
        <Inline wrap>
          <Text strong>{where}</Text>
          {editedAfter(version, other) && <Badge label={t.projectFile.editedLater} />}
        </Inline>
        <Text variant="secondary" tone="muted" numberOfLines={2}>
          {version.name}
        </Text>
        <Text numeric>{t.terms.treeCount(version.treeCount)}</Text>
        <Text variant="secondary">{t.projects.edited(format.dateTime(version.updatedAt))}</Text>
      </Column>
    </Card>
  );
}
