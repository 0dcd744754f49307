import type { Database } from '@/db/database';
import { addTree, dropBlankTree, updateTree, type TreeChanges } from '@/db/trees';
import type { Species } from '@/model/species';
import type { Tree } from '@/model/tree';

const isBlank = (tree: Tree): boolean =>
  (tree.dbhCm ?? tree.heightM ?? tree.merchHeightM ?? tree.quality ?? tree.draft) === null &&
  tree.notes === '' &&
  !tree.dead;

/**
 * Keeps one tree's row in step with its edits. A new tree is stored once it holds something, and
 * changes whose write failed are kept for the next one.
 */
export class TreeWriter {
  tree: Tree;
  species: Species;
  stored: boolean;
  private readonly db: Database;
  private unwritten: TreeChanges | null = null;
  private writing: Promise<void> = Promise.resolve();

  constructor(
    db: Database,
    { tree, species, stored }: Pick<TreeWriter, 'tree' | 'species' | 'stored'>,
  ) {
    this.db = db;
    this.tree = tree;
    this.species = species;
    this.stored = stored;
  }

  change(changes: TreeChanges): void {
    this.tree = { ...this.tree, ...changes };
    this.unwritten = { ...this.unwritten, ...changes };
  }

  changeSpecies(species: Species): void {
    this.species = species;
    this.change({ speciesId: species.id });
  }

  /** Resolves once every change so far is committed. */
  flush(): Promise<void> {
    const write = (): Promise<void> => this.write();
    this.writing = this.writing.then(write, write);
    return this.writing;
  }

  /** Flushes for the last time, and leaves no empty row behind. */
  async finish(): Promise<void> {
    await this.flush();
    if (this.stored && isBlank(this.tree)) await dropBlankTree(this.db, this.tree);
  }

  private async write(): Promise<void> {
    const { db, tree, species, unwritten } = this;
    if (!unwritten || (!this.stored && isBlank(tree))) return;
    this.unwritten = null;
    try {
      if (this.stored)
        await updateTree(db, tree, unwritten, unwritten.speciesId ? species : undefined);
      else await addTree(db, tree, species);
      this.stored = true;
    } catch (error) {
      this.unwritten = Object.assign(unwritten, this.unwritten);
      throw error;
    }
  }
}
