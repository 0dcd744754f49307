/** A file on its way out of the app, written piece by piece so that it need not fit in memory. */
export interface OutgoingFile {
  append: (bytes: Uint8Array) => Promise<void>;
  /** Hands the finished file to the user: the share sheet on a phone, a download on the desktop. */
  deliver: () => Promise<void>;
  discard: () => Promise<void>;
}

export interface Outbox {
  create: (fileName: string, mimeType: string) => Promise<OutgoingFile>;
}

export interface DocumentServices {
  outbox: Outbox;
}
