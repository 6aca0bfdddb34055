import type { Page } from '@playwright/test';
import { drawScreenshot, expect, install, phoneOf, touchDrag } from './support';

const HOUR = 3_600_000;

export const tiles = (page: Page) => page.getByTestId(/^candidate-/);
export const tile = (page: Page, id: string) => page.getByTestId(`candidate-${id}`);

/** In reading order, which for recycled tiles is not the document's. */
export async function expectTiles(page: Page, ids: string[]) {
  const shown = () =>
    tiles(page).evaluateAll(elements =>
      elements
        .map(element => ({ id: element.dataset.testid, box: element.getBoundingClientRect() }))
        .sort((one, other) => one.box.y - other.box.y || one.box.x - other.box.x)
        .map(({ id }) => id),
    );
  await expect.poll(shown).toEqual(ids.map(id => `candidate-${id}`));
}

/** On Tuesday 4 May 2027, so that no run meets a midnight by chance. The clock keeps running. */
export async function installAtNoon(page: Page) {
  await page.clock.install({ time: new Date(2027, 4, 4, 12) });
  await install(page);
}

/** Adds one screenshot for each age, given in hours. */
export async function addAged(page: Page, ...ages: number[]) {
  const url = await drawScreenshot(page, { width: 390, height: 844 });
  const now = await page.evaluate(() => Date.now());
  return phoneOf(page).addScreenshots(
    ages.map(age => ({ url, takenAt: new Date(now - age * HOUR).toISOString() })),
  );
}

export const showFilter = (page: Page, name: string) => page.getByRole('radio', { name }).click();

export const longPress = (page: Page, id: string) =>
  touchDrag(tile(page, id), { whileHeld: () => page.getByTestId('menu-preview').waitFor() });
