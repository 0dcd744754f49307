import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Locale } from '@/core/i18n/locale';
import { explainFailure } from '@/core/Refusal';
import type { Database } from '@/db/database';
import type { PlaceDetails } from '@/db/places';
import type { TreeChanges } from '@/db/trees';
import { blankTree } from '@/model/blank';
import type { Species } from '@/model/species';
import type { Tree } from '@/model/tree';
import {
  checkTreeNumber,
  treeFields,
  type TreeField,
  type TreeFields,
} from '@/workflows/trees/treeFields';
import { TreeWriter } from '@/workflows/trees/TreeWriter';

import {
  readSurroundings,
  RECENT_SPECIES,
  type NamedTree,
  type Opening,
  type Surroundings,
} from './surroundings';

export interface EditorState extends NamedTree, Surroundings {
  recent: Species[];
  errors: Partial<Record<TreeField, string>>;
  stored: boolean;
  /** Why the last write failed. */
  failure: string | null;
  /** The tree just left, until it is safely on disk. The screen's title stays on it until then. */
  leaving: Tree | null;
}

/** Height comes twice, so that lowering it together with the merchantable height is accepted. */
const MEASUREMENTS = ['dbhCm', 'heightM', 'merchHeightM', 'heightM'] as const;

/** A run of tree entry in one plot or cutting unit. Every change is written as it is made. */
export class TreeEditor {
  readonly store: StoreApi<EditorState>;
  readonly fields: TreeFields;
  readonly place: PlaceDetails;
  private readonly db: Database;
  private readonly locale: Locale;
  private writer: TreeWriter;
  /** Fields typed in since the tree was opened. Older half-typed text is never accepted in passing. */
  private readonly typedIn = new Set<TreeField>();

  constructor(db: Database, locale: Locale, opening: Opening) {
    const { tree, species, stored, recent, place, surroundings } = opening;
    this.db = db;
    this.locale = locale;
    this.place = place;
    this.fields = treeFields(place.project, locale);
    this.writer = new TreeWriter(db, opening);
    const clean = { errors: {}, failure: null, leaving: null };
    this.store = createStore<EditorState>(() => ({
      tree,
      species,
      stored,
      recent,
      ...surroundings,
      ...clean,
    }));
  }

  type(field: TreeField, text: string): void {
    this.typedIn.add(field);
    this.setError(field, undefined);
    this.change(this.fields.type(this.writer.tree, field, text));
  }

  change(changes: TreeChanges): void {
    this.writer.change(changes);
    this.store.setState({ tree: this.writer.tree });
    void this.save();
  }

  chooseSpecies(species: Species): void {
    const { recent } = this.store.getState();
    // Species already on show keep their places, so that a thumb can learn them.
    const onShow = recent.some(({ id }) => id === species.id);
    this.writer.changeSpecies(species);
    this.store.setState({
      species,
      recent: onShow ? recent : [species, ...recent].slice(0, RECENT_SPECIES),
    });
    this.change({});
  }

  /** Resolves to whether everything so far is on disk. */
  async save(): Promise<boolean> {
    const { writer } = this;
    const failure = await this.failureOf(writer.flush());
    if (writer === this.writer) this.store.setState({ failure, stored: writer.stored });
    return failure === null;
  }

  leaveField(field: TreeField): void {
    if (this.typedIn.has(field)) void this.accept(field);
  }

  /** Turns the field's text into its value, or shows why not. Only a tree's number takes a moment. */
  accept(field: TreeField): boolean | Promise<boolean> {
    const { writer } = this;
    if (!writer.tree.draft?.[field]) return true;
    const { value, error } = this.fields.accept(
      writer.tree,
      field,
      this.store.getState().highestTaperM,
    );
    const settle = (problem: string | undefined, changes = value): boolean => {
      this.setError(field, problem);
      if (changes && problem === undefined) this.change(changes);
      return problem === undefined;
    };
    const number = value?.number;
    if (number === undefined) return settle(error);
    return this.db
      .read((sql) => checkTreeNumber(sql, writer.tree, number, this.locale))
      .then(async (taken) => {
        const latest = this.fields.accept(writer.tree, field, null).value;
        if (writer !== this.writer || latest?.number !== number)
          return writer.tree.number === number;
        if (!settle(taken ?? undefined, latest)) return false;
        await this.save();
        await this.refresh();
        return true;
      });
  }

  /**
   * Accepts every field and starts the next tree, or a further stem of this one. Resolves to the
   * field that stands in the way, or to whether the tree was saved.
   */
  async advance(to: 'tree' | 'stem'): Promise<TreeField | boolean> {
    const { writer } = this;
    if (this.store.getState().leaving && !(await this.arrived())) return false;
    if (writer.tree.draft?.number && !(await this.accept('number'))) return 'number';
    MEASUREMENTS.forEach((field) => void this.accept(field));
    const refused = MEASUREMENTS.find((field) => writer.tree.draft?.[field]);
    if (refused) return refused;
    if (writer.tree.dbhCm === null) {
      this.setError('dbhCm', this.locale.t.common.needsNumber);
      return 'dbhCm';
    }

    const { tree, species } = writer;
    const before = this.store.getState();
    const highestNumber = Math.max(before.highestNumber, tree.number);
    const next = blankTree(tree, {
      id: this.db.newId(),
      number: to === 'tree' ? highestNumber + 1 : tree.number,
      stem: to === 'tree' ? 1 : Math.max(tree.stem, before.highestStem) + 1,
      speciesId: species.id,
      updatedAt: tree.updatedAt,
    });

    // The fields clear at once, so that quick digits cannot land on the tree being left.
    this.show({ tree: next, species }, false);
    this.store.setState({
      leaving: tree,
      after: null,
      highestNumber,
      highestStem: next.stem,
      highestTaperM: null,
    });
    const failure = await this.failureOf(writer.flush());
    if (failure === null) {
      this.store.setState({ leaving: null, before: { tree, species } });
    } else {
      this.writer = writer;
      this.store.setState({ ...before, failure });
    }
    return failure === null;
  }

  /** Opens a tree recorded earlier, unless this one cannot be saved. */
  async visit(other: NamedTree): Promise<void> {
    const failure = await this.failureOf(this.close());
    if (failure !== null) return this.store.setState({ failure });
    const surroundings = await this.db.read((sql) => readSurroundings(sql, other.tree));
    this.show(other, true);
    this.store.setState(surroundings);
  }

  /** Catches up with what another screen changed, such as the tree's taper points. */
  async refresh(): Promise<void> {
    const { writer } = this;
    const surroundings = await this.db.read((sql) => readSurroundings(sql, writer.tree));
    if (writer === this.writer) this.store.setState(surroundings);
  }

  /** Accepts what was typed where it can be; the rest stays with the tree as half-typed text. */
  async acceptTyped(): Promise<void> {
    for (const field of [...MEASUREMENTS, 'number'] as const) {
      if (this.typedIn.has(field)) await this.accept(field);
    }
  }

  async close(): Promise<void> {
    await this.acceptTyped();
    await this.writer.finish();
  }

  /** After the tree has been deleted, so that closing writes nothing back. */
  forget(): void {
    const { tree, species } = this.writer;
    this.show({ tree: blankTree(tree, tree), species }, false);
  }

  /** Waits for the tree being left to reach the disk, and resolves to whether it did. */
  private arrived(): Promise<boolean> {
    return new Promise((resolve) => {
      const stop = this.store.subscribe(({ leaving, failure }) => {
        if (leaving) return;
        stop();
        resolve(failure === null);
      });
    });
  }

  private show(named: NamedTree, stored: boolean): void {
    this.writer = new TreeWriter(this.db, { ...named, stored });
    this.typedIn.clear();
    this.store.setState({ ...named, stored, errors: {}, failure: null });
  }

  private setError(field: TreeField, error: string | undefined): void {
    const { errors } = this.store.getState();
    if (errors[field] !== error) this.store.setState({ errors: { ...errors, [field]: error } });
  }

  private failureOf(work: Promise<void>): Promise<string | null> {
    return work.then(
      () => null,
      (error: unknown) => explainFailure(error, this.locale),
    );
  }
}
