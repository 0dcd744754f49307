import { router, type Href } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { TaskControls } from '@/components/Progress';
import { Footer, Screen } from '@/components/Screen';
import { useLocale } from '@/core/i18n/useLocale';
import { goBack } from '@/workflows/navigation';
import { useDatabase } from '@/workflows/useDatabase';
import { useLeaveGuard } from '@/workflows/useLeaveGuard';

import { planImport, type ImportPlan } from './plan/planImport';
import { ColumnsStep } from './steps/ColumnsStep';
import { DetailsStep } from './steps/DetailsStep';
import { TreePreview } from './steps/TreePreview';
import { useDetailsForm } from './steps/useDetailsForm';
import { useListFile, type ListFile } from './steps/useListFile';
import { readTreeList } from './trees/readTreeList';
import { interpretTreeList, type TreeLayout } from './trees/treeLayout';
import { TREE_LIST } from './trees/treeWords';

/** Imports a tree list into a new project, or by default into the one given. */
export function ImportTreesScreen({ projectId }: { projectId?: string }): ReactElement {
  const { t } = useLocale();
  const words = t.importing;
  const { file, opening, pick } = useListFile(TREE_LIST, interpretTreeList);
  const origin: Href = projectId ? `/project/${projectId}` : '/';
  const openProject = (id: string): void => {
    if (id === projectId) return goBack(origin);
    router.dismissTo('/');
    router.push(`/project/${id}`);
  };

  if (file) return <Steps file={file} projectId={projectId} onImported={openProject} />;
  return (
    <Screen title={t.projects.importTrees} onClose={() => goBack(origin)}>
      <EmptyState drawing="tape" title={words.treesIntroTitle} text={words.treesIntro} />
      <Footer>
        <TaskControls task={opening}>
          <Button label={words.chooseFile} onPress={pick} />
        </TaskControls>
      </Footer>
    </Screen>
  );
}

interface StepsProps {
  file: ListFile<TreeLayout>;
  projectId: string | undefined;
  onImported: (projectId: string) => void;
}

function Steps({ file, projectId, onImported }: StepsProps): ReactElement {
  const locale = useLocale();
  const db = useDatabase();
  const [plan, setPlan] = useState<ImportPlan | null>(null);
  const [previewed, setPreviewed] = useState(false);
  const form = useDetailsForm(plan);
  const release = useLeaveGuard(file.isAnswered || form.changed);

  const prepare = (layout: TreeLayout): Promise<ImportPlan> => {
    // With a sheet to each plot or unit, the sheet's name is all that tells them apart.
    const title = file.sheets.length > 1 && !layout.plot ? layout.table.sheetName : file.title;
    return planImport(db, { list: readTreeList(layout, locale), title, projectId }, locale);
  };

  if (!plan) return <ColumnsStep file={file} prepare={prepare} onPrepared={setPlan} />;
  return previewed ? (
    <DetailsStep
      fileName={file.name}
      plan={plan}
      form={form}
      onBack={() => setPreviewed(false)}
      onImported={(id) => {
        release();
        onImported(id);
      }}
    />
  ) : (
    <TreePreview
      fileName={file.name}
      plan={plan}
      onPlan={setPlan}
      onBack={() => setPlan(null)}
      onContinue={() => setPreviewed(true)}
    />
  );
}
