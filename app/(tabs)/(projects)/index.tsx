import type { ReactElement } from 'react';

import { BackupBadge } from '@/features/backup/BackupBadge';
import { ProjectListScreen } from '@/features/projects/ProjectListScreen';

export default function ProjectsRoute(): ReactElement {
  return <ProjectListScreen badge={(project) => <BackupBadge project={project} />} />;
}
