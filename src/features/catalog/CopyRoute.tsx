import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';

import { LoadedScreen } from '@/components/Loaded';

import { useCopy, type OpenCopy } from './useProjectSpecies';

/** Shows a screen about the project's copy of a species that the address names. */
export function CopyRoute({ screen: Page }: { screen: ComponentType<OpenCopy> }): ReactElement {
  const { project = '', species = '' } = useLocalSearchParams<{
    project?: string;
    species?: string;
  }>();
  return (
    <LoadedScreen query={useCopy(project, species)}>{(copy) => <Page {...copy} />}</LoadedScreen>
  );
}
