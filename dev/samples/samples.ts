import type { NewScreenshot } from '../phone/camera-roll';

const HOUR_MS = 3_600_000;

/** The last three fall outside the shortest import window. */
const HOURS_OLD = {
  'parcel-chat': 0.1,
  'water-bill': 0.6,
  'plumber-chat': 1.5,
  'concert-ticket': 24.2,
  'trip-chat': 24.9,
  'pickup-code': 25.6,
  'dentist-email': 72.3,
  sunset: 73,
  'trail-guide': 73.7,
  'link-chat': 216.4,
  flight: 217.1,
  place: 217.8,
};

export type SampleName = keyof typeof HOURS_OLD;

export function sampleScreenshots(now: number): NewScreenshot[] {
  return Object.entries(HOURS_OLD).map(([name, hours]) => ({
    url: `/samples/${name}.webp`,
    fileName: `${name}.webp`,
    takenAt: new Date(now - hours * HOUR_MS).toISOString(),
  }));
}
