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
