import type { Locale } from '@/core/i18n/locale';
import { readNumber, type NumberRule, type Reading } from '@/core/numbers/readNumber';
import type { Sql } from '@/db/database';
import { listTrees } from '@/db/treeQueries';
import type { TreeChanges } from '@/db/trees';
import { LIMITS, TEXT_LIMITS } from '@/model/limits';
import type { Project } from '@/model/project';
import type { Tree, TreeDraft } from '@/model/tree';

export type TreeField = keyof TreeDraft;

/** A tree's number fields, as one project measures them and one user reads them. */
export interface TreeFields {
  label: (field: TreeField) => string;
  unit: (field: TreeField) => string;
  /** The stored value with its unit, or null. */
  written: (tree: Tree, field: TreeField) => string | null;
  /** What the field shows: half-typed text, else the stored value. */
  text: (tree: Tree, field: TreeField) => string;
  /** Keeps typed text as a draft. The stored value stays as it is until `accept`. */
  type: (tree: Tree, field: TreeField, text: string) => TreeChanges;
  /** Turns the field's draft into its value, or says why not. */
  accept: (tree: Tree, field: TreeField, highestTaperM: number | null) => Reading<TreeChanges>;
}

function withoutDraft({ draft }: Tree, field: TreeField): TreeChanges {
  const rest = Object.entries(draft ?? {}).filter(([key]) => key !== field);
  return { draft: rest.length > 0 ? Object.fromEntries(rest) : null };
}

export function treeFields(
  project: Pick<Project, 'stemMeasure' | 'heightKind'>,
  locale: Locale,
): TreeFields {
  const { t, format } = locale;
  const rules: Record<TreeField, NumberRule> = {
    number: { quantity: 'count', range: LIMITS.treeNumber, integer: true },
    dbhCm: { quantity: project.stemMeasure, range: LIMITS.dbhCm },
    heightM: { quantity: 'height', range: LIMITS.heightM, optional: true },
    merchHeightM: { quantity: 'height', range: LIMITS.merchHeightM, optional: true },
  };
  const labels: Record<TreeField, string> = {
    number: t.terms.treeNumber,
    dbhCm: project.stemMeasure === 'girth' ? t.terms.girth : t.terms.dbh,
    heightM: project.heightKind === 'total' ? t.terms.height : t.terms.merchHeightShort,
    merchHeightM: t.terms.merchHeight,
  };
  const unit: TreeFields['unit'] = (field) => format.unit(rules[field].quantity).symbol;
  const storedText = (tree: Tree, field: TreeField): string =>
    format.editable(rules[field].quantity, tree[field]);

  const text: TreeFields['text'] = (tree, field) => {
    const typed = tree.draft?.[field];
    if (!typed) return storedText(tree, field);
    // Text typed in other units shows them, and so is refused until it is typed again.
    return typed.unit === unit(field) || typed.text === ''
      ? typed.text
      : `${typed.text} ${typed.unit}`;
  };

  const conflict = (
    { heightM, merchHeightM }: Tree,
    field: TreeField,
    taperM: number | null,
  ): string | null => {
    if (heightM === null) return null;
    if (merchHeightM !== null && merchHeightM > heightM) {
      if (field === 'merchHeightM') return t.trees.aboveHeight(format.brief('height', heightM));
      if (field === 'heightM')
        return t.trees.belowMerchHeight(format.brief('height', merchHeightM));
    }
    const belowTaper = field === 'heightM' && taperM !== null && heightM < taperM;
    return belowTaper ? t.trees.belowTaperPoint(format.brief('length', taperM)) : null;
  };

  return {
    unit,
    text,
    label: (field) => labels[field],
    written(tree, field) {
      const value = tree[field];
      return value === null ? null : format.measure(rules[field].quantity, value);
    },
    type(tree, field, typed) {
      if (typed === '' && tree[field] === null) return withoutDraft(tree, field);
      return {
        draft: {
          ...tree.draft,
          [field]: { text: typed.slice(0, TEXT_LIMITS.name), unit: unit(field) },
        },
      };
    },
    accept(tree, field, highestTaperM) {
      const typed = text(tree, field);
      if (typed !== '' && typed === storedText(tree, field))
        return { value: withoutDraft(tree, field) };
      const reading = readNumber(typed, rules[field], locale);
      if (reading.error !== undefined) return { error: reading.error };
      const changes = { ...withoutDraft(tree, field), [field]: reading.value };
      const error = conflict({ ...tree, ...changes }, field, highestTaperM);
      return error === null ? { value: changes } : { error };
    },
  };
}

/** Says so if another tree in the same place already has this number and stem. */
export async function checkTreeNumber(
  sql: Sql,
  tree: Tree,
  number: number,
  { t }: Locale,
): Promise<string | null> {
  const namesakes = await listTrees(sql, tree, LIMITS.stem.max, number);
  const taken = namesakes.some(({ id, stem }) => id !== tree.id && stem === tree.stem);
  return taken ? t.trees.numberTaken(number) : null;
}
