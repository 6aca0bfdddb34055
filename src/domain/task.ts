import { z } from 'zod';
import type { Band } from './geometry';
import { localTimeSchema } from './local-time';
import type { FileIdentity } from './screenshot';

export const TITLE_LIMIT = 120;
export const NOTE_LIMIT = 2000;
export const SUMMARY_LIMIT = 280;
/** Keeps the fullest stored value under the 2 MB that Android can read back. */
export const RECOGNIZED_TEXT_LIMIT = 10_000;

const fileName = z.string().regex(/^\w[\w.-]*$/);

/** Times are milliseconds since the epoch. */
export const taskSchema = z.object({
  id: z.string().regex(/^\w[\w-]*$/),
  sourceAssetId: z.string().nullable(),
  sourceFileName: z.string().nullable(),
  /** When the screenshot was taken: "tomorrow" in its text counts from here. */
  capturedAt: z.number(),
  /** Names within the slices folder, since iOS moves that folder on every update. */
  sliceUri: fileName,
  thumbUri: fileName.nullable(),
  sliceTop: z.number(),
  sliceBottom: z.number(),
  sliceWidth: z.number().positive(),
  sliceHeight: z.number().positive(),
  title: z.string(),
  titleEdited: z.boolean(),
  note: z.string(),
  ocrText: z.string().nullable(),
  ocrState: z.enum(['pending', 'done', 'empty', 'failed']),
  summary: z.string().nullable(),
  summaryState: z.enum(['none', 'pending', 'done', 'failed']),
  dueAt: localTimeSchema.nullable(),
  calendarEventId: z.string().nullable(),
  /** As it was added: an edit in the calendar isn't synced back. */
  calendarEventStart: localTimeSchema.nullable(),
  status: z.enum(['open', 'done']),
  /** Smallest first. Fractions let one task move without renumbering the rest. */
  sortIndex: z.number(),
  createdAt: z.number(),
  doneAt: z.number().nullable(),
  /** Rebuilt from a slice file whose record was lost. */
  recovered: z.literal(true).optional(),
});

export type Task = z.infer<typeof taskSchema>;

/** What a task is given when its slice is saved. */
export type TaskOrigin = Pick<
  Task,
  | 'id'
  | 'sourceAssetId'
  | 'sourceFileName'
  | 'capturedAt'
  | 'sliceUri'
  | 'thumbUri'
  | 'sliceTop'
  | 'sliceBottom'
  | 'sliceWidth'
  | 'sliceHeight'
  | 'title'
  | 'sortIndex'
  | 'createdAt'
>;

export function newTask(origin: TaskOrigin): Task {
  return {
    ...origin,
    titleEdited: false,
    note: '',
    ocrText: null,
    ocrState: 'pending',
    summary: null,
    summaryState: 'none',
    dueAt: null,
    calendarEventId: null,
    calendarEventStart: null,
    status: 'open',
    doneAt: null,
  };
}

/** A recovered task that the user hasn't touched, so that its real record can take its place. */
export function isBareRecovery(task: Task): boolean {
  const { recovered, titleEdited, note, summary, dueAt, calendarEventId, doneAt } = task;
  return !!recovered && ![titleEdited, note, summary, dueAt, calendarEventId, doneAt].some(Boolean);
}

export function bandOf({ sliceTop, sliceBottom }: Task): Band {
  return { top: sliceTop, bottom: sliceBottom };
}

export type TaskSource = Pick<Task, 'sourceAssetId' | 'sourceFileName'>;

/** Null for a task from the picker, or a recovered one. */
export function sourceOf({ sourceAssetId, sourceFileName }: TaskSource): FileIdentity | null {
  return sourceAssetId === null ? null : { assetId: sourceAssetId, fileName: sourceFileName ?? '' };
}
