import type { Locale } from '@/core/i18n/locale';

import { pastLimit } from '../files/refusals';
import { FILE_LIMITS, type Sheet } from '../files/sheet';
import { chooseTable, type Table } from './chooseTable';
import type { Column } from './Column';
import type { Conversions, FileUnit } from './fileUnits';
import type { ListKind } from './findHeader';
import {
  Interview,
  type Answer,
  type Answers,
  type Choice,
  type Interpretation,
} from './Interview';
import type { Measure } from './measureReader';

const NO_COLUMN = -1;

/** Settles which column of one table holds what, and in which unit. */
export class ColumnChooser {
  readonly table: Table;
  readonly locale: Locale;
  /** Those that something is taken from. */
  readonly used = new Set<Column>();
  /** The year on the chosen DBH column, as in DBH_2019. Other columns of that year come first. */
  visit = '';
  private readonly interview: Interview;

  constructor(table: Table, interview: Interview) {
    this.table = table;
    this.locale = interview.locale;
    this.interview = interview;
  }

  /** The free columns that have values and one of these names, the surest name first. */
  named(patterns: readonly RegExp[]): Column[] {
    const free = this.table.columns.filter((column) => !this.used.has(column));
    const matches = patterns.flatMap((one) => free.filter((column) => column.isNamed([one])));
    const filled = [...new Set(matches)].filter(({ cells }) => cells.length > 0);
    const ofVisit = filled.filter(({ header }) => header.phrase.endsWith(this.visit));
    return ofVisit.length > 0 ? ofVisit : filled;
  }

  /** `named`, for columns that hold numbers. */
  numeric(patterns: readonly RegExp[]): Column[] {
    return this.named(patterns).filter(({ isNumeric }) => isNumeric);
  }

  /** A choice about one column. Its answer is forgotten when another column takes that place. */
  about<Value extends Answer>(column: Column, choice: Omit<Choice<Value>, 'id'>): Value {
    return this.interview.decide({
      ...choice,
      id: `${this.table.id}:${column.index}:${choice.label}`,
    });
  }

  column(label: string, guess: Column | undefined, question?: string | false): Column | undefined {
    const { columns, id } = this.table;
    const index = this.interview.decide({
      id: `${id}:${label}`,
      label,
      question,
      options: [
        { value: NO_COLUMN, label: this.locale.t.importing.none },
        ...columns.map(({ index: value, letter, header }) => ({
          value,
          label: header.title ? `${letter}: ${header.title}` : letter,
        })),
      ],
      guess: guess?.index ?? NO_COLUMN,
      hint: (value) => columns[value]?.examples,
    });
    const column = columns[index];
    if (column) this.used.add(column);
    return column;
  }

  /** The unit that the file states for a column, or else the guess. */
  measure(
    column: Column,
    conversions: Conversions,
    { guess, doubtful }: { guess: FileUnit; doubtful: boolean },
  ): Measure {
    const words = this.locale.t.importing;
    const { statedUnit } = column;
    const unit = this.about(column, {
      label: words.unitOf(column.name),
      options: (Object.keys(conversions) as FileUnit[]).map((value) => ({ value, label: value })),
      guess: statedUnit && statedUnit in conversions ? statedUnit : guess,
      question: doubtful && words.questions.unit(column.name, column.examples),
    });
    return { column, unit, conversions };
  }
}

/** Finds a list's table and has `lay` settle its columns, or say what is missing. */
export function interpret<Layout extends object>(
  sheets: readonly Sheet[],
  kind: ListKind,
  { answers, locale }: { answers: Answers; locale: Locale },
  lay: (chooser: ColumnChooser) => Layout | string,
): Interpretation<Layout> {
  const interview = new Interview(answers, locale);
  const { decisions } = interview;
  const table = chooseTable(sheets, kind, interview);
  if (table.rows.length === 0) return { decisions, unread: [], problem: locale.t.importing.noRows };
  if (table.rows.length > FILE_LIMITS.rows) {
    return { decisions, unread: [], problem: pastLimit('rows').explain(locale) };
  }

  const chooser = new ColumnChooser(table, interview);
  const outcome = lay(chooser);
  const unread = table.columns
    .filter((column) => column.header.title !== '' && !chooser.used.has(column))
    .map(({ name }) => name);
  return typeof outcome === 'string'
    ? { decisions, unread, problem: outcome }
    : { decisions, unread, layout: outcome };
}
