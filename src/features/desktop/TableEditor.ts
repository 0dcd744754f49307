import { createStore } from 'zustand/vanilla';

import type { Locale } from '@/core/i18n/locale';
import { dotted, treeName } from '@/core/i18n/names';
import { explainFailure } from '@/core/Refusal';
import type { Database } from '@/db/database';
import type { TreeChanges } from '@/db/trees';
import type { TreeLine } from '@/db/treeWindow';
import type { Species } from '@/model/species';
import { QUALITY_CLASSES } from '@/model/tree';
import { checkTreeNumber, type TreeField, type TreeFields } from '@/workflows/trees/treeFields';
import { TreeWriter } from '@/workflows/trees/TreeWriter';

interface EditorState {
  /** By tree id. These are shown in place of what was last read, which may be older. */
  edited: Record<string, Pick<TreeLine, 'tree' | 'species'>>;
  refusal: { treeId: string; field: TreeField | 'quality'; message: string } | null;
  /** Why a write failed, until every change has been saved. */
  failure: string | null;
}

/** Edits a table's trees by the rules of Tree entry. Every keystroke is written as it is made. */
export class TableEditor {
  readonly store = createStore<EditorState>(() => ({ edited: {}, refusal: null, failure: null }));
  readonly fields: TreeFields;
  private readonly db: Database;
  private readonly locale: Locale;
  private readonly writers = new Map<string, TreeWriter>();
  private readonly unsaved = new Set<TreeWriter>();
  private numbering = Promise.resolve(true);
  /** The cell typed in last. Older half-typed text is never accepted in passing. */
  private typing: { line: TreeLine; field: TreeField } | null = null;

  constructor(db: Database, locale: Locale, fields: TreeFields) {
    this.db = db;
    this.locale = locale;
    this.fields = fields;
  }

  change(line: TreeLine, changes: TreeChanges, species?: Species): void {
    const writer = this.writerOf(line);
    if (species) writer.changeSpecies(species);
    writer.change(changes);
    this.store.setState(({ edited }) => ({
      edited: { ...edited, [line.tree.id]: { tree: writer.tree, species: writer.species } },
      refusal: null,
    }));
    this.unsaved.add(writer);
    void this.save();
  }

  type(line: TreeLine, field: TreeField, text: string): void {
    this.typing = { line, field };
    this.change(line, this.fields.type(this.writerOf(line).tree, field, text));
  }

  grade(line: TreeLine, text: string): void {
    const { t } = this.locale;
    const quality = QUALITY_CLASSES.find((grade) => text.endsWith(String(grade))) ?? null;
    if (quality !== null || text === '') this.change(line, { quality });
    else this.refuse(line, 'quality', t.common.outOfRange('1', String(QUALITY_CLASSES.length)));
  }

  /** Turns the cell's text into its value, or shows why not. Only a tree's number takes a moment. */
  accept(line: TreeLine, field: TreeField): boolean | Promise<boolean> {
    const writer = this.writerOf(line);
    const typed = writer.tree.draft?.[field];
    this.typing = null;
    if (!typed) return true;
    const settle = (clash: string | null): boolean => {
      if (writer.tree.draft?.[field] !== typed) return false;
      const { value, error } = this.fields.accept(writer.tree, field, line.highestTaperM);
      if (value && clash === null) this.change(line, value);
      else this.refuse(line, field, error ?? clash!);
      return writer.tree.draft?.[field] === undefined;
    };
    const number = this.fields.accept(writer.tree, field, null).value?.number;
    if (number === undefined) return settle(null);
    // In turn, and after saving, so that the check sees a number given to another tree a moment ago.
    this.numbering = this.numbering
      .then(() => this.save())
      .then(() => this.db.read((sql) => checkTreeNumber(sql, writer.tree, number, this.locale)))
      .catch((error: unknown) => explainFailure(error, this.locale))
      .then(settle);
    return this.numbering;
  }

  /** Accepts the cell being typed in, if there is one; given `treeId`, only if it is that tree's. */
  acceptTyped(treeId?: string): boolean | Promise<boolean> {
    const { typing } = this;
    if (!typing || (treeId !== undefined && typing.line.tree.id !== treeId)) return true;
    return this.accept(typing.line, typing.field);
  }

  /** Drops half-typed text, so that the cell shows its stored value again. */
  revert(line: TreeLine, field: TreeField): void {
    const { draft } = this.writerOf(line).tree;
    if (!draft?.[field]) return;
    const { [field]: _dropped, ...rest } = draft;
    this.change(line, { draft: Object.keys(rest).length > 0 ? rest : null });
  }

  /** Resolves to whether everything so far is on disk. */
  async save(): Promise<boolean> {
    try {
      for (const writer of [...this.unsaved]) {
        const { tree } = writer;
        await writer.flush();
        if (writer.tree === tree) this.unsaved.delete(writer);
      }
      this.store.setState({ failure: null });
      return true;
    } catch (error) {
      this.store.setState({ failure: explainFailure(error, this.locale) });
      return false;
    }
  }

  /** Saves and lets go of the trees, for another screen to change. False if they cannot be saved. */
  async release(): Promise<boolean> {
    await this.acceptTyped();
    if (!(await this.save())) return false;
    this.writers.clear();
    this.store.setState({ edited: {}, refusal: null });
    return true;
  }

  private writerOf({ tree, species }: TreeLine): TreeWriter {
    const writer =
      this.writers.get(tree.id) ?? new TreeWriter(this.db, { tree, species, stored: true });
    this.writers.set(tree.id, writer);
    return writer;
  }

  private refuse(line: TreeLine, field: TreeField | 'quality', reason: string): void {
    const { t } = this.locale;
    const { tree } = this.writerOf(line);
    const label = field === 'quality' ? t.terms.quality : this.fields.label(field);
    const stored = field === 'quality' ? null : this.fields.written(tree, field);
    const kept = stored === null ? '' : ` ${t.trees.stillStored(stored)}`;
    const message = `${dotted(treeName(tree, t), label)}: ${reason}${kept}`;
    this.store.setState({ refusal: { treeId: tree.id, field, message } });
  }
}
