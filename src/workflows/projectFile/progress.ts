import type { Dictionary } from '@/core/i18n/translations/en';

import type { ReportStep, TaskStep } from '../useTask';

type Progress =
  { stage: 'reading' | 'writing' | 'photos'; done: number; total: number } | { stage: 'saving' };

/** Awaited between steps, also inside a transaction. Rejecting stops the work and undoes it. */
export type OnProgress = (progress: Progress) => Promise<void>;

const SAVING_FRACTION = 0.9;

function stepOf(progress: Progress, { projectFile: { steps } }: Dictionary): TaskStep {
  if (progress.stage === 'saving') return { label: steps.saving, fraction: SAVING_FRACTION };
  const { stage, done, total } = progress;
  const label = stage === 'photos' ? steps.photo(done + 1, total) : steps[stage];
  return { label, fraction: (SAVING_FRACTION * done) / total };
}

/** Shows the progress as the steps of a task. */
export const asSteps =
  (report: ReportStep, t: Dictionary): OnProgress =>
  (progress) =>
    report(stepOf(progress, t));
