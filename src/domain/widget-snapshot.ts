import { z } from 'zod';

export const ALL_CLEAR = 'All clear';

/** The iOS widget decodes this too, so its fields change only together with `targets/`. */
export const widgetSnapshotSchema = z.object({
  taskId: z.string().nullable(),
  title: z.string(),
  /** A file name in the snapshot's own folder. */
  thumbUri: z.string().nullable(),
  /** ISO 8601. */
  updatedAt: z.string(),
});

export type WidgetSnapshot = z.infer<typeof widgetSnapshotSchema>;

/** The top open task's words, or "All clear". */
export function snapshotOf(
  task: { id: string; title: string } | undefined,
  now: number,
): WidgetSnapshot {
  return {
    taskId: task?.id ?? null,
    title: task?.title ?? ALL_CLEAR,
    thumbUri: null,
    updatedAt: new Date(now).toISOString(),
  };
}
