import type { TextInput } from 'react-native';
import { createStore } from 'zustand/vanilla';

import { hideSystemKeyboard } from '@/components/fields/focus';
import type { Haptics } from '@/services/haptics/types';
import type { TreeField } from '@/workflows/trees/treeFields';

import type { TreeEditor } from './TreeEditor';

/** Which field the number pad types into, and where Enter and "Next tree" take it. */
export class EntryCursor {
  readonly store = createStore<{ field: TreeField }>(() => ({ field: 'dbhCm' }));
  private readonly inputs = new Map<TreeField, TextInput | null>();
  private readonly editor: TreeEditor;
  private readonly haptics: Haptics;

  constructor(editor: TreeEditor, haptics: Haptics) {
    this.editor = editor;
    this.haptics = haptics;
    this.startOnTree();
  }

  /** Whoever comes back to a tree without a height has come to measure it, not to replace its DBH. */
  startOnTree(): void {
    const { dbhCm, heightM, draft } = this.editor.store.getState().tree;
    this.moveTo(dbhCm !== null && heightM === null && !draft?.dbhCm ? 'heightM' : 'dbhCm');
  }

  attach(field: TreeField, input: TextInput | null): void {
    this.inputs.set(field, input);
  }

  moveTo(field: TreeField): void {
    this.store.setState({ field });
    const input = this.inputs.get(field);
    if (input && !input.isFocused()) hideSystemKeyboard();
    input?.focus();
  }

  /** A key of the pad; null rubs one character out. The first key replaces an accepted value. */
  press(character: string | null): void {
    const { field } = this.store.getState();
    const { tree } = this.editor.store.getState();
    const typed = tree.draft?.[field] ? this.editor.fields.text(tree, field) : '';
    this.haptics.key();
    this.editor.type(field, character === null ? typed.slice(0, -1) : typed + character);
    this.moveTo(field);
  }

  /** The pad's arrow: from the diameter to the height, and from anywhere else to the diameter. */
  switchField(): void {
    const { field } = this.store.getState();
    if (this.editor.accept(field) === false) return this.haptics.refused();
    this.haptics.key();
    this.moveTo(field === 'dbhCm' ? 'heightM' : 'dbhCm');
  }

  enter(field: TreeField): void {
    if (field === 'dbhCm' || field === 'number') this.switchField();
    else void this.advance('tree');
  }

  async advance(to: 'tree' | 'stem'): Promise<void> {
    const advancing = this.editor.advance(to);
    this.moveTo('dbhCm');
    const outcome = await advancing;
    if (outcome === true) return this.haptics.accepted();
    this.haptics.refused();
    if (outcome !== false) this.moveTo(outcome);
  }
}
