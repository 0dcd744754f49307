import type { Paper } from './paper';

/** A file on its way out of the app, written piece by piece so that it need not fit in memory. */
export interface OutgoingFile {
  append: (bytes: Uint8Array) => Promise<void>;
  /** Hands the finished file to the user: the share sheet on a phone, a download on the desktop. */
  deliver: () => Promise<void>;
  discard: () => Promise<void>;
}

export interface Outbox {
  create: (fileName: string, mimeType: string) => Promise<OutgoingFile>;
  /** Removes the app's own copies of the files that it has handed over. */
  clear: () => Promise<void>;
}

export interface PrintJob {
  html: string;
  paper: Paper;
  fileName: string;
}

/** Pages that are ready: a PDF for the share sheet, or on the desktop for the print dialog. */
export type Printout = Omit<OutgoingFile, 'append'>;

export interface Printer {
  /** Null when the pages come out blank. It may never settle, so callers set a deadline. */
  print: (job: PrintJob) => Promise<Printout | null>;
}

/** The most that this device can put into one document without running out of memory. */
export interface DocumentCapacity {
  device: 'phone' | 'desktop';
  workbookCells: number;
  /** In the report's tree list, and in its plot list. */
  listRows: number;
  photos: number;
}

export interface DocumentServices {
  outbox: Outbox;
  printer: Printer;
  documentCapacity: DocumentCapacity;
}
