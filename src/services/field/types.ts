import type { ComponentType } from 'react';

import type { Fix } from '@/core/geo/fixes';
import type { Tile } from '@/core/geo/tiles';

export interface FieldServices {
  gps: Gps;
  camera: Camera;
  photoFiles: PhotoFiles;
  images: Images;
  tiles: TileCache;
  /** Opens the app's page in the phone's settings. Null in a browser, which has no such link. */
  openSystemSettings: (() => Promise<void>) | null;
}

export type GpsProblem = 'denied' | 'off';

export interface Gps {
  /** Whether `watch` would start without asking. */
  isAllowed: () => Promise<boolean>;
  /** Asks for permission if need be, then reports fresh fixes until the returned function is called. */
  watch: (onFix: (fix: Fix) => void, onProblem: (problem: GpsProblem) => void) => () => void;
}

/** `blocked`: denied, and the system will not put the question again. */
export type CameraAccess = 'unasked' | 'granted' | 'denied' | 'blocked' | 'noCamera';

/** Takes a JPEG at most `maxPx` on its longer side. */
export type Shutter = (maxPx: number) => Promise<Uint8Array>;

export interface ViewfinderProps {
  onReady: (shutter: Shutter) => void;
  onFailure: () => void;
}

export interface Camera {
  access: () => Promise<CameraAccess>;
  request: () => Promise<CameraAccess>;
  /** Suspends while its code loads. */
  Viewfinder: ComponentType<ViewfinderProps>;
}

export interface TileCache {
  /** An address that an image view can show, or null if the tile is not on this device. */
  cached: (tile: Tile) => Promise<string | null>;
  /** The same, downloading the tile if need be. Null if the server has none; else a `Refusal`. */
  load: (tile: Tile, address: string) => Promise<string | null>;
  /** Throws a `Refusal` unless the address answers as a tile server does. Keeps nothing. */
  check: (address: string) => Promise<void>;
  usage: Folder['usage'];
  clear: () => Promise<void>;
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
