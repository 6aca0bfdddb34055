import dayjs from 'dayjs';
import type { Size } from './geometry';
import type { Screenshot } from './screenshot';

/** The tallest phone screens are 2.8 times their width. */
const LONG_FROM_ASPECT = 3;

export type CandidateFilter = 'toReview' | 'sliced' | 'dismissed';

export interface Day {
  startsAt: number;
  assetIds: string[];
}

export type GridItem = Day | Screenshot;

export function isDay(item: GridItem): item is Day {
  return 'startsAt' in item;
}

export function startOfDay(time: number): number {
  return dayjs(time).startOf('day').valueOf();
}

/** Puts each day before its screenshots, which come newest first. */
export function underDays(shots: readonly Screenshot[]): GridItem[] {
  const items: GridItem[] = [];
  let day: Day | undefined;
  for (const shot of shots) {
    if (!day || shot.createdAt < day.startsAt) {
      day = { startsAt: startOfDay(shot.createdAt), assetIds: [] };
      items.push(day);
    }
    day.assetIds.push(shot.assetId);
    items.push(shot);
  }
  return items;
}

export function isLong({ width, height }: Size): boolean {
  return width > 0 && height >= width * LONG_FROM_ASPECT;
}

/** The next older one, or else the newest. `current` may have left the list already. */
export function nextToReview(toReview: readonly Screenshot[], current: Screenshot | undefined) {
  if (!current) return toReview[0];
  const place = toReview.findIndex(shot => shot.assetId === current.assetId);
  return (
    toReview.find((shot, index) => index > place && shot.createdAt <= current.createdAt) ??
    toReview.find(shot => shot.assetId !== current.assetId)
  );
}
