export interface TransferServices {
  picker: FilePicker;
  appWindow: AppWindow;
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

/** Why this window cannot use the device's data: another has it, or the browser cannot store it. */
export type Obstacle = 'openElsewhere' | 'unsupported';

export interface AppWindow {
  /** Resolves once this window alone has the device's data, and may open the database. */
  claim: (listeners: {
    onObstacle: (obstacle: Obstacle) => void;
    /** A newer version has been downloaded, and will run from the next start. */
    onUpdateReady: () => void;
  }) => Promise<void>;
}
