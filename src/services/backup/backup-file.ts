import { strFromU8 } from 'fflate';
import {
  BACKUP_FORMAT,
  BACKUP_LIMITS,
  MANIFEST_PATH,
  manifestHeaderSchema,
  manifestSchema,
  MAX_BACKUP_BYTES,
  MAX_BACKUP_TASKS,
  pathInBackup,
} from '@/domain/backup-manifest';
import { parseJson } from '@/domain/json';
import type { FileReader } from '@/native/files';
import { readZipIndex, type ZipEntry } from './zip-reader';

/** An entry is read into memory whole. */
const MAX_ENTRY_BYTES = 100e6;

/** Opens a backup. Every refusal names the file and says what is wrong with it. */
export async function openBackupFile(file: FileReader, name: string) {
  function refuse(reason: string): never {
    throw new Error(`“${name}” ${reason}.`);
  }
  const refuseAsDamaged = () => refuse('is damaged');
  const refuseAsTooLarge = () => refuse(`is over the limit of ${BACKUP_LIMITS}`);

  async function read(entry: ZipEntry): Promise<Uint8Array> {
    if (entry.size > MAX_ENTRY_BYTES) refuse('holds a file that is over the limit of 100 MB');
    return entry.read().catch(refuseAsDamaged);
  }

  if (file.size > MAX_BACKUP_BYTES) refuseAsTooLarge();
  const entries =
    (await readZipIndex(file, MAX_ENTRY_BYTES).catch(refuseAsDamaged)) ??
    refuse("isn't a zip file, or is incomplete");
  const manifest = entries.get(MANIFEST_PATH) ?? refuse("isn't a Tearoff backup");
  const json = parseJson(strFromU8(await read(manifest)));

  const { format } = manifestHeaderSchema.safeParse(json).data ?? refuseAsDamaged();
  if (format > BACKUP_FORMAT) refuse('is from a newer version of Tearoff');
  const { tasks } = manifestSchema.safeParse(json).data ?? refuseAsDamaged();
  if (tasks.length > MAX_BACKUP_TASKS) refuseAsTooLarge();
  if (new Set(tasks.map(task => task.id)).size < tasks.length) refuseAsDamaged();

  return {
    tasks,
    /** Null for a file that was already lost when the backup was made. */
    async readFile(fileName: string): Promise<Uint8Array | null> {
      const entry = entries.get(pathInBackup(fileName));
      return entry?.size ? read(entry) : null;
    },
  };
}
