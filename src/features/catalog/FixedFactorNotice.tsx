import type { ReactNode } from 'react';

import { Notice } from '@/components/Notice';
import { useLocale } from '@/core/i18n/useLocale';
import { formFactorFor } from '@/forestry/tree';
import type { Project } from '@/model/project';

/** Says so when no species' form factor counts in a project. */
export function FixedFactorNotice({ project }: { project: Project }): ReactNode {
  const { t, format } = useLocale();
  const { value, from } = formFactorFor(project, { formFactor: project.formFactor });
  return (
    from === 'project' && <Notice text={t.catalog.fixedFactor(format.brief('ratio', value, 3))} />
  );
}
