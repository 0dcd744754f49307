import { create } from 'zustand';

interface PromptOption<Key> {
  key: Key;
  label: string;
  /** The current choice in a list of settings. */
  selected?: boolean;
  kind?: 'primary' | 'danger';
}

export interface TickList {
  items: readonly { id: string; label: string; hint: string }[];
  /** At first. */
  ticked: readonly string[];
  onChange: (ids: string[]) => void;
}

interface Question<Key> {
  title: string;
  message?: string;
  options: readonly PromptOption<Key>[];
  /** Checkboxes above the options. */
  ticks?: TickList;
  /** Replaces "Cancel", or "Close" where there are no options. */
  dismissLabel?: string;
}

type OpenQuestion = Question<unknown> & { answer: (key: unknown) => void };

export const usePrompts = create<{ question: OpenQuestion | null; toast: { text: string } | null }>(
  () => ({ question: null, toast: null }),
);

/** Asks in the app's dialog. Null when the user backs out. */
export function choose<const Key>(question: Question<Key>): Promise<Key | null> {
  usePrompts.getState().question?.answer(null);
  return new Promise((resolve) => {
    const open: OpenQuestion = {
      ...question,
      answer(key) {
        resolve(key as Key | null);
        // A follow-up question takes over the open dialog: iOS cannot present one as another closes.
        setTimeout(() => {
          if (usePrompts.getState().question === open) usePrompts.setState({ question: null });
        });
      },
    };
    usePrompts.setState({ question: open });
  });
}

export async function confirm({
  label,
  kind = 'danger',
  ...question
}: Omit<Question<true>, 'options'> & Pick<PromptOption<true>, 'label' | 'kind'>): Promise<boolean> {
  return (await choose({ ...question, options: [{ key: true, label, kind }] })) === true;
}

export async function inform(title: string, message: string): Promise<void> {
  await choose({ title, message, options: [] });
}

export const toast = (text: string): void => usePrompts.setState({ toast: { text } });
