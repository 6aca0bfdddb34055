import { buf as checksumOf } from 'crc-32';
import { inflateSync, strFromU8 } from 'fflate';
import type { FileReader } from '@/native/files';

// fflate's streaming reader finds an entry's end by scanning for a signature, which a JPEG can hold
// by chance, and its other reader needs the whole zip in memory. So entries are found by the index.

const END_SIGNATURE = 0x06054b50;
const END_LENGTH = 22;
const LONGEST_COMMENT = 0xffff;
const INDEX_ENTRY_LENGTH = 46;
const HEADER_LENGTH = 30;
const DEFLATED = 8;

export interface ZipEntry {
  size: number;
  /** Rejects if the bytes aren't the ones that were written. */
  read(): Promise<Uint8Array>;
}

async function readFields(file: FileReader, offset: number, length: number) {
  if (offset + length > file.size) throw new Error('The zip ends early');
  const bytes = await file.read(offset, length);
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  return {
    bytes,
    short: (at: number) => view.getUint16(at, true),
    long: (at: number) => view.getUint32(at, true),
  };
}

/** A zip's entries by path, or null if the file has no index of a sane size. */
export async function readZipIndex(
  file: FileReader,
  maxIndexBytes: number,
): Promise<Map<string, ZipEntry> | null> {
  const tailLength = Math.min(file.size, END_LENGTH + LONGEST_COMMENT);
  const tail = await readFields(file, file.size - tailLength, tailLength);
  let end = tailLength - END_LENGTH;
  while (end >= 0 && tail.long(end) !== END_SIGNATURE) end--;
  if (end < 0 || tail.long(end + 12) > maxIndexBytes) return null;

  const index = await readFields(file, tail.long(end + 16), tail.long(end + 12));

  function entryAt(at: number): ZipEntry {
    const [packedSize, size, offset] = [
      index.long(at + 20),
      index.long(at + 24),
      index.long(at + 42),
    ];
    return {
      size: Math.max(packedSize, size),
      async read() {
        const header = await readFields(file, offset, HEADER_LENGTH);
        const start = offset + HEADER_LENGTH + header.short(26) + header.short(28);
        const packed = (await readFields(file, start, packedSize)).bytes;
        const isDeflated = index.short(at + 10) === DEFLATED;
        const bytes = isDeflated ? inflateSync(packed, { out: new Uint8Array(size) }) : packed;
        if (checksumOf(bytes) >>> 0 !== index.long(at + 16)) throw new Error('Wrong checksum');
        return bytes;
      },
    };
  }

  const entries = new Map<string, ZipEntry>();
  for (let at = 0; at < index.bytes.length;) {
    const pathEnd = at + INDEX_ENTRY_LENGTH + index.short(at + 28);
    entries.set(
      strFromU8(index.bytes.subarray(at + INDEX_ENTRY_LENGTH, pathEnd), true),
      entryAt(at),
    );
    at = pathEnd + index.short(at + 30) + index.short(at + 32);
  }
  return entries;
}
