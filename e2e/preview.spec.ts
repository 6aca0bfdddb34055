import { addScreenshot, BROKEN_IMAGE, expect, launch, restart, test } from './support';

test('the library survives a restart, and a reset empties it', async ({ page, phone }) => {
  await launch(page);
  expect(await phone.screenshotIds()).toEqual([]);
  const drawn = await addScreenshot(page);
  const [broken] = await phone.addScreenshots([{ url: BROKEN_IMAGE }]);

  await restart(page);
  expect(await phone.screenshotIds()).toEqual([broken, drawn]);

  await phone.reset();
  expect(await phone.screenshotIds()).toEqual([]);
});
