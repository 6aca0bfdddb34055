import { z } from 'zod';

export const IMPORT_WINDOWS = [7, 30, 90] as const;

export const settingsSchema = z.object({
  importDays: z.literal(IMPORT_WINDOWS),
  summariesEnabled: z.boolean(),
  calendarId: z.string().nullable(),
  /** Milliseconds since the epoch; 0 until the first visit ends. */
  lastCandidatesVisit: z.number(),
  onboarded: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  importDays: 30,
  summariesEnabled: false,
  calendarId: null,
  lastCandidatesVisit: 0,
  onboarded: false,
};
