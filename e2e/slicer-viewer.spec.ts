import { chat, pointerOf, startSlicing } from './slicer-support';
import {
  button,
  edgeHandle,
  expect,
  expectAccessibleInBothThemes,
  goToTab,
  slicerReady,
  test,
} from './support';

test.use({ hasTouch: true });

test('the viewer starts at a saved band, zooms, pans, and shares its image with the Slicer', async ({
  page,
  phone,
}) => {
  const { id } = await startSlicing(page, chat(9000));
  await phone.holdRecognition(true);
  await edgeHandle(page, 'Bottom').press('End');
  for (const key of ['End', 'ArrowLeft']) await edgeHandle(page, 'Top').press(key);
  await expect(edgeHandle(page, 'Top')).not.toHaveAttribute('aria-valuenow', '8952');
  await button(page, 'Save slice').click();
  await button(page, 'Back').click();
  await goToTab(page, 'deletion');
  await page.getByTestId(`pending-${id}`).click();

  const picture = page.getByTestId('original-image');
  const box = async () => (await picture.boundingBox())!;
  const zoom = async () => (await box()).width / 390;
  await expect(page.getByTestId('saved-band')).toBeInViewport({ ratio: 0.99 });
  await expectAccessibleInBothThemes(page);

  await test.step('zoomed by button, a drag reaches the last corner', async () => {
    const { y, height } = await box();
    await button(page, 'Zoom in').click();
    await expect.poll(zoom).toBeCloseTo(2);
    await page.mouse.move(360, 600);
    await page.mouse.down();
    await page.mouse.move(20, 200, { steps: 4 });
    await page.mouse.up();
    await expect.poll(async () => (await box()).x).toBeCloseTo(-390);
    expect(Math.abs((await box()).y + 2 * height - (y + height))).toBeLessThan(3);
    await button(page, 'Zoom out').click();
    await expect.poll(box).toMatchObject({ x: 0, width: 390 });
  });

  await test.step('a pinch zooms, and one finger then pans', async () => {
    const session = await page.context().newCDPSession(page);
    for (const [index, apart] of [30, 50, 70, 90, 120, 150].entries()) {
      await session.send('Input.dispatchTouchEvent', {
        type: index === 0 ? 'touchStart' : 'touchMove',
        touchPoints: [-apart, apart].map((dx, finger) => ({ id: finger, x: 195 + dx, y: 400 })),
      });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await expect.poll(zoom).toBeGreaterThan(1.5);
    const { y } = await box();
    await (await pointerOf(page, 'touch')).drag({ x: 100, y: 300 }, 120);
    await expect.poll(async () => (await box()).y).toBeGreaterThan(y + 100);
  });

  await button(page, /^Slice/).click();
  await slicerReady(page);
  expect(await phone.openImages()).toBe(1);
  await button(page, 'Cancel').click();
  await expect.poll(async () => (await box()).y).toBeLessThan(-2000);
  await button(page, 'Back').click();
  await expect.poll(phone.openImages).toBe(0);
  await expect.poll(phone.temporaryFiles).toEqual([]);
});

test('on a long picture, a button leads to the band, and another round the saved slices', async ({
  page,
  phone,
}) => {
  const { id } = await startSlicing(page, chat(9000));
  await phone.holdRecognition(true);
  const hint = page.getByText('Tap what matters');
  await expect(hint).toBeInViewport({ ratio: 1 });
  await button(page, 'Save and add another').click();
  await expect(page.getByTestId('saved-band')).toHaveCount(1);

  for (const edge of ['Bottom', 'Top'] as const) await edgeHandle(page, edge).press('End');
  await expect(hint).toHaveCount(0);
  await page.getByTestId('slicer-overview').click();
  await expect(edgeHandle(page, 'Top')).not.toBeInViewport();
  await button(page, 'Show selection').click();
  await expect(edgeHandle(page, 'Top')).toBeInViewport();
  await expect(button(page, 'Show selection')).toHaveCount(0);

  await button(page, 'Save slice').click();
  await button(page, 'Back').click();
  await goToTab(page, 'deletion');
  await page.getByTestId(`pending-${id}`).click();
  for (const place of [1, 0]) {
    await button(page, 'Next slice').click();
    await expect(page.getByTestId('saved-band').nth(place)).toBeInViewport();
  }
});
