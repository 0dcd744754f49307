import type { Table, Value } from './table';

export type Fact = readonly [label: string, value: Value];

/** What both a sheet of the workbook and a page of the report can show. */
export type Block =
  | { kind: 'heading' | 'text' | 'note' | 'formula'; text: string }
  | { kind: 'list'; items: string[] }
  | { kind: 'facts'; facts: Fact[] }
  | { kind: 'table'; table: Table; caption?: string; endsInTotal?: boolean };

type Absent = false | null | undefined | '';

/** The items that are there. */
export const present = <Item>(...items: (Item | Absent)[]): Item[] =>
  items.filter(Boolean) as Item[];

export const heading = (text: string): Block => ({ kind: 'heading', text });
export const paragraph = (text: string): Block => ({ kind: 'text', text });
export const note = (text: string): Block => ({ kind: 'note', text });
export const formula = (text: string): Block => ({ kind: 'formula', text });

export const captioned = (
  caption: string | undefined,
  table: Table,
  endsInTotal = false,
): Block => ({
  kind: 'table',
  table,
  caption,
  endsInTotal,
});

/** Leaves out the facts that have no value. */
export const factsOf = (...facts: (readonly [string, Value | Absent])[]): Fact[] =>
  facts.filter((fact): fact is Fact => Boolean(fact[1]));
