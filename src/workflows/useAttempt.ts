import { useLocale } from '@/core/i18n/useLocale';
import { explainFailure } from '@/core/Refusal';
import { inform } from '@/stores/prompts';

/** Runs what a tap asked for, and explains in a dialog if it is refused or fails. */
export function useAttempt(): (work: () => Promise<unknown>) => void {
  const locale = useLocale();
  return (work) => {
    work().catch((error: unknown) =>
      inform(locale.t.common.notDone, explainFailure(error, locale)),
    );
  };
}
