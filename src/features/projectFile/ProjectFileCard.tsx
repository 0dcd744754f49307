import FileArchive from 'lucide-react-native/icons/file-archive';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { ExportCard } from '@/components/ExportCard';
import { CheckField } from '@/components/fields/CheckField';
import { Notice } from '@/components/Notice';
import { TaskControls } from '@/components/Progress';
import { useLocale } from '@/core/i18n/useLocale';
import { Refusal } from '@/core/Refusal';
import { readBundle, readPhotoPaths } from '@/db/bundles';
import type { StoredProject } from '@/db/projects';
import { useServices } from '@/services/useServices';
import { datedFileName, sendFile } from '@/workflows/outgoingFiles';
import { FILE_EXTENSION, FILE_TYPE, type PhotoSource } from '@/workflows/projectFile/layout';
import { asSteps } from '@/workflows/projectFile/progress';
import { writeProjectFile } from '@/workflows/projectFile/writeProjectFile';
import { useDatabase, useStored } from '@/workflows/useDatabase';
import { useTask, type ReportStep } from '@/workflows/useTask';

export function ProjectFileCard({ project: { id } }: { project: StoredProject }): ReactElement {
  const { t } = useLocale();
  const words = t.projectFile;
  const db = useDatabase();
  const { outbox, photoFiles } = useServices();
  const task = useTask();
  const [withPhotos, setWithPhotos] = useState(true);
  const [leftOut, setLeftOut] = useState(0);
  const { data: pictures } = useStored(['photoPaths', id], (sql) => readPhotoPaths(sql, id));

  async function exportFile(report: ReportStep): Promise<void> {
    await report({ label: words.steps.writing, fraction: 0 });
    const { bundle, paths } = await db.read(async (sql) => ({
      bundle: await readBundle(sql, id),
      paths: await readPhotoPaths(sql, id),
    }));
    if (!bundle) throw new Refusal('projectGone', () => t.common.missingText);
    const readPhoto: PhotoSource = async (photoId) =>
      withPhotos && paths.has(photoId) ? photoFiles.read(paths.get(photoId)!) : null;
    const name = datedFileName(bundle.project.name, FILE_EXTENSION, new Date());
    await sendFile(outbox, { name, mimeType: FILE_TYPE }, async (append) => {
      const onProgress = asSteps(report, t);
      const written = await writeProjectFile(bundle, { readPhoto, append, onProgress });
      setLeftOut(withPhotos ? bundle.photos.length - written : 0);
    });
  }

  return (
    <ExportCard
      icon={FileArchive}
      title={words.title}
      badge={FILE_EXTENSION.toUpperCase()}
      text={words.about}
    >
      {Boolean(pictures?.size) && (
        <CheckField
          label={words.includePhotos}
          value={withPhotos}
          onChange={setWithPhotos}
          disabled={task.step !== null}
        />
      )}
      {leftOut > 0 && <Notice kind="warning" text={words.notOnDevice(leftOut)} />}
      <TaskControls task={task}>
        <Button kind="secondary" label={words.export} onPress={() => task.start(exportFile)} />
      </TaskControls>
    </ExportCard>
  );
}
