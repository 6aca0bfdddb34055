import type { Locator } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

interface Drag {
  dx?: number;
  dy?: number;
  steps?: number;
  /** Runs at the end of the path, before letting go. With no path, this makes a long press. */
  whileHeld?: () => Promise<unknown>;
}

interface Pointer {
  /** Steps of a swipe that follow the touch at once, or a slow machine would make a long press. */
  headStart: number[];
  down(point: Point): Promise<unknown>;
  move(point: Point): Promise<unknown>;
  up(): Promise<unknown>;
}

/** Waits until the target is at rest, in view and uncovered. */
export async function middleOf(target: Locator): Promise<Point> {
  // Hovering over something that still moves would scroll it to an end of its list.
  await (await target.elementHandle())!.waitForElementState('stable');
  await target.hover();
  const box = (await target.boundingBox())!;
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

async function drag(
  target: Locator,
  { dx = 0, dy = 0, steps = 12, whileHeld }: Drag,
  pointer: Pointer,
) {
  const { x, y } = await middleOf(target);
  const moveTo = (step: number) =>
    pointer.move({ x: x + (dx * step) / steps, y: y + (dy * step) / steps });
  const early = dx ? pointer.headStart : [];
  await Promise.all([pointer.down({ x, y }), ...early.map(moveTo)]);
  for (let step = early.length + 1; step <= steps && (dx || dy); step++) {
    await moveTo(step);
    await target.page().evaluate(() => new Promise(requestAnimationFrame));
  }
  await whileHeld?.();
  await pointer.up();
}

/** Drags from the middle of the target, by CSS pixels. */
export function mouseDrag(target: Locator, path: Drag) {
  const { mouse } = target.page();
  return drag(target, path, {
    headStart: [],
    down: ({ x, y }) => mouse.move(x, y).then(() => mouse.down()),
    move: ({ x, y }) => mouse.move(x, y),
    up: () => mouse.up(),
  });
}

/** The same with a finger, which also scrolls what lies under it. */
export async function touchDrag(target: Locator, path: Drag) {
  const session = await target.page().context().newCDPSession(target.page());
  const touch = (type: 'touchStart' | 'touchMove' | 'touchEnd', ...touchPoints: Point[]) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await drag(target, path, {
    headStart: [1, 2],
    down: point => touch('touchStart', point),
    move: point => touch('touchMove', point),
    up: () => touch('touchEnd'),
  });
  await session.detach();
}

/** A double click whose second half lands once the first has brought `next` onto the screen. */
export async function doubleClickInto(target: Locator, next: () => Promise<unknown>) {
  const session = await target.page().context().newCDPSession(target.page());
  const [point, startedAt] = [await middleOf(target), Date.now() / 1000];
  async function click(clickCount: number, timestamp: number) {
    const event = { ...point, button: 'left', clickCount, timestamp } as const;
    await session.send('Input.dispatchMouseEvent', { ...event, type: 'mousePressed', buttons: 1 });
    await session.send('Input.dispatchMouseEvent', { ...event, type: 'mouseReleased' });
  }
  await click(1, startedAt);
  await next();
  await click(2, startedAt + 0.2);
}
