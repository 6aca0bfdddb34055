import { type FileIdentity, type LibraryAsset, newScreenshot } from '@/domain/screenshot';
import type { App } from '@/services/create-app';
import { markedScreenshots } from '@/services/deletion/marks';
import { createFakeDevice, type FakeDevice } from './fake-device';
import { launch, settle } from './launch';

export const idsOf = (files: readonly FileIdentity[]) => files.map(file => file.assetId);
export const markedIn = (app: App) => markedScreenshots(app.screenshots.getState());
export const statusesIn = (app: App, files: readonly FileIdentity[]) =>
  files.map(file => app.screenshots.get(file.assetId)?.status);

/** A running app in which this many screenshots are marked for deletion. */
export async function launchWithMarked(count: number, asset: Partial<LibraryAsset> = {}) {
  const device = createFakeDevice();
  const shots = Array.from({ length: count }, () => device.photos.add(asset));
  const app = await launch(device);
  // Put in directly, as an import would skip those older than its window.
  app.screenshots.put(shots.map(shot => newScreenshot(shot, device.now())));
  app.decide(shots, 'pendingDeletion');
  await app.disk.flush();
  await settle();
  return { device, photos: device.photos, app, shots };
}

/** Opens Pending Deletion and taps Delete. */
export async function tapDelete(app: App, listed: readonly FileIdentity[], confirms = true) {
  await app.deletion.sliceAudit.run();
  return app.deletion.deleteOriginals(listed, async () => confirms);
}

/** The user does something elsewhere on the phone, and comes back. */
export async function whileAway(device: FakeDevice, errand: () => unknown) {
  device.leaveApp();
  errand();
  device.returnToApp();
  await settle();
}

export function limitTo({ photos }: FakeDevice, shared: readonly FileIdentity[]) {
  photos.level = 'limited';
  photos.shared = new Set(idsOf(shared));
}

export const noAnswers = async (ids: readonly string[]) =>
  new Map(ids.map(id => [id, { state: 'unknown' as const }]));
