export interface FieldServices {
  photoFiles: PhotoFiles;
  images: Images;
}

/** The photo files on this device. Paths are relative, since iOS can move the app's folder. */
export interface PhotoFiles {
  /** Stores a JPEG byte for byte. */
  write: (path: string, jpeg: Uint8Array) => Promise<void>;
  /** Null when there is no such file. */
  read: (path: string) => Promise<Uint8Array | null>;
  /** Removes the file and its thumbnail. A missing file is no error. */
  remove: (path: string) => Promise<void>;
  /** An address that an image view can show, or null. A missing thumbnail is made on demand. */
  uri: (path: string, size: 'full' | 'thumbnail') => Promise<string | null>;
  /** The photo as a JPEG data URI at most `maxPx` on its longer side, or null. */
  inline: (path: string, maxPx: number) => Promise<string | null>;
}

/** Turns the image at `uri` upright and brings it down to at most `maxPx` on its longer side. */
export interface Images {
  jpeg: (uri: string, maxPx: number) => Promise<Uint8Array>;
  /** A data URI. PNG keeps transparency. */
  inline: (uri: string, maxPx: number, format: 'jpeg' | 'png') => Promise<string>;
}

/** A flat folder in the app's own storage. Null stands for a file that is not there. */
export interface Folder {
  write: (name: string, bytes: Uint8Array) => Promise<void>;
  read: (name: string) => Promise<Uint8Array | null>;
  uri: (name: string) => Promise<string | null>;
  remove: (name: string) => Promise<void>;
  usage: () => Promise<{ files: number; bytes: number }>;
  clear: () => Promise<void>;
}
