import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NewValuesNotice } from '@/features/catalog/NewValuesNotice';
import { ExportHub } from '@/features/export/ExportHub';
import { PhotoStrip } from '@/features/photos/PhotoStrip';
import { PreSamplingPage } from '@/features/preSampling/PreSamplingPage';
import { ProjectFileCard } from '@/features/projectFile/ProjectFileCard';
import { ProjectScreen } from '@/features/projects/ProjectScreen';
import { UnitsPage } from '@/features/projects/UnitsPage';
import { ResultsPage } from '@/features/results/ResultsPage';
import { ProductVolumes } from '@/features/taper/ProductVolumes';

export default function ProjectRoute(): ReactElement {
  const { id, tab } = useLocalSearchParams<{ id: string; tab?: string }>();
  return (
    <ProjectScreen
      id={id}
      tab={tab}
      pages={{
        units: (project) => (
          <UnitsPage project={project}>
            <PhotoStrip owner={{ projectId: id, ownerType: 'project', ownerId: id }} />
          </UnitsPage>
        ),
        preSampling: () => <PreSamplingPage projectId={id} />,
        results: () => (
          <ResultsPage
            projectId={id}
            extras={(results) => (
              <>
                <NewValuesNotice
                  projectId={id}
                  copies={results.inventory.species.filter(({ kind }) => kind === 'own')}
                />
                <ProductVolumes results={results} />
              </>
            )}
          />
        ),
        export: (project) => (
          <ExportHub project={project}>
            <ProjectFileCard project={project} />
          </ExportHub>
        ),
      }}
    />
  );
}
