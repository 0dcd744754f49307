/**
 * Reads single entries of a zip through its central directory, so that no more of the file than one
 * piece is ever in memory. The zip libraries that do this need streams that Hermes lacks.
 */
import { buf as crc32 } from 'crc-32';
import { Inflate } from 'fflate';

import { Refusal } from '@/core/Refusal';
import type { PickedFile } from '@/services/transfer/types';

import { refusalFor } from './packing';

export type ZipFile = Pick<PickedFile, 'size' | 'read'>;

export interface ZipEntry {
  name: string;
  /** Once unpacked. */
  size: number;
  deflated: boolean;
  packedSize: number;
  headerAt: number;
  crc: number;
}

const LOCAL_HEADER = { signature: 0x04034b50, size: 30 };
const DIRECTORY_HEADER = { signature: 0x02014b50, size: 46 };
const DIRECTORY_END = { signature: 0x06054b50, size: 22 };
const LONGEST_COMMENT = 0xffff;
const LARGEST_DIRECTORY = 32_000_000;
/** Stands for a size or offset in Zip64, which no file within our limits needs. */
const SEE_ZIP64 = 0xffffffff;
const [STORED, DEFLATED] = [0, 8];
/** Deflate expands a thousandfold at most, so one piece cannot exhaust the memory. */
const DEFLATED_PIECE = 128 * 1024;
const STORED_PIECE = 4 * 1024 * 1024;

export const damaged = (): Refusal =>
  new Refusal('damaged', ({ t }) => t.projectFile.problems.damaged);
const unusual = (): Refusal => new Refusal('locked', ({ t }) => t.projectFile.problems.locked);

async function readExactly(file: ZipFile, start: number, size: number): Promise<Uint8Array> {
  if (start + size > file.size) throw damaged();
  return file.read(start, start + size);
}

function numbersIn(bytes: Uint8Array): Record<'u16' | 'u32', (at: number) => number> {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  return { u16: (at) => view.getUint16(at, true), u32: (at) => view.getUint32(at, true) };
}

async function readDirectory(file: ZipFile): Promise<Uint8Array> {
  const tailSize = Math.min(file.size, DIRECTORY_END.size + LONGEST_COMMENT);
  const { u32 } = numbersIn(await readExactly(file, file.size - tailSize, tailSize));
  for (let at = tailSize - DIRECTORY_END.size; at >= 0; at--) {
    if (u32(at) !== DIRECTORY_END.signature) continue;
    if (u32(at + 16) === SEE_ZIP64) throw unusual();
    if (u32(at + 12) > LARGEST_DIRECTORY) throw damaged();
    return readExactly(file, u32(at + 16), u32(at + 12));
  }
  // A file that starts as a zip and does not end as one was cut off.
  const start = new TextDecoder().decode(await file.read(0, Math.min(2, file.size)));
  throw 'PK'.startsWith(start) ? damaged() : refusalFor({ reason: 'foreign' });
}

export async function listEntries(file: ZipFile): Promise<ZipEntry[]> {
  const directory = await readDirectory(file);
  const { u16, u32 } = numbersIn(directory);
  const decoder = new TextDecoder();
  const entries: ZipEntry[] = [];
  for (let at = 0; at < directory.length;) {
    const nameAt = at + DIRECTORY_HEADER.size;
    if (nameAt > directory.length || u32(at) !== DIRECTORY_HEADER.signature) throw damaged();
    const nameEnd = nameAt + u16(at + 28);
    const encrypted = (u16(at + 8) & 1) === 1;
    const method = u16(at + 10);
    const zip64 = u32(at + 24) === SEE_ZIP64;
    if (encrypted || zip64 || (method !== STORED && method !== DEFLATED)) throw unusual();
    entries.push({
      name: decoder.decode(directory.subarray(nameAt, nameEnd)),
      deflated: method === DEFLATED,
      crc: u32(at + 16),
      packedSize: u32(at + 20),
      size: u32(at + 24),
      headerAt: u32(at + 42),
    });
    at = nameEnd + u16(at + 30) + u16(at + 32);
  }
  return entries;
}

/** Hands over an entry's contents piece by piece. It rejects if they turn out to be damaged. */
export async function readEntry(
  file: ZipFile,
  entry: ZipEntry,
  take: (piece: Uint8Array, offset: number) => Promise<void> | void,
): Promise<void> {
  const { u16, u32 } = numbersIn(await readExactly(file, entry.headerAt, LOCAL_HEADER.size));
  if (u32(0) !== LOCAL_HEADER.signature) throw damaged();
  const start = entry.headerAt + LOCAL_HEADER.size + u16(26) + u16(28);
  const step = entry.deflated ? DEFLATED_PIECE : STORED_PIECE;
  const pieces: Uint8Array[] = [];
  const inflater = entry.deflated ? new Inflate((piece) => pieces.push(piece)) : null;
  let size = 0;
  let crc = 0;

  for (let done = 0; done < entry.packedSize; done += step) {
    const packed = await readExactly(file, start + done, Math.min(step, entry.packedSize - done));
    try {
      if (inflater) inflater.push(packed, done + step >= entry.packedSize);
      else pieces.push(packed);
    } catch {
      throw damaged();
    }
    for (const piece of pieces.splice(0)) {
      if (size + piece.length > entry.size) throw damaged();
      await take(piece, size);
      size += piece.length;
      crc = crc32(piece, crc);
    }
  }
  if (size !== entry.size || crc >>> 0 !== entry.crc) throw damaged();
}
