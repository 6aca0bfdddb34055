import type { Page } from '@playwright/test';
import { taskIdOfSlice } from '../src/domain/slice-files';
import {
  addScreenshot,
  type Drawing,
  edgeHandle,
  expect,
  install,
  middleOf,
  openSlicer,
  phoneOf,
  type Point,
  readBand,
} from './support';

/** Chat bubbles of two lines each, 200 rows high and 400 apart. */
export function chat(height = 2532, width = 1170) {
  const blocks = Array.from({ length: Math.floor((height - 200) / 400) }, (_, index) => ({
    top: 300 + index * 400,
    bottom: 500 + index * 400,
    color: '#e2e2ea',
    inset: 48,
  }));
  const lines = blocks.flatMap(({ top }, index) => [
    { text: `Message ${index + 1}: the parcel is waiting`, row: top + 32, left: 90 },
    { text: 'Collect it from the locker today', row: top + 112, left: 90 },
  ]);
  return { width, height, blocks, lines };
}

/** Installs the app and opens the Slicer on a drawing. */
export async function startSlicing(page: Page, drawing: Drawing) {
  await install(page);
  const id = await addScreenshot(page, drawing);
  await openSlicer(page, id);

  const picture = page.getByTestId('slicer-image');
  const pictureTop = async () => (await picture.boundingBox())!.y;
  const scale = (await picture.boundingBox())!.width / (drawing.width ?? 1170);
  /** Where a source row is on the screen, well to the left of the grips. */
  const pointAt = async (row: number) => ({ x: 60, y: (await pictureTop()) + row * scale });
  const gripPoint = (edge: 'Top' | 'Bottom') => middleOf(edgeHandle(page, edge));
  return { id, picture, pictureTop, scale, pointAt, gripPoint };
}

export const expectBand = (page: Page) => expect.poll(() => readBand(page));

export const savedSlices = async (page: Page) =>
  (await phoneOf(page).sliceFiles()).filter(taskIdOfSlice);

const EVENTS = {
  mouse: { down: 'mousePressed', move: 'mouseMoved', up: 'mouseReleased' },
  touch: { down: 'touchStart', move: 'touchMove', up: 'touchEnd' },
} as const;

/** When each quarter of a drag is done, in ms. The machine's own pace would decide if it coasts. */
const PACES = { braking: [4, 8, 12, 48], steady: [16, 32, 48, 64] };

/** A mouse or a finger that can start anywhere, and pause along the way. */
export async function pointerOf(page: Page, kind: keyof typeof EVENTS) {
  const session = await page.context().newCDPSession(page);
  let at: Point = { x: 0, y: 0 };

  function send(phase: 'down' | 'move' | 'up', point: Point, timestamp?: number) {
    at = point;
    return kind === 'mouse'
      ? session.send('Input.dispatchMouseEvent', {
          type: EVENTS.mouse[phase],
          button: 'left',
          buttons: phase === 'up' ? 0 : 1,
          clickCount: 1,
          timestamp,
          ...at,
        })
      : session.send('Input.dispatchTouchEvent', {
          type: EVENTS.touch[phase],
          touchPoints: phase === 'up' ? [] : [at],
          timestamp,
        });
  }

  const pointer = {
    down: (point: Point) => send('down', point),
    up: () => send('up', at),
    async moveBy(dy: number, steps = 4) {
      for (let step = 0; step < steps; step++) await send('move', { ...at, y: at.y + dy / steps });
    },
    tap: (point: Point) => Promise.all([pointer.down(point), pointer.up()]),
    async drag({ x, y }: Point, dy: number, pace: keyof typeof PACES = 'braking') {
      const startedAt = Date.now();
      const times = [0, ...PACES[pace]].map(ms => (startedAt + ms) / 1000);
      const reach = (phase: 'down' | 'move' | 'up', quarter: number) =>
        send(phase, { x, y: y + (dy * quarter) / 4 }, times[quarter]);
      // The first move follows at once, or a slow machine would make a long press of it.
      await Promise.all([reach('down', 0), reach('move', 1)]);
      for (const quarter of [2, 3, 4]) await reach('move', quarter);
      await reach('up', 4);
    },
  };
  return pointer;
}
