import { buf as checksumOf } from 'crc-32';
import { strToU8, Zip, type ZipInputFile } from 'fflate';
import {
  BACKUP_FORMAT,
  BACKUP_LIMITS,
  fileNamesOf,
  MANIFEST_PATH,
  MAX_BACKUP_BYTES,
  MAX_BACKUP_TASKS,
  pathInBackup,
} from '@/domain/backup-manifest';
import { toLocalTime } from '@/domain/local-time';
import type { FileWriter } from '@/native/files';
import type { Core } from '../core';
import { forEachFile, type OnProgress } from './progress';

const tooLarge = () => new Error(`A backup holds at most ${BACKUP_LIMITS}.`);

/** Entries are stored as they are, since JPEGs don't compress. */
function zipInto(writer: FileWriter) {
  let size = 0;
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    size += chunk.length;
    if (size > MAX_BACKUP_BYTES) throw tooLarge();
    writer.write(chunk);
  });
  return {
    add(path: string, bytes: Uint8Array<ArrayBuffer>): void {
      // The checksum is nearly all of an export's time, and fflate's own is slower.
      const entry: ZipInputFile = {
        filename: path,
        size: bytes.length,
        crc: checksumOf(bytes),
        compression: 0,
      };
      zip.add(entry);
      entry.ondata?.(null, bytes, true);
    },
    end: () => zip.end(),
  };
}

/** Streams the tasks and their files into a temporary zip, and gives its URI. */
export async function exportBackup(
  { device, tasks }: Core,
  onProgress: OnProgress,
): Promise<string> {
  const { files } = device;
  const all = tasks.getState().inOrder;
  if (all.length > MAX_BACKUP_TASKS) throw tooLarge();
  const present = new Set(await files.slices.names());
  const names = all.flatMap(fileNamesOf).filter(name => present.has(name));

  const writer = await files.createTemporary(`tearoff-${toLocalTime(device.now(), false)}.zip`);

  async function fill(): Promise<void> {
    const zip = zipInto(writer);
    zip.add(MANIFEST_PATH, strToU8(JSON.stringify({ format: BACKUP_FORMAT, tasks: all })));
    await forEachFile(names, onProgress, async name => {
      const bytes = await files.read(files.slices.uriOf(name));
      if (bytes.length > 0) zip.add(pathInBackup(name), bytes);
    });
    zip.end();
  }

  try {
    await fill().finally(() => writer.close());
  } catch (error) {
    await files.discard(writer.uri);
    throw error;
  }
  return writer.uri;
}
