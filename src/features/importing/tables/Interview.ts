import type { Locale } from '@/core/i18n/locale';

export type Answer = string | number | boolean;
/** What the user has chosen, by the id of each choice. */
export type Answers = Readonly<Record<string, Answer>>;

export interface Choice<Value extends Answer = Answer> {
  id: string;
  label: string;
  options: readonly { value: Value; label: string }[];
  guess: Value;
  /** Given where the file could be read another way, so that the user has to answer. */
  question?: string | false;
  /** Describes what the file holds under the value in force. */
  hint?: (value: Value) => string | undefined;
}

export interface Decision extends Omit<Choice, 'hint'> {
  value: Answer;
  answered: boolean;
  hint: string | undefined;
}

/**
 * Settles how a file is read, one choice after another: by the user's answer, or else by a guess.
 * Later guesses build on earlier choices, so changing a column brings new guesses for its unit.
 */
export class Interview {
  readonly decisions: Decision[] = [];
  readonly locale: Locale;
  private readonly answers: Answers;

  constructor(answers: Answers, locale: Locale) {
    this.answers = answers;
    this.locale = locale;
  }

  decide<Value extends Answer>(choice: Choice<Value>): Value {
    const answer = choice.options.find(({ value }) => value === this.answers[choice.id]);
    const value = answer?.value ?? choice.guess;
    this.decisions.push({
      ...choice,
      value,
      answered: Boolean(answer),
      hint: choice.hint?.(value),
    });
    return value;
  }
}

/** How a file is to be read. There is either a `layout`, or a `problem` that prevents one. */
export type Interpretation<Layout> = {
  decisions: Decision[];
  /** The names of the columns that nothing is taken from. */
  unread: string[];
} & ({ layout: Layout; problem?: never } | { layout?: never; problem: string });
