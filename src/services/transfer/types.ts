export type TransferServices = object;
export interface PickedFile {
  name: string;
  size: number;
  /** An address that image libraries can open. */
  uri: string;
  /** The bytes from `start` up to `end`. */
  read: (start: number, end: number) => Promise<Uint8Array>;
}

export interface FilePicker {
  /** Null when the user cancels. */
  pick: (kind: 'project' | 'spreadsheet' | 'image') => Promise<PickedFile | null>;
}
