import { createStore } from 'zustand/vanilla';

import type { ColumnKey } from './columns';

interface Cell {
  index: number;
  column: ColumnKey;
}

/** What the cursor needs to know of the table as it now stands. */
interface Extent {
  rows: number;
  columns: readonly ColumnKey[];
  scrollTo: (index: number) => void;
}

/** A key event of the desktop. Only text inputs have a selection. */
export interface KeyPress {
  key: string;
  shiftKey: boolean;
  ctrlKey: boolean;
  metaKey: boolean;
  altKey: boolean;
  target: Partial<Pick<HTMLInputElement, 'value' | 'selectionStart' | 'selectionEnd'>>;
  nativeEvent: { isComposing: boolean };
  preventDefault: () => void;
  stopPropagation: () => void;
}

export const PAGE_ROWS = 10;

const keyOf = ({ index, column }: Cell): string => `${index} ${column}`;

/** Moves the keyboard's focus through a table of which only the rows near the window exist. */
export class TableCursor {
  /** The row that Tab walks through. */
  readonly store = createStore(() => ({ index: 0 }));
  private extent: Extent = { rows: 0, columns: [], scrollTo: () => undefined };
  private readonly controls = new Map<string, { focus: () => void }>();
  private awaited: string | null = null;

  measure(extent: Extent): void {
    this.extent = extent;
  }

  /** Makes a cell reachable, until the returned function is called. */
  attach(cell: Cell, control: { focus: () => void }): () => void {
    const key = keyOf(cell);
    this.controls.set(key, control);
    if (key === this.awaited) this.focus(cell);
    return () => {
      if (this.controls.get(key) === control) this.controls.delete(key);
    };
  }

  focus(cell: Cell): void {
    const control = this.controls.get(keyOf(cell));
    this.awaited = control ? null : keyOf(cell);
    if (control) control.focus();
    else this.extent.scrollTo(cell.index);
  }

  /** Takes the focus back from another screen, into the row that it left. */
  returnTo(column: ColumnKey): void {
    this.focus({ ...this.store.getState(), column });
  }

  /** True while the focus waits for a row to be read. A key pressed then would land on the wrong tree. */
  get travelling(): boolean {
    return this.awaited !== null;
  }

  arrived(index: number): void {
    this.awaited = null;
    this.store.setState({ index });
  }

  /** Where a key leads from a cell, or null if it is not one that moves. */
  destination(from: Cell, press: KeyPress): Cell | null {
    const { rows, columns } = this.extent;
    const { value = '', selectionStart = 0, selectionEnd = 0 } = press.target;
    const command = press.ctrlKey || press.metaKey;
    const plain = !command && !press.shiftKey && !press.altKey;
    const down = (count: number): Cell => ({
      ...from,
      index: Math.max(0, Math.min(rows - 1, from.index + count)),
    });
    const across = (count: number): Cell => ({
      ...from,
      column: columns[columns.indexOf(from.column) + count] ?? from.column,
    });
    switch (press.key) {
      case 'Enter':
        return down(press.shiftKey ? -1 : 1);
      case 'ArrowDown':
        return down(1);
      case 'ArrowUp':
        return down(-1);
      case 'PageDown':
        return down(PAGE_ROWS);
      case 'PageUp':
        return down(-PAGE_ROWS);
      case 'End':
        return command ? down(rows) : null;
      case 'Home':
        return command ? down(-rows) : null;
      case 'ArrowLeft':
        return plain && selectionStart === 0 ? across(-1) : null;
      case 'ArrowRight':
        return plain && selectionEnd === value.length ? across(1) : null;
      default:
        return null;
    }
  }
}
