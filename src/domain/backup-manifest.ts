import { z } from 'zod';
import { sliceFileName, taskIdOfSlice, thumbnailFileName } from './slice-files';
import {
  NOTE_LIMIT,
  RECOGNIZED_TEXT_LIMIT,
  SUMMARY_LIMIT,
  type Task,
  taskSchema,
  TITLE_LIMIT,
} from './task';

export const BACKUP_FORMAT = 1;
export const MANIFEST_PATH = 'tearoff-backup.json';

/** What a plain zip can hold: 4 GiB and 65,535 entries, two of them for each task. */
export const MAX_BACKUP_BYTES = 4e9;
export const MAX_BACKUP_TASKS = 30_000;
export const BACKUP_LIMITS = '4 GB and 30,000 tasks';

const withinLimits = taskSchema.extend({
  title: z.string().max(TITLE_LIMIT),
  note: z.string().max(NOTE_LIMIT),
  ocrText: z.string().max(RECOGNIZED_TEXT_LIMIT).nullable(),
  summary: z.string().max(SUMMARY_LIMIT).nullable(),
});

/** A task names only its own files, so a backup can't replace another task's slice. */
const backedUpTask = withinLimits.refine(
  ({ id, sliceUri, thumbUri }) =>
    taskIdOfSlice(sliceUri) === id && (thumbUri === null || thumbUri === thumbnailFileName(id)),
);

export const manifestHeaderSchema = z.object({ format: z.number() });
export const manifestSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  tasks: z.array(backedUpTask),
});

export function pathInBackup(fileName: string): string {
  return `slices/${fileName}`;
}

export function fileNamesOf({ id, thumbUri }: Task): string[] {
  return thumbUri ? [sliceFileName(id), thumbUri] : [sliceFileName(id)];
}
