export interface TransferServices {
  picker: FilePicker;
}

export interface PickedFile {
  name: string;
  size: number;
  /** An address that image libraries can open. */
  uri: string;
  /** The bytes from `start` up to `end`. */
  read: (start: number, end: number) => Promise<Uint8Array>;
}

export type FileKind = 'project' | 'spreadsheet' | 'image';

export interface FilePicker {
  /** Null when the user cancels. */
  pick: (kind: FileKind) => Promise<PickedFile | null>;
}
