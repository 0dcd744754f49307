import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Badge } from '@/components/Chip';
import { Column } from '@/components/Flow';
import { ListRow, RowGroup } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { dotted } from '@/core/i18n/names';
import { useLocale } from '@/core/i18n/useLocale';
import type { BackupVersion, ProjectBackup } from '@/model/api';

interface VersionListProps extends Pick<ProjectBackup, 'versions'> {
  disabled: boolean;
  onChoose: (version: BackupVersion) => void;
}

/** One project's backups. Those whose work the latest includes show on request. */
export function VersionList({ versions, disabled, onChoose }: VersionListProps): ReactElement {
  const { t, format } = useLocale();
  const words = t.backup.restoring;
  const [showAll, setShowAll] = useState(false);
  const [latest] = versions;
  const shown = versions.filter((one) => showAll || one === latest || one.passedOver);
  return (
    <Column gap="sm" role="group" aria-label={latest.name}>
      <Text role="heading" aria-level={2} strong>
        {latest.name}
      </Text>
      <RowGroup>
        {shown.map((version) => (
          <ListRow
            key={version.id}
            title={format.dateTime(version.uploadedAt)}
            detail={dotted(t.terms.treeCount(version.treeCount), words.photos(version.photoCount))}
            marks={
              version === latest ? (
                <Badge label={words.latest} />
              ) : (
                version.passedOver && <Badge label={words.passedOver} tone="warning" />
              )
            }
            disabled={disabled}
            onPress={() => onChoose(version)}
          />
        ))}
      </RowGroup>
      {shown.length < versions.length && (
        <Button
          kind="quiet"
          label={words.earlier(versions.length - shown.length)}
          onPress={() => setShowAll(true)}
        />
      )}
    </Column>
  );
}
