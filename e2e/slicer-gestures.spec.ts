import { chat, expectBand, pointerOf, startSlicing } from './slicer-support';
import { button, edgeHandle, expect, readBand, setBand, test } from './support';

for (const kind of ['mouse', 'touch'] as const) {
  test.describe(`by ${kind}`, () => {
    test.use({ hasTouch: kind === 'touch' });

    test('the band moves, resizes and is drawn anew, and shows its size', async ({
      page,
      phone,
    }) => {
      const { pointAt, gripPoint, pictureTop } = await startSlicing(page, { height: 5000 });
      const pointer = await pointerOf(page, kind);
      await setBand(page, 468, 819);
      const unscrolled = await pictureTop();

      await pointer.down(await gripPoint('Bottom'));
      await pointer.moveBy(100);
      await expect(page.getByTestId('live-band-size')).toHaveValue('1170 × 651');
      await pointer.up();
      await expect(page.getByTestId('band-size')).toHaveText('1170 × 651');

      await pointer.drag(await gripPoint('Top'), -40);
      await expectBand(page).toEqual({ top: 348, bottom: 1119 });
      await pointer.drag(await pointAt(700), 60);
      await expectBand(page).toEqual({ top: 528, bottom: 1299 });

      await test.step('the smallest band can still be grabbed', async () => {
        await pointer.drag(await gripPoint('Top'), 320);
        await expectBand(page).toEqual({ top: 1251, bottom: 1299 });
        await pointer.drag(await gripPoint('Top'), -20);
        await expectBand(page).toEqual({ top: 1191, bottom: 1299 });
      });

      await test.step('a long press and a drag draw a new one', async () => {
        await pointer.down(await pointAt(900));
        await expect.poll(phone.haptics).toContain('press');
        await pointer.moveBy(-200);
        await pointer.up();
        await expectBand(page).toEqual({ top: 300, bottom: 900 });
      });

      expect(await pictureTop()).toBe(unscrolled);
      expect(await phone.haptics()).not.toContain('tick');
    });

    test('a tap takes a block, and an edge let go on text snaps', async ({ page, phone }) => {
      const { pointAt, gripPoint, scale } = await startSlicing(page, chat(5000));
      const pointer = await pointerOf(page, kind);
      const isAround = (top: number) => async () => {
        const band = await readBand(page);
        return [top - band.top, band.bottom - (top + 200)].every(gap => gap >= 0 && gap <= 100);
      };
      const dropBottomAt = async (row: number) =>
        pointer.drag(await gripPoint('Bottom'), (row - (await readBand(page)).bottom) * scale);

      await pointer.tap(await pointAt(1200));
      await expect.poll(isAround(1100)).toBe(true);
      await pointer.tap(await pointAt(400));
      await expect.poll(isAround(300)).toBe(true);

      // The next bubble's second line covers rows 812 to 868.
      const ticks = (await phone.haptics()).length;
      await dropBottomAt(840);
      await expect.poll(async () => (await phone.haptics()).slice(ticks)).toEqual(['tick']);
      const slide = Math.abs((await readBand(page)).bottom - 840);
      expect(slide).toBeGreaterThan(15);
      expect(slide).toBeLessThanOrEqual(1170 * 0.05);

      await dropBottomAt(1000);
      await expectBand(page).toMatchObject({ bottom: 1000 });

      await page.getByRole('switch', { name: 'Snap' }).click();
      await dropBottomAt(840);
      await expectBand(page).toMatchObject({ bottom: 840 });
      expect(await phone.haptics()).toHaveLength(ticks + 1);
    });

    test('a long picture scrolls by drag, by overview and by itself', async ({ page }) => {
      const { pictureTop, gripPoint } = await startSlicing(page, { height: 8000 });
      const pointer = await pointerOf(page, kind);
      const [start, unscrolled] = [await readBand(page), await pictureTop()];

      await test.step('a drag outside the band scrolls', async () => {
        await pointer.drag({ x: 60, y: 560 }, -120);
        await expect.poll(pictureTop).toBe(unscrolled - 120);
        expect(await readBand(page)).toEqual(start);
      });

      await test.step('the overview goes to either end', async () => {
        const strip = (await page.getByTestId('slicer-overview').boundingBox())!;
        await pointer.down({ x: strip.x + strip.width / 2, y: strip.y + strip.height / 2 });
        await pointer.moveBy(strip.height / 2 - 2);
        await expect.poll(pictureTop).toBeLessThan(-2000);
        await pointer.moveBy(4 - strip.height);
        await pointer.up();
        await expect.poll(pictureTop).toBe(unscrolled);
      });

      await test.step('a grip held near the bottom scrolls to the last row', async () => {
        const grip = await gripPoint('Bottom');
        await pointer.down(grip);
        await pointer.moveBy(720 - grip.y);
        await expect(page.getByTestId('live-band-size')).toHaveValue(`1170 × ${8000 - start.top}`);
        await expect(edgeHandle(page, 'Bottom')).toBeInViewport({ ratio: 0.98 });
        await pointer.up();
        await expectBand(page).toEqual({ top: start.top, bottom: 8000 });
        await pointer.drag(await gripPoint('Bottom'), -20);
        await expectBand(page).toEqual({ top: start.top, bottom: 7940 });
      });

      await test.step('a band taller than the screen lets a drag scroll', async () => {
        const before = await pictureTop();
        await pointer.drag({ x: 60, y: 200 }, 200);
        await expect.poll(pictureTop).toBeCloseTo(before + 200, 0);
        await expectBand(page).toEqual({ top: start.top, bottom: 7940 });
      });
    });
  });
}

test.describe('after a finger lifts', () => {
  test.use({ hasTouch: true });

  test('the picture coasts on from a flick, and never back from a sudden stop', async ({
    page,
  }) => {
    const { picture, pictureTop } = await startSlicing(page, { height: 8000 });
    const finger = await pointerOf(page, 'touch');
    const unscrolled = await pictureTop();

    await finger.drag({ x: 60, y: 560 }, -120, 'braking');
    await (await picture.elementHandle())!.waitForElementState('stable');
    expect(await pictureTop()).toBe(unscrolled - 120);

    await finger.drag({ x: 60, y: 560 }, -120, 'steady');
    await expect.poll(pictureTop).toBeLessThan(unscrolled - 260);
  });
});

test('keys and nudge buttons move the last-touched edge exactly', async ({ page }) => {
  await startSlicing(page, chat(5000));
  await setBand(page, 3950, 4360);
  await expect(edgeHandle(page, 'Top')).toBeInViewport({ ratio: 1 });

  await button(page, 'Nudge top edge up').click();
  await edgeHandle(page, 'Bottom').click();
  await button(page, 'Nudge bottom edge down').press('Enter');
  await edgeHandle(page, 'Bottom').press('Enter');
  await expectBand(page).toEqual({ top: 3949, bottom: 4361 });

  await button(page, 'Nudge bottom edge down').hover();
  await page.mouse.down();
  await expectBand(page).toEqual({ top: 3949, bottom: 5000 });
  await page.mouse.up();

  await test.step('left and right step from block to block', async () => {
    const middle = async () => {
      const { top, bottom } = await readBand(page);
      return Math.round((top + bottom) / 200) * 100;
    };
    await setBand(page, 3880, 4120);
    for (const [key, row] of [
      ['ArrowLeft', 3600],
      ['ArrowLeft', 3200],
      ['ArrowRight', 3600],
    ] as const) {
      await page.keyboard.press(key);
      await expect.poll(middle).toBe(row);
    }
  });
});
