import type { Device } from '@/native/device';
import { type App, createApp } from '@/services/create-app';
import type { SliceRequest } from '@/services/save-slice';
import { createFakeDevice } from './fake-device';

const running: App[] = [];
afterEach(() => running.splice(0).forEach(app => void app.stop()));

/** Opens and starts the app without its screens. Launching again on the device is a restart. */
export async function launch(device: Device) {
  const app = createApp(device);
  running.push(app);
  expect(await app.open()).toBe('opened');
  await app.start();
  await settle();
  return app;
}

/** Lets all work finish that waits on nothing but the fake device. */
export const settle = () => new Promise(jest.requireActual('node:timers').setImmediate);

/** Saves a slice of a library screenshot, as the Slicer would. */
export async function slice(
  app: App,
  source: NonNullable<SliceRequest['source']>,
  { band = { top: 400, bottom: 800 }, markOriginal = true }: Partial<SliceRequest> = {},
) {
  const opened = await app.device.images.open(app.device.photos.uriOf(source.assetId));
  if (opened.outcome !== 'opened') throw new Error(`The screenshot is ${opened.outcome}`);
  try {
    return await app.saveSlice({ image: opened.image, band, source, markOriginal });
  } finally {
    await opened.image.close();
  }
}

/** A running app whose tasks, top one first, each come from a screenshot with that text. */
export async function launchWithTasks(texts: number | string[], device = createFakeDevice()) {
  const lines =
    typeof texts === 'number'
      ? Array.from({ length: texts }, (_, index) => `Bill ${index}`)
      : texts;
  const sources = lines.map(line => device.photos.add({ text: { 500: line } }));
  const app = await launch(device);
  for (const source of sources.toReversed()) await slice(app, source);
  await settle();
  return { device, app, sources, tasks: app.tasks.getState().inOrder };
}
