import type { CandidateFilter } from '@/domain/candidates';
import type { App } from '@/services/create-app';
import { DAY, type FakeDevice } from './fake-device';
import { settle } from './launch';
import { idsOf } from './marked-originals';

export const listed = (app: App, filter: CandidateFilter = 'toReview') =>
  idsOf(app.importer.lists.get(filter));

/** Adds one screenshot for each age, given in days. */
export const addAged = (device: FakeDevice, ...ages: number[]) =>
  ages.map(age => device.photos.add({ createdAt: Math.round(device.now() - age * DAY) }));

/** Lets a burst of change events end, and the scan after it finish. Needs Jest's fake timers. */
export async function catchUp() {
  jest.advanceTimersByTime(1000);
  await settle();
}
