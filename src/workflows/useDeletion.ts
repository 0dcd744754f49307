import { useLocale } from '@/core/i18n/useLocale';
import { confirm, toast } from '@/stores/prompts';

import { useAttempt } from './useAttempt';

interface Deletion {
  title: string;
  /** Names what goes with it. */
  message: string;
  remove: () => Promise<unknown>;
  /** The toast. */
  done: string;
  after?: () => void;
}

/** Asks, deletes, then says so. */
export function useDeletion(): (deletion: Deletion) => void {
  const { t } = useLocale();
  const attempt = useAttempt();
  return ({ title, message, remove, done, after }) =>
    attempt(async () => {
      if (!(await confirm({ title, message, label: t.common.delete }))) return;
      await remove();
      toast(done);
      after?.();
    });
}
