import dayjs from 'dayjs';
import { z } from 'zod';

/**
 * A day, or a day and time, as written on a page: '2027-05-12' or '2027-05-12T14:30'.
 * It has no time zone, so it stays on its calendar day wherever the phone goes.
 */
export type LocalTime = string;

export const localTimeSchema = z.string().regex(/^\d{4}-\d\d-\d\d(T\d\d:\d\d)?$/);

export function hasTimeOfDay(time: LocalTime): boolean {
  return time.includes('T');
}

/** A day without a time lasts until its end. Local times sort as text. */
export function hasPassed(time: LocalTime, now: LocalTime): boolean {
  return time < now.slice(0, time.length);
}

export function toLocalTime(date: Date | number, withTimeOfDay: boolean): LocalTime {
  return dayjs(date).format(withTimeOfDay ? 'YYYY-MM-DDTHH:mm' : 'YYYY-MM-DD');
}

/** In the phone's zone; a bare day gives its midnight. `new Date()` would read that as UTC. */
export function toDate(time: LocalTime): Date {
  return dayjs(time).toDate();
}
