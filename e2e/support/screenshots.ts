import type { Page } from '@playwright/test';
import { phoneOf } from './phone';

export interface Drawing {
  width?: number;
  height?: number;
  background?: string;
  color?: string;
  /** `row` is the top of a line, and `size` its height, in source pixels. */
  lines?: { text: string; row: number; size?: number; left?: number; color?: string }[];
  /** Filled rows under the text, `inset` pixels from each side. */
  blocks?: { top: number; bottom: number; color: string; inset?: number }[];
}

export const BROKEN_IMAGE = 'data:image/png;base64,AAAA';

export const daysAgo = (days: number) => new Date(Date.now() - days * 86_400_000).toISOString();

/** Gives a PNG as a data URL. */
export function drawScreenshot(page: Page, drawing: Drawing = {}) {
  return page.evaluate(options => {
    const { width = 1170, height = 2532, background = '#fff', color: ink = '#111' } = options;
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    const context = canvas.getContext('2d')!;
    context.fillStyle = background;
    context.fillRect(0, 0, width, height);
    for (const { top, bottom, color, inset = 0 } of options.blocks ?? []) {
      context.fillStyle = color;
      context.fillRect(inset, top, width - 2 * inset, bottom - top);
    }
    context.textBaseline = 'top';
    for (const { text, row, size = 56, left = 72, color = ink } of options.lines ?? []) {
      context.font = `${size}px Arial, "Liberation Sans", sans-serif`;
      context.fillStyle = color;
      context.fillText(text, left, row, width - left);
    }
    return canvas.toDataURL();
  }, drawing);
}

/** Draws a screenshot, puts it in the photo library, and gives its id. */
export async function addScreenshot(
  page: Page,
  { takenAt, fileName, ...drawing }: Drawing & { takenAt?: string; fileName?: string } = {},
) {
  const url = await drawScreenshot(page, drawing);
  const [id] = await phoneOf(page).addScreenshots([{ url, takenAt, fileName }]);
  return id!;
}

/** Adds many that share one image, a second apart, and gives their ids, newest first. */
export async function addManyScreenshots(page: Page, count: number, drawing: Drawing = {}) {
  const url = await drawScreenshot(page, drawing);
  const now = await page.evaluate(() => Date.now());
  return phoneOf(page).addScreenshots(
    Array.from({ length: count }, (_, index) => ({
      url,
      takenAt: new Date(now - index * 1000).toISOString(),
    })),
  );
}
