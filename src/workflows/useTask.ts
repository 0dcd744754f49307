import { useEffect, useRef, useState } from 'react';

import { useLocale } from '@/core/i18n/useLocale';
import { explainFailure } from '@/core/Refusal';

export interface TaskStep {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

/** Long work awaits this between its steps. It lets the screen draw, and throws once cancelled. */
export type ReportStep = (step: TaskStep) => Promise<void>;

export interface Task {
  /** Null while idle. */
  step: TaskStep | null;
  failure: string | null;
  /** Does nothing while earlier work is still running. */
  start: (work: (report: ReportStep, signal: AbortSignal) => Promise<unknown>) => void;
  cancel: () => void;
}

/** Work that shows progress and can be cancelled. Closing the screen cancels it too. */
export function useTask(): Task {
  const locale = useLocale();
  const [step, setStep] = useState<TaskStep | null>(null);
  const [failure, setFailure] = useState<string | null>(null);
  const running = useRef<AbortController | null>(null);
  useEffect(() => () => running.current?.abort(), []);

  return {
    step,
    failure,
    cancel: () => running.current?.abort(),
    start(work) {
      if (running.current) return;
      running.current = new AbortController();
      const { signal } = running.current;
      setFailure(null);
      work(async (next) => {
        setStep(next);
        await new Promise((resolve) => setTimeout(resolve, 1));
        if (signal.aborted) throw new Error('Cancelled');
      }, signal)
        .catch((error: unknown) => {
          if (!signal.aborted) setFailure(explainFailure(error, locale));
        })
        .finally(() => {
          running.current = null;
          setStep(null);
        });
    },
  };
}
